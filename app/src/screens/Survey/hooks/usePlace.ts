import {useDraftValue} from '@/features/drafts/useDraftEditor';
import {usePlaceName} from '@/features/drafts/usePlaceName';
import {useFormat} from '@/i18n/useFormat';
import type {CardProps} from '../components/card';

/** Where a card is asked: its spot's name, which may be empty, and that name with its category's. */
export function usePlace({editor, category, spotId}: CardProps): {spot: string; whole: string} {
  const format = useFormat();
  const placeName = usePlaceName();
  const section = useDraftValue(editor, () => editor.sections()).find(
    one => one.category === category,
  );
  return section
    ? {spot: format.spot(section, spotId), whole: placeName(section, spotId)}
    : {spot: '', whole: ''};
}
