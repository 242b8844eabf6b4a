import {once} from 'node:events';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import {get} from 'node:https';
import {createServer, type AddressInfo} from 'node:net';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {version} from '../../package.json';
import {hasOpenssl, makeCertificate} from '../test/certificate';
import {account, signUp} from '../test/client';
import {runCli} from '../test/process';
import {folderForTest, processForTest, serverForTest, storageForTest} from '../test/setup';
import {SETTING_NAMES} from './settings';

const oneLine = (text: string) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${text}.*\n$`)),
});

test('--version prints the version, and --help and the manual name every setting', async () => {
  const [help, printed] = await Promise.all([
    runCli(['--help'], {PORT: 'x'}),
    runCli(['--version']),
  ]);
  expect(printed).toMatchObject({code: 0, stdout: `${version}\n`});
  const manual = readFileSync(new URL('../../docs/operating.md', import.meta.url), 'utf8');
  for (const name of SETTING_NAMES)
    for (const page of [help.stdout, manual]) expect(page).toContain(name);
});

test.each([
  [['--port', '80'], {}, 'no option "port"'],
  [['start'], {}, 'no command "start"'],
  [['admin'], {}, 'admin EMAIL'],
  [['admin', 'asha@example.org'], {}, 'There is no database in'],
  [[], {PORT: 'eighty'}, 'PORT must be'],
  [[], {TLS_CERT_FILE: 'no.pem', TLS_KEY_FILE: 'no.key'}, 'TLS_CERT_FILE'],
])('%j with %j fails with one line', async (args, environment, text) => {
  expect(await runCli(args, {...folderForTest().environment, ...environment})).toEqual(
    oneLine(text),
  );
});

test('a busy port, and a database that hangs up, each fail with one line', async () => {
  const other = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  await once(other, 'listening');
  onTestFinished(() => void other.close());
  const {port} = other.address() as AddressInfo;
  const {environment} = folderForTest();
  expect(await runCli([], {...environment, PORT: String(port)})).toEqual(
    oneLine(`Port ${port} is already in use`),
  );
  expect(
    await runCli([], {...environment, DATABASE_URL: `postgres://me@127.0.0.1:${port}/audit`}),
  ).toEqual(oneLine('Cannot open the database'));
});

test('admin and reset-code work while the server runs; after a clean stop everything is still there', async () => {
  const {environment} = await storageForTest();
  const first = await processForTest(environment);
  const asha = await signUp(first.transport, {email: 'asha@example.org'});
  const audit = await asha.submit((await asha.addLocation()).id);

  const [promoted, unknown, reset] = await Promise.all([
    runCli(['admin', ' Asha@example.org'], environment),
    runCli(['admin', 'binu@example.org'], environment),
    runCli(['reset-code', asha.email], environment),
  ]);
  expect(promoted).toMatchObject({code: 0, stdout: 'asha@example.org is now an admin.\n'});
  expect(unknown).toEqual(oneLine('No account has the email'));
  expect(await first.stop()).toBe(0);

  const restarted = account((await processForTest(environment)).transport, asha.session);
  expect(await restarted.me()).toMatchObject({role: 'admin', points: 10});
  expect((await restarted.get(`/locations/${audit.locationId}`)).body.latestAuditId).toBe(audit.id);
  const code = reset.stdout.trim().split(' ').at(-1);
  expect(
    (
      await restarted.post('/auth/reset/confirm', {
        email: asha.email,
        code,
        password: 'a new password',
      })
    ).status,
  ).toBe(204);
});

test.skipIf(process.platform === 'win32')('only its owner can read the database', async () => {
  const storage = folderForTest();
  await (await serverForTest({storage})).signUp();
  const {DATA_DIR} = storage.environment;
  for (const name of readdirSync(DATA_DIR))
    expect(statSync(join(DATA_DIR, name)).mode & 0o077).toBe(0);
});

test.skipIf(!hasOpenssl)('with certificate files it serves HTTPS', async () => {
  const {DATA_DIR} = folderForTest().environment;
  const {cert: TLS_CERT_FILE, key: TLS_KEY_FILE} = makeCertificate(DATA_DIR);
  const {origin} = await processForTest({DATA_DIR, TLS_CERT_FILE, TLS_KEY_FILE});
  const [response] = await once(
    get(`${origin}/health`, {ca: readFileSync(TLS_CERT_FILE), agent: false}),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
});
