import {randomUUID} from 'node:crypto';
import {cpSync, mkdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import type {QuestionSet} from '@audit/core';
import {format, resolveConfig} from 'prettier';
import {sqliteFile} from '../src/db/sqlite';
import {DAY} from '../src/time';
import {ok} from './client';
import {furnish} from './furnish';
import {spotsIn} from './samples';
import {folderStorage} from './storage';
import {startTestServer} from './testServer';

// Run for each release: `npx tsx server/test/storeRelease.ts VERSION`. It keeps a data folder, and
// what the API said about it, for every later release to open. Never rerun it for a released version.

const [, , version = ''] = process.argv;
if (!/^\d+\.\d+\.\d+$/.test(version)) throw new Error('Name the release, such as 0.2.0');

const storage = folderStorage();
const server = await startTestServer({storage, edition: 'latest'});
const asha = await server.signUp({
  email: 'asha@example.org',
  displayName: 'ആശ',
  phone: '+919800000001',
  language: 'ml',
});
const admin = await server.signUpAdmin({email: 'admin@example.org', displayName: 'Admin'});
const [former, suspended] = [await server.signUp(), await server.signUp()];
const {location, twin, audit, photo, challenge, set} = await furnish(asha, admin, server.now());
await ok(asha.post(`/photos/${photo}/analyze`));
await ok(asha.post(`/challenges/${challenge}/join`));
await ok(admin.post(`/admin/question-sets/${set}/publish`));
const active = await ok<QuestionSet>(asha.get('/question-sets/active'));
const onActive = {questionSetId: active.id, questionSetVersion: active.version};

await server.advance(DAY);
await former.submit(twin, {...onActive, categories: active.categories.slice(0, 3), value: 'no'});
await ok(former.delete('/me'));
await ok(admin.post(`/admin/locations/${twin}/merge`, {intoId: location}));
await ok(asha.patch(`/locations/${location}`, {address: 'Market Road'}));

await server.advance(DAY);
const takenDown = randomUUID();
const withSpots = await asha.submit(location, {
  ...onActive,
  categories: active.categories.slice(0, 1),
  spots: spotsIn(active.categories[0].key, 'Main', 'അത്യാഹിതം'),
  value: 'partial',
  photoIds: [takenDown],
});
await asha.upload(withSpots.id, takenDown);
await ok(admin.delete(`/photos/${takenDown}`));
await ok(asha.post(`/audits/${(await asha.submit(location)).id}/void`, {reason: 'Wrong building'}));
await suspended.submit(location);
await ok(admin.post(`/admin/users/${suspended.id}/suspend`, {voidAudits: true}));
const deleted = await asha.addLocation();
await asha.submit(deleted.id);
await ok(asha.delete(`/locations/${deleted.id}`));

const urls = [
  '/me',
  '/me/audits',
  '/locations',
  `/locations/${location}`,
  `/locations/${twin}/record`,
  `/audits/${audit}`,
  `/audits/${withSpots.id}`,
  '/content/news',
  '/content/challenges',
];
const replies = Object.fromEntries(
  await Promise.all(urls.map(async url => [url, await ok(asha.get(url))])),
);
await server.close();

const target = join(import.meta.dirname, 'stored', version);
const {DATA_DIR} = storage.environment;
rmSync(target, {recursive: true, force: true});
mkdirSync(target);
cpSync(join(DATA_DIR, 'photos'), join(target, 'photos'), {recursive: true});
writeFileSync(join(target, 'audit.sqlite.gz'), gzipSync(readFileSync(sqliteFile(DATA_DIR))));
const {refreshToken} = asha.tokens;
const expected = JSON.stringify({time: server.now(), refreshToken, photo, location, replies});
const filepath = join(target, 'expected.json');
writeFileSync(filepath, await format(expected, {...(await resolveConfig(filepath)), filepath}));
await storage.remove();
