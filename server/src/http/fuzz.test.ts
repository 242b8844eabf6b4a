import {randomUUID} from 'node:crypto';
import {builtInQuestionSet} from '@audit/core/content';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import type {Account} from '../../test/client';
import {fromSchema, spoiled, type JsonSchema} from '../../test/fromSchema';
import {addressOf, furnish, LIST} from '../../test/furnish';
import {auditBody, challengeBody, locationBody, plainJpeg} from '../../test/samples';
import {serverForTest} from '../../test/setup';

interface Operation {
  parameters?: {name: string; in: string; schema: JsonSchema}[];
  requestBody?: {content: Record<string, {schema: JsonSchema}>};
}

const text = (value: unknown) =>
  encodeURIComponent(Buffer.from(String(JSON.stringify(value) === '{}' ? '{}' : value)).toString());

function toForm(fields: unknown, file: Buffer) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {}).slice(0, 20))
    form.set(name, text(value));
  form.set('file', new Blob([new Uint8Array(file)]));
  return form;
}

async function expectNoFault(caller: Account, method: string, url: string, body: unknown) {
  const reply = await caller.send(method, url, body);
  expect(reply.status, `${method} ${url} ${JSON.stringify(body)}`).toBeLessThan(500);
  if (reply.status >= 400)
    expect(reply.body).toMatchObject({code: expect.any(String), message: expect.any(String)});
  return reply.status;
}

test(
  'requests drawn from the API description never produce a 500',
  {timeout: 240_000},
  async () => {
    const server = await serverForTest();
    const paths: Record<string, Record<string, Operation>> = (
      await server.stranger.get('/openapi.json')
    ).body.paths;
    const operations = Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => ({
        path,
        method: method.toUpperCase(),
        ...operation,
      })),
    );
    const [photo, list] = [await plainJpeg(), Buffer.from(LIST)];
    const succeeded = new Set<string>();

    for (const {path, method, parameters = [], requestBody} of operations) {
      const admin = await server.signUpAdmin();
      const furniture = await furnish(
        path.includes('/users/') ? await server.signUp() : admin,
        admin,
        server.now(),
      );
      const file = path.includes('/import') ? list : photo;
      // This form holds nothing to vary, and each try starts a process.
      const tries = path.endsWith('/import/columns') ? 3 : 30;
      const ids = Object.values(furniture);
      const [type, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
      const requests = fc.record({
        values: fc.tuple(
          ...parameters.map(({schema}) =>
            fc.option(fromSchema(schema, ids), {nil: undefined, freq: 2}),
          ),
        ),
        body: content ? fromSchema(content.schema, ids) : fc.constant(undefined),
      });
      for (const {values, body} of fc.sample(requests, {
        seed: 11,
        numRuns: parameters.length > 0 || content ? tries : 1,
      })) {
        const given = parameters
          .map((parameter, index) => ({...parameter, value: values[index]}))
          .filter(({value}) => value !== undefined);
        const inPath = given.find(parameter => parameter.in === 'path');
        const address = inPath
          ? path.replace(/\{\w+\}/, text(inPath.value))
          : addressOf(path, furniture);
        const query = given
          .filter(parameter => parameter.in === 'query')
          .map(({name, value}) => `${name}=${text(value)}`);
        const sent = type === 'multipart/form-data' ? toForm(body, file) : body;
        if ((await expectNoFault(admin, method, `${address}?${query.join('&')}`, sent)) < 300)
          succeeded.add(`${method} ${path}`);
      }
    }
    // Requests that were all refused would prove little.
    expect(succeeded.size).toBeGreaterThan(operations.length * 0.85);
    expect(server.logs).toEqual([]);
  },
);

test('a valid body with one awkward value is never a 500, then or when it is read back', async () => {
  const server = await serverForTest();
  const admin = await server.signUpAdmin();
  const {location, set} = await furnish(admin, admin, server.now());
  const audit = auditBody(location, {
    notBefore: '2027-01-01T00:00:00Z',
    auditorName: 'Asha',
    auditorPhone: null,
  });
  audit.answers[0] = {
    ...audit.answers[0],
    note: 'Steep',
    measurement: {rise: 1, run: 9},
    photoIds: [randomUUID()],
  };
  const bodies: [string, string, object][] = [
    ['POST', '/audits', audit],
    ['POST', '/locations', locationBody()],
    ['PATCH', `/locations/${location}`, locationBody()],
    ['POST', '/admin/challenges', challengeBody(0, 1)],
    ['PUT', `/admin/question-sets/${set}`, {categories: builtInQuestionSet.categories.slice(0, 1)}],
  ];
  for (const [method, url, valid] of bodies) {
    for (const body of fc.sample(spoiled(valid), {seed: 13, numRuns: 300})) {
      await expectNoFault(admin, method, url, {...(body as object), id: randomUUID()});
    }
  }
  for (const url of [
    '/me/audits?limit=200',
    '/locations',
    '/challenges',
    `/locations/${location}/record`,
    '/admin/audits',
    '/admin/actions',
    '/admin/reports',
    '/admin/reports/answers',
    '/admin/reports/overview',
    '/admin/reports?format=geojson',
    `/admin/question-sets/${set}`,
  ]) {
    expect((await admin.get(url)).status).toBe(200);
  }
});
