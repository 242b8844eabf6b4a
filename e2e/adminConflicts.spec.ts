import type {ManagedQuestionSet} from '@audit/core';
import {expect, type Page} from '@playwright/test';
import {ok} from '../server/test/client';
import {expectAccessible, useLargeText} from './support/accessibility';
import {test} from './support/AdminPage';

const NEWS = {title: {en: 'New ramp'}, body: {en: 'It opens on Monday.'}};
const UNREACHABLE = "The server can't be reached";

/** The next such request reaches the server, and its reply never comes back. */
async function loseReply(page: Page, method: string, url: string) {
  let lost = false;
  await page.route(url, async route => {
    if (lost || route.request().method() !== method) return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

test("another admin's edit is shown, and neither admin's work is lost", async ({app, admin}) => {
  const {id} = await ok<{id: string}>(admin.account.post('/admin/news', NEWS));
  const theirs = (en: string) => ok(admin.account.put(`/admin/news/${id}`, {...NEWS, body: {en}}));
  const stored = async () => (await admin.account.get('/content/news')).body.items;
  await admin.open('News');
  await admin.press(/^New ramp,/);
  await admin.fill({'Title (English)': 'Two ramps'});
  await theirs('It opens on Friday.');

  await admin.press('Save');
  await expect(admin.sheet).toContainText('Text (English)It opens on Friday.');
  await expectAccessible(app.page);
  await admin.press('Keep editing');
  await expect(app.field('Title (English)')).toHaveValue('Two ramps');
  await admin.press('Save', 'Save mine as a new one');
  await expect(app.button(/^Two ramps,/)).toBeVisible();
  expect(await stored()).toMatchObject([{}, {id, body: {en: 'It opens on Friday.'}}]);

  await admin.press(/^New ramp,/);
  await admin.fill({'Title (English)': 'New lift'});
  await theirs('It opens in May.');
  await admin.press('Save', 'Save mine in its place', /^New lift,/);

  await admin.fill({'Title (English)': 'New lifts'});
  await ok(admin.account.delete(`/admin/news/${id}`));
  await admin.press('Save');
  await expect(app.heading('Someone else deleted this')).toBeVisible();
  await admin.press('Save mine as a new one');
  await expect(app.button(/^New lifts,/)).toBeVisible();
  expect(await stored()).toHaveLength(2);
});

test('a lost reply saves once, even if the text is changed before the next try', async ({
  app,
  admin,
}) => {
  await admin.open('News');
  await admin.press('Add news');
  await admin.fill({'Title (English)': 'New rmap', 'Text (English)': 'It opens on Monday.'});
  await loseReply(app.page, 'POST', '**/admin/news');
  await admin.press('Save');
  await expect(app.text(UNREACHABLE)).toBeVisible();
  await admin.fill({'Title (English)': 'New ramp'});
  await admin.press('Save', /^New ramp,/);

  await loseReply(app.page, 'DELETE', '**/admin/news/*');
  await admin.confirm('Delete');
  await expect(app.text(UNREACHABLE)).toBeVisible();
  await admin.press('Delete');
  await expect(app.text('Nothing here yet')).toBeVisible();
});

test('an item deleted elsewhere leaves the list', async ({app, admin}) => {
  const {id} = await ok<{id: string}>(admin.account.post('/admin/news', NEWS));
  await admin.open('News');
  await expect(app.button(/^New ramp,/)).toBeVisible();
  await ok(admin.account.delete(`/admin/news/${id}`));
  await admin.press(/^New ramp,/);
  await expect(app.button('Try again')).toBeVisible();
  await admin.press('Go back');
  await expect(app.text('Nothing here yet')).toBeVisible();
});

test.describe('question sets', () => {
  test.use({edition: 'latest'});

  test('lost replies to Copy and Publish make one version, reported as done', async ({
    app,
    admin,
  }) => {
    await admin.open('Question sets');
    await expect(app.button(/^Version 2 \(active\)/)).toBeVisible();
    await loseReply(app.page, 'POST', '**/admin/question-sets');
    await admin.press('Copy the active set');
    await expect(app.text(UNREACHABLE)).toBeVisible();
    await admin.press('Copy the active set', /^Lifts,/, /^1\. /, 'Remove');
    await expect(admin.sheet).toContainText('It has follow-ups (numbered 2, 3, 4, 5, 6, 7)');
    await admin.press('Remove');

    await loseReply(app.page, 'POST', '**/publish');
    await admin.confirm('Publish');
    await expect(app.text(UNREACHABLE)).toBeVisible();
    await admin.press('Publish');
    await expect(app.button(/^Version 3 \(active\)/)).toBeVisible();
    expect((await admin.account.get('/admin/question-sets')).body.items).toHaveLength(3);
  });

  test('a copy of a set that is not active shows what publishing would drop', async ({
    app,
    admin,
  }) => {
    await useLargeText(app.page);
    await admin.open('Question sets');
    await admin.press(/^Version 2 \(active\)/, 'Copy this version');
    await expect(app.heading('Edit question set')).toBeVisible();

    const other = await ok<ManagedQuestionSet>(admin.account.post('/admin/question-sets'));
    const categories = other.categories.filter(({key}) => key !== 'parking');
    await ok(admin.account.put(`/admin/question-sets/${other.id}`, {categories}));
    await ok(admin.account.post(`/admin/question-sets/${other.id}/publish`));

    await admin.confirm('Publish');
    await expect(admin.sheet).toContainText('whatever is different in version 3.RemovedParking');
    await expectAccessible(app.page);
    expect((await admin.account.get('/question-sets/active')).body.version).toBe(3);
    await admin.press('Keep editing');
    await admin.confirm('Publish');
    await admin.press('Publish mine in its place');
    await expect(app.button(/^Version 4 \(active\)/)).toBeVisible();
  });

  test('changes to a copy that someone else published are kept as a new copy', async ({
    app,
    admin,
  }) => {
    const {id} = await ok<ManagedQuestionSet>(admin.account.post('/admin/question-sets'));
    await app.open(`admin-editor?kind=question-sets&itemId=${id}`);
    await admin.press('Add category');
    await admin.fill({'Title (English)': 'Canteen'});
    await ok(admin.account.post(`/admin/question-sets/${id}/publish`));
    await admin.press('Done', 'Save', 'Save mine as a new one', /^Unpublished copy of version 3/);
    await expect(app.button('Canteen, 0 questions')).toBeVisible();
  });
});
