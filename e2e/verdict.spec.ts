import {builtInQuestionSet} from '@audit/core/content';
import type {Page} from '@playwright/test';
import type {Walk} from '../core/test/surveyed';
import {expect, test as base} from './support/fixtures';
import {submitWalk} from './support/results';

/** Audits one hospital with each walk in turn, on version 1, and opens the last result. */
const test = base.extend<{
  result: (...walks: Walk[]) => Promise<{locationId: string; overallScore: number | null}>;
}>({
  result: async ({app, auditor}, provide) => {
    await provide(async (...walks) => {
      const {id} = await auditor.addLocation();
      const receipts = [];
      for (const walk of walks) receipts.push(await submitWalk(auditor, id, walk));
      const last = receipts[receipts.length - 1];
      await app.open(`audit-result?auditId=${last.id}`);
      await app.heading('What to fix first').waitFor();
      return last;
    });
  },
});

const fixes = (page: Page) => page.getByRole('heading', {level: 4});
const score = (page: Page, name: string) => page.getByRole('img', {name, exact: true}).first();
const REASSURING = /(Mostly|Partly) accessible|No critical barriers/;

test('the words beside a high score say who cannot get in, and what was not checked', async ({
  app,
  page,
  result,
}) => {
  await test.step('steps only, and no ramp', async () => {
    const {overallScore} = await result({
      answers: {'entrances.step_free': 'no', 'entrances.ramp': 'no'},
    });
    expect(overallScore).toBeGreaterThanOrEqual(80);
    await expect(score(page, `Score ${overallScore} out of 100`)).toBeVisible();
    await expect(app.text(/^No step-free way in$/)).toHaveCSS('color', 'rgb(200, 26, 28)');
    await expect(app.text(REASSURING)).toHaveCount(0);
    await app.button('Wheelchair users, Critical barrier').click();
    await expect(app.text(/^Entrances: Critical barrier\s+Is there a way in .* No$/)).toBeVisible();
  });

  await test.step('the way in answered Not applicable', async () => {
    await result({answers: {'entrances.step_free': 'na'}});
    await expect(score(page, 'Score 100 out of 100')).toBeVisible();
    await expect(app.text('Partly checked')).toBeVisible();
    await expect(app.text(/^Not checked: “Is there a way in/)).toBeVisible();
    await expect(app.text(REASSURING)).toHaveCount(0);
  });

  await test.step('every question about vision alone answered No', async () => {
    const questions = builtInQuestionSet.categories.flatMap(category => category.questions);
    const visionOnly = questions.filter(({needs}) => needs?.join() === 'vision');
    await result({answers: Object.fromEntries(visionOnly.map(({key}) => [key, 'no']))});
    await expect(app.text(/for blind visitors$/)).toBeVisible();
    await expect(app.text(/Mostly accessible|No critical barriers/)).toHaveCount(0);
  });
});

test('a re-audit of the counter alone is marked partial, and the other barriers and fixes stand, dated', async ({
  app,
  page,
  result,
}) => {
  await result(
    {otherwise: 'partial', answers: {'entrances.step_free': 'no'}},
    {only: ['service_counters'], answers: {'service_counters.hearing_loop': 'no'}},
  );
  const partial = page
    .getByRole('img', {name: /^Score \d+ out of 100, from a partial audit$/})
    .first();
  await expect(partial).toBeVisible();
  await expect(app.text('Partly checked')).toBeVisible();
  await expect(app.text(/They still stand:\s+No step-free way in · \d+ \w+ \d{4}/)).toBeVisible();
  await expect(app.text(/cover different categories/)).toBeVisible();
  await expect(app.text(REASSURING)).toHaveCount(0);

  await app.button('Location and history').click();
  await expect(app.heading('Can I visit?')).toBeVisible();
  await expect(partial).toBeVisible();
  await expect(page.getByRole('listitem').first()).toHaveText(
    /No step-free way inChecked on \d+ \w+ \d{4}/,
  );
  await expect(fixes(page).first()).toHaveText(/^1\. Make the main entrance step-free/);
  await expect(
    page.getByRole('img', {name: /^Parking: Score 50 out of 100, Checked on/}),
  ).toBeVisible();
  await expect(app.button(/^Show more \(\d\d left\)/)).toBeVisible();
});

test('a missing thing is one fix, with its whole gain and what to build to', async ({
  app,
  page,
  result,
}) => {
  const {overallScore} = await result({answers: {'restrooms.provided': 'no'}});
  await expect(fixes(page)).toHaveCount(1);
  await expect(app.text(/^Score \+/)).toHaveText(`Score +${100 - Number(overallScore)}`);

  await result({answers: {'lifts.provided': 'no'}});
  await expect(fixes(page)).toHaveText([/^1\. Repair or install a lift/]);
  await app.button('What to build to (5): Lifts').click();
  await expect(app.text('Is there room for a wheelchair inside the lift?')).toBeVisible();
  await expect(app.text('Required: at least 900 mm')).toBeVisible();
});

test('critical Partials and hazards come next after barriers, and free fixes can be picked out', async ({
  app,
  page,
  result,
}) => {
  await result({
    answers: {
      'hospital.examination_couch': 'no',
      'pathways.drains': 'partial',
      'lifts.provided': 'partial',
      'emergency_exits.step_free': 'no',
      'emergency_exits.plan': 'partial',
    },
  });
  await app.button('Show more (2 left)').click();
  await expect(page.getByRole('heading', {level: 3, name: /\(\d\)$/})).toHaveText([
    'Critical barriers (1)',
    'Critical, and only partly met (1)',
    'Hazards (1)',
    'Other fixes (2)',
  ]);
  await expect(fixes(page)).toHaveText([
    /^1\./,
    /^2\..*lift/,
    /^3\..*drain/,
    /^4\..*couch/,
    /^5\./,
  ]);
  await page.getByRole('checkbox', {name: 'No cost (1)'}).click();
  await expect(fixes(page)).toHaveText([/^5\..*plan/]);
});

test('a re-audit lists what newly applies and no longer does, and the scores that came and went', async ({
  app,
  result,
}) => {
  await result(
    {answers: {'lifts.provided': 'na'}},
    {answers: {'lifts.provided': 'no', 'parking.reserved_bay': 'na', 'parking.drop_off': 'na'}},
  );
  await expect(app.heading('Newly applies (4)')).toBeVisible();
  await expect(app.heading('No longer applies (5)')).toBeVisible();
  await expect(app.text(/^100 to \d\d \(−\d+\)$/)).toBeVisible();
  await expect(app.text(/^Not scored to 0$/)).toBeVisible();
  await expect(app.text(/^100 to Not scored$/)).toBeVisible();
  await expect(app.text(/No answer changed/)).toHaveCount(0);
});
