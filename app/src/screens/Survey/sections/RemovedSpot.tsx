import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import {useFormat} from '@/i18n/useFormat';
import {spotsIn} from '@/sync/drafts/edits';
import {firstKeyOf} from '../pages';
import type {SpotProps} from './SpotHeader';

/** Offers to bring back the spot that was removed last from this category. */
export function RemovedSpot({editor, section, goTo}: SpotProps): ReactElement | null {
  const {t} = useTranslation(['survey', 'common']);
  const format = useFormat();
  const removed = useDraftValue(editor, () => editor.draft.removed);
  const {category} = section;
  if (removed?.spot.categoryKey !== category.key) return null;

  const {spot, index} = removed;
  const before = spotsIn({spots: editor.draft.spots?.slice(0, index)}, category.key);
  const name = format.spot({category, spots: [...before, spot]}, spot.id);
  const undo = (): void => {
    editor.restoreSpot(category);
    goTo(firstKeyOf(section, spot.id), {stepped: true});
  };
  const close = (): void => {
    editor.forgetRemoved();
    goTo(editor.currentKey() ?? firstKeyOf(section));
  };
  return (
    <Notice live kind="warning" message={t('spots.removed', {name})}>
      <ButtonRow>
        {editor.hasRoomFor(category) && (
          <Button kind="outline" label={t('spots.undo')} onPress={undo} />
        )}
        <Button kind="outline" label={t('spots.forget')} onPress={close} />
      </ButtonRow>
    </Notice>
  );
}
