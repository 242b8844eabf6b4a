import {randomBytes} from 'node:crypto';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import type {Account} from '../server/test/client';
import {plainJpeg} from '../server/test/samples';
import {expectAccessible, useLargeText} from './support/accessibility';
import {App} from './support/App';
import {expect, test} from './support/fixtures';
import {PASSWORD} from './support/site';

const asPhoto = (buffer: Buffer) => [{name: 'ramp.jpg', mimeType: 'image/jpeg', buffer}];

/** Leaves the device offline, with one audit and its photo queued. */
async function queueOffline(app: App, auditor: Account) {
  const location = await auditor.addLocation();
  await app.waitUntilInstalled();
  await app.startAudit(location, ['Entrances']);
  await app.page.context().setOffline(true);
  await app.survey.attach(0, asPhoto(await plainJpeg(64, 48)));
  await app.survey.answerCategory('Yes');
  await app.survey.reviewAndSubmit();
}

async function openFile(app: App, file: string | {name: string; mimeType: string; buffer: Buffer}) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.button('Open a file of work').click();
  await (await chooser).setFiles(file);
}

const totalsOf = (account: Account) => () => account.me();

test('a file saved in one browser profile is sent from another, once', async ({
  app,
  site,
  auditor,
  page,
  context,
  browser,
}) => {
  await queueOffline(app, auditor);
  await app.open('outbox');
  const download = page.waitForEvent('download');
  await app.button('Save work as a file').click();
  const file = await (await download).path();
  await expect(app.text(/^The file is audit-work-.*\.zip/)).toBeVisible();
  await expectAccessible(page);

  const desk = new App(await (await browser.newContext()).newPage(), site.origin);
  await desk.signIn(auditor);
  await desk.tab('Profile').click();
  await desk.button(/^Outbox/).click();
  await openFile(desk, asPhoto(await plainJpeg(8, 8))[0]);
  await expect(desk.text('This is not a file of work')).toBeVisible();
  await openFile(desk, file);
  await expect(desk.text('Added to this device: 1 audit.')).toBeVisible();
  await expect.poll(totalsOf(auditor)).toMatchObject({auditCount: 1, points: 12});
  await desk.page.context().close();

  await context.setOffline(false);
  await expect(app.button('Save work as a file')).toHaveCount(0);
  expect(await auditor.me()).toMatchObject({auditCount: 1, points: 12});
});

test('work outlives an account that was deleted elsewhere', async ({
  app,
  site,
  auditor,
  page,
  context,
}) => {
  await queueOffline(app, auditor);
  await auditor.delete('/me');
  await context.setOffline(false);
  await expect(app.text(`${auditor.email} is no longer on the server`)).toContainText(
    '1 unsent item',
  );
  await expectAccessible(page);
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const personal of [auditor.email, 'Asha', '9876543210', 'Token'])
    expect(stored).not.toContain(personal);

  await app.button('Sign up again').click();
  await app.field('Your name').fill('Asha M');
  await app.field('Password').fill(PASSWORD);
  await app.button('Sign up').click();
  await app.button('Keep and send').waitFor();
  await useLargeText(page);
  await page.reload();
  await app.button('Keep and send').waitFor();
  await expectAccessible(page);
  await app.button('Keep and send').click();
  await app.tab('Profile').click();
  await expect(app.text(/^12 points$/)).toBeVisible();
  const {items} = (await (await site.signUpAdmin()).get('/admin/audits')).body;
  expect(items).toMatchObject([{auditorName: 'Asha M', photoCount: 1}]);
});

test('a browser that will not promise to keep work says so, and offers a way', async ({
  app,
  auditor,
  page,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => false));
  await app.open();
  await app.heading('Start your first audit').waitFor();
  await expect(app.text('This browser may clear')).toHaveCount(0);
  await app.startAudit(await auditor.addLocation(), ['Entrances']);
  await app.open('profile');
  await app.tab('Home').click();
  await expect(app.text('This browser may clear')).toBeVisible();
  const download = page.waitForEvent('download');
  await app.button('Keep a file').click();
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
  await app.button('Add to Home Screen').click();
  await expect(page.getByRole('dialog')).toContainText('the added app starts empty');
  await expectAccessible(page);
});

/**
 * Adds pieces of 100 kB that cannot be compressed to the app's cache, and counts those that it holds.
 * Each has its own transaction, since Chromium may count a write twice against the quota.
 */
function cachedPieces(page: Page, added = 0): Promise<number> {
  return page.evaluate(async added => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>(resolve => (request.onsuccess = () => resolve(request.result)));
    const db = await done(indexedDB.open('cache'));
    for (let piece = 0; piece < added; piece++) {
      const transaction = db.transaction('values', 'readwrite');
      const bytes = new Uint8Array(1e5).map(() => Math.random() * 256);
      transaction.objectStore('values').put(bytes, `piece/${piece}`);
      await new Promise((resolve, reject) => {
        transaction.oncomplete = resolve;
        transaction.onabort = () => reject(transaction.error);
      });
    }
    const pieces = IDBKeyRange.bound('piece/', 'piece/~');
    return done(db.transaction('values').objectStore('values').count(pieces));
  }, added);
}

test('with little quota, a 4 MB cache makes way for a photo', async ({app, site, page}) => {
  // Chromium keeps its reading of the free space for a while, so the quota is set before any write.
  await page.addInitScript(() => (navigator.serviceWorker.register = () => new Promise(() => {})));
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', {origin: site.origin, quotaSize: 4.9e6});
  const auditor = await site.signUp();
  await app.signIn(auditor);
  await app.startAudit(await auditor.addLocation(), ['Entrances']);
  expect(await cachedPieces(page, 40)).toBe(40);

  const raw = {width: 1600, height: 1200, channels: 3} as const;
  const noise = await sharp(randomBytes(1600 * 1200 * 3), {raw})
    .jpeg()
    .toBuffer();
  await app.survey.attach(0, asPhoto(noise));
  await expect(app.survey.card(0).getByRole('button', {name: /^Remove/})).toBeVisible();
  expect(await cachedPieces(page)).toBe(0);
});
