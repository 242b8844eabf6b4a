import {locationBody} from '../server/test/samples';
import {test as adminTest} from './support/AdminPage';
import {expect, test} from './support/fixtures';
import {allowGps, HERE, pins} from './support/places';

test('a blocked site and a partial audit say so on the pin, in the list and in the filters', async ({
  app,
  page,
  auditor,
}) => {
  await auditor.submit((await auditor.addLocation({name: 'Steps', lat: 9})).id, {value: 'no'});
  await auditor.submit((await auditor.addLocation({name: 'Level', lat: 10})).id);
  await auditor.addLocation({name: 'Unseen', lat: 11});
  await app.open('map');
  await expect(pins(page, 'Steps')).toHaveAccessibleName(/partial audit, No step-free way in/);
  await expect(pins(page, 'Steps').locator('.flagged')).toHaveAttribute('data-caption', 'partial');
  await expect(pins(page, 'Level')).toHaveAccessibleName(/Score 100.*Partly checked/);

  await expect(app.text(/This server has no street map/)).toBeVisible();
  await app.button('Use the list').click();
  await expect(app.button(/^Steps/)).toContainText('No step-free way in');
  const rows = app.button(/^(Steps|Level|Unseen),/);
  await page.getByRole('checkbox', {name: 'Step-free'}).click();
  await expect(rows).toHaveText([/Level/]);
  await page.getByRole('checkbox', {name: 'Step-free'}).click();
  await page.getByRole('checkbox', {name: 'Not audited'}).click();
  await expect(rows).toHaveText([/Unseen/]);
});

test('a first look at the map takes in locations that arrive after the stored ones', async ({
  app,
  page,
  auditor,
}) => {
  await auditor.addLocation({name: 'Stored', lat: 9});
  await app.open('map');
  await expect(pins(page, 'Stored')).toBeInViewport();
  await auditor.addLocation({name: 'Later', lat: 11});
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(pins(page, 'Later')).toBeInViewport();
  await expect(pins(page, 'Stored')).toBeInViewport();
});

test("a filter's results and a new pin are brought into view, whatever was searched", async ({
  app,
  page,
  auditor,
}) => {
  await auditor.addLocation();
  await auditor.addLocation({name: 'Delhi school', type: 'school', lat: 28.6, lng: 77.2});
  await allowGps(page);
  await app.tab('Map').click();
  await expect(page.locator('.map-dot')).toBeInViewport();
  await page.getByRole('checkbox', {name: 'School'}).click();
  await expect(pins(page, 'Delhi school')).toBeInViewport();
  await app.field('Search by name or address').fill('delhi');

  await app.button('New location').click();
  await app.field('Name').fill('Hill park');
  await page.getByRole('radio', {name: 'Park'}).check();
  await expect(app.field('Longitude')).not.toHaveValue('');
  await app.field('Latitude').fill('9 58');
  await app.field('Name').focus();
  await expect(app.field('Longitude')).toHaveValue('76.299900');
  await app.field('Latitude').fill('https://www.google.com/maps/@11.25,75.78,17z');
  await expect(app.field('Longitude')).toHaveValue('75.780000');
  await app.button('Save and continue').click();
  await app.button('Start').waitFor();
  await app.button('Go back').click();
  await expect(pins(page, 'Hill park')).toBeInViewport();
  await expect(app.field('Search by name or address')).toHaveValue('');
});

test('distances follow the user', async ({app, page, auditor}) => {
  await auditor.addLocation({lat: HERE.latitude, lng: HERE.longitude});
  await allowGps(page);
  await app.tab('Map').click();
  await app.button('Show as a list').click();
  await expect(app.button(/^General Hospital/)).toContainText('0 m away');
  await app.tab('Home').click();
  await allowGps(page, {...HERE, latitude: HERE.latitude + 0.54});
  await app.tab('Map').click();
  await expect(app.button(/^General Hospital/)).toContainText('60 km away');
});

test('a place that a teammate adds while the form is open is offered at Save', async ({
  app,
  page,
  site,
  auditor: _auditor,
}) => {
  await allowGps(page);
  await app.open('new-location');
  await app.field('Name').fill('General Hospital');
  await page.getByRole('radio', {name: 'Hospital'}).check();
  await page.waitForLoadState('networkidle');
  const place = locationBody({name: 'Genl Hospital', lat: HERE.latitude, lng: HERE.longitude});
  await (await site.signUp()).post('/locations', place);
  await app.button('Save and continue').click();
  await expect(app.button('Use the existing place: Genl Hospital')).toBeVisible();

  await app.button('Close').click();
  await page.route(/\/locations\?/, () => undefined);
  await page.getByRole('radio', {name: 'Park'}).check();
  await app.button('Save and continue').click();
  await expect(app.button('Start')).toBeVisible({timeout: 10_000});
});

adminTest(
  'a long list draws a screenful, also after another screen or tab, and keeps its place',
  async ({app, page, admin}) => {
    const rows = Array.from({length: 600}, (_, n) => `Place ${n},park,${9 + n / 1000},76`);
    const form = new FormData();
    form.set('file', new Blob([['name,type,lat,lng', ...rows].join('\n')]), 'list.csv');
    await admin.account.post('/admin/locations/import', form);
    await app.open('map');
    await app.button('Show as a list').click();
    const drawn = page.locator('[aria-label^="Place "]');
    await drawn.nth(3).hover();
    await page.mouse.wheel(0, 3000);
    await expect(app.field('Search by name or address')).not.toBeInViewport();
    await page.waitForTimeout(500);
    const middle = await page.evaluate(
      () => document.elementFromPoint(200, 400).closest('[aria-label]').ariaLabel,
    );

    await app.button(middle).click();
    await app.button('View').click();
    await expect(app.button('Edit location')).toBeVisible();
    expect(await drawn.count()).toBeLessThan(40);
    await app.button('Go back').click();
    await expect(app.button(middle)).toBeInViewport();
    await app.tab('Home').click();
    await app.tab('Map').click();
    await expect(app.button(middle)).toBeInViewport();
    expect(await drawn.count()).toBeLessThan(40);
  },
);
