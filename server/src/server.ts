import type {Options as HashOptions} from '@node-rs/argon2';
import type {Dialect} from 'kysely';
import {loadAccessTokens} from './accounts/accessTokens';
import {accountRoutes} from './accounts/routes';
import {auditRoutes} from './audits/routes';
import {challengeRoutes} from './challenges/routes';
import {articleRoutes, seedArticles} from './content/articles';
import {newsRoutes} from './content/news';
import type {Context} from './context';
import {dialectFor, openDatabase} from './db/open';
import type {Api} from './http/api';
import {createApi, type LogStream} from './http/createApi';
import {statusRoutes} from './http/status';
import {webRoutes} from './http/web';
import {importRoutes} from './import/routes';
import {locationRoutes} from './locations/routes';
import {peopleRoutes} from './people/routes';
import type {Analyser} from './photos/analyser';
import {photoRoutes} from './photos/routes';
import {photoStoreFor, type PhotoStore} from './photos/store';
import {cachePublishedSets} from './questionSets/publishedSets';
import {seedQuestionSets, type Edition} from './questionSets/editions';
import {questionSetRoutes} from './questionSets/routes';
import {refillRoutes} from './refill/routes';
import {reportRoutes} from './reports/routes';
import type {Settings} from './settings';

export interface ServerOptions {
  settings: Settings;
  analyser: Analyser;
  edition?: Edition;
  now?: () => number;
  hashOptions?: HashOptions;
  dialect?: Dialect;
  photoStore?: PhotoStore;
  logStream?: LogStream;
}

export interface Server {
  /** Not yet listening. Closing it closes the database and the analyser too. */
  api: Api;
  context: Context;
}

/** Argon2id at OWASP's recommended cost. */
const HASH_OPTIONS: HashOptions = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

const FEATURES: ((api: Api, context: Context) => void | Promise<void>)[] = [
  statusRoutes,
  accountRoutes,
  questionSetRoutes,
  locationRoutes,
  auditRoutes,
  photoRoutes,
  newsRoutes,
  articleRoutes,
  challengeRoutes,
  reportRoutes,
  importRoutes,
  refillRoutes,
  peopleRoutes,
  webRoutes,
];

export async function createServer({
  settings,
  analyser,
  edition = 'latest',
  now = Date.now,
  hashOptions = HASH_OPTIONS,
  dialect = dialectFor(settings),
  photoStore = photoStoreFor(settings),
  logStream = process.stderr,
}: ServerOptions): Promise<Server> {
  const db = await openDatabase(dialect);
  const context: Context = {
    settings,
    db,
    now,
    hashOptions,
    photoStore,
    analyser,
    accessTokens: await loadAccessTokens(db, now),
    questionSets: cachePublishedSets(db),
  };
  await seedQuestionSets(context, edition);
  await seedArticles(context);

  const api = await createApi(context, logStream);
  api.addHook('onClose', () => Promise.all([analyser.close(), db.destroy()]));
  // Each feature has its own scope, so its plugins cost the others nothing.
  for (const routes of FEATURES) await api.register(async scope => routes(scope, context));
  return {api, context};
}
