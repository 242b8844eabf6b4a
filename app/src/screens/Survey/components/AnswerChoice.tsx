import {ANSWER_VALUES, needsFixing} from '@audit/core';
import {Activity, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RadioOptions} from '@/components/form/RadioOptions';
import {IconButton} from '@/components/IconButton';
import {useDraftTally, useDraftValue} from '@/features/drafts/useDraftEditor';
import {useLocalize} from '@/i18n/useLanguage';
import {useCardFocus} from '../hooks/useCardFocus';
import type {CardProps} from './card';
import {FoldedFollowUps} from './FoldedFollowUps';
import {SuggestionField} from './SuggestionField';

export function AnswerChoice(card: CardProps): ReactElement {
  const {editor, answerKey, question} = card;
  const {t} = useTranslation();
  const value = useDraftValue(editor, () => editor.answer(answerKey).value);
  const options = useMemo(
    () => ANSWER_VALUES.map(option => ({value: option, label: t(`answer.${option}`)})),
    [t],
  );
  return (
    <>
      <RadioOptions
        label={useLocalize()(question.text)}
        options={options}
        value={value}
        onChange={chosen => editor.choose(answerKey, chosen)}
      />
      {(value === 'no' || value === 'na') && <FoldedFollowUps {...card} parentValue={value} />}
      {/* Built in idle time, so that a tap has only to show it. */}
      <Activity mode={needsFixing(value) ? 'visible' : 'hidden'}>
        <SuggestionField {...card} />
      </Activity>
    </>
  );
}

/** The note, photos and measurement stay. */
export function ClearAnswer({editor, answerKey, question}: CardProps): ReactElement | null {
  const {t} = useTranslation('survey');
  const text = useLocalize()(question.text);
  const settle = useCardFocus();
  const answered = useDraftTally(editor, () => !!editor.answer(answerKey).value);
  if (!answered) return null;
  const clear = (): void => {
    editor.choose(answerKey, null);
    settle(t('cleared'));
  };
  return (
    <IconButton icon="eraser" color="secondary" label={`${t('clear')}: ${text}`} onPress={clear} />
  );
}
