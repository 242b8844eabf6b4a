import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import {request, type ClientRequest} from 'node:http';
import {setTimeout} from 'node:timers/promises';
import {LIMITS} from '@audit/core';
import {expect, onTestFinished, test, vi} from 'vitest';
import {account, httpTransport, type Account} from '../../test/client';
import {photoForm, plainJpeg} from '../../test/samples';
import {folderForTest, refused, serverWithLocation} from '../../test/setup';
import {PATIENCE_MS} from './form';

const largeJpeg = async () => Buffer.concat([await plainJpeg()], 4_000_000);

async function listening() {
  const {server, asha, binu} = await serverWithLocation();
  const origin = await server.api.listen({host: '127.0.0.1', port: 0});
  const remote = ({session}: Account) => account(httpTransport(origin), session);

  /** Opens a large upload, and leaves its body to the caller. */
  async function begin({tokens}: Account) {
    const ids = {id: randomUUID(), auditId: randomUUID()};
    const form = new Response(photoForm(ids, await largeJpeg()));
    const body = Buffer.from(await form.arrayBuffer());
    const headers = {
      ...Object.fromEntries(form.headers),
      authorization: `Bearer ${tokens.accessToken}`,
      'content-length': body.length,
    };
    return {body, upload: request(`${origin}/photos`, {method: 'POST', headers, agent: false})};
  }

  async function stall(sender: Account) {
    const {upload, body} = await begin(sender);
    await new Promise(sent => upload.on('error', () => {}).write(body.subarray(0, 2000), sent));
    return upload;
  }
  return {server, asha, binu, remote, begin, stall};
}

const closed = (upload: ClientRequest) => new Promise(resolve => upload.once('close', resolve));

test("one account's stalled uploads hold up nobody else, and one that is abandoned gives up its turn", async () => {
  const {server, asha, binu, remote, stall} = await listening();
  const temporary = folderForTest().environment.DATA_DIR;
  vi.stubEnv('TMPDIR', temporary);
  onTestFinished(() => void vi.unstubAllEnvs());
  const stalled = await Promise.all(Array.from({length: 8}, () => stall(asha)));
  const large = await largeJpeg();
  expect(await remote(asha).upload(randomUUID())).toMatchObject({listed: false});
  expect(await remote(binu).upload(randomUUID(), randomUUID(), large)).toMatchObject({
    listed: false,
  });
  expect(stalled.filter(upload => upload.destroyed)).toEqual([]);

  const waiting = Promise.all(
    Array.from({length: 6}, () => remote(asha).upload(randomUUID(), randomUUID(), large)),
  );
  for (const upload of stalled) upload.destroy();
  expect(await waiting).toHaveLength(6);
  await vi.waitFor(() =>
    expect(readdirSync(temporary).filter(name => name.includes('audit'))).toEqual([]),
  );
  expect(server.logs).toEqual([]);
});

test('an upload that stalls or drips is dropped, and a slow one that outlasts them arrives', async () => {
  const {server, asha, binu, remote, begin, stall} = await listening();
  const [stalled, dripping, slow] = [await stall(asha), await stall(asha), await begin(binu)];
  const replied = once(slow.upload, 'response');
  let dropped = false;
  void Promise.all([stalled, dripping].map(closed)).then(() => (dropped = true));
  const queued = remote(asha).upload(randomUUID(), randomUUID(), await largeJpeg());

  // 2 kB a second, for well past the patience.
  let sent = 0;
  for (let waited = 0; !dropped || waited < PATIENCE_MS.large + 2000; waited += 500) {
    slow.upload.write(slow.body.subarray(sent, (sent += 1000)));
    if (!dripping.destroyed) dripping.write('x');
    await setTimeout(500);
  }
  slow.upload.end(slow.body.subarray(sent));

  expect((await replied)[0].resume().statusCode).toBe(201);
  expect(await queued).toMatchObject({listed: false});
  expect(server.logs).toEqual([]);
});

test('a declared size past the limit is refused before any of it is sent', async () => {
  const {asha} = await serverWithLocation();
  const headers = {
    'content-type': 'multipart/form-data; boundary=b',
    'content-length': String(2 * LIMITS.photoBytes),
  };
  expect(await asha.send('POST', '/photos', undefined, headers)).toMatchObject(
    refused(413, 'too_large'),
  );
});
