import {ok} from '../server/test/client';
import {plainJpeg} from '../server/test/samples';
import {expectAccessible, useLargeText} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {districtHospital, newIds, submitWalk} from './support/results';
import {stringsIn} from './support/strings';

test.use({edition: 'latest'});

test('a many-spot hospital says which entrance to use, and its photo opens full screen', async ({
  app,
  page,
  site,
  auditor,
}) => {
  const other = await site.signUp();
  const {id} = await other.addLocation();
  const audit = await submitWalk(other, id, districtHospital(), () => plainJpeg());
  const {answers} = await ok<{answers: {photoIds?: string[]}[]}>(
    auditor.get(`/audits/${audit.id}`),
  );
  for (const photoId of answers.flatMap(answer => answer.photoIds ?? []))
    await ok(other.post(`/photos/${photoId}/analyze`));

  await app.open(`location-detail?locationId=${id}`);
  await expect(page.getByRole('listitem')).toContainText([
    'There is a step-free way in. Use: Casualty',
    'There is an accessible toilet. Use: Maternity',
    'A lift is missing or out of order (Maternity)',
    'Wheelchair usersCritical barrier',
  ]);
  await expect(
    app.text('Measured: 880 mm, which counts as Partial. The auditor answered Yes.'),
  ).toBeVisible();

  await app.button('View photo 1').first().click();
  const viewer = page.getByRole('dialog');
  await expect(viewer).toContainText(/Entrances · Casualty · \d+ \w+ \d{4}/);
  await expect(viewer).toContainText(/Detected automatically: |detected no features/);
  expect(await viewer.locator('img').boundingBox()).toMatchObject({
    width: page.viewportSize()?.width,
  });
  await expect(viewer.getByRole('button')).toHaveCount(1);
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await app.button(/^Asha, First audit/).click();
  await app.button(/^Entrances, .* × 100/).click();
  await expect(app.button(/^Main gate, \d+(\.5)? of \d+$/)).toBeVisible();
  await app.button('Wheelchair users, Critical barrier').click();
  await expect(app.text(/Every spot must be usable, so the worst of 2 counts/)).toBeVisible();
  await expect(app.button('Void audit')).toHaveCount(0);
});

test('a photo that was never sent has no tile', async ({app, auditor}) => {
  const photoIds = newIds(2);
  const {id} = await auditor.addLocation();
  const walk = {only: ['lifts'], answers: {'lifts.provided': {value: 'no' as const, photoIds}}};
  const audit = await submitWalk(auditor, id, walk);
  await auditor.upload(audit.id, photoIds[1]);
  await app.open(`audit-result?auditId=${audit.id}`);
  await expect(app.button(/^View photo/)).toHaveCount(1);
  await expect(app.button('View photo 1').locator('img')).toBeVisible();
});

test('Void asks for a reason on the audit’s own page, and then offers a corrected copy', async ({
  app,
  page,
  auditor,
}) => {
  const {id} = await auditor.addLocation();
  const walk = {
    only: ['lifts'],
    answers: {'lifts.provided': {value: 'no' as const, note: 'Dead.'}},
  };
  const audit = await submitWalk(auditor, id, walk);
  await app.open(`audit-result?auditId=${audit.id}`);
  await app.button('Void audit').click();
  const confirm = page.getByRole('dialog').getByRole('button', {name: 'Void audit'});
  await confirm.click();
  await expect(app.text('Say why this audit should not count.')).toBeVisible();
  await app.field('Reason').fill('Wrong block');
  await app.button('Cancel').click();
  await app.button('Void audit').click();
  await confirm.click();

  await expect(app.text('Reason: Wrong block')).toBeInViewport();
  await expect(app.button(/Download PDF|Void audit/)).toHaveCount(0);
  expect((await auditor.me()).points).toBe(0);
  await app.button('Start a corrected copy').click();
  await expect(page.getByRole('radio', {name: /^No\b/, checked: true}).first()).toBeVisible();
});

test('an own audit at a deleted location still opens, with nothing that leads nowhere', async ({
  app,
  auditor,
}) => {
  const {id} = await auditor.addLocation();
  const audit = await submitWalk(auditor, id, {only: ['signage']});
  await ok(auditor.delete(`/locations/${id}`));
  await app.open(`audit-result?auditId=${audit.id}`);
  await expect(app.text('This location was deleted')).toBeVisible();
  await expect(app.heading('Category scores')).toBeVisible();
  await expect(app.button(/Re-audit|Location and history|Download PDF/)).toHaveCount(0);
});

test('both pages hold up in Malayalam at 200% text', async ({app, page, site}) => {
  const t = stringsIn('ml');
  const auditor = await site.signUp({language: 'ml'});
  const {id} = await auditor.addLocation();
  await submitWalk(auditor, id, districtHospital(), () => plainJpeg());
  const audit = await submitWalk(auditor, id, {only: ['signage']});
  await app.signIn(auditor);
  await useLargeText(page);
  await app.open(`location-detail?locationId=${id}`);
  await app.heading(t('result:change.title')).waitFor();
  await expectAccessible(page);
  await app.open(`audit-result?auditId=${audit.id}`);
  await app.text(t('result:change.unlike')).waitFor();
  await expectAccessible(page);
  await app.button(t('result:voiding.action')).click();
  await expectAccessible(page);
});
