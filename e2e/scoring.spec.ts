import {expect, test} from './support/fixtures';
import {plainCategory, publishSet} from './support/publishSet';

test.beforeEach(async ({site, app, auditor}) => {
  await publishSet(await site.signUpAdmin(), [
    plainCategory('Doors', [2, 2, 1]),
    plainCategory('Paths', [3, 1]),
  ]);
  await app.open(`audit-setup?locationId=${(await auditor.addLocation()).id}`);
  await app.page.getByRole('checkbox', {name: 'Doors'}).waitFor();
  await app.survey.start();
});

test('acceptance 3: weights 2, 2 and 1 answered Yes, Partial and Not applicable score 75', async ({
  app,
  page,
  auditor,
}) => {
  await app.survey.answerCategory(['Yes', 'Partial', 'Not applicable']);
  await expect(app.tab('Doors, complete · score 75')).toBeVisible();
  await app.survey.next();
  await app.survey.answerCategory(['No', 'Yes']);
  await app.survey.reviewAndSubmit();

  await expect(page.getByRole('img', {name: 'Doors: Score 75 out of 100'})).toBeVisible();
  await app.button('Doors, 3 ÷ 4 × 100 → 75').click();
  await expect(app.text('Partial: 1 of 2')).toBeVisible();
  await expect(app.text('(75 × 1 + 25 × 1) ÷ (1 + 1) = 100 ÷ 2 → 50')).toBeVisible();
  await expect(page.getByRole('heading', {level: 4})).toHaveText([
    '1. Paths check 1?',
    '2. Doors check 2?',
  ]);
  await expect(app.text(/^Score \+/)).toHaveText(['Score +38', 'Score +13']);

  await expect(app.text('Sent · 10 points')).toBeVisible();
  expect((await auditor.get('/me/audits')).body.items).toMatchObject([
    {categoryScores: {doors: 75, paths: 25}, overallScore: 50},
  ]);
});

test('acceptance 4: a category of only Not applicable is not scored, and the overall score ignores it', async ({
  app,
  page,
}) => {
  await app.survey.answerCategory('Not applicable');
  await app.survey.next();
  await app.survey.answerCategory(['Yes', 'No']);
  await app.survey.reviewAndSubmit();

  await expect(page.getByRole('img', {name: 'Doors: Not scored'})).toBeVisible();
  await expect(page.getByRole('img', {name: 'Score 75 out of 100', exact: true})).toBeVisible();
  await expect(app.text('1 of 2 categories scored')).toBeVisible();
});

test('acceptance 5: an unanswered question blocks Submit, and the focus jumps to it', async ({
  app,
  page,
  auditor,
}) => {
  await app.survey.answerCategory(['Yes', 'Yes']);
  await app.survey.next();
  await app.survey.answerCategory('Yes');
  await app.survey.review();
  await expect(app.button('Doors check 3?')).toBeVisible();
  await app.survey.submit();

  await expect(app.heading('Doors check 3?')).toBeFocused();
  await expect(app.heading('Doors check 3?')).toBeInViewport();
  await expect(page.getByRole('alert')).toHaveText('Answer this question before you submit.');
  expect((await auditor.me()).auditCount).toBe(0);

  await app.survey.answer('Doors check 3?', 'Yes');
  await app.survey.reviewAndSubmit();
});
