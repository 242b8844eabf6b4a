import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {expect, test} from '@playwright/test';
import {plainJpeg} from '../server/test/samples';
import {App} from './support/App';
import {startSite} from './support/site';

test("a browser that has visited follows the operator's tile setting, and may contact no other host", async ({
  page,
}) => {
  const picture = await plainJpeg(256, 256);
  const tiles = createServer((_, response) => response.end(picture)).listen(0, '127.0.0.1');
  await once(tiles, 'listening');
  const tileOrigin = `http://127.0.0.1:${(tiles.address() as AddressInfo).port}`;
  const site = await startSite();
  const app = new App(page, site.origin);

  async function hostsAllowed() {
    const reply = await page.reload();
    expect(reply?.fromServiceWorker()).toBe(true);
    const policy = reply?.headers()['content-security-policy'];
    expect(policy).toContain("default-src 'self'");
    return policy?.match(/https?:[^\s;]*/g) ?? [];
  }

  try {
    await app.signIn(await site.signUp());
    await app.waitUntilInstalled();
    await app.tab('Map').click();
    expect(await hostsAllowed()).toEqual([]);

    await site.restart({TILE_URL: `${tileOrigin}/{z}/{x}/{y}.jpg`});
    // On a busy machine the server's answer may come too late for the first start.
    await expect.poll(hostsAllowed).toEqual([tileOrigin]);
    await expect(page.locator('img.leaflet-tile-loaded').first()).toBeVisible();

    await site.kill();
    expect(await hostsAllowed()).toEqual([tileOrigin]);
    await site.restart({TILE_URL: ''});
    await expect.poll(hostsAllowed).toEqual([]);
  } finally {
    tiles.close();
    await site.close();
  }
});
