import {storedDevice} from '../simulation/test/storedDevice';
import {expectAccessible, useLargeText} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {stringsIn} from './support/strings';

test.beforeEach(async ({app, page, context, auditor}) => {
  await app.waitUntilInstalled();
  await context.setOffline(true);
  const damaged: [string, string] = [
    `account/${auditor.id}/audit/damaged`,
    '{"format":1,"value":{"sta',
  ];
  await page.evaluate(
    records => records.forEach(([key, text]) => localStorage.setItem(`record:${key}`, text)),
    [...storedDevice(auditor.id).records, damaged],
  );
});

for (const language of ['en', 'hi', 'ml']) {
  test(`the outbox in every state is accessible in ${language}, also with large text`, async ({
    app,
    page,
  }) => {
    const t = stringsIn(language);
    await page.evaluate(tag => localStorage.setItem('record:language', tag), language);
    for (const large of [false, true]) {
      if (large) await useLargeText(page);
      await app.open('outbox');
      for (const state of ['waiting', 'attention', 'sent'])
        await expect(app.text(t(`sync:state.${state}`)).first()).toBeVisible();
      await expect(app.heading(t('sync:unreadable.title'))).toBeVisible();
      await expectAccessible(page);
    }
  });
}

test('Home counts what is unsent, and an unreadable record goes only after a confirmation', async ({
  app,
  page,
}) => {
  // After the fixture's stamps, which would otherwise all show as now and tie.
  // An open app would take the change for a jump of its clock, and correct the stamps by it.
  await page.goto('about:blank');
  await page.clock.install({time: '2027-03-02T09:00:00Z'});
  await app.open();
  await app
    .button(
      /^4 items not sent yet, Oldest saved .* Needs attention.*, 2 need attention, 1 stored record can't be read$/,
    )
    .click();
  await app.button('Stored text').click();
  await expect(app.text('{"format":1,"value":{"sta')).toBeVisible();
  await app.button('Delete: Unreadable record').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(app.heading('Unreadable record')).toHaveCount(0);
});
