import type {Audit} from '@audit/core';
import type {Page} from '@playwright/test';
import {ok, type Account} from '../server/test/client';
import {plainJpeg} from '../server/test/samples';
import {expectAccessible} from './support/accessibility';
import {App} from './support/App';
import {expect, test} from './support/fixtures';
import {plainCategory, publishSet} from './support/publishSet';
import {PASSWORD} from './support/site';

async function photos(count: number) {
  const buffer = await plainJpeg();
  return Array.from({length: count}, () => ({name: 'photo.jpg', mimeType: 'image/jpeg', buffer}));
}

async function auditsOf(auditor: Account) {
  return (await ok<{items: Audit[]}>(auditor.get('/me/audits'))).items;
}

function outboxItem(page: Page, name = 'Audit: General Hospital') {
  return page.getByRole('group', {name});
}

test.beforeEach(async ({app, auditor}) => {
  await app.waitUntilInstalled();
  await app.startAudit(await auditor.addLocation(), ['Entrances']);
});

test('acceptance 7: a photo attached offline is pending, and is analysed after reconnecting', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.survey.attach(1, await photos(1));
  await expect(app.text('Photo 1: analysis pending')).toBeVisible();
  await context.setOffline(false);
  await expect(app.text(/Photo 1: ramp/)).toBeVisible();
});

test('acceptance 8: an audit submitted in airplane mode arrives once, through a reload and a server crash', async ({
  app,
  page,
  context,
  site,
  auditor,
}) => {
  await context.setOffline(true);
  await expect(app.text("You're offline. You can keep surveying.").first()).toBeVisible();
  await app.survey.attach(0, await photos(5));
  await expect(app.text('5 of 5 photos')).toBeVisible();
  await page.reload();
  await app.survey.answerCategory('Yes');
  await app.survey.reviewAndSubmit();
  await expect(app.text(/points pending/)).toBeVisible();

  await app.open();
  await app.button(/^1 item not sent yet/).click();
  await expect(outboxItem(page)).toContainText("It goes when you're back online.");
  await expectAccessible(page);
  expect(await auditsOf(auditor)).toEqual([]);

  // The server dies as the third photo reaches it, and the reply to that one is never heard.
  let uploads = 0;
  await context.route('**/photos', async route => {
    if (++uploads < 3) return route.continue();
    if (uploads === 3) await route.fetch().then(site.kill);
    await route.abort();
  });
  await context.setOffline(false);
  await expect(outboxItem(page)).toContainText("The server can't be reached.");
  await expect(outboxItem(page)).toContainText(/Photos sent: [12] of 5/);

  await site.restart();
  await context.unrouteAll({behavior: 'wait'});
  await page.reload();
  await expect(app.heading('Recently sent')).toBeVisible();
  await expect.poll(() => auditsOf(auditor)).toMatchObject([{overallScore: 100, points: 20}]);
  await app.open('profile');
  await expect(app.text('20 points').first()).toBeVisible();
});

test('after one visit, screens, languages and fonts never used before work offline', async ({
  app,
  page,
  context,
  site,
}) => {
  await site.kill();
  await context.setOffline(true);
  await app.open('outbox');
  await expect(app.text(/Nothing is waiting/)).toBeVisible();
  await app.open('profile');
  await page.getByRole('radio', {name: 'മലയാളം'}).check();
  await expect(app.text(/ഓഫ്‌ലൈനാണ്/).first()).toBeVisible();
  const loaded = await page.evaluate(() =>
    document.fonts.load('16px NotoSansMalayalam-Bold', 'മ').then(faces => faces.length),
  );
  expect(loaded).toBe(1);
});

test('two tabs on one draft keep both answers, and submit one audit', async ({
  app,
  page,
  context,
  site,
  auditor,
}) => {
  const other = new App(await context.newPage(), site.origin);
  await other.page.goto(page.url());
  await app.survey.answer(0, 'Yes');
  await other.survey.answer(2, 'Partial');
  for (const {survey} of [app, other]) {
    await expect(survey.option(0, 'Yes')).toBeChecked();
    await expect(survey.option(2, 'Partial')).toBeChecked();
  }

  await app.survey.answerCategory('Yes');
  await app.survey.reviewAndSubmit();
  await expect(other.text('This draft was submitted or deleted.')).toBeVisible();
  await expect.poll(() => auditsOf(auditor)).toMatchObject([{overallScore: 100, points: 10}]);
});

