import type {AnswerValue, Audit, Category} from '@audit/core';
import {secondEdition} from '@audit/core/second-edition';
import {ok} from '../server/test/client';
import {plainJpeg, spotsIn} from '../server/test/samples';
import type {App} from './support/App';
import {expect, test} from './support/fixtures';

test.use({edition: 'latest'});

const LABELS = {yes: 'Yes', partial: 'Partial', no: 'No', na: 'Not applicable'} as const;
const categoryOf = (key: string) => secondEdition.categories.find(one => one.key === key);

/** By category and spot, the answers that are not Yes. */
type Site = Record<string, Record<string, Record<string, AnswerValue>>>;

const HOSPITAL: Site = {
  entrances: {
    Main: {step_free: 'no', glass_doors: 'na'},
    Casualty: {ramp_slope: 'no', door_handle: 'partial'},
    Rear: {ramp: 'na', door_width: 'no'},
  },
  restrooms: {
    Ground: {alarm: 'no', floor: 'partial'},
    'Ward 2': {unlocked: 'no'},
    Canteen: {provided: 'no'},
    Staff: {provided: 'na'},
  },
  lifts: {'Block A': {floor_voice: 'no'}, 'Block B': {provided: 'no'}},
};

/** The manual's rules, worked with no code of the product's. */
function workOut({questions}: Category, entered: Record<string, AnswerValue>) {
  const values = new Map<string, AnswerValue>();
  return questions.map(({key, dependsOn, weight, text}) => {
    const parent = dependsOn && values.get(dependsOn.questionKey);
    const derived = parent === 'no' ? dependsOn.whenNo : parent === 'na' && 'na';
    values.set(key, derived || (entered[key.split('.')[1]] ?? 'yes'));
    return {text: text.en, weight, asked: !derived, value: values.get(key)};
  });
}

function scoresOf(site: Site) {
  const categoryScores: Record<string, number> = {};
  let [sum, weights] = [0, 0];
  for (const [key, spots] of Object.entries(site)) {
    const category = categoryOf(key);
    const answers = Object.values(spots).flatMap(entered => workOut(category, entered));
    let [earned, possible] = [0, 0];
    for (const {value, weight} of answers.filter(({value}) => value !== 'na')) {
      earned += weight * {yes: 100, partial: 50, no: 0}[value];
      possible += weight;
    }
    categoryScores[key] = Math.round(earned / possible);
    sum += categoryScores[key] * category.weight;
    weights += category.weight;
  }
  return {categoryScores, overallScore: Math.round(sum / weights)};
}

async function surveyAll(app: App, key: string) {
  const category = categoryOf(key);
  await app.tab(new RegExp(`^${category.title.en},`)).click();
  const spots = Object.entries(HOSPITAL[key]);
  for (const [index, [name, entered]] of spots.entries()) {
    if (index > 0) await app.survey.addSpot(name);
    for (const {text, asked, value} of workOut(category, entered))
      if (asked) await app.survey.answer(text, LABELS[value]);
  }
  await app.tab(new RegExp(`^${category.spots.noun.en} 1,`, 'i')).click();
  await app.survey.nameSpot(spots[0][0]);
}

test('a hospital of nine spots is audited offline, restarted midway, submitted and re-audited', async ({
  app,
  page,
  auditor,
}) => {
  test.slow();
  const location = await auditor.addLocation();
  await app.waitUntilInstalled();
  await app.open(`audit-setup?locationId=${location.id}`);
  await page.getByRole('checkbox', {name: 'Restrooms, 15 questions'}).waitFor();
  await page.context().setOffline(true);
  await app.survey.start(['Entrances', 'Restrooms', 'Lifts']);
  await surveyAll(app, 'entrances');
  await surveyAll(app, 'restrooms');
  await page.reload();
  await expect(app.field('Name of this toilet')).toHaveValue('Ground');
  await surveyAll(app, 'lifts');
  await app.survey.reviewAndSubmit();
  await expect(
    page.getByRole('img', {
      name: `Restrooms: Score ${scoresOf(HOSPITAL).categoryScores.restrooms} `,
    }),
  ).toBeVisible();

  await app.button('Re-audit').click();
  await app.survey.start(['Entrances', 'Restrooms', 'Lifts']);
  await expect(app.tab(/^Earlier barriers/)).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('radio', {checked: true})).toHaveCount(0);
  // Only the barriers show, until one is found to be fixed.
  await expect(page.getByRole('radiogroup')).toHaveCount(6);
  await app.survey.answer('gentle slope', 'Yes');
  await app.survey.answer(5, 'Yes');
  await expect(page.getByRole('radiogroup')).toHaveCount(12);
  await app.survey.answer(5, 'No');
  await app.survey.next();
  for (let category = 0; category < 3; category++)
    await app.button(/^The rest are as before/).click();
  await app.survey.submit();
  await expect(app.heading('Audit complete')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(async () => (await auditor.me()).auditCount).toBe(2);
  const {audits} = await ok<{audits: Audit[]}>(auditor.get(`/locations/${location.id}/record`));
  const fixed = {
    ...HOSPITAL,
    entrances: {...HOSPITAL.entrances, Casualty: {door_handle: 'partial'}},
  };
  expect(audits).toMatchObject([scoresOf(fixed as Site), scoresOf(HOSPITAL)]);
  expect(audits[0].spots).toEqual(audits[1].spots);
  expect(audits[0].spots.map(({name}) => name)).toEqual(
    Object.values(HOSPITAL).flatMap(Object.keys),
  );
  expect(audits.map(({verdict}) => verdict.stepFree)).toEqual([true, false]);
});

