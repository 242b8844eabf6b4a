import {deriveFollowUps, type AnswerValue, type Category} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import type {DraftEditor} from '@/sync';
import {useCardFocus} from '../hooks/useCardFocus';

interface Props {
  editor: DraftEditor;
  category: Category;
  questionKey: string;
  value: AnswerValue | null;
}

function followUpAnswers(
  category: Category,
  key: string,
  value: AnswerValue | null,
): Map<string, AnswerValue> {
  const derived = deriveFollowUps(category, other => (other === key ? value : null));
  return new Map([...derived].map(([followUp, {value}]) => [followUp, value]));
}

/** Offers to fill a question's unanswered follow-ups, or to clear those that went with its earlier answer. */
export function FollowUpOffer({editor, category, questionKey, value}: Props): ReactElement | null {
  const {t} = useTranslation(['survey', 'common']);
  const settle = useCardFocus();
  const offered = followUpAnswers(category, questionKey, value);
  const [seen, setSeen] = useState({value, outdated: new Map<string, AnswerValue>()});

  if (seen.value !== value) {
    const earlier = [...seen.outdated, ...followUpAnswers(category, questionKey, seen.value)];
    const outdated = earlier.filter(
      ([key, filled]) => editor.valueOf(key) === filled && offered.get(key) !== filled,
    );
    // When a question further up the chain made the change, that question makes the offer.
    setSeen({value, outdated: new Map(editor.currentKey() === questionKey ? outdated : [])});
  }

  const toClear = (): string[] =>
    [...seen.outdated]
      .filter(([key, filled]) => editor.valueOf(key) === filled)
      .map(([key]) => key);
  const toFill = (): [string, AnswerValue][] =>
    [...offered].filter(([key]) => !editor.valueOf(key));
  const clearCount = useDraftValue(editor, () => toClear().length);
  const fillCount = useDraftValue(editor, () => toFill().length);

  if (clearCount > 0) {
    const close = (message?: string): void => {
      setSeen({value, outdated: new Map()});
      settle(message);
    };
    const clear = (): void => {
      editor.setMany(Object.fromEntries(toClear().map(key => [key, null])));
      close(t('followUps.cleared'));
    };
    return (
      <Notice live kind="warning" message={t('followUps.clear', {count: clearCount})}>
        <ButtonRow>
          <Button kind="outline" label={t('followUps.keep')} onPress={() => close()} />
          <Button kind="outline" label={t('followUps.doClear')} onPress={clear} />
        </ButtonRow>
      </Notice>
    );
  }
  if (fillCount === 0) return null;

  const answers = [...new Set(toFill().map(([, filled]) => t(`common:answer.${filled}`)))].join(
    ' / ',
  );
  const fill = (): void => {
    editor.setMany(Object.fromEntries(toFill()));
    settle(t('followUps.filled'));
  };
  return (
    <Notice live message={t('followUps.fill', {count: fillCount, answers})}>
      <Button kind="outline" label={t('followUps.doFill')} onPress={fill} />
    </Notice>
  );
}
