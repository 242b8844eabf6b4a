import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import {beforeEach, expect, onTestFinished, test, vi} from 'vitest';
import {folderStorage} from '../../test/storage';
import {tinySiglipFiles, tinySiglipHub} from '../../test/tinySiglip';
import {downloadFile, FinalFailure} from './download';

beforeEach(() => {
  for (const name of ['http_proxy', 'https_proxy', 'no_proxy'])
    for (const spelling of [name, name.toUpperCase()]) vi.stubEnv(spelling, undefined);
  return () => vi.unstubAllEnvs();
});

async function setUp() {
  const {environment, remove} = folderStorage();
  onTestFinished(remove);
  const tunnels: (string | undefined)[] = [];
  const proxy = createServer().listen(0, '127.0.0.1');
  proxy.on('connect', ({url}, socket) => {
    tunnels.push(url);
    socket.end('HTTP/1.1 502 Bad Gateway\r\n\r\n');
  });
  await once(proxy, 'listening');
  onTestFinished(() => void proxy.close());
  const {hubUrl} = await tinySiglipHub();
  return {
    tunnels,
    proxyUrl: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    url: new URL(`${hubUrl}/test/tiny/resolve/main/config.json`),
    target: join(environment.DATA_DIR, 'config.json'),
  };
}

test('a download asks HTTPS_PROXY for a tunnel, and fails if it gets none', async () => {
  const {tunnels, proxyUrl, url, target} = await setUp();
  vi.stubEnv('HTTPS_PROXY', proxyUrl);
  url.protocol = 'https';
  await expect(downloadFile(url.href, target)).rejects.toThrow();
  expect(tunnels).toEqual([url.host]);
});

test('NO_PROXY goes round the proxy', async () => {
  const {tunnels, proxyUrl, url, target} = await setUp();
  vi.stubEnv('HTTP_PROXY', proxyUrl);
  vi.stubEnv('NO_PROXY', url.hostname);
  await downloadFile(url.href, target);
  expect([tunnels, readFileSync(target)]).toEqual([[], tinySiglipFiles()['config.json']]);
});

test('a proxy setting that is no URL is final, and its password is not repeated', async () => {
  const {url, target} = await setUp();
  vi.stubEnv('HTTPS_PROXY', 'user:secret@ proxy');
  await expect(downloadFile(url.href, target)).rejects.toStrictEqual(
    new FinalFailure('HTTPS_PROXY and HTTP_PROXY must be URLs such as http://proxy:3128'),
  );
});
