import type {Api} from '../api/Api';
import type {Clock} from './Clock';
import type {Platform} from './platform';
import type {Store} from './Store';

/** What every part of sync works with, for one account. */
export interface Workspace {
  userId: string;
  platform: Platform;
  store: Store;
  api: Api;
  clock: Clock;
}
