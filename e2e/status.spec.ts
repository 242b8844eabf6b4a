import {ok} from '../server/test/client';
import {plainJpeg} from '../server/test/samples';
import {expectAccessible} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {PASSWORD} from './support/site';

async function photos(count: number) {
  const buffer = await plainJpeg();
  return Array.from({length: count}, () => ({name: 'photo.jpg', mimeType: 'image/jpeg', buffer}));
}

test('while uploads fail, no screen says "Sent"; a proxy\'s 413 names the size; a photo given up leaves no tile', async ({
  app,
  page,
  context,
  auditor,
}) => {
  await context.route('**/photos', route => route.abort());
  await app.startAudit(await auditor.addLocation(), ['Entrances']);
  await app.survey.attach(0, await photos(3));
  await expect(app.text('3 of 5 photos')).toBeVisible();
  await app.survey.answerCategory('Yes');
  await app.survey.reviewAndSubmit();
  const result = page.url();
  await expect(
    app.text(/The answers have arrived. Photos sent: 0 of 3[^]*Keep the app open/),
  ).toBeVisible();
  await expect(app.text(/^Sent\b/)).toHaveCount(0);
  await expectAccessible(page);
  for (const screen of ['', 'profile', 'outbox']) {
    await app.open(screen);
    await expect(app.text(/Photos sent: 0 of 3/).first()).toBeVisible();
  }

  await context.route('**/photos', route => route.fulfill({status: 413, body: 'Too large'}));
  await page.reload();
  await expect(app.text(/refused 3 photos: A proxy .* an upload of \d+ kB/)).toBeVisible();
  await app.button(/^Send without them/).click();
  await expect(app.heading('Recently sent')).toBeVisible();
  await page.goto(result);
  await expect(app.text('Sent · 10 points')).toBeVisible();
  await expect(
    page.getByLabel(/Photo not available/).or(app.text(/Photo not available/)),
  ).toHaveCount(0);
});

test('the result gives the real reason for a wait, and Profile counts a lost reply once', async ({
  app,
  page,
  context,
  site,
  auditor,
}) => {
  await context.route('**/audits', async route => {
    const response = await route.fetch();
    await route.fulfill({response, status: 500, json: {code: 'internal', message: 'It failed.'}});
  });
  await app.startAudit(await auditor.addLocation(), ['Entrances']);
  await app.survey.answerCategory('Yes');
  await app.survey.reviewAndSubmit();
  const result = page.url();
  await expect(app.text(/The server is busy or has a problem/)).toBeVisible();
  await app.open('profile');
  await expect(app.text('10 points').first()).toBeVisible();
  await expect(app.text(/pending/)).toHaveCount(0);

  const code = (await site.cli('reset-code', auditor.email)).stdout.trim().split(/\s/).pop();
  await ok(auditor.post('/auth/reset/confirm', {email: auditor.email, code, password: PASSWORD}));
  await context.unrouteAll({behavior: 'ignoreErrors'});
  await page.goto(result);
  await app.button('Later').click();
  await expect(app.text(/It goes once you sign in again/)).toBeVisible();
  await app.button('Sign in again to send').click();
  await app.field('Password').fill(PASSWORD);
  await app.button('Sign in').click();
  await expect(app.text('Sent · 10 points')).toBeVisible();
});

test('an audit whose location was deleted meanwhile goes to a new location in one tap', async ({
  app,
  site,
  auditor,
}) => {
  const owner = await site.signUp();
  const location = await owner.addLocation();
  await app.startAudit(location, ['Entrances']);
  await app.survey.answerCategory('Yes');
  await ok(owner.delete(`/locations/${location.id}`));
  await app.survey.reviewAndSubmit();
  await expect(app.text(/The location of this audit was deleted/)).toBeVisible();
  await app.button('Open the outbox').click();
  await app.button(/^Send to a new location/).click();
  await expect(app.text('Everything has been sent.')).toBeVisible();
  expect((await auditor.get('/locations')).body.items).toMatchObject([
    {name: location.name, createdBy: auditor.id, latestScore: 100},
  ]);
});
