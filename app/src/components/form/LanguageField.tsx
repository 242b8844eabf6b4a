import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {chooseLanguage} from '@/i18n/chooseLanguage';
import {LANGUAGES} from '@/i18n/languages';
import {useLanguage} from '@/i18n/useLanguage';
import {RadioField} from './RadioField';

const OPTIONS = LANGUAGES.map(({tag, name}) => ({value: tag, label: name}));

export function LanguageField({onChosen}: {onChosen?: (tag: string) => void}): ReactElement {
  const {t} = useTranslation();
  const {tag} = useLanguage();
  return (
    <RadioField
      label={t('language')}
      options={OPTIONS}
      value={tag}
      onChange={chosen => void chooseLanguage(chosen).then(() => onChosen?.(chosen))}
    />
  );
}
