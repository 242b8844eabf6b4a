import {ok} from '../server/test/client';
import {expect, test} from './support/fixtures';

test('a double tap on Review does not submit, and one on Submit stays on the result', async ({
  app,
  auditor,
}) => {
  await app.startAudit(await auditor.addLocation(), ['Entrances']);
  await app.survey.answerCategory('Not applicable');
  await app.button('Review').last().dblclick();
  await app.page.getByRole('switch', {name: /^Include my phone number/}).uncheck();
  expect((await auditor.me()).auditCount).toBe(0);

  await app.button('Submit').dblclick();
  await expect(app.text('Sent · 10 points')).toBeVisible();
  await expect(app.text('Not scored').first()).toBeVisible();
  expect((await auditor.me()).auditCount).toBe(1);
});

test('a double tap on Start or Next is one step', async ({app, page, auditor}) => {
  await app.open(`audit-setup?locationId=${(await auditor.addLocation()).id}`);
  await app.button('Start').dblclick({delay: 60});
  await expect(app.tab(/^Entrances/)).toHaveAttribute('aria-selected', 'true');
  await app.button('Next').dblclick({delay: 60});
  await expect(app.tab(/^Parking/)).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('radio', {checked: true})).toHaveCount(0);
});

test('a double tap on Publish does not answer the question that it opens', async ({app, site}) => {
  const admin = await site.signUpAdmin();
  const {id} = await ok<{id: string}>(admin.post('/admin/question-sets'));
  await app.signIn(admin);
  await app.open(`admin-editor?kind=question-sets&itemId=${id}`);
  await app.button('Publish').dblclick({delay: 60});
  await app.button('Cancel').click();
  expect(await ok(admin.get('/question-sets/active'))).toMatchObject({version: 1});
});

test("the browser's Back and Forward keep typing and answers", async ({app, page, auditor}) => {
  await app.button('Start audit').click();
  await app.field('Name').fill('Town clinic');
  await page.goBack();
  await app.button('Cancel').click();
  await expect(app.field('Name')).toHaveValue('Town clinic');
  await app.field('Name').clear();

  await app.startAudit(await auditor.addLocation(), ['Entrances']);
  await app.survey.answer(0, 'Partial');
  await app.survey.review();
  await page.goBack();
  await expect(app.survey.option(0, 'Partial')).toBeChecked();
  await page.goForward();
  await expect(app.heading('Review and submit')).toBeVisible();
});

test('an address that was cut short, or a bookmark of sign-in, opens Home', async ({
  app,
  auditor: _auditor,
}) => {
  for (const path of [
    'survey',
    'review',
    'audit-result',
    'audit-setup',
    'location-detail?location',
    'article',
    'sign-in',
    'sign-up',
  ]) {
    await app.open(path);
    await expect(app.heading('Start your first audit')).toBeVisible();
  }
});

test('after a reload, Sign up and Reset still lead back to sign-in', async ({app}) => {
  for (const path of ['sign-up', 'reset-password']) {
    await app.open(path);
    await app.button('Go back').click();
    await expect(app.button('Sign in')).toBeVisible();
  }
});
