import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import {expect, onTestFinished, test} from 'vitest';
import {z} from 'zod';
import {createTransport} from './transport';

async function transportTo(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return createTransport({serverUrl, awaitServerTime: () => () => {}});
}

const call = {method: 'POST', path: '/photos', body: {}, schema: z.unknown()} as const;

test("a proxy's 413 is a refusal of its own, not a login page", async () => {
  const request = await transportTo((_, reply) => reply.writeHead(413).end('<h1>Too Large</h1>'));
  await expect(request(call)).rejects.toMatchObject({kind: 'refused', code: 'proxy_too_large'});
});

test('a call that hangs ends as soon as it is aborted', async () => {
  const controller = new AbortController();
  const request = await transportTo(() => controller.abort());
  await expect(request({...call, signal: controller.signal})).rejects.toMatchObject({
    kind: 'unreachable',
  });
});
