import type {Audit} from '@audit/core';
import {ok} from '../server/test/client';
import {plainJpeg} from '../server/test/samples';
import {expect, test} from './support/fixtures';

const photo = async () => ({name: 'ramp.jpg', mimeType: 'image/jpeg', buffer: await plainJpeg()});

test('a measurement selects its answer, selects again when corrected, and can be overruled in plain view', async ({
  app,
  page,
  auditor,
}) => {
  await app.startAudit(await auditor.addLocation(), ['Entrances']);
  const door = app.survey.card(6);
  await door.getByRole('button', {name: 'Millimetres'}).click();
  await app.button('Centimetres').click();
  await door.getByRole('textbox', {name: 'Measurement (cm)'}).fill('90');
  await expect(app.survey.option(6, 'Yes')).toBeChecked();
  await door.getByRole('textbox', {name: 'Measurement (cm)'}).fill('70');
  await expect(app.survey.option(6, 'No')).toBeChecked();
  await app.survey.answer(6, 'Partial');
  await expect(door).toContainText('700 mm counts as No. You answered Partial.');

  await app.field('Rise (cm)').fill('१५');
  await app.survey.card(4).getByRole('textbox').fill('about 90');
  await page.reload();
  await expect(app.field('Rise (cm)')).toHaveValue('१५');
  await expect(app.survey.card(4).getByRole('textbox')).toHaveValue('about 90');
  await app.field('Run (cm)').fill('1,8');
  await expect(app.survey.card(3)).toContainText('A run of 18 mm is unlikely');
  await expect(app.survey.card(3).getByRole('radio', {checked: true})).toHaveCount(0);
  await app.button('Use 1.8 m').click();
  await expect(app.survey.option(3, 'Yes')).toBeChecked();

  for (const card of [0, 1, 2, 4, 5, 7]) await app.survey.answer(card, 'Yes');
  await app.survey.review();
  await expect(app.text(/700 mm counts as No\. You answered Partial/)).toBeVisible();
  await expect(app.text(/no measurement will be sent/)).toBeVisible();
  await app.survey.submit();
  await expect(app.text('Sent · 10 points')).toBeVisible();
  const id = new URL(page.url()).searchParams.get('auditId');
  const {answers} = await ok<Audit>(auditor.get(`/audits/${id}`));
  expect(answers.flatMap(({measurement}) => measurement ?? [])).toEqual([
    {rise: 150, run: 1800},
    700,
  ]);
});

test('follow-ups fold into one line, and return as they were left', async ({
  app,
  page,
  auditor,
}) => {
  await app.startAudit(await auditor.addLocation(), ['Restrooms']);
  await app.survey.answer(2, 'Partial');
  await app.survey.answer(0, 'No');
  await app.button('As this is No, 8 follow-ups count as No.').click();
  await expect(page.getByRole('radiogroup')).toHaveCount(1);
  await expect(app.tab('Restrooms, complete · score 0')).toBeVisible();

  await app.button(/^Clear answer/).click();
  await expect(app.survey.option(2, 'Partial')).toBeChecked();
  await expect(app.text('1 of 9 answered')).toBeVisible();
});

test('a photo offers Yes once, never over an answer, and Not now is remembered', async ({
  app,
  page,
  auditor,
}) => {
  await app.startAudit(await auditor.addLocation(), ['Entrances']);
  await app.survey.attach(1, [await photo(), await photo()]);
  await expect(app.text(/^Photo 2: ramp/)).toBeVisible();
  await expect(app.button('Confirm Yes')).toHaveCount(1);
  await app.survey.answer(1, 'No');
  await expect(app.button('Confirm Yes')).toHaveCount(0);

  await app.button(/^Clear answer/).click();
  await app.button('Not now').click();
  await page.reload();
  await expect(app.text(/^Photo 2: ramp/)).toBeVisible();
  await expect(app.button('Confirm Yes')).toHaveCount(0);
});

test('with storage full, leaving warns, and the changes are saved once there is room', async ({
  app,
  page,
  auditor,
}) => {
  await app.startAudit(await auditor.addLocation(), ['Parking']);
  await page.evaluate(() => {
    for (let size = 1 << 22, key = 0; size > 0; key++)
      try {
        localStorage.setItem(`filler${key}`, 'x'.repeat(size));
      } catch {
        size >>= 1;
      }
  });
  await app.survey.card(0).getByRole('button', {name: 'Add note'}).click();
  await app.field('Note').fill('Blocked by scooters. '.repeat(100));
  await app.survey.attach(0, [await photo()]);
  await expect(app.text(/^Not saved$/)).toBeVisible();
  await app.button('Go back').click();
  await expect(app.heading('Leave before it is saved?')).toBeVisible();
  await app.button('Cancel').click();

  await page.evaluate(() => localStorage.removeItem('filler0'));
  await expect(app.text(/^Saved$/)).toBeVisible({timeout: 10_000});
  await page.reload();
  await expect(app.field('Note')).toHaveValue(/^Blocked by scooters/);
  await expect(app.text('1 of 5 photos')).toBeVisible();
});

test('the info button of a deleted article goes', async ({app, site, auditor}) => {
  const admin = await site.signUpAdmin();
  const {categories} = (await admin.get('/question-sets/active')).body;
  await admin.delete(`/admin/articles/${categories[1].questions[0].articleId}`);
  await app.startAudit(await auditor.addLocation(), ['Entrances', 'Parking']);
  await expect(app.survey.card(0).getByRole('button', {name: /^Learn more/})).toBeVisible();
  await app.survey.next();
  await app.survey.answer(0, 'Yes');
  await expect(app.survey.card(0).getByRole('button', {name: /^Learn more/})).toHaveCount(0);
});
