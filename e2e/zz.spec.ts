import {secondEdition} from '@audit/core/second-edition';
import {plainJpeg, spotsIn} from '../server/test/samples';
import {expect, test} from './support/fixtures';
test.use({edition: 'latest'});
test('shots', async ({app, page, auditor}) => {
  test.slow();
  let n = 0;
  const shot = async () => {
    await page.waitForTimeout(400);
    await page.screenshot({path: `/tmp/scratch/survey/s${n++}.png`});
  };
  await page.setViewportSize({width: 390, height: 844});
  const location = await auditor.addLocation({name: 'District hospital'});
  await app.open(`audit-setup?locationId=${location.id}`);
  await page.getByRole('checkbox', {name: 'Restrooms, 15 questions'}).click();
  await shot();
  await app.button(/^Needed but/).click();
  await app.survey.start();
  await app.survey.answer(0, 'No');
  await shot();
  await app.survey.addSpot('Casualty');
  await shot();
  await app.field('Rise (mm)').fill('150');
  await app.field('Run (mm)').fill('1.8');
  await app.button('Use 1.8 m').scrollIntoViewIfNeeded();
  await shot();
  await app.button('Use 1.8 m').click();
  await app.survey.answer(2, 'No');
  await shot();
  await app.button('Remove Casualty').click();
  await shot();
  await app.button('Undo').click();
  await page.goto(page.url().replace('/survey', '/review'));
  await app.button('Submit').waitFor();
  await shot();
  const other = await auditor.addLocation({name: 'Taluk hospital'});
  const photoId = crypto.randomUUID();
  const a = await auditor.submit(other.id, {
    categories: secondEdition.categories.slice(0, 3),
    questionSetVersion: 2,
    spots: spotsIn('entrances', 'Main', 'Rear'),
    value: k => (/door_width|drains/.test(k) ? 'no' : 'yes'),
    photoIds: [photoId],
  });
  await auditor.upload(a.id, photoId, await plainJpeg());
  await app.open(`audit-setup?locationId=${other.id}`);
  await page.waitForTimeout(1500);
  await app.survey.start();
  await shot();
  await app.survey.next();
  await shot();
  const url = page.url();
  await app.open('profile');
  await page.getByRole('radio', {name: 'മലയാളം'}).click();
  await page.waitForTimeout(800);
  await page.setViewportSize({width: 320, height: 568});
  await page.goto(url + '&missing=parking.drop_off');
  await page.getByRole('radiogroup').first().waitFor();
  await shot();
  await page.getByRole('tab').nth(3).click();
  await shot();
  await page.getByRole('textbox').first().scrollIntoViewIfNeeded();
  await shot();
});
