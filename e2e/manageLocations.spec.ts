import {expect} from '@playwright/test';
import {parse} from 'csv-parse/sync';
import {workbook} from '../server/test/workbook';
import {expectAccessible, useLargeText} from './support/accessibility';
import {test} from './support/AdminPage';
import type {App} from './support/App';
import {pins} from './support/places';

async function chooseFile(app: App, name: string, buffer: Buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.button('Choose a file').click();
  await (await chooser).setFiles({name, buffer, mimeType: 'application/octet-stream'});
}

test('a list is mapped, previewed by row and imported once', async ({app, admin}) => {
  await admin.account.addLocation();
  const list = workbook({
    List: [
      ['Facilities of the district'],
      ['Called', 'Latitude', 'Longitude'],
      ['General Hospital', 9.98, 76.28],
      ['Town Clinic', 9.99, 76.29],
      ['Hill Clinic', 76.3, 10.1],
    ],
  });
  await useLargeText(app.page);
  await admin.open('Import locations');
  await chooseFile(app, 'old.csv', Buffer.from('name,lat,lng\nCafé,1,2', 'latin1'));
  await expect(app.text(/Save it as “CSV UTF-8”/)).toBeVisible();

  for (const expected of [1, 0]) {
    await chooseFile(app, 'list.xlsx', list);
    await expect(app.text(/Choose the columns for the name/)).toBeVisible();
    await app.button('Name, No column').click();
    await app.button('Called, General Hospital').click();
    await app.button(/^Type for rows that have none/).click();
    await app.button('Hospital').click();
    await app.button('Faulty, and left out: 1').click();
    await expect(app.text('Row 5 · Hill Clinic')).toBeVisible();
    await expect(app.text(/look swapped/)).toBeVisible();
    await expect(app.button(`Already there: ${2 - expected}`)).toBeVisible();
    if (expected === 0) break;
    await expectAccessible(app.page);
    await app.button('Import 1 location').click();
    await expect(app.text('Imported. Added: 1. Already there: 1. Left out: 1.')).toBeVisible();
    await app.button('Start with another file').click();
  }
  await expect(app.button('Import')).toBeDisabled();
  expect((await admin.account.get('/locations')).body.items).toHaveLength(2);
});

test('a creator corrects a name, and an edit made meanwhile is shown and kept', async ({
  app,
  admin,
}) => {
  const {id} = await admin.account.addLocation({name: 'Genral Hospital'});
  await app.open(`location-detail?locationId=${id}`);
  await app.button('Edit location').click();
  await app.field('Name').fill('General Hospital');
  await admin.account.patch(`/locations/${id}`, {address: 'Park Avenue'});
  await app.button('Save').click();
  await expect(app.text(/has changed meanwhile.*Park Avenue/)).toBeVisible();
  await expect(app.field('Name')).toHaveValue('General Hospital');
  await expectAccessible(app.page);
  await app.button('Save').click();
  await expect(app.heading('General Hospital')).toBeVisible();
  expect((await admin.account.get(`/locations/${id}`)).body).toMatchObject({
    name: 'General Hospital',
    address: 'Park Avenue',
    lat: 9.98,
  });
});

test('an admin merges a double, whose old link leads to the one kept, and deletes that', async ({
  app,
  admin,
  site,
  page,
}) => {
  const binu = await site.signUp({displayName: 'Binu'});
  const double = await binu.addLocation({name: 'Gen. Hosp.'});
  await binu.submit(double.id);
  await binu.addLocation({lat: 9.9801});
  await app.open(`location-detail?locationId=${double.id}`);
  await app.button('Merge into another location').click();
  await app.button(/^General Hospital.*11 m away/).click();
  await app.button('Merge').click();
  await expect(app.heading('General Hospital')).toBeVisible();

  await app.open(`location-detail?locationId=${double.id}`);
  await expect(app.heading('General Hospital')).toBeVisible();
  await expect(app.button(/^Binu/)).toBeVisible();
  await app.button('Delete location').click();
  await expect(app.text(/Audits by other people here: 1/)).toBeVisible();
  await app.button('Delete').click();
  await expect(app.text('No locations yet.')).toBeVisible();
  await expect(pins(page)).toHaveCount(0);
  expect((await admin.account.get('/locations')).body.items).toEqual([]);
});

test('Reports count the commonest barriers, follow the data, and export every answer', async ({
  app,
  admin,
  page,
}) => {
  const {id} = await admin.account.addLocation();
  await admin.open('Reports');
  await expect(app.text('Locations audited: 0 of 1')).toBeVisible();
  await page.context().setOffline(true);
  await admin.press('Export CSV');
  await expect(app.text("The server can't be reached")).toHaveCount(1);
  await admin.account.submit(id, {value: 'no'});
  await page.context().setOffline(false);
  await expect(app.text('Locations audited: 1 of 1')).toBeVisible();
  await expect(app.text('No step-free way in')).toBeVisible();
  await expect(app.text("The server can't be reached")).toHaveCount(0);

  const {name, bytes} = await admin.export('every answer (CSV)');
  expect([name, parse(bytes, {bom: true, columns: true}).length]).toEqual(['answers.csv', 8]);
  expect(JSON.parse((await admin.export('GeoJSON')).bytes.toString()).features).toHaveLength(1);
});
