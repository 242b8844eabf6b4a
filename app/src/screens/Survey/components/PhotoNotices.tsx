import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ProgressBar} from '@/components/ProgressBar';
import {Text} from '@/components/Text';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import {usePhotoActions} from '@/features/photos/usePhotos';
import type {AddOutcome} from '@/sync/drafts/PhotoIntake';
import type {CardProps} from './card';

/** What became of the photos last picked for a card, unless all are simply there. */
export function PhotoNotices({
  editor,
  answerKey,
  outcome,
}: CardProps & {outcome: AddOutcome | undefined}): ReactElement | null {
  const {t} = useTranslation(['survey', 'common']);
  const {photos} = editor;
  const {openSettings} = usePhotoActions(editor, answerKey);
  const storing = useDraftValue(editor, () => photos.storing(answerKey));
  const held = useDraftValue(editor, () => photos.heldAt(answerKey));
  const interrupted = useDraftValue(editor, () => photos.interruptedAt(answerKey));
  const giveUp = (label: string): ReactElement => (
    <Button kind="outline" label={label} onPress={() => photos.giveUp(answerKey)} />
  );

  if (storing) {
    const {stored, picked} = storing;
    return (
      <View className="gap-1.5">
        <Text variant="hint" color="secondary" aria-live="polite">
          {t('photos.saving', {number: Math.min(stored + 1, picked), total: picked})}
        </Text>
        <ProgressBar label={null} value={stored} max={picked} />
      </View>
    );
  }
  if (held > 0)
    return (
      <Notice live kind="warning" message={t('photos.held', {count: held})}>
        {giveUp(t('photos.giveUp'))}
      </Notice>
    );
  if (interrupted) {
    const {source, stored, picked} = interrupted;
    const when = picked > 1 ? 'saving' : source;
    return (
      <Notice live kind="warning" message={t(`photos.interrupted.${when}`, {stored, picked})}>
        {giveUp(t('common:close'))}
      </Notice>
    );
  }
  if (!outcome || outcome === 'added' || outcome === 'cancelled' || outcome === 'storage')
    return null;
  return (
    <Notice live kind="warning" message={t(`photos.problem.${outcome}`)}>
      {outcome === 'denied' && openSettings && (
        <Button kind="outline" label={t('common:openSettings')} onPress={openSettings} />
      )}
    </Notice>
  );
}
