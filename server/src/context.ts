import type {Options as HashOptions} from '@node-rs/argon2';
import type {AccessTokens} from './accounts/accessTokens';
import type {Database} from './db/tables';
import type {Analyser} from './photos/analyser';
import type {PhotoStore} from './photos/store';
import type {PublishedSets} from './questionSets/publishedSets';
import type {Settings} from './settings';

/** What every feature's routes and queries are given. */
export interface Context {
  settings: Settings;
  db: Database;
  /** Milliseconds since 1970. */
  now: () => number;
  hashOptions: HashOptions;
  accessTokens: AccessTokens;
  questionSets: PublishedSets;
  photoStore: PhotoStore;
  analyser: Analyser;
}
