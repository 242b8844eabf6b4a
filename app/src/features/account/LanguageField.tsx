import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {chooseLanguage} from '@/i18n/chooseLanguage';
import {LANGUAGES} from '@/i18n/languages';
import {useLanguage} from '@/i18n/useLanguage';
import {RadioField} from '@/components/form/RadioField';
import {useAccountLanguage} from './useAccountLanguage';

const OPTIONS = LANGUAGES.map(({tag, name}) => ({value: tag, label: name}));

export function LanguageField(): ReactElement {
  const {t} = useTranslation(['common', 'errors']);
  const {tag} = useLanguage();
  const {report} = useAccountLanguage();
  // Shown as chosen while the language loads.
  const [asked, setAsked] = useState<string>();
  const [failed, setFailed] = useState(false);

  const choose = async (chosen: string): Promise<void> => {
    setAsked(chosen);
    setFailed(false);
    report(chosen);
    await chooseLanguage(chosen).catch(() => setFailed(true));
    setAsked(latest => (latest === chosen ? undefined : latest));
  };
  return (
    <RadioField
      label={t('language')}
      options={OPTIONS}
      value={asked ?? tag}
      error={failed ? t('errors:unreachable') : undefined}
      onChange={chosen => void choose(chosen)}
    />
  );
}
