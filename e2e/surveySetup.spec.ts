import type {Audit} from '@audit/core';
import {ok} from '../server/test/client';
import {plainJpeg} from '../server/test/samples';
import {expect, test} from './support/fixtures';
import {plainCategory, publishSet} from './support/publishSet';

test('unticking a critical category asks what is meant, and a missing toilet is a barrier', async ({
  app,
  page,
  auditor,
}) => {
  await app.open(`audit-setup?locationId=${(await auditor.addLocation()).id}`);
  await page.getByRole('checkbox', {name: /^Restrooms/}).click();
  await app.button('Close').click();
  await expect(page.getByRole('checkbox', {name: /^Restrooms/})).toBeChecked();
  await page.getByRole('checkbox', {name: /^Restrooms/}).click();
  await app.button(/^Needed but missing/).click();
  await page.getByRole('checkbox', {name: /^Lifts/}).click();
  await app.button(/^Not needed here/).click();
  await app.survey.start(['Parking']);
  await expect(page.getByRole('tab')).toHaveCount(1);
  await app.survey.answerCategory('Yes');
  await app.survey.review();

  await expect(page.getByRole('img', {name: 'Restrooms: Score 0 out of 100'})).toBeVisible();
  await expect(page.getByRole('img', {name: 'Lifts: Not scored'})).toBeVisible();
  await expect(app.text('1 critical barrier')).toBeVisible();
  await app.survey.submit();
  await expect(app.text('Sent · 10 points')).toBeVisible();
});

test('unticked categories stay while a new question set arrives', async ({
  app,
  page,
  site,
  auditor,
}) => {
  const categories = ['Parking', 'Lawn'].map(title => plainCategory(title, [1]));
  await publishSet(await site.signUpAdmin(), categories);
  let arrive = () => {};
  const arrived = new Promise<void>(resolve => (arrive = resolve));
  await page.route('**/question-sets/active', route => arrived.then(() => route.continue()));
  await app.open(`audit-setup?locationId=${(await auditor.addLocation()).id}`);
  await page.getByRole('checkbox', {name: /^Parking/}).uncheck();
  arrive();
  await expect(page.getByRole('checkbox', {name: /^Lawn/})).toBeChecked();
  await expect(page.getByRole('checkbox', {name: /^Parking/})).not.toBeChecked();
});

test('a draft is continued by default, and leaving the phone number off is remembered', async ({
  app,
  page,
  auditor,
}) => {
  const location = await auditor.addLocation();
  const phone = page.getByRole('switch', {name: /^Include my phone/});
  await app.startAudit(location, ['Parking']);
  await app.survey.answer(0, 'No');
  await app.survey.review();
  await phone.uncheck();

  await app.open(`audit-setup?locationId=${location.id}`);
  await expect(app.button('Start')).toHaveCount(0);
  await app.button('Continue the draft').click();
  await expect(app.survey.option(0, 'No')).toBeChecked();
  await app.survey.review();
  await expect(phone).not.toBeChecked();

  await app.open(`audit-setup?locationId=${location.id}`);
  await app.button('Start a separate audit').click();
  await app.survey.start(['Parking']);
  await app.survey.review();
  await expect(phone).not.toBeChecked();
});

test('a draft moves to newer questions, showing what is new and dropped', async ({
  app,
  page,
  site,
  auditor,
}) => {
  const admin = await site.signUpAdmin();
  const doors = plainCategory('Doors', [1, 1, 1]);
  const [kept, dropped, added] = doors.questions;
  await publishSet(admin, [{...doors, questions: [kept, dropped]}]);
  await app.open(`audit-setup?locationId=${(await auditor.addLocation()).id}`);
  await page.getByRole('checkbox', {name: /^Doors/}).waitFor();
  await app.survey.start();
  await app.survey.answerCategory(['Partial', 'No']);
  await publishSet(admin, [{...doors, questions: [kept, added]}]);

  await page.reload();
  await app.button('See what would change').click();
  await app.button(/^1 answer dropped/).click();
  await expect(page.getByRole('dialog')).toContainText(dropped.text.en);
  await app.button('Move the draft').click();
  await expect(app.button('1 new question')).toBeVisible();
  await expect(app.survey.option(0, 'Partial')).toBeChecked();
  await app.survey.answer(added.text.en, 'Yes');
  await app.survey.reviewAndSubmit();
  await expect(app.text('Sent · 10 points')).toBeVisible();
  expect((await auditor.get('/me/audits')).body.items).toMatchObject([
    {questionSetVersion: 3, overallScore: 75},
  ]);
});

test('a void audit gives a corrected copy with everything in it, on a device that never held its photo', async ({
  app,
  page,
  auditor,
}) => {
  const photoId = crypto.randomUUID();
  const location = await auditor.addLocation();
  const mistaken = await auditor.submit(location.id, {value: 'partial', photoIds: [photoId]});
  await auditor.upload(mistaken.id, photoId, await plainJpeg());
  await ok(auditor.post(`/audits/${mistaken.id}/void`, {}));

  await app.open(`audit-result?auditId=${mistaken.id}`);
  await app.button(/corrected copy/).click();
  await expect(app.text('8 of 8 answered')).toBeVisible();
  await app.survey.answer(0, 'Yes');
  await app.survey.reviewAndSubmit();
  await expect(app.text(/^Sent/)).toBeVisible();
  const id = new URL(page.url()).searchParams.get('auditId');
  const {answers, isReaudit} = await ok<Audit>(auditor.get(`/audits/${id}`));
  expect([isReaudit, ...answers.slice(0, 2).map(({value}) => value)]).toEqual([
    false,
    'yes',
    'partial',
  ]);
  expect((await auditor.get(`/photos/${answers[0].photoIds[0]}`)).status).toBe(200);
});
