import {answerKey as keyOf, type Derived, type Question} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useLocalize} from '@/i18n/useLanguage';
import type {CardProps} from './card';

interface Folded {
  question: Question;
  value: Derived['value'];
}

function foldedUnder({editor, category, spotId, question: parent}: CardProps): Folded[] {
  const {derived} = editor.at(category, spotId);
  return category.questions.flatMap(question => {
    const {because, value} = derived.get(question.key) ?? {};
    return because === parent && value ? {question, value} : [];
  });
}

/** One line for the follow-ups that this card's No or Not applicable answers. */
export function FoldedFollowUps({
  parentValue,
  ...card
}: CardProps & {parentValue: Derived['value']}): ReactElement | null {
  const {t} = useTranslation(['survey', 'common']);
  const localize = useLocalize();
  const [open, setOpen] = useState(false);
  const folded = foldedUnder(card);
  if (folded.length === 0) return null;
  const nos = folded.filter(({value}) => value === 'no').length;
  const because = t(`common:answer.${parentValue}`);
  const line =
    nos > 0 && nos < folded.length
      ? t('followUps.mixed', {because, no: nos, na: folded.length - nos})
      : t('followUps.all', {
          because,
          count: folded.length,
          answer: t(`common:answer.${nos > 0 ? 'no' : 'na'}`),
        });

  const row = ({question, value}: Folded): ReactElement => {
    const {note, photoIds} = card.editor.answer(keyOf(question.key, card.spotId));
    const hasEvidence = !!note?.trim() || !!photoIds?.length;
    return (
      <Text key={question.key} variant="hint" color="secondary">
        {localize(question.text)} <Text variant="label">{t(`common:answer.${value}`)}</Text>
        {hasEvidence && ` · ${t('followUps.evidence')}`}
      </Text>
    );
  };
  return (
    <View className="rounded-card bg-pale px-3">
      <Touchable
        role="button"
        label={line}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-2 py-2"
      >
        <Text variant="hint" aria-live="polite" className="flex-1">
          {line}
        </Text>
        <Icon name={open ? 'up' : 'down'} color="muted" size={20} />
      </Touchable>
      {open && (
        <View className="gap-2 pb-3">
          {folded.map(row)}
          <Text variant="hint">{t('followUps.kept')}</Text>
        </View>
      )}
    </View>
  );
}
