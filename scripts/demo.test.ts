import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {bandOf, type Audit, type Location, type NewsItem} from '@audit/core';
import {secondEdition} from '@audit/core/second-edition';
import {expect, onTestFinished, test} from 'vitest';
import {account, client, httpTransport, ok} from '../server/test/client';
import {PLACES} from './demo/places';

const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
const SCRIPT = fileURLToPath(new URL('demo.ts', import.meta.url));

async function startDemo(cwd: string, settings: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import', TSX, SCRIPT], {
    cwd,
    env: {PORT: '0', ...settings},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = async () => void (child.kill(), await exited);
  onTestFinished(stop);

  let printed = '';
  for await (const line of createInterface(child.stdout)) {
    printed += `${line}\n`;
    if (line.includes('running at')) break;
  }
  const transport = httpTransport(/running at (http:\/\/[^/]+)/.exec(printed)?.[1] ?? '');
  const signIn = async (role: string) => {
    const [, email, password] = new RegExp(`${role} +(\\S+) +(\\S+)`).exec(printed) ?? [];
    const session = client(transport).post('/auth/signin', {email, password});
    return {...account(transport, await ok(session)), password};
  };
  return {stop, auditor: await signIn('Auditor'), admin: await signIn('Admin')};
}

test('the demo is seeded once, in its own folder, whatever the real settings are', async () => {
  const cwd = mkdtempSync(join(tmpdir(), 'audit-demo-'));
  onTestFinished(() => rmSync(cwd, {recursive: true, force: true}));
  mkdirSync(join(cwd, 'demo-data/unfinished'), {recursive: true});
  writeFileSync(join(cwd, 'demo-data/unfinished/leftover'), '');

  // Either of the last two would stop a server that read it.
  const {auditor, admin, stop} = await startDemo(cwd, {
    DATA_DIR: join(cwd, 'real'),
    DATABASE_URL: 'not a database',
    S3_BUCKET_URL: 'not a bucket',
  });
  expect(readdirSync(cwd)).toEqual(['demo-data']);
  expect(readdirSync(join(cwd, 'demo-data/server'))).not.toContain('leftover');
  expect((await auditor.get('/settings')).body.analysis).toBe('off');
  expect([auditor.session.user.role, admin.session.user.role]).toEqual(['auditor', 'admin']);
  expect(auditor.password).not.toBe(admin.password);

  const locations: Location[] = (await auditor.get('/locations')).body.items;
  expect(locations.filter(({name}) => !name.includes('Demo'))).toEqual([]);
  expect(new Set(locations.map(({latestScore}) => bandOf(latestScore)))).toEqual(
    new Set(['red', 'amber', 'green', 'grey']),
  );
  const hospital = locations.find(({name}) => name === 'Demo General Hospital');
  const [latest, first] = (await auditor.get(`/locations/${hospital?.id}`)).body.audits;
  expect(latest).toMatchObject({isReaudit: true, auditorPhone: '+910000000002'});
  const {answers, spots} = await ok<Audit>(auditor.get(`/audits/${first.id}`));
  expect([spots.length, first.verdict.status, latest.verdict.status]).toEqual([
    9,
    'blocked',
    'limited',
  ]);
  expect(answers.filter(({note, suggestion}) => note && suggestion)).toHaveLength(2);

  const news: NewsItem[] = (await auditor.get('/content/news')).body.items;
  expect(news.map(({body}) => Object.keys(body).join())).toEqual(['en,hi,ml', 'en,hi,ml']);
  expect((await auditor.get('/challenges')).body.items).toMatchObject([
    {joinedAt: null},
    {progress: 2, goalCount: 5},
  ]);

  await auditor.addLocation();
  await stop();
  const again = await startDemo(cwd);
  expect(again.auditor.password).toBe(auditor.password);
  expect((await again.auditor.get('/locations')).body.items).toHaveLength(locations.length + 1);
});

test('every finding of the demo names a built-in question', () => {
  const keys = secondEdition.categories.flatMap(({questions}) => questions.map(q => q.key));
  const named = PLACES.flatMap(({visits}) => visits.flatMap(v => Object.keys(v.findings ?? {})));
  expect(keys).toEqual(expect.arrayContaining(named.map(key => key.split('@')[0])));
});
