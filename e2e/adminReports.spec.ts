import {expect} from '@playwright/test';
import {parse} from 'csv-parse/sync';
import {extractText} from 'unpdf';
import {expectAccessible, useLargeText} from './support/accessibility';
import {test} from './support/AdminPage';

const names = (csv: Buffer) =>
  parse<{name: string}>(csv, {bom: true, columns: true})
    .map(row => row.name)
    .sort();

test('acceptance 11: a report filtered to hospitals holds only hospitals', async ({app, admin}) => {
  for (const name of ['General Hospital', 'താലൂക്ക് ആശുപത്രി'])
    await admin.account.submit((await admin.account.addLocation({name})).id);
  await admin.account.addLocation({name: 'Town School', type: 'school'});

  await admin.open('Reports');
  await expect(app.text('3 locations match')).toBeVisible();
  await admin.choose('Hospital');
  await expect(app.text('2 locations match')).toBeVisible();
  await expectAccessible(app.page);

  const csv = await admin.export('CSV');
  expect([csv.name, names(csv.bytes)]).toEqual([
    'locations_hospital.csv',
    ['General Hospital', 'താലൂക്ക് ആശുപത്രി'],
  ]);
  const {text} = await extractText(new Uint8Array((await admin.export('PDF')).bytes), {
    mergePages: true,
  });
  expect(text).toContain('General Hospital');
  expect(text).not.toContain('School');
});

test('report dates are read as people type them, and a wrong one is named', async ({
  app,
  admin,
}) => {
  await admin.account.submit((await admin.account.addLocation()).id);
  await admin.account.addLocation({name: 'Never audited'});
  await admin.open('Reports');

  await admin.fill({'Latest audit from': '൫/൧/൨൦൨൦', 'Latest audit up to': '31/2/2020'});
  await expect(app.text('5 Jan 2020')).toBeVisible();
  await admin.press('Export CSV');
  await expect(app.text('There is no such day.')).toBeVisible();
  await expect(app.field('Latest audit up to')).toBeFocused();

  await admin.fill({'Latest audit up to': 'March 1st, 2020'});
  await expect(app.text('0 locations match')).toBeVisible();
  await admin.fill({'Latest audit up to': ''});
  await expect(app.text('1 location matches')).toBeVisible();
  expect(names((await admin.export('CSV')).bytes)).toEqual(['General Hospital']);
});

test('reports say when the server is out of reach, and recover', async ({app, admin, site}) => {
  await useLargeText(app.page);
  await admin.open('Reports');
  await expect(app.text('0 locations match')).toBeVisible();
  await site.kill();
  await admin.choose('Park');
  await expect(app.text("The server can't be reached")).toBeVisible();
  await expectAccessible(app.page);
  await site.restart();
  await admin.press('Try again');
  await expect(app.text('0 locations match')).toBeVisible();
});

test('an auditor who types an admin address gets no admin screen', async ({
  app,
  auditor: _auditor,
}) => {
  await app.open('admin-reports');
  await expect(app.tab('Home')).toBeVisible();
  await expect(app.heading('Reports')).toHaveCount(0);
});
