import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Audit} from '@audit/core';
import {account, ok} from '../server/test/client';
import {plainJpeg} from '../server/test/samples';
import {expectAccessible} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {plainCategory, publishSet} from './support/publishSet';
import {PASSWORD, type Site} from './support/site';

async function photos(count: number) {
  const buffer = await plainJpeg();
  return Array.from({length: count}, () => ({name: 'photo.jpg', mimeType: 'image/jpeg', buffer}));
}

let folder: string;
test.beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'audit-backup-'))));
test.afterEach(() => rmSync(folder, {recursive: true, force: true}));

/** A backup carries no sessions, so the outsider signs in again too. */
async function restore(site: Site, user: ReturnType<typeof account>) {
  await site.restart({DATA_DIR: folder});
  const session = await ok<{accessToken: string}>(
    user.post('/auth/signin', {email: user.email, password: PASSWORD}),
  );
  Object.assign(user.tokens, session);
}

test('after a restore from backup, opening the app and signing in brings back an audit and its photos', async ({
  app,
  page,
  site,
  auditor,
}) => {
  await site.cli('backup', folder);
  await app.startAudit(await auditor.addLocation(), ['Entrances']);
  await app.survey.attach(0, await photos(2));
  await expect(app.text('2 of 5 photos')).toBeVisible();
  await app.survey.answerCategory('Yes');
  await app.survey.reviewAndSubmit();
  await expect(app.text('Sent · 14 points')).toBeVisible();
  const path = `/audits/${new URL(page.url()).searchParams.get('auditId')}`;
  const before = await ok<Audit>(auditor.get(path));

  await page.goto('about:blank');
  await restore(site, auditor);
  expect((await auditor.get(path)).status).toBe(404);
  await app.open();
  await app.field('Password').fill(PASSWORD);
  await app.button('Sign in').click();

  await expect
    .poll(async () => (await auditor.get(path)).body)
    .toMatchObject({...before, receivedAt: expect.any(String)});
  for (const id of before.answers[0].photoIds ?? [])
    expect((await auditor.get(`/photos/${id}`)).status).toBe(200);
});

test('an audit whose questions the restore took back moves to the current ones', async ({
  app,
  page,
  site,
  auditor,
}) => {
  const admin = await site.signUpAdmin();
  const location = await auditor.addLocation();
  await site.cli('backup', folder);
  await publishSet(admin, [plainCategory('Gates', [2, 1])]);
  await app.startAudit(location);
  await app.survey.answerCategory(['Yes', 'No']);
  await app.survey.reviewAndSubmit();
  await expect(app.text('Sent · 10 points')).toBeVisible();

  await page.goto('about:blank');
  await restore(site, admin);
  await publishSet(admin, [plainCategory('Gates', [1, 2, 1])]);
  await app.open('outbox');
  await app.field('Password').fill(PASSWORD);
  await app.button('Sign in').click();
  await expect(app.text(/does not have this version of the questions/)).toBeVisible();
  await expectAccessible(page);

  await app.button(/^Move to the current questions/).click();
  await expect(app.survey.option(1, 'No')).toBeChecked();
  await app.survey.answer(2, 'Yes');
  await app.survey.reviewAndSubmit();
  await expect(app.text('Sent · 10 points')).toBeVisible();
  expect((await admin.get(`/locations/${location.id}`)).body).toMatchObject({
    auditCount: 1,
    latestScore: 50,
  });
});
