import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {ProgressBar} from '@/components/ProgressBar';
import {Text} from '@/components/Text';
import {useDraftTally} from '@/features/drafts/useDraftEditor';
import type {DraftEditor} from '@/sync';
import type {Steps} from '../hooks/useSteps';

function Count({editor}: {editor: DraftEditor}): ReactElement {
  const {t} = useTranslation('survey');
  return (
    <Text variant="hint" color="secondary" aria-hidden className="max-w-full">
      {t('progress', useDraftTally(editor, editor.progress))}
    </Text>
  );
}

function Bar({editor}: {editor: DraftEditor}): ReactElement {
  const {t} = useTranslation('survey');
  const {answered, total} = useDraftTally(editor, editor.progress);
  return <ProgressBar label={t('progress', {answered, total})} value={answered} max={total} />;
}

export const SurveyProgress = memo(function SurveyProgress({
  editor,
  steps,
}: {
  editor: DraftEditor;
  steps: Steps;
}): ReactElement {
  const {t} = useTranslation('survey');
  const done = useDraftTally(editor, () => editor.progress().answered === editor.progress().total);
  return (
    <View className="bg-white px-5">
      <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Count editor={editor} />
        <Button
          kind="link"
          label={t(done ? 'toReview' : 'nextUnanswered')}
          onPress={steps.toUnanswered}
        />
      </View>
      <Bar editor={editor} />
    </View>
  );
});
