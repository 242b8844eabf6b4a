import type {Page} from '@playwright/test';
import {ok} from '../server/test/client';
import {expect, test} from './support/fixtures';
import {mixedAudit, pins, printedReport} from './support/places';

function cached(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string>(resolve => {
        const opening = indexedDB.open('cache');
        opening.onsuccess = () => {
          const all = opening.result.transaction('values').objectStore('values').getAll();
          all.onsuccess = () => resolve(JSON.stringify(all.result));
        };
      }),
  );
}

test('offline, a pin that was never opened prints whole, with a deleted account as "Former auditor"', async ({
  app,
  site,
  page,
  context,
}) => {
  const binu = await site.signUp({displayName: 'Binu', phone: '+919800000002'});
  const {id} = await binu.addLocation();
  await (await site.signUp()).submit(id, {value: 'no'});
  await binu.submit(id, mixedAudit('Build a ramp'));
  await app.signIn(await site.signUp());
  await expect.poll(() => cached(page)).toContain('+919800000002');
  await app.waitUntilInstalled();

  await ok(binu.delete('/me'));
  await app.tab('Map').click();
  await expect.poll(() => cached(page)).toContain('Former auditor');
  await context.setOffline(true);
  await app.open('map');
  await pins(page).click();
  const {text} = await printedReport(page, () => app.button('Download PDF').click());

  expect(text).toContain('Build a ramp');
  expect(text).toContain('Former auditor');
  expect(text + (await cached(page))).not.toMatch(/Binu|9800000002/);
});

test('a location whose record cannot be fetched says that it is not ready, until it is', async ({
  app,
  site,
  page,
}) => {
  const binu = await site.signUp();
  const {id} = await binu.addLocation();
  await binu.submit(id);
  await page.route('**/record', route => route.abort());
  await app.signIn(await site.signUp());
  await app.open(`location-detail?locationId=${id}`);
  await expect(app.text('Not ready for offline use')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.unrouteAll();
  await app.button('Try again: Save for offline use').click();
  await expect(app.text('Entrances').first()).toBeVisible();
  await expect(app.text(/offline use/)).toHaveCount(0);
});

test('an old link to a merged location opens the one that was kept', async ({app, site}) => {
  const admin = await site.signUpAdmin();
  const [kept, twin] = [await admin.addLocation(), await admin.addLocation({name: 'Twin'})];
  await ok(admin.post(`/admin/locations/${twin.id}/merge`, {intoId: kept.id}));
  await app.signIn(admin);
  for (const screen of ['location-detail', 'audit-setup']) {
    await app.open(`${screen}?locationId=${twin.id}`);
    await expect(app.text('General Hospital').first()).toBeVisible();
  }
});