test('with storage full an answer reads "Not saved", and the earlier draft survives', async ({
  app,
  page,
}) => {
  await app.survey.answer(0, 'Yes');
  await page.evaluate(() => {
    for (let size = 2 ** 22, piece = 0; size >= 1;) {
      try {
        localStorage.setItem(`f${piece++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await app.survey.answer(2, 'Partial');
  await expect(app.text(/^Not saved$/)).toBeVisible();
  await expect(app.text(/^Saved$/)).toHaveCount(0);

  await page.reload();
  await expect(app.survey.option(0, 'Yes')).toBeChecked();
  await expect(app.survey.option(2, 'Partial')).not.toBeChecked();
});

test('behind a Wi-Fi login page the audit stays queued, and the session and cached reads stay intact', async ({
  app,
  page,
  context,
  auditor,
}) => {
  await auditor.submit((await auditor.addLocation({name: 'Old library'})).id);
  const draft = page.url();
  await app.open('profile');
  await expect(app.text('Old library')).toBeVisible();
  await page.goto(draft);

  await context.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.fulfill({contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>'}),
  );
  await app.survey.answerCategory('Yes');
  await app.survey.reviewAndSubmit();
  for (let visit = 0; visit < 2; visit++) {
    await app.open('profile');
    await expect(app.text(/Showing the copy saved/).first()).toBeVisible();
    await expect(app.text('Old library')).toBeVisible();
  }
  await app.button(/^1 item not sent yet/).click();
  await expect(outboxItem(page)).toContainText('If this Wi-Fi has a login page');

  await context.unrouteAll();
  await app.button('Send now').click();
  await expect(app.heading('Recently sent')).toBeVisible();
  await expect(page.locator('[aria-live=polite]').getByText('Sent: General Hospital')).toHaveCount(
    1,
  );
  expect(await auditsOf(auditor)).toHaveLength(2);
});

test('a refused audit shows the reason, and its copy can be edited and sent', async ({
  app,
  page,
  context,
  auditor,
}) => {
  await context.setOffline(true);
  await app.survey.answerCategory('Yes');
  await app.survey.reviewAndSubmit();
  const id = new URL(page.url()).searchParams.get('auditId') ?? '';
  await auditor.submit((await auditor.addLocation({name: 'Elsewhere'})).id, {id});
  await context.setOffline(false);

  await app.open('outbox');
  await expect(outboxItem(page)).toContainText('The server already holds a different version');
  await expectAccessible(page);
  await app.button(/^Edit a copy/).click();
  await expect(app.survey.option(0, 'Yes')).toBeChecked();
  await app.survey.reviewAndSubmit();
  await expect.poll(() => auditsOf(auditor)).toHaveLength(2);
});

test('when the session ends, the prompt can be put off, surveying goes on, and signing in sends the work', async ({
  app,
  page,
  site,
  auditor,
}) => {
  const code = (await site.cli('reset-code', auditor.email)).stdout.trim().split(/\s/).pop();
  await ok(auditor.post('/auth/reset/confirm', {email: auditor.email, code, password: PASSWORD}));
  await page.reload();
  await expect(page.getByRole('dialog', {name: 'Sign in again to send'})).toBeVisible();
  await expectAccessible(page);
  await app.button('Later').click();
  await app.survey.answerCategory('Yes');
  await app.survey.reviewAndSubmit();

  await app.open('outbox');
  await app.button('Later').click();
  await expect(outboxItem(page)).toContainText('It goes once you sign in again.');
  await app.button('Sign in again to send').click();
  await app.field('Password').fill(PASSWORD);
  await app.button('Sign in').click();
  await expect(app.heading('Recently sent')).toBeVisible();
});

test('a location can be added and surveyed offline, with the questions that were active at launch', async ({
  app,
  page,
  context,
  site,
  auditor,
}) => {
  await publishSet(await site.signUpAdmin(), [plainCategory('Gates', [2, 1])]);
  const fetched = page.waitForResponse('**/question-sets/active');
  await app.open('new-location');
  await (await fetched).finished();
  await context.setOffline(true);

  await app.field('Name').fill('Hill clinic');
  await page.getByRole('radio', {name: 'Hospital'}).check();
  await app.field('Latitude').fill('10.1');
  await app.field('Longitude').fill('76.9');
  await app.button('Save and continue').click();
  await app.survey.start();
  await app.survey.answerCategory(['Yes', 'No']);
  await app.survey.reviewAndSubmit();

  await context.setOffline(false);
  await expect(app.text('Sent · 10 points')).toBeVisible();
  expect(await auditsOf(auditor)).toMatchObject([
    {locationName: 'Hill clinic', questionSetVersion: 2, overallScore: 67},
  ]);
});
