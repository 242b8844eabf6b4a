import {ok} from '../server/test/client';
import {expect, test} from './support/fixtures';
import {publishChallenge, publishNews} from './support/publish';

test('acceptance 1: a new account has 0 audits, 0 points and a prompt to start', async ({
  app,
  page,
}) => {
  await app.open();
  await app.button('Create an account').click();
  await app.field('Your name').fill('Asha Menon');
  await app.field('Email').fill('asha@example.org');
  await app.field('Password').fill('a long password');
  await app.button('Sign up').click();
  await expect(app.heading('Start your first audit')).toBeVisible();
  await expect(app.text('No news yet.')).toBeVisible();
  await expect(app.button('Start audit')).toBeInViewport();

  await app.tab('Profile').click();
  await expect(app.text(/^0 audits$/)).toBeVisible();
  await expect(app.text(/^0 points$/)).toBeVisible();
  await expect(app.text('You have not joined a challenge yet.')).toBeVisible();
  await expect(app.button(/^Admin/)).toHaveCount(0);
  await app.button('Start audit').click();
  await expect(page).toHaveURL(/new-location/);
});

test('Home shows the newest five news items, and Read More opens one in place', async ({
  app,
  site,
  page,
}) => {
  const admin = await site.signUpAdmin();
  for (const n of [1, 2, 3, 4, 5, 6]) await publishNews(admin, `Story ${n}`);
  await app.signIn(admin);
  await expect(app.heading(/^Story/)).toHaveText([6, 5, 4, 3, 2].map(n => `Story ${n}`));
  await expect(app.button('New audit')).toBeInViewport();
  const lines = await app
    .text(/^A ramp needs/)
    .first()
    .evaluate(node => node.clientHeight / parseFloat(getComputedStyle(node).lineHeight));
  expect(lines).toBe(3);

  const address = page.url();
  await expect(app.text('Ending of')).toHaveCount(0);
  await app.button('Read More: Story 5').click();
  await expect(app.text('Ending of')).toHaveText(['Ending of Story 5']);
  expect(page.url()).toBe(address);
  await app.button('Show less: Story 5').click();
  await expect(app.text('Ending of')).toHaveCount(0);

  await app.tab('Profile').click();
  await app.button(/^Admin/).click();
  await expect(page).toHaveURL(/admin$/);
});

test('a draft resumes from Home, and is deleted only after a confirmation', async ({
  app,
  auditor,
}) => {
  await app.startAudit(await auditor.addLocation(), ['Entrances']);
  await app.survey.answer(0, 'Partial');
  await app.button('Go back').click();
  await app.button(/^Resume: General Hospital, 1 of 8 answered/).click();
  await expect(app.survey.option(0, 'Partial')).toBeChecked();
  await app.button('Go back').click();
  await expect(app.heading('Audit another location')).toBeVisible();

  await app.tab('Profile').click();
  await app.button('Delete draft: General Hospital').click();
  await app.button('Cancel').click();
  await app.button('Delete draft: General Hospital').click();
  await app.button('Delete').click();
  await app.tab('Home').click();
  await expect(app.heading('Start your first audit')).toBeVisible();
  await expect(app.heading('Drafts')).toHaveCount(0);
});

test('Learn groups articles by category, and an untranslated one shows in English', async ({
  app,
  site,
  page,
}) => {
  const admin = await site.signUpAdmin();
  const article = {category: 'parking', title: {en: 'Painting a bay'}, body: {en: 'Use blue.'}};
  await ok(admin.post('/admin/articles', article));
  await app.signIn(admin);
  await app.tab('Profile').click();
  await page.getByRole('radio', {name: 'മലയാളം'}).click();
  await app.tab('പഠനം').click();
  await expect(page.getByRole('heading', {level: 2}).first()).toHaveText('അടിസ്ഥാന കാര്യങ്ങൾ');
  const parking = app.heading('പാർക്കിങ്').locator('..').getByRole('button');
  await expect(parking).toHaveText([/^\p{Script=Malayalam}/u, 'Painting a bay']);
  await parking.last().click();
  await expect(app.text('Use blue.')).toBeVisible();
});

