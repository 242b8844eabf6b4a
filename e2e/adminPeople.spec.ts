import {expectAccessible, useLargeText} from './support/accessibility';
import {test} from './support/AdminPage';
import {expect} from './support/fixtures';

test('an admin finds a vandal among recent audits, voids their work, and the record says so', async ({
  app,
  admin,
  site,
}) => {
  const asha = await site.signUp({displayName: 'Asha Menon'});
  const binu = await site.signUp({displayName: 'Binu Thomas', email: 'binu@example.org'});
  const location = await asha.addLocation();
  await asha.submit(location.id);
  for (const value of ['na', 'no'] as const) await binu.submit(location.id, {value});

  await admin.open('Recent audits');
  await expect(app.button(/Binu Thomas.*0 seconds, 0 photos · 0 Not applicable/)).toBeVisible();
  await expectAccessible(app.page);
  await admin.press('Account: Binu Thomas', 'Suspend');
  await admin.sheet.getByRole('checkbox', {name: /^Also void their 2/}).click();
  await expectAccessible(app.page);
  await admin.sheet.getByRole('button', {name: 'Suspend', exact: true}).click();

  await expect(app.button("This account's audits, 0 audits")).toBeVisible();
  await expect(app.text('Suspended')).toBeVisible();
  expect((await binu.get('/me')).status).toBe(401);
  expect((await asha.get(`/locations/${location.id}`)).body.latestScore).toBe(100);
  await admin.confirm('Restore');
  await expect(app.button('Suspend')).toBeVisible();

  await admin.open('Admin actions');
  for (const done of ['Suspended', 'Voided every audit by', 'Restored'])
    await expect(app.text(`${done} Binu Thomas`)).toBeVisible();
  await expectAccessible(app.page);
});

test('accounts are searched and a role is changed, at 200% text and through a lost connection', async ({
  app,
  admin,
  site,
}) => {
  const email = 'a.very.long.address.that.has.no.spaces@district.example.org';
  await site.signUp({displayName: 'ലക്ഷ്മി നാരായണൻ', email});
  await useLargeText(app.page);
  await admin.open('Accounts');
  const search = app.page.getByLabel('Search by name or email');
  await search.fill('nobody');
  await expect(app.text('No account matches')).toBeVisible();
  await search.fill('DISTRICT');
  await expect(app.button(/^ലക്ഷ്മി.*Auditor$/)).toBeVisible();
  await expectAccessible(app.page);

  await admin.press(/^ലക്ഷ്മി/);
  await expect(app.button('Make admin')).toBeVisible();
  await expectAccessible(app.page);
  await site.kill();
  await admin.confirm('Make admin');
  await expect(admin.sheet.getByText("The server can't be reached")).toBeVisible();
  await site.restart();
  await admin.sheet.getByRole('button', {name: 'Make admin'}).click();
  await expect(app.button('Make auditor')).toBeVisible();
  await admin.press('Go back');
  await expect(app.button(/^ലക്ഷ്മി.*Admin$/)).toBeVisible();
});
