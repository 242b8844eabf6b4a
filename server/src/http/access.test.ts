import {randomUUID} from 'node:crypto';
import {subscribe} from 'node:diagnostics_channel';
import {builtInQuestionSet} from '@audit/core/content';
import type {FastifyInstance} from 'fastify';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {client} from '../../test/client';
import {addressOf, furnish, LIST, type Furniture} from '../../test/furnish';
import {
  auditBody,
  challengeBody,
  locationBody,
  photoForm,
  plainJpeg,
  signUpBody,
  TEXTS,
} from '../../test/samples';
import {startTestServer, type TestServer} from '../../test/testServer';

type Statuses = [stranger: number, other: number, owner: number, admin: number];
type Body = (furniture: Furniture) => unknown;

const everyone = (status: number): Statuses => [status, status, status, status];
const signedIn = (status: number): Statuses => [401, status, status, status];
const admins = (status: number): Statuses => [401, 403, 403, status];
const article = () => ({category: 'ramps', ...TEXTS});
const challenge = () => challengeBody(0, 1);
function list() {
  const form = new FormData();
  form.set('file', new Blob([LIST]));
  return form;
}
const nobody = () => ({
  email: `${randomUUID()}@example.org`,
  password: 'not a password',
  code: 'X',
});

const TABLE: [route: string, Statuses, Body?][] = [
  ['GET /', everyone(302)],
  ['GET /app', everyone(302)],
  ['GET /app/*', everyone(404)],
  ['GET /health', everyone(200)],
  ['GET /openapi.json', everyone(200)],
  ['POST /auth/signup', everyone(201), () => signUpBody()],
  ['POST /auth/signin', everyone(401), nobody],
  ['POST /auth/refresh', everyone(401), () => ({refreshToken: 'x'})],
  ['POST /auth/signout', everyone(204), () => ({refreshToken: 'x'})],
  ['POST /auth/reset', everyone(202), nobody],
  ['POST /auth/reset/confirm', everyone(400), nobody],
  ['GET /settings', signedIn(200)],
  ['GET /me', signedIn(200)],
  ['PATCH /me', signedIn(200), () => ({language: 'ml'})],
  ['DELETE /me', signedIn(204)],
  ['GET /me/audits', signedIn(200)],
  ['POST /me/holdings', signedIn(200), ({audit}) => ({auditIds: [audit]})],
  ['POST /me/totals', signedIn(200), ({audit}) => ({auditIds: [audit]})],
  ['GET /question-sets/active', signedIn(200)],
  ['GET /question-sets/:version', signedIn(200)],
  ['GET /locations', signedIn(200)],
  ['POST /locations', signedIn(201), () => locationBody()],
  ['GET /locations/:id', signedIn(200)],
  ['GET /locations/:id/audits', signedIn(200)],
  ['DELETE /locations/:id', [401, 403, 204, 204]],
  ['GET /locations/:id/record', signedIn(200)],
  ['PATCH /locations/:id', [401, 403, 200, 200], () => ({name: 'District Hospital'})],
  ['POST /admin/locations/:id/merge', admins(200), ({twin}) => ({intoId: twin})],
  ['POST /admin/locations/import', admins(200), list],
  ['POST /admin/locations/import/columns', admins(200), list],
  ['POST /audits', signedIn(201), ({location}) => auditBody(location)],
  ['GET /audits/:id', signedIn(200)],
  ['POST /audits/:id/void', [401, 403, 200, 200]],
  [
    'POST /photos',
    [401, 403, 201, 403],
    async ({audit}) => photoForm({id: randomUUID(), auditId: audit}, await plainJpeg()),
  ],
  ['GET /photos/:id', signedIn(200)],
  ['GET /photos/:id/details', signedIn(200)],
  ['DELETE /photos/:id', [401, 403, 204, 204]],
  ['POST /photos/:id/analyze', [401, 403, 200, 200]],
  ['GET /content/news', signedIn(200)],
  ['GET /content/articles', signedIn(200)],
  ['GET /articles', signedIn(200)],
  ['GET /content/challenges', signedIn(200)],
  ['GET /challenges', signedIn(200)],
  ['POST /challenges/:id/join', signedIn(200)],
  ['GET /admin/reports', admins(200)],
  ['GET /admin/reports/count', admins(200)],
  ['GET /admin/reports/overview', admins(200)],
  ['GET /admin/reports/answers', admins(200)],
  ['GET /admin/audits', admins(200)],
  ['GET /admin/actions', admins(200)],
  ['GET /admin/users', admins(200)],
  ['GET /admin/users/:id', admins(200)],
  ['PATCH /admin/users/:id', admins(200), () => ({role: 'admin'})],
  ['POST /admin/users/:id/suspend', admins(200), () => ({voidAudits: true})],
  ['POST /admin/users/:id/restore', admins(200)],
  ['GET /admin/news/:id', admins(200)],
  ['GET /admin/articles/:id', admins(200)],
  ['GET /admin/challenges/:id', admins(200)],
  ['POST /admin/news', admins(201), () => TEXTS],
  ['PUT /admin/news/:id', admins(200), () => TEXTS],
  ['DELETE /admin/news/:id', admins(204)],
  ['POST /admin/articles', admins(201), article],
  ['PUT /admin/articles/:id', admins(200), article],
  ['DELETE /admin/articles/:id', admins(204)],
  ['POST /admin/challenges', admins(201), challenge],
  ['PUT /admin/challenges/:id', admins(200), challenge],
  ['DELETE /admin/challenges/:id', admins(204)],
  ['GET /admin/question-sets', admins(200)],
  ['POST /admin/question-sets', admins(201)],
  ['GET /admin/question-sets/:id', admins(200)],
  [
    'PUT /admin/question-sets/:id',
    admins(200),
    () => ({categories: builtInQuestionSet.categories.slice(0, 1)}),
  ],
  ['POST /admin/question-sets/:id/publish', admins(200)],
  ['DELETE /admin/question-sets/:id', admins(204)],
];

