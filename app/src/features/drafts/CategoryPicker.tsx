import type {Category, LocationType} from '@audit/core';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Disclosure} from '@/components/Disclosure';
import {Toggle} from '@/components/form/Toggle';
import {Text} from '@/components/Text';
import {useLocalize} from '@/i18n/useLanguage';
import {ChoiceSheet} from '@/modals/ChoiceSheet';
import type {Inclusion, Scope} from '@/sync/drafts/scope';

const MEANINGS = ['no', 'na', 'out'] as const;

interface Props {
  categories: readonly Category[];
  type: LocationType;
  scope: Scope;
  onChange: (categoryKey: string, inclusion: Inclusion) => void;
}

/** The categories that apply to this type of location, and the rest folded away under them. */
export const CategoryPicker = memo(function CategoryPicker({
  categories,
  type,
  scope,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('survey');
  const localize = useLocalize();
  const [unticking, setUnticking] = useState<Category>();

  const toggle = (category: Category): ReactElement => {
    const {key, title, questions, appliesTo} = category;
    const inclusion = scope.get(key) ?? 'out';
    const applies = appliesTo.includes(type);
    // Leaving out a missing toilet would raise the score and hide its barrier.
    const matters = applies && questions.some(({critical}) => critical);
    return (
      <Toggle
        key={key}
        label={localize(title)}
        detail={
          inclusion === 'asked' || (inclusion === 'out' && !applies)
            ? t('setup.questions', {count: questions.length})
            : t(`scope.${inclusion}.label`)
        }
        checked={inclusion === 'asked'}
        onChange={checked => {
          if (!checked && matters) setUnticking(category);
          else onChange(key, checked ? 'asked' : 'out');
        }}
      />
    );
  };
  const others = categories.filter(({appliesTo}) => !appliesTo.includes(type));
  return (
    <View>
      {categories.filter(category => !others.includes(category)).map(toggle)}
      {others.length > 0 && <Disclosure title={t('setup.others')}>{others.map(toggle)}</Disclosure>}
      {unticking && (
        <ChoiceSheet
          title={localize(unticking.title)}
          choices={MEANINGS.map(value => ({
            value,
            label: t(`scope.${value}.label`),
            detail: t(`scope.${value}.effect`),
          }))}
          onChoose={meaning => onChange(unticking.key, meaning)}
          onClose={() => setUnticking(undefined)}
        >
          <Text>{t('scope.why')}</Text>
        </ChoiceSheet>
      )}
    </View>
  );
});
