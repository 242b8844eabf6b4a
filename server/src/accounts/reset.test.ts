import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';
import {expect, onTestFinished, test, vi} from 'vitest';
import {hasOpenssl, makeCertificate} from '../../test/certificate';
import {signUp} from '../../test/client';
import {PASSWORD} from '../../test/samples';
import {processForTest, refused, serverForTest, storageForTest} from '../../test/setup';
import {HOUR} from '../time';
import {issueResetCode} from './reset';

const email = 'asha@example.org';
const password = 'a new password';
const SMTP_FROM = 'audit@example.org';
const PATIENCE = {timeout: 20_000};

async function mailServer({refuse = false, ...options}: SMTPServerOptions & {refuse?: boolean}) {
  const inbox: {to: string[]; body: string; secure: boolean}[] = [];
  const smtp = new SMTPServer({
    ...options,
    disableReverseLookup: true,
    onAuth: (auth, _, done) =>
      done(auth.password === 'p@ss' ? null : new Error('Wrong'), {user: auth.username}),
    onRcptTo: ({address}, _, done) => done(refuse ? new Error(`No mailbox ${address}`) : undefined),
    async onData(stream, {envelope, secure}, done) {
      const message = await text(stream);
      const raw = message.slice(message.indexOf('\r\n\r\n') + 4);
      const body = /Encoding: base64/.test(message) ? Buffer.from(raw, 'base64').toString() : raw;
      inbox.push({to: envelope.rcptTo.map(({address}) => address), body, secure});
      done();
    },
  });
  // A client that refuses the certificate hangs up halfway.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>(resolve => smtp.close(resolve)));
  return {inbox, host: `127.0.0.1:${(smtp.server.address() as AddressInfo).port}`};
}

async function serverWithMail({refuse = false, login = 'audit:p%40ss'} = {}) {
  const plain = {disabledCommands: ['STARTTLS'], allowInsecureAuth: true};
  const {inbox, host} = await mailServer({...plain, refuse});
  const environment = {SMTP_URL: `smtp://${login}@${host}`, SMTP_FROM};
  return {inbox, server: await serverForTest({environment})};
}

async function serverWithCode() {
  const server = await serverForTest();
  const asha = await server.signUp({email});
  const issue = async () => (await issueResetCode(server.context, email))?.code;
  const confirm = (code?: string, chosen = password) =>
    server.stranger.post('/auth/reset/confirm', {email, code, password: chosen});
  return {server, asha, issue, confirm, code: await issue()};
}

test('a mailed code sets a new password and ends every session', async () => {
  const {server, inbox} = await serverWithMail();
  const asha = await server.signUp({email, language: 'ml'});
  const unknown = await server.stranger.post('/auth/reset', {email: 'nobody@example.org'});
  const known = await server.stranger.post('/auth/reset', {email});
  for (const reply of [unknown, known])
    expect(reply).toMatchObject({status: 202, body: {delivery: 'email'}});
  await vi.waitFor(
    () => expect(inbox).toMatchObject([{to: [email], body: expect.stringContaining('കോഡ്')}]),
    PATIENCE,
  );

  const code = inbox[0]?.body.slice(0, 9).toLowerCase().replace('-', ' ');
  expect((await server.stranger.post('/auth/reset/confirm', {email, code, password})).status).toBe(
    204,
  );

  expect((await asha.get('/me')).status).toBe(401);
  expect((await asha.post('/auth/refresh', asha.tokens)).status).toBe(401);
  expect((await asha.post('/auth/signin', {email, password: PASSWORD})).status).toBe(401);
  expect((await asha.post('/auth/signin', {email, password})).status).toBe(200);
});

test('one address gets at most five mails an hour', async () => {
  const {server} = await serverWithMail();
  const ask = () => server.stranger.post('/auth/reset', {email});
  for (let tries = 0; tries < 5; tries++) expect((await ask()).status).toBe(202);
  await server.advance(HOUR / 4);
  expect(await ask()).toMatchObject({status: 429, headers: {'retry-after': '2700'}});
});

