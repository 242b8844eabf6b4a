import type {Category, LocationType} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLocalize} from '@/i18n/useLanguage';
import {Disclosure} from '@/components/Disclosure';
import {Toggle} from '@/components/form/Toggle';

interface Props {
  categories: readonly Category[];
  type: LocationType;
  chosen: readonly string[];
  onChange: (keys: string[]) => void;
}

/** The categories that apply to this type of location, and the rest folded away under them. */
export function CategoryPicker({categories, type, chosen, onChange}: Props): ReactElement {
  const {t} = useTranslation('survey');
  const localize = useLocalize();
  const toggles = (applying: boolean): ReactElement[] =>
    categories
      .filter(({appliesTo}) => appliesTo.includes(type) === applying)
      .map(({key, title, questions}) => (
        <Toggle
          key={key}
          label={localize(title)}
          detail={t('setup.questions', {count: questions.length})}
          checked={chosen.includes(key)}
          onChange={checked =>
            onChange(checked ? [...chosen, key] : chosen.filter(other => other !== key))
          }
        />
      ));
  const others = toggles(false);
  return (
    <View>
      {toggles(true)}
      {others.length > 0 && <Disclosure title={t('setup.others')}>{others}</Disclosure>}
    </View>
  );
}
