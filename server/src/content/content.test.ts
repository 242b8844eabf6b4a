import {builtInArticles} from '@audit/core/articles';
import {describe, expect, test} from 'vitest';
import {account} from '../../test/client';
import {challengeBody, TEXTS} from '../../test/samples';
import {refused, serverForTest, storageForTest} from '../../test/setup';
import {MINUTE} from '../time';

test('a new server has the built-in articles and no other content', async () => {
  const reader = await (await serverForTest()).signUp();
  const ids = (items: {id: string}[]) => items.map(({id}) => id);
  expect(ids((await reader.get('/content/articles')).body.items)).toEqual(ids(builtInArticles));
  for (const url of ['/content/news', '/content/challenges', '/locations'])
    expect((await reader.get(url)).body.items).toEqual([]);
});

test("an admin's edits and deletions of built-in articles survive a restart", async () => {
  const storage = await storageForTest();
  const admin = await (await serverForTest({storage})).signUpAdmin();
  const [edited, deleted] = builtInArticles;
  await admin.put(`/admin/articles/${edited.id}`, {category: 'ramps', ...TEXTS});
  await admin.delete(`/admin/articles/${deleted.id}`);

  const restarted = await serverForTest({storage});
  const {items} = (await account(restarted.transport, admin.session).get('/content/articles')).body;
  expect(items).toHaveLength(builtInArticles.length - 1);
  expect(items[0]).toMatchObject({id: edited.id, category: 'ramps', ...TEXTS});
});

test('an upgrade brings new and changed articles, but not over an edit or a deletion', async () => {
  const storage = await storageForTest();
  const old = await serverForTest({storage});
  const admin = await old.signUpAdmin();
  const [edited, deleted, added, changed] = builtInArticles;
  const {db} = old.context;
  const updatedAt = Date.parse('2027-01-01T00:00:00Z');
  await db.updateTable('seededArticles').set({updatedAt}).execute();
  await db.updateTable('articles').set({updatedAt, body: '{"en":"Older words"}'}).execute();
  for (const table of ['articles', 'seededArticles'] as const)
    await db.deleteFrom(table).where('id', '=', added.id).execute();
  await admin.put(`/admin/articles/${edited.id}`, {category: 'basics', ...TEXTS});
  await admin.delete(`/admin/articles/${deleted.id}`);

  await serverForTest({storage});
  expect((await admin.get('/content/articles')).body.items.slice(0, 3)).toMatchObject([
    {id: edited.id, ...TEXTS},
    added,
    {...changed, revision: 2},
  ]);
});

test('news is listed newest first, and an edit keeps its date', async () => {
  const server = await serverForTest();
  const admin = await server.signUpAdmin();
  const older = (await admin.post('/admin/news', TEXTS)).body;
  await server.advance(MINUTE);
  const newer = (await admin.post('/admin/news', TEXTS)).body;
  await server.advance(MINUTE);
  await admin.put(`/admin/news/${older.id}`, {...TEXTS, title: {en: 'Lifts'}});
  expect((await admin.get('/content/news')).body.items).toEqual([
    newer,
    {...older, title: {en: 'Lifts'}, revision: 2},
  ]);
  expect(await admin.post('/admin/news', {...TEXTS, title: {ml: 'റാമ്പ്'}})).toMatchObject({
    status: 400,
    body: {details: [{path: 'title.en'}]},
  });
});

test.each([
  ['/admin/news', '/content/news', TEXTS],
  ['/admin/articles', '/content/articles', {category: 'ramps', ...TEXTS}],
  ['/admin/challenges', '/content/challenges', challengeBody(-2000, -1000)],
  ['/admin/question-sets', '/admin/question-sets', {}],
])('what is posted to %s pages without a gap or a repeat', async (postUrl, listUrl, body) => {
  const admin = await (await serverForTest()).signUpAdmin();
  for (let count = 0; count < 5; count++) await admin.post(postUrl, body);
  const paged = [];
  for (let cursor = ''; ;) {
    const page = (await admin.get(`${listUrl}?limit=2&cursor=${cursor}`)).body;
    paged.push(...page.items);
    if (!page.nextCursor) break;
    cursor = page.nextCursor;
  }
  expect(paged.length).toBeGreaterThanOrEqual(5);
  expect(paged).toEqual((await admin.get(listUrl)).body.items);
});

describe.each([
  ['news', TEXTS],
  ['articles', {category: 'ramps', ...TEXTS}],
  ['challenges', challengeBody(-2000, -1000)],
])('%s', (kind, body) => {
  const titled = (en: string, more = {}) => ({...body, title: {en}, ...more});

  test('the second of two edits to one revision is refused, and the first stands', async () => {
    const admin = await (await serverForTest()).signUpAdmin();
    const {id, revision} = (await admin.post(`/admin/${kind}`, body)).body;
    const url = `/admin/${kind}/${id}`;
    const replies = await Promise.all(
      ['Mine', 'Theirs'].map(title => admin.put(url, titled(title, {revision}))),
    );
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    expect(lost).toMatchObject(refused(409, 'stale_revision'));
    expect((await admin.get(url)).body).toEqual({...won.body, revision: 2});
    expect((await admin.put(url, titled('Unconditional'))).body.revision).toBe(3);
  });

  test('a repeated create or update happens once, and is reported as done', async () => {
    const admin = await (await serverForTest()).signUpAdmin();
    const id = crypto.randomUUID();
    for (let times = 0; times < 2; times++)
      expect(await admin.post(`/admin/${kind}`, titled('First', {id}))).toMatchObject({
        status: 201,
        body: {id, revision: 1},
      });
    for (let times = 0; times < 2; times++)
      expect(await admin.put(`/admin/${kind}/${id}`, titled('Next', {revision: 1}))).toMatchObject({
        status: 200,
        body: {revision: 2},
      });
    expect(await admin.post(`/admin/${kind}`, titled('Other', {id}))).toMatchObject(
      refused(409, 'id_conflict'),
    );
    await admin.delete(`/admin/${kind}/${id}`);
    expect((await admin.get('/admin/actions')).body.items).toMatchObject([
      {action: 'delete_content', subject: 'Next'},
      {action: 'save_content', subject: 'Next'},
      {action: 'save_content', subject: 'First'},
    ]);
  });
});
