import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {plainJpeg} from '../server/test/samples';
import {App} from './support/App';
import {expect, test} from './support/fixtures';
import {allowGps, mixedAudit, pins, printedReport} from './support/places';
import {startSite} from './support/site';

const RED = 'rgb(200, 26, 28)';
const GREEN = 'rgb(5, 122, 50)';

test.use({edition: 'latest'});

test('acceptance 1: a new account sees a map with no pins', async ({
  app,
  page,
  auditor: _auditor,
}) => {
  await app.tab('Map').click();
  await expect(app.text('No locations yet.')).toBeVisible();
  await expect(app.text('Natural Earth')).toBeVisible();
  await expect(pins(page)).toHaveCount(0);
});

test('acceptance 9: a re-audit changes the pin, and the detail names the re-auditor', async ({
  app,
  page,
  site,
  auditor,
}) => {
  const first = await site.signUp({displayName: 'Binu Kurian', phone: '+919800000002'});
  await first.submit((await first.addLocation()).id, {value: 'no'});
  await app.open('map');
  const pin = pins(page, 'General Hospital');
  await expect(pin).toHaveAccessibleName(/Score 0 out of 100.*No step-free way in/);
  await expect(pin.locator('span')).toHaveCSS('background-color', RED);

  await pin.click();
  await app.button('Re-audit').click();
  await app.survey.start(['Entrances']);
  await app.tab(/^Entrances/).click();
  await app.survey.answerCategory('Yes');
  await app.survey.reviewAndSubmit();
  await expect.poll(async () => (await auditor.me()).auditCount).toBe(1);

  await app.open('map');
  await expect(pin).toHaveText('100');
  await expect(pin.locator('span')).toHaveCSS('background-color', GREEN);
  await pin.click();
  await app.button('View').click();
  await expect(
    app.button(/^Asha Menon, Re-audit.*\+919876543210, Partly checked, Score 100/),
  ).toBeVisible();
  await expect(app.button(/^Binu Kurian, First audit.*Score 0/)).toBeVisible();
  await expect(app.text('+919800000002')).toHaveCount(0);
  await expect(app.button('Delete location')).toHaveCount(0);
});

test('find, view, re-audit and PDF all work from the list, by keyboard', async ({
  app,
  page,
  auditor,
}) => {
  const name = 'ആരോഗ്യ ഭവ\u0d28\u0d4d\u200d';
  await auditor.submit((await auditor.addLocation({name})).id, mixedAudit('Add a ramp.'));
  await auditor.addLocation({name: 'Hill school', type: 'school', address: 'Fort Road'});
  await app.open('map');
  await app.button('Show as a list').press('Enter');
  await page.getByRole('checkbox', {name: 'School'}).press('Space');
  await expect(app.button(/Not scored$|out of 100/)).toHaveText([/Hill school/]);
  await page.getByRole('checkbox', {name: 'School'}).press('Space');
  await app.field('Search by name or address').pressSequentially('ഭവ\u0d7b');
  await expect(app.text('1 location')).toBeVisible();

  const row = app.button(/out of 100/);
  expect(await row.textContent()).toContain(name);
  await row.press('Enter');
  const {text} = await printedReport(page, () => app.button('Download PDF').press('Enter'));
  expect(text).toContain('Add a ramp.');
  await app.button('View').press('Enter');
  await expect(app.heading('Audit history')).toBeVisible();
  await app.button('Go back').press('Enter');
  await row.press('Enter');
  await app.button('Re-audit').press('Enter');
  await expect(app.button('Start')).toBeVisible();
});

test('a cluster opens into its pins, and places on one spot into a list', async ({
  app,
  page,
  auditor,
}) => {
  await auditor.addLocation({name: 'Delhi office', lat: 28.6, lng: 77.2});
  await auditor.addLocation({name: 'Harbour school', lat: 9.99});
  await auditor.addLocation({name: 'Ground floor'});
  await auditor.addLocation({name: 'First floor'});
  await app.open('map');
  await pins(page, '3 locations').click();
  await expect(pins(page, 'Harbour school')).toBeInViewport();
  await pins(page, '2 locations').press('Enter');
  await app.button(/^First floor/).click();
  await expect(app.heading('First floor')).toBeVisible();
});

test('with location denied, the map reopens where it was, and search moves it', async ({
  app,
  page,
  auditor,
}) => {
  await page.context().grantPermissions([]);
  await auditor.addLocation({name: 'Delhi office', lat: 28.6, lng: 77.2});
  await auditor.addLocation();
  await app.open('map');
  await app.button('Go to my position').click();
  await expect(app.text(/not allowed to use your location.*search by name/)).toBeVisible();
  await app.field('Search by name or address').fill('delhi');
  await expect(app.text('200 m')).toBeVisible();

  await page.reload();
  await expect(app.text('2 locations')).toBeVisible();
  await expect(pins(page)).toHaveAccessibleName(/^Delhi office/);
  await allowGps(page);
  await app.button('Go to my position').click();
  await expect(page.locator('.map-dot')).toBeInViewport();
});

test('voiding falls back to the earlier score, and deleting removes the pin', async ({
  app,
  page,
  auditor,
}) => {
  const {id} = await auditor.addLocation();
  await auditor.submit(id, {value: 'partial'});
  await app.startAudit({id}, ['Entrances']);
  await app.survey.answerCategory('Yes');
  await app.survey.reviewAndSubmit();
  await app.button('Void audit').click();
  await app.field('Reason').fill('Wrong building');
  await page.getByRole('dialog').getByRole('button', {name: 'Void audit'}).click();
  await app.button('Location and history').click();
  await expect(app.button(/^Asha Menon/)).toHaveCount(1);
  await expect(app.button(/^Asha Menon/)).toHaveAccessibleName(/First audit.*Score 50/);

  await page.context().setOffline(true);
  await app.button('Delete location').click();
  await app.button('Delete').click();
  await expect(app.text(/server can't be reached/)).toBeVisible();
  await page.context().setOffline(false);
  await app.button('Delete').click();
  await expect(app.text('No locations yet.')).toBeVisible();
  await expect(pins(page)).toHaveCount(0);
});

test('a long history is paged, and an admin may void any of it', async ({app, site}) => {
  const auditor = await site.signUp({displayName: 'Binu'});
  const {id} = await auditor.addLocation();
  for (let count = 0; count < 52; count++) await auditor.submit(id);
  await app.signIn(await site.signUpAdmin());
  await app.open(`location-detail?locationId=${id}`);
  await expect(app.button(/^Binu/)).toHaveCount(5);
  for (const left of [47, 27, 7]) await app.button(new RegExp(`^Show more.*${left}`)).click();
  await app.button(/^Binu, First audit/).click();
  await expect(app.button('Void audit')).toBeVisible();
});

test("tiles come from the operator's server, with its credit as plain text", async ({page}) => {
  const picture = await plainJpeg(256, 256);
  const tiles = createServer((_, response) => response.end(picture)).listen(0, '127.0.0.1');
  await once(tiles, 'listening');
  const site = await startSite({
    TILE_URL: `http://127.0.0.1:${(tiles.address() as AddressInfo).port}/{z}/{x}/{y}.jpg`,
    TILE_ATTRIBUTION: '<b>Town survey</b>',
  });
  try {
    const app = new App(page, site.origin);
    await app.signIn(await site.signUp());
    await app.tab('Map').click();
    await expect(page.locator('img.leaflet-tile-loaded').first()).toBeVisible();
    await expect(app.text('<b>Town survey</b>')).toBeVisible();
  } finally {
    tiles.close();
    await site.close();
  }
});
