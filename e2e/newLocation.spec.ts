import type {App} from './support/App';
import {expect, test} from './support/fixtures';
import {allowGps, HERE, pins} from './support/places';

async function describePlace(app: App, name: string, type = 'Hospital') {
  await app.field('Name').fill(name);
  await app.page.getByRole('radio', {name: type}).check();
}

const save = (app: App) => app.button('Save and continue').click();

test('acceptance 2: GPS fills in the coordinates, and the saved location is a pin', async ({
  app,
  page,
  auditor,
}) => {
  await allowGps(page);
  await app.open('new-location');
  await expect(app.field('Latitude')).toHaveValue('9.981600');
  await expect(app.field('Longitude')).toHaveValue('76.299900');
  await expect(app.text('GPS position, accurate to 8 m.')).toBeVisible();
  await describePlace(app, ' Town clinic ');
  await save(app);
  await expect(app.button('Start')).toBeVisible();

  await app.button('Go back').click();
  await app.tab('Map').click();
  await expect(pins(page, 'Town clinic, Hospital, Not scored')).toBeInViewport();
  await expect
    .poll(async () => (await auditor.get('/locations')).body.items)
    .toMatchObject([{name: 'Town clinic', lat: HERE.latitude, lng: HERE.longitude}]);
  await expect(pins(page)).toHaveCount(1);
});

test('a coarse fix and a stale one are flagged', async ({app, page, auditor: _auditor}) => {
  await allowGps(page, {...HERE, accuracy: 1200});
  await page.clock.install();
  await app.open('new-location');
  await expect(app.text(/accurate to 1200 m\. That could be another building/)).toBeVisible();
  await page.clock.fastForward('11:00');
  await expect(app.text(/It was taken 11 minutes ago/)).toBeVisible();
});

test('without GPS nothing is saved until a pin is dropped', async ({app, page, auditor}) => {
  await page.context().grantPermissions([]);
  await app.open('new-location');
  await expect(app.text(/not allowed to use your location/)).toBeVisible();
  await describePlace(app, 'Town clinic');
  await save(app);
  await expect(app.text('Use GPS, drop a pin or type the coordinates.')).toHaveCount(2);

  await app.button('Drop a pin').click();
  await expect(app.button('Use this position')).toBeDisabled();
  await page.locator('.leaflet-container').click({position: {x: 60, y: 60}});
  await expect(app.text(/the pin may miss the building/)).toBeVisible();
  await app.button('Use this position').click();
  const lat = Number(await app.field('Latitude').inputValue());
  const lng = Number(await app.field('Longitude').inputValue());
  expect([Math.round(lat), Math.round(lng)]).toEqual([29, 68]);
  await save(app);
  await expect
    .poll(async () => (await auditor.get('/locations')).body.items)
    .toMatchObject([{lat, lng}]);
});

test('typed coordinates are checked, a pair is split, and the map then shows the place', async ({
  app,
  page,
  auditor: _auditor,
}) => {
  await page.context().grantPermissions([]);
  await app.tab('Map').click();
  await app.button('Zoom in').click();
  await app.button('New location').click();
  await app.field('Name').fill('Harbour park');
  await app.field('Latitude').fill('95');
  await app.field('Longitude').fill('east');
  await save(app);
  await expect(app.text('Choose the type of place.')).toBeVisible();
  await expect(app.text('A latitude is between -90 and 90.')).toBeVisible();
  await expect(app.text(/Type degrees such as/)).toBeVisible();

  await app.field('Latitude').fill('൯.൫, ൭൬.൨൫');
  await expect(app.field('Longitude')).toHaveValue('76.250000');
  await app.field('Latitude').clear();
  await app.field('Latitude').pressSequentially('-33.85, 151.2');
  await page.keyboard.press('Tab');
  await expect(app.field('Latitude')).toHaveValue('-33.850000');
  await expect(app.field('Longitude')).toHaveValue('151.200000');

  await app.button('Go back').click();
  await app.button('Cancel').click();
  await page.getByRole('radio', {name: 'Park'}).check();
  await save(app);
  await expect(app.button('Start')).toBeVisible();
  await app.button('Go back').click();
  await expect(pins(page, 'Harbour park')).toBeInViewport();
});

test('a GPS fix alone is not unsaved typing', async ({app, page, auditor: _auditor}) => {
  await allowGps(page);
  await app.open('new-location');
  await expect(app.field('Latitude')).toHaveValue('9.981600');
  await app.button('Choose an existing location').click();
  await expect(app.heading('Map')).toBeVisible();
});

test('offline, a place of the same type within 30 m is offered, and never forced', async ({
  app,
  page,
  auditor,
}) => {
  await auditor.addLocation({
    name: 'Town clinic',
    lat: HERE.latitude + 0.0002,
    lng: HERE.longitude,
  });
  await allowGps(page);
  await app.open('map');
  await expect(app.text('1 location')).toBeVisible();
  await app.waitUntilInstalled();
  await page.context().setOffline(true);

  const addAgain = async () => {
    await app.open('new-location');
    await expect(app.field('Latitude')).toHaveValue('9.981600');
    await describePlace(app, 'Clinic annexe');
    await save(app);
    await expect(app.text('22 m away')).toBeVisible();
  };
  await addAgain();
  await app.button('Use the existing place: Town clinic').click();
  await expect(app.heading('Town clinic')).toBeVisible();
  await addAgain();
  await app.button('Save as a new place').click();
  await expect(app.heading('Clinic annexe')).toBeVisible();
  await app.open('map');
  await expect(app.text('2 locations')).toBeVisible();
});
