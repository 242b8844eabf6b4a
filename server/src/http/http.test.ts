import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {brotliCompressSync, gunzipSync} from 'node:zlib';
import {LIMITS} from '@audit/core';
import {sql} from 'kysely';
import {describe, expect, test} from 'vitest';
import {signUp} from '../../test/client';
import {auditBody, PASSWORD, signUpBody} from '../../test/samples';
import {
  folderForTest,
  processForTest,
  refused,
  serverForTest,
  serverWithLocation,
  storageForTest,
} from '../../test/setup';

describe('bodies', () => {
  test.each<[string, string, number, string]>([
    ['past 5 MB', JSON.stringify({note: 'x'.repeat(LIMITS.jsonBytes)}), 413, '5 MB'],
    ['of a million answers', JSON.stringify({answers: Array(1e6).fill(0)}), 413, '2000 entries'],
    [
      'of many lists',
      JSON.stringify({answers: Array(1000).fill({photoIds: Array(1000).fill(0)})}),
      413,
      '200000 values',
    ],
    ['nested a million deep', '['.repeat(1e6) + ']'.repeat(1e6), 413, '200000 values'],
    ['cut short', '{"id": ', 400, 'JSON'],
    ['that reaches for the prototype', '{"__proto__": {"role": "admin"}}', 400, 'JSON'],
    ['that is empty', '', 400, 'body'],
  ])('a body %s is refused with the cause', async (_, body, status, cause) => {
    const {asha} = await serverWithLocation();
    expect(await asha.post('/audits', Buffer.from(body))).toMatchObject({
      status,
      body: {message: expect.stringContaining(cause)},
    });
  });

  test('the worst bodies below the size limit are refused within a 200 MB heap', async () => {
    const {environment} = await storageForTest();
    const {transport} = await processForTest({
      ...environment,
      NODE_OPTIONS: '--max-old-space-size=200',
    });
    const asha = await signUp(transport);
    const worst = [
      [413, {answers: Array(1.7e6).fill({})}],
      [400, {answers: Array(2000).fill({photoIds: Array(97).fill('')})}],
      [400, {auditorPhone: '१ '.repeat(1e6), auditorName: '\ud800'.repeat(1e5)}],
    ] as const;
    for (const [status, body] of worst)
      expect((await asha.post('/audits', body)).status).toBe(status);
    expect((await asha.get('/health')).status).toBe(200);
  });

  test('an empty body is fine where none is needed, and other types are refused', async () => {
    const {asha, location} = await serverWithLocation();
    expect(await asha.post('/audits', {}, {'content-type': 'text/plain'})).toMatchObject(
      refused(415, 'unsupported_media'),
    );
    expect((await asha.send('DELETE', `/locations/${location.id}`, Buffer.alloc(0))).status).toBe(
      204,
    );
  });
});

test('a large reply is compressed, and not sent again while it is unchanged', async () => {
  const server = await serverForTest();
  const asha = await server.signUp();
  const url = '/question-sets/active';
  const headers = {authorization: `Bearer ${asha.tokens.accessToken}`, 'accept-encoding': 'gzip'};
  const first = await server.transport({method: 'GET', url, headers});
  expect(JSON.parse(gunzipSync(first.bytes).toString())).toMatchObject({version: 1});
  const again = await server.transport({
    method: 'GET',
    url,
    headers: {...headers, 'if-none-match': String(first.headers.etag)},
  });
  expect([again.status, again.bytes.length]).toEqual([304, 0]);
});

test('logs name the route and the kind of fault, and hold no secret', async () => {
  const {server, asha, location} = await serverWithLocation({environment: {LOG_LEVEL: 'info'}});
  await asha.post('/auth/signin', {email: asha.email, password: PASSWORD});
  await asha.get(`/me?token=${asha.tokens.accessToken}`);
  await asha.get(`/${asha.tokens.refreshToken}`);
  await asha.post('/auth/signin', Buffer.from(`{"password": "${PASSWORD}`));
  await sql`create unique index "onePhone" on users (phone)`.execute(server.context.db);
  expect(await asha.post('/auth/signup', signUpBody({phone: '+919800000001'}))).toMatchObject({
    status: 500,
    body: {code: 'internal', message: 'The server failed to handle the request.'},
  });
  await asha.post('/audits', auditBody(location.id));

  const log = server.logs.join('');
  expect(log).toContain('"route":"POST /audits","status":201');
  expect(log).toMatch(/"route":"POST \/auth\/signup","error":\{"kind":"(Sqlite|Database)Error"/);
  for (const secret of [
    PASSWORD,
    '9800000001',
    '@example.org',
    '$argon2',
    ...Object.values(asha.tokens),
  ]) {
    expect(log).not.toContain(secret);
  }
});

describe('the browser build', () => {
  async function serverWithBuild(environment = {}) {
    const {DATA_DIR: folder} = folderForTest().environment;
    const WEB_DIR = join(folder, 'web');
    mkdirSync(join(WEB_DIR, 'assets'), {recursive: true});
    for (const name of ['index.html', 'sw.js', 'assets/main-1a2b.js', '../secret.txt'])
      writeFileSync(join(WEB_DIR, name), name);
    writeFileSync(join(WEB_DIR, 'assets/main-1a2b.js.br'), brotliCompressSync('precompressed'));
    return (await serverForTest({environment: {WEB_DIR, ...environment}})).stranger;
  }

  test('hashed files are cached for good, and the page and its worker are checked each time', async () => {
    const browser = await serverWithBuild();
    expect((await browser.get('/')).headers.location).toBe('/app/');
    for (const [url, file] of [
      ['/app/', 'index.html'],
      ['/app/locations/7', 'index.html'],
      ['/app/sw.js', 'sw.js'],
    ]) {
      const {bytes, headers} = await browser.get(url);
      expect([bytes.toString(), headers['cache-control']]).toEqual([file, 'no-cache']);
    }
    expect(
      await browser.send('GET', '/app/assets/main-1a2b.js', undefined, {
        'accept-encoding': 'gzip, br',
      }),
    ).toMatchObject({
      bytes: brotliCompressSync('precompressed'),
      headers: {
        'content-encoding': 'br',
        'cache-control': 'public, max-age=31536000, immutable',
        'content-type': expect.stringContaining('javascript'),
      },
    });
  });

  test.each(['assets/gone.js', '..%2fsecret.txt', '%2e%2e/secret.txt', 'a%00.js'])(
    '/app/%s is not served',
    async path => {
      expect([400, 404]).toContain((await (await serverWithBuild()).get(`/app/${path}`)).status);
    },
  );

  test("the page may reach no host but the operator's tiles", async () => {
    const hosts = async (environment?: object) =>
      String(
        (await (await serverWithBuild(environment)).get('/app/')).headers[
          'content-security-policy'
        ],
      ).match(/https?:[^\s;]*/g);
    expect(await hosts()).toBeNull();
    expect(await hosts({TILE_URL: 'https://{s}.tiles.example.org/{z}/{x}/{y}.png?key=1'})).toEqual([
      'https://*.tiles.example.org',
    ]);
  });
});