test('a challenge counts a matching audit from the join on, and gives it up when voided', async ({
  app,
  site,
  auditor,
  page,
}) => {
  const admin = await site.signUpAdmin();
  await publishChallenge(admin, 'Hospitals', [-1, 7], {goalCount: 1, locationType: 'hospital'});
  await publishChallenge(admin, 'Next month', [20, 50]);
  await publishChallenge(admin, 'Last month', [-50, -20]);
  const hospital = await auditor.addLocation();
  await auditor.submit(hospital.id);
  const bar = page.getByRole('progressbar', {name: /^Hospitals/});

  await page.reload();
  await app.button('Join: Hospitals').click();
  await expect(bar).toHaveAccessibleName('Hospitals: 0 of 1 audit');
  await expect(app.heading('Hospitals')).toBeFocused();
  await expect(app.heading(/month$/)).toHaveCount(0);
  await app.button('All challenges').click();
  await expect(page.getByRole('heading', {level: 3})).toHaveText([
    'Hospitals',
    'Next month',
    'Last month',
  ]);
  await expect(app.button(/^Join/)).toHaveAccessibleName('Join: Next month');

  await auditor.submit((await auditor.addLocation({type: 'park', name: 'Park'})).id);
  await app.startAudit(hospital, ['Entrances']);
  await app.survey.answerCategory('Yes');
  await app.survey.reviewAndSubmit();
  await app.button('Go back').click();
  await expect(bar).toHaveAttribute('aria-valuenow', '1');
  await app.tab('Profile').click();
  await expect(bar).toHaveAccessibleName('Hospitals: 1 of 1 audit');
  await expect(app.text(/^30 points$/)).toBeVisible();

  const [newest] = (await auditor.get('/me/audits')).body.items;
  await ok(auditor.post(`/audits/${newest.id}/void`));
  await page.reload();
  await expect(bar).toHaveAccessibleName('Hospitals: 0 of 1 audit');
  await expect(app.text(/^20 points$/)).toBeVisible();
  await app.button(/^General Hospital, .*Voided$/).click();
  await expect(app.text('This audit was voided')).toBeVisible();
});

test('offline, each screen shows its stored copy, and a change says why it failed', async ({
  app,
  site,
  page,
  context,
}) => {
  const admin = await site.signUpAdmin();
  await publishNews(admin, 'Story');
  await publishChallenge(admin, 'Hospitals', [-1, 7]);
  await admin.submit((await admin.addLocation()).id);
  const pastAudits = page.waitForResponse('**/me/audits');
  await app.signIn(admin);
  await (await pastAudits).finished();
  await app.heading('Story').waitFor();
  await app.heading('Hospitals').waitFor();
  await app.waitUntilInstalled();
  await context.setOffline(true);
  const unreachable = page.getByRole('alert').filter({hasText: "The server can't be reached"});

  await app.open();
  await expect(app.text("You're offline")).toBeVisible();
  await expect(app.heading('Story')).toBeVisible();
  await expect(app.text('Showing the copy saved')).toHaveCount(2);
  await app.button('All challenges').click();
  await app.button('Join: Hospitals').click();
  await expect(unreachable).toBeVisible();

  await app.open('learn');
  await app.button('Ramps and how to measure a slope').click();
  await expect(app.text('1:12').first()).toBeVisible();

  await app.open('profile');
  await expect(app.text(/^1 audit$/)).toBeVisible();
  await expect(app.button(/^General Hospital/)).toBeVisible();
  await app.button('Delete account').click();
  await app.button('Delete for good').click();
  await expect(unreachable).toBeVisible();
  await app.button('Cancel').click();
  await app.button('Edit profile').click();
  await app.field('Your name').fill('Typed offline');
  await app.button('Save').click();
  await expect(unreachable).toBeVisible();
  await expect(app.field('Your name')).toHaveValue('Typed offline');

  await app.signOut();
  await app.button('Forgot your password?').click();
  await app.field('Email').fill(admin.email);
  await app.button('Get a code').click();
  await expect(unreachable).toBeVisible();
});