test.skipIf(!hasOpenssl).each([
  ['TLS from the start', 'smtps', '', true, 'email'],
  ['STARTTLS', 'smtp', '?requireTLS=true', true, 'email'],
  ['a certificate that is not trusted', 'smtps', '', false, 'operator'],
])('mail with a password, over %s', async (_, scheme, query, trusted, delivery) => {
  const {environment} = await storageForTest();
  const {cert, key} = makeCertificate(environment.DATA_DIR);
  const tls = {secure: scheme === 'smtps', cert: readFileSync(cert), key: readFileSync(key)};
  const {inbox, host} = await mailServer(tls);
  const server = await processForTest({
    ...environment,
    SMTP_URL: `${scheme}://audit:p%40ss@${host}${query}`,
    SMTP_FROM,
    ...(trusted && {NODE_EXTRA_CA_CERTS: cert}),
  });
  const asha = await signUp(server.transport, {email});
  expect((await asha.post('/auth/reset', {email})).body).toEqual({delivery});
  // A clean stop waits for mail that is on its way.
  await server.stop();
  expect(inbox).toMatchObject(trusted ? [{to: [email], secure: true}] : []);
});

test("with mail failing, the form is sent to the operator, and the operator's code still works", async () => {
  const {server} = await serverWithMail({login: 'audit:wrong'});
  await server.signUp({email});
  const code = (await issueResetCode(server.context, email))?.code;
  for (let tries = 0; tries < 6; tries++)
    expect((await server.stranger.post('/auth/reset', {email})).body).toEqual({
      delivery: 'operator',
    });
  expect(server.logs.join()).toContain('EAUTH');
  expect((await server.stranger.post('/auth/reset/confirm', {email, code, password})).status).toBe(
    204,
  );
});

test('a mail that fails is logged without its address', async () => {
  const {server} = await serverWithMail({refuse: true});
  await server.signUp({email});
  expect((await server.stranger.post('/auth/reset', {email})).status).toBe(202);
  await vi.waitFor(() => expect(server.logs.join()).toContain('EENVELOPE'), PATIENCE);
  expect(server.logs.join()).not.toContain(email);
});

test("without mail, a request points to the operator and leaves the operator's code alone", async () => {
  const {server, confirm, code} = await serverWithCode();
  expect(await server.stranger.post('/auth/reset', {email})).toMatchObject({
    status: 202,
    body: {delivery: 'operator'},
  });
  expect((await confirm(code)).status).toBe(204);
});

test('a code works once, for an hour, until a newer one is issued', async () => {
  const {server, issue, confirm, code: replaced} = await serverWithCode();
  const expired = await issue();
  expect(await confirm(replaced)).toMatchObject(refused(400, 'invalid_reset_code'));
  await server.advance(HOUR);
  expect((await confirm(expired)).status).toBe(400);
  const code = await issue();
  expect(
    (await Promise.all([confirm(code), confirm(code, 'another password')]))
      .map(({status}) => status)
      .sort(),
  ).toEqual([204, 400]);
});

test('a reset that is sent again after a lost reply succeeds, and ends no newer session', async () => {
  const {server, confirm, code} = await serverWithCode();
  await confirm(code);
  const {body: session} = await server.stranger.post('/auth/signin', {email, password});
  expect((await confirm(code)).status).toBe(204);
  expect((await server.stranger.post('/auth/refresh', session)).status).toBe(200);
  await server.advance(HOUR);
  expect((await confirm(code)).status).toBe(400);
});

test('a code cannot be guessed', async () => {
  const {confirm, code} = await serverWithCode();
  for (let tries = 0; tries < 10; tries++) await confirm('0000-0000');
  expect(await confirm(code)).toMatchObject(refused(429, 'rate_limited'));
});

test('someone who used up their tries can sign in straight after a reset', async () => {
  const {asha, confirm, code} = await serverWithCode();
  for (let tries = 0; tries < 11; tries++)
    await asha.post('/auth/signin', {email, password: 'forgotten'});
  await confirm(code);
  expect((await asha.post('/auth/signin', {email, password})).status).toBe(200);
});
