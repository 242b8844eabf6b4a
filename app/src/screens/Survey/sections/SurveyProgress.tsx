import type {Question} from '@audit/core';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {ProgressBar} from '@/components/ProgressBar';
import {Text} from '@/components/Text';
import {useDraftProgress, useDraftValue} from '@/features/drafts/useDraftEditor';
import type {DraftEditor} from '@/sync';

interface Props {
  editor: DraftEditor;
  goTo: (question: Question | undefined) => void;
  onReview: () => void;
}

/** The first gap after the current question, going round to the start. */
function nextUnanswered(editor: DraftEditor): Question | undefined {
  const questions = editor.head().categories.flatMap(category => category.questions);
  const after = questions.findIndex(({key}) => key === editor.currentKey()) + 1;
  return [...questions.slice(after), ...questions].find(({key}) => !editor.valueOf(key));
}

const Shortcut = memo(function Shortcut({editor, goTo, onReview}: Props): ReactElement {
  const {t} = useTranslation('survey');
  const done = useDraftValue(editor, () => editor.progress().answered === editor.progress().total);
  return (
    <Button
      kind="link"
      label={t(done ? 'toReview' : 'nextUnanswered')}
      onPress={done ? onReview : () => goTo(nextUnanswered(editor))}
    />
  );
});

export function SurveyProgress(props: Props): ReactElement {
  const {t} = useTranslation('survey');
  const {answered, total} = useDraftProgress(props.editor);
  const label = t('progress', {answered, total});
  return (
    <View className="bg-white px-5">
      <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="hint" color="secondary" aria-hidden className="max-w-full">
          {label}
        </Text>
        <Shortcut {...props} />
      </View>
      <ProgressBar label={label} value={answered} max={total} />
    </View>
  );
}
