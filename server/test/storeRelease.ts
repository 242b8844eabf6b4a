import {cpSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {version} from '../../package.json';
import {sqliteFile} from '../src/db/sqlite';
import {DAY} from '../src/time';
import {ok} from './client';
import {furnish} from './furnish';
import {folderStorage} from './storage';
import {startTestServer} from './testServer';

// Run once for each release: `npx tsx server/test/storeRelease.ts`. It keeps a data folder, and
// what the API said about it, for every later release to open.

const storage = folderStorage();
const server = await startTestServer({storage});
const asha = await server.signUp({
  email: 'asha@example.org',
  displayName: 'ആശ',
  phone: '+919800000001',
  language: 'ml',
});
const admin = await server.signUpAdmin({email: 'admin@example.org', displayName: 'Admin'});
const former = await server.signUp();
const {location, audit, photo, challenge, set} = await furnish(asha, admin, server.now());
await ok(asha.post(`/photos/${photo}/analyze`));
await ok(asha.post(`/challenges/${challenge}/join`));
await ok(admin.post(`/admin/question-sets/${set}/publish`));
await server.advance(DAY);
await former.submit(location, {value: 'no'});
await ok(former.delete('/me'));
await server.advance(DAY);
await asha.submit(location, {value: 'partial', questionSetVersion: 2});
await ok(asha.post(`/audits/${(await asha.submit(location)).id}/void`));
await ok(asha.delete(`/locations/${(await asha.addLocation()).id}`));

const urls = [
  '/me',
  '/me/audits',
  '/locations',
  `/locations/${location}`,
  `/audits/${audit}`,
  '/content/news',
  '/content/challenges',
];
const replies = Object.fromEntries(
  await Promise.all(urls.map(async url => [url, await ok(asha.get(url))])),
);
await server.close();

const target = join(import.meta.dirname, 'stored', version);
const {DATA_DIR} = storage.environment;
mkdirSync(target);
cpSync(join(DATA_DIR, 'photos'), join(target, 'photos'), {recursive: true});
writeFileSync(join(target, 'audit.sqlite.gz'), gzipSync(readFileSync(sqliteFile(DATA_DIR))));
const expected = {
  time: server.now(),
  refreshToken: asha.tokens.refreshToken,
  photo,
  location,
  replies,
};
writeFileSync(join(target, 'expected.json'), JSON.stringify(expected));
await storage.remove();
