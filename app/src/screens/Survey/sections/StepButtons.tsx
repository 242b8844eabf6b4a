import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {DoubleTapGuard} from '@/components/DoubleTapGuard';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import type {DraftEditor} from '@/sync';
import type {Steps} from '../hooks/useSteps';

interface Props {
  editor: DraftEditor;
  steps: Steps;
}

export const StepButtons = memo(function StepButtons({editor, steps}: Props): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  const hasNext = useDraftValue(editor, steps.hasNext);
  return (
    <>
      <ButtonRow favourLast>
        <Button kind="secondary" label={t('common:back')} onPress={steps.back} />
        <Button label={hasNext ? t('common:next') : t('toReview')} onPress={steps.next} />
      </ButtonRow>
      {/* Next is where Start was. */}
      <DoubleTapGuard />
    </>
  );
});
