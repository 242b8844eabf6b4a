import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import type {Account} from '../server/test/client';
import {App} from './support/App';
import {expect, test} from './support/fixtures';
import {startSite} from './support/site';

/** Leaves one audit queued and one draft, and Profile open. Audits stay blocked until `unroute`. */
async function leaveUnsentWork(app: App, auditor: Account) {
  await app.page
    .context()
    .route('**/audits', route =>
      route.request().method() === 'POST' ? route.abort() : route.fallback(),
    );
  const location = await auditor.addLocation();
  await app.startAudit(location, ['Entrances']);
  await app.survey.answerCategory('Yes');
  await app.survey.reviewAndSubmit();
  await app.startAudit(location, ['Parking']);
  await app.open('profile');
  return location;
}

test('a new name and phone are checked, guarded until saved, and shown at once', async ({
  app,
  auditor,
}) => {
  await app.tab('Profile').click();
  await app.button('Edit profile').click();
  await expect(app.field('Phone (optional)')).toHaveValue('+919876543210');
  await app.field('Your name').fill(' ആശ മേനോൻ ');
  await app.field('Phone (optional)').fill('12');
  await app.button('Save').click();
  await expect(app.text('A phone number has 6 to 15 digits')).toBeVisible();
  await app.button('Go back').click();
  await app.button('Cancel').click();

  await app.field('Phone (optional)').fill('+91 ९१२३४-56789');
  await app.button('Save').click();
  await expect(app.heading('ആശ മേനോൻ')).toBeVisible();
  expect(await auditor.me()).toMatchObject({displayName: 'ആശ മേനോൻ', phone: '+919123456789'});

  await app.button('Edit profile').click();
  await app.field('Phone (optional)').clear();
  await app.button('Save').click();
  await expect(app.heading('Profile')).toBeVisible();
  expect((await auditor.me()).phone).toBeNull();
});

test('a language chosen offline shows at once, and reaches the server after a restart', async ({
  app,
  auditor,
  page,
  context,
}) => {
  await app.waitUntilInstalled();
  await context.setOffline(true);
  await app.tab('Profile').click();
  await page.getByRole('radio', {name: 'हिन्दी'}).click();
  await expect(app.text(/^0 अंक$/)).toBeVisible();
  await page.getByRole('radio', {name: 'മലയാളം'}).click();
  await expect(app.text(/^0 പോയിന്റ്$/)).toBeVisible();

  await app.open();
  await expect(app.heading('ആദ്യ ഓഡിറ്റ് തുടങ്ങൂ')).toBeVisible();
  expect((await auditor.me()).language).toBe('en');
  await context.setOffline(false);
  await expect.poll(async () => (await auditor.me()).language).toBe('ml');

  await app.tab('പ്രൊഫൈൽ').click();
  await page.getByRole('radio', {name: 'English'}).click();
  await expect.poll(async () => (await auditor.me()).language).toBe('en');
});

test('past audits page on to the oldest', async ({app, auditor}) => {
  await auditor.submit((await auditor.addLocation({name: 'Oldest'})).id);
  const {id} = await auditor.addLocation();
  for (let count = 0; count < 110; count++) await auditor.submit(id);
  expect((await auditor.get('/me/audits')).body.nextCursor).not.toBeNull();

  await app.open('profile');
  const rows = app.button(/Score 100 out of 100/);
  for (let shown = 5; shown < 111; shown += 20) {
    await expect(rows).toHaveCount(shown);
    await app.button('Show more: Past audits').click();
  }
  await expect(rows).toHaveCount(111);
  await expect(rows.last()).toContainText('Oldest');
  await expect(app.button('Show more: Past audits')).toHaveCount(0);
});

test('an edit sends only what was changed', async ({app, auditor}) => {
  await app.tab('Profile').click();
  await app.button('Edit profile').click();
  await app.field('Your name').fill('Asha M');
  await auditor.patch('/me', {phone: null});
  await app.button('Save').click();
  await expect(app.heading('Asha M')).toBeVisible();
  expect(await auditor.me()).toMatchObject({displayName: 'Asha M', phone: null});
});

