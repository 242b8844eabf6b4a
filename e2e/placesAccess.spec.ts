import {readFileSync} from 'node:fs';
import {expectAccessible, useLargeText} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {allowGps, HERE, mixedAudit, pins} from './support/places';

const NAME = 'കൊച്ചി ജനറൽ ആശുപത്രിയുടെ പുതിയ ബ്ലോക്ക്';

for (const [language, large] of [
  ['en', false],
  ['hi', false],
  ['ml', false],
  ['ml', true],
] as const) {
  const words = (namespace: string) =>
    JSON.parse(readFileSync(`app/src/i18n/locales/${language}/${namespace}.json`, 'utf8'));

  test(`the map and location screens are accessible in ${language}${large ? ' at 200% text' : ''}`, async ({
    app,
    page,
    site,
  }) => {
    const [places, result, common] = ['places', 'result', 'common'].map(words);
    const auditor = await site.signUp({
      language,
      displayName: 'Asha Menon',
      phone: '+919800000001',
    });
    const {id} = await auditor.addLocation({
      name: NAME,
      address: 'Hospital Road',
      lat: HERE.latitude,
      lng: HERE.longitude,
    });
    await auditor.submit(id, {value: 'no'});
    await auditor.submit(id, mixedAudit('Add a ramp.'));
    // axe skips some rules for what is scrolled out of view.
    await (large ? useLargeText(page) : page.setViewportSize({width: 390, height: 3000}));
    await allowGps(page);
    await app.signIn(auditor);
    const checkSheet = async () => {
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
      await app.button(common.close).click();
    };

    await app.open('map');
    await pins(page).waitFor();
    await expectAccessible(page);
    await pins(page).click();
    await checkSheet();
    await app.button(places.map.showList).click();
    await page.getByRole('button', {name: NAME}).waitFor();
    await expectAccessible(page);

    await app.open(`location-detail?locationId=${id}`);
    const history = app.button(/^Asha Menon, /);
    await expect(history).toHaveCount(2);
    await expectAccessible(page);
    await app.button(places.delete.action).click();
    await checkSheet();
    await history.first().click();
    await app.button(result.voiding.action).click();
    await checkSheet();

    await app.open('new-location');
    await expect(app.field(places.form.lat)).toHaveValue('9.981600');
    await app.button(places.form.save).click();
    await expect(app.text(places.form.noName)).toBeVisible();
    await expectAccessible(page);
    await app.button(places.pin.drop).click();
    await checkSheet();
    await app.field(places.form.name).fill('Annexe');
    await page.getByRole('radio', {name: common.locationType.hospital}).check();
    await app.button(places.form.save).click();
    await checkSheet();
  });
}
