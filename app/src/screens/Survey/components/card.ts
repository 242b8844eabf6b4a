import type {DraftEditor} from '@/sync';
import type {Slot} from '../pages';

/** What every part of a card is given. Each follows its own piece of the draft. */
export interface CardProps extends Slot {
  editor: DraftEditor;
}