test('a mailed code still works after the app was closed to fetch it', async ({page}) => {
  let mail = '';
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => void text(stream).then(got => ((mail = got), done())),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const {port} = smtp.server.address() as AddressInfo;
  const site = await startSite({SMTP_URL: `smtp://127.0.0.1:${port}`, SMTP_FROM: 'a@example.org'});
  try {
    const app = new App(page, site.origin);
    const {email} = await site.signUp();
    await app.open('reset-password');
    await app.field('Email').fill(email);
    await app.button('Get a code').click();
    await expect(app.text('a code is on its way there by email')).toBeVisible();
    await expect.poll(() => mail).toContain(email);

    await page.reload();
    await app.field('Email').fill(email);
    await app.button('I already have a code').click();
    await app.field('Reset code').fill(/^\w{4}-\w{4}(?=\r$)/m.exec(mail)?.[0] ?? '');
    await app.field('New password').fill('another password');
    await app.button('Change password').click();
    await app.button('Sign in').click();
    await expect(app.button('Forgot your password?')).toBeVisible();
  } finally {
    await site.close();
    smtp.close();
  }
});

test('signing out warns of unsent work, and keeps it for its owner alone', async ({
  app,
  site,
  auditor,
  page,
  context,
}) => {
  await leaveUnsentWork(app, auditor);
  await expect(app.text(/^0 audits$/)).toBeVisible();
  await expect(app.text(/pending$/)).toHaveText(['+1 pending', '+10 pending']);
  await expect(app.button(/^General Hospital, .*Waiting/)).toBeVisible();
  const dialog = page.getByRole('dialog');
  const confirm = dialog.getByRole('button', {name: 'Sign out'});
  await app.button('Sign out').click();
  await expect(dialog).toContainText('1 item not sent yet · 1 draft');
  await confirm.click();
  await app.button('Sign in').waitFor();
  await context.unroute('**/audits');

  await app.signIn(await site.signUp());
  await expect(app.heading('Start your first audit')).toBeVisible();
  await app.tab('Profile').click();
  await app.button('Sign out').click();
  await expect(dialog.getByRole('alert')).toHaveCount(0);
  await confirm.click();
  expect((await auditor.me()).auditCount).toBe(0);

  await app.signIn(auditor);
  await expect(app.button(/^Resume: General Hospital/)).toBeVisible();
  await app.tab('Profile').click();
  await expect(app.text(/^1 audit$/)).toBeVisible();
  await expect(app.text(/pending$/)).toHaveCount(0);
});

test('deleting an account first offers to send its work, then leaves only the audit', async ({
  app,
  site,
  auditor,
  page,
  context,
}) => {
  const location = await leaveUnsentWork(app, auditor);
  const dialog = page.getByRole('dialog');
  await app.button('Delete account').click();
  await expect(dialog).toContainText('1 item not sent yet · 1 draft');
  const attempt = context.waitForEvent('request', request => request.method() === 'POST');
  await app.button('Send now').click();
  expect((await attempt).url()).toMatch(/audits$/);
  await context.unroute('**/audits');
  await expect(dialog).not.toContainText('not sent yet');

  await app.button('Delete for good').click();
  await expect(app.button('Sign in')).toBeVisible();
  expect((await auditor.get('/me')).status).toBe(401);
  const {audits} = (await (await site.signUp()).get(`/locations/${location.id}`)).body;
  expect(audits).toMatchObject([{auditorId: null, auditorName: 'Former auditor'}]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(auditor.id);
});

test('the last admin is told why the account stays', async ({app, site}) => {
  const admin = await site.signUpAdmin();
  await app.signIn(admin);
  await app.tab('Profile').click();
  await app.button('Delete account').click();
  await app.button('Delete for good').click();
  await expect(app.text("The last admin can't be deleted")).toBeVisible();
  expect((await admin.me()).role).toBe('admin');
});
