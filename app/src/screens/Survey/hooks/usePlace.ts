import {useDraftValue} from '@/features/drafts/useDraftEditor';
import {useFormat} from '@/i18n/useFormat';
import type {CardProps} from '../components/card';

/** Where a card is asked: "Entrances · Casualty", and the last part of that alone. */
export function usePlace({editor, category, spotId}: CardProps): {whole: string; short: string} {
  const format = useFormat();
  const sections = useDraftValue(editor, () => editor.sections());
  const section = sections.find(one => one.category === category) ?? {category, spots: []};
  const whole = format.place(section, spotId);
  return {whole, short: format.spot(section, spotId) || whole};
}