test('a removed spot can be brought back, and removing the last leaves the category usable', async ({
  app,
  page,
  auditor,
}) => {
  await app.open(`audit-setup?locationId=${(await auditor.addLocation()).id}`);
  await page.getByRole('checkbox', {name: 'Restrooms, 15 questions'}).waitFor();
  await app.survey.start(['Lifts']);
  await expect(app.field(/^Name of this/)).toHaveCount(0);
  await app.survey.answer(0, 'Partial');
  await app.survey.addSpot('Middle');
  await app.survey.attach(0, [{name: 'a.jpg', mimeType: 'image/jpeg', buffer: await plainJpeg()}]);
  await app.survey.answer(0, 'No');
  await app.survey.addSpot('Last');

  await app.tab(/^Middle/).click();
  await app.button('Remove Middle').click();
  await expect(page.getByRole('tablist').last().getByRole('tab')).toHaveText([/^Lift 1/, /^Last/]);
  await app.button('Undo').click();
  await expect(app.survey.option(0, 'No')).toBeChecked();
  await expect(app.text('1 of 5 photos')).toBeVisible();

  for (const name of ['Middle', 'Lift 1', 'Last']) await app.button(`Remove ${name}`).click();
  await expect(app.text('0 of 7 answered')).toBeVisible();
  await app.survey.answer(0, 'Not applicable');
  await app.survey.reviewAndSubmit();
  await expect(app.text('Sent · 10 points')).toBeVisible();
});

test('a re-audit of 60 answers and more, with five changes, takes at most 30 taps', async ({
  app,
  page,
  auditor,
}) => {
  const location = await auditor.addLocation();
  const categories = secondEdition.categories.filter(one => one.appliesTo.includes('hospital'));
  const barriers = ['entrances.door_width', 'pathways.drains', 'lifts.car_size'];
  const first = await auditor.submit(location.id, {
    categories,
    questionSetVersion: 2,
    spots: spotsIn('lifts', 'Block A'),
    value: key => (barriers.includes(key) ? 'no' : 'yes'),
    at: Date.now() - 1000,
  });
  await app.open(`audit-result?auditId=${first.id}`);
  await app.button('Re-audit').waitFor();
  await page.evaluate(() => {
    sessionStorage.taps = 0;
    addEventListener('pointerdown', () => sessionStorage.taps++, true);
  });

  await app.button('Re-audit').click();
  await page.getByRole('checkbox', {name: 'Restrooms, 15 questions'}).waitFor();
  await app.survey.start();
  await expect(app.survey.card(0)).toContainText(/Found on .*No/);
  for (const card of [0, 1, 2]) await app.survey.answer(card, 'Yes');
  await app.survey.next();
  for (const {key, title} of categories) {
    await expect(app.tab(new RegExp(`^${title.en},`))).toHaveAttribute('aria-selected', 'true');
    if (key === 'signage' || key === 'hospital') await app.survey.answer(1, 'Partial');
    await app.button(/^The rest are as before/).click();
  }
  await app.survey.submit();

  await expect(app.text('Sent · 10 points')).toBeVisible();
  expect(Number(await page.evaluate(() => sessionStorage.taps))).toBeLessThanOrEqual(30);
  const {audits} = await ok<{audits: Audit[]}>(auditor.get(`/locations/${location.id}/record`));
  const [now, before] = audits.map(({answers}) => answers);
  expect(now.length).toBeGreaterThanOrEqual(60);
  expect(now.filter(({value}, index) => value !== before[index].value)).toHaveLength(5);
});