const registered: string[] = [];
let server: TestServer;

beforeAll(async () => {
  subscribe('fastify.initialization', message =>
    (message as {fastify: FastifyInstance}).fastify.addHook('onRoute', ({method, url}) => {
      if (method !== 'HEAD') registered.push(`${String(method)} ${url}`);
    }),
  );
  server = await startTestServer({environment: {WEB_DIR: 'no-such-folder'}});
  await server.signUpAdmin();
});
afterAll(() => server.close());

test('the table has every route', () => {
  expect(TABLE.map(([route]) => route).sort()).toEqual(registered.sort());
});

test.each(TABLE)(
  '%s answers a stranger, another auditor, the owner and an admin with %j',
  async (route, expected, body) => {
    const [method, pattern] = route.split(' ');
    const [other, owner, admin] = [
      await server.signUp(),
      await server.signUp(),
      await server.signUpAdmin(),
    ];
    const records = [
      await furnish(owner, admin, server.now()),
      await furnish(owner, admin, server.now()),
    ];
    const statuses = [];
    for (const caller of [client(server.transport), other, owner, admin]) {
      // The owner's call may have removed the first records.
      const furniture = records[caller === admin ? 1 : 0];
      const reply = await caller.send(
        method,
        addressOf(pattern, furniture),
        await body?.(furniture),
      );
      expect(reply.headers).toHaveProperty('x-server-time');
      statuses.push(reply.status);
    }
    expect(statuses).toEqual(expected);
  },
);

test('an admin route is guarded however its address is spelled', async () => {
  const auditor = await server.signUp();
  expect((await auditor.get('/%61dmin/question-sets')).status).toBe(403);
  expect((await auditor.send('HEAD', '/admin/question-sets')).status).toBe(403);
});
