import {builtInQuestionSet} from '@audit/core/content';
import {ok} from '../server/test/client';
import {TEXTS} from '../server/test/samples';
import {expect, test} from './support/fixtures';
import {publishChallenge, publishNews} from './support/publish';

test('what an admin adds or deletes is current on the next visit to its tab', async ({
  app,
  site,
}) => {
  const admin = await site.signUpAdmin();
  await app.signIn(admin);
  await expect(app.text('No news yet.')).toBeVisible();
  await app.tab('Learn').click();
  await app.button('Ramps and how to measure a slope').waitFor();

  await publishNews(admin, 'Story');
  const challenge = await publishChallenge(admin, 'Hospitals', [-1, 7]);
  const body = {...TEXTS, category: 'basics', title: {en: 'Kerbs'}};
  const article = await ok<{id: string}>(admin.post('/admin/articles', body));
  await app.tab('Home').click();
  await expect(app.heading('Story')).toBeVisible();
  await expect(app.heading('Hospitals')).toBeVisible();
  await app.tab('Learn').click();
  await expect(app.button('Kerbs')).toBeVisible();

  await ok(admin.delete(`/admin/challenges/${challenge.id}`));
  await ok(admin.delete(`/admin/articles/${article.id}`));
  await app.tab('Home').click();
  await expect(app.text('No challenge is running now.')).toBeVisible();
  await app.tab('Learn').click();
  await expect(app.button('Kerbs')).toHaveCount(0);
});

test.describe('on a touch screen', () => {
  test.use({hasTouch: true});

  test('a pull fetches the news again', async ({app, site, page}) => {
    const admin = await site.signUpAdmin();
    await app.signIn(admin);
    await expect(app.text('No news yet.')).toBeVisible();
    await publishNews(admin, 'Story');
    const touch = await page.context().newCDPSession(page);
    for (const [type, y] of [
      ['touchStart', 200],
      ['touchMove', 260],
      ['touchMove', 340],
    ] as const)
      await touch.send('Input.dispatchTouchEvent', {type, touchPoints: [{x: 200, y}]});
    await touch.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
    await expect(app.heading('Story')).toBeVisible();
  });
});

test('Read More is offered only where there is more, and older news can be reached', async ({
  app,
  site,
  page,
}) => {
  const admin = await site.signUpAdmin();
  for (const n of [1, 2, 3, 4, 5]) await publishNews(admin, `Story ${n}`);
  const news = (title: string, text: string) =>
    ok(admin.post('/admin/news', {title: {en: title}, body: {en: text}}));
  await news('Short', 'The lift works again.');
  await news('Middling', 'The ramp at the east gate is open. '.repeat(3));
  await app.signIn(admin);
  await expect(app.button('Read More: Story 5')).toBeVisible();
  await expect(app.button(/^Read More: (Short|Middling)/)).toHaveCount(0);
  await page.setViewportSize({width: 260, height: 640});
  await expect(app.button('Read More: Middling')).toBeVisible();

  await expect(app.heading('Story 2')).toHaveCount(0);
  await app.button('Older news').click();
  await expect(app.heading(/^Story/)).toHaveText([5, 4, 3, 2, 1].map(n => `Story ${n}`));
  await expect(app.button('Older news')).toHaveCount(0);
});

test('a challenge shows as joined though the refresh fails, and as done once its goal is passed', async ({
  app,
  site,
  page,
}) => {
  const admin = await site.signUpAdmin();
  await publishChallenge(admin, 'Hospitals', [-1, 7], {goalCount: 2});
  await app.signIn(admin);
  await app.button('Join: Hospitals').waitFor();
  await page.route(/\/challenges(\?|$)/, route => route.abort());
  await app.button('Join: Hospitals').click();
  await expect(app.text('0 of 2 audits')).toBeVisible();
  await expect(app.button('Join: Hospitals')).toHaveCount(0);

  await page.unrouteAll();
  const {id} = await admin.addLocation();
  for (let count = 0; count < 3; count++) await admin.submit(id);
  await app.tab('Profile').click();
  await expect(app.text('2 of 2 audits')).toBeVisible();
  await expect(app.text('Goal reached')).toBeVisible();
});

test('Profile counts an audit once when its reply is lost', async ({app, auditor, page}) => {
  await app.startAudit(await auditor.addLocation(), ['Entrances']);
  await app.survey.answerCategory('Yes');
  await page.route(`${app.origin}/audits`, route => route.fetch().then(() => route.abort()));
  await app.survey.reviewAndSubmit();
  await expect.poll(async () => (await auditor.me()).auditCount).toBe(1);
  await app.open('profile');
  await expect(app.text(/^1 audit$/)).toBeVisible();
  await expect(app.text(/^10 points$/)).toBeVisible();
  await expect(app.text('pending')).toHaveCount(0);
  await expect(app.button(/^General Hospital, /)).toHaveCount(1);
});

test('the audit of a deleted location keeps its points, and opens from Profile', async ({
  app,
  auditor,
}) => {
  const {id} = await auditor.addLocation();
  await auditor.submit(id);
  await ok(auditor.delete(`/locations/${id}`));
  await app.tab('Profile').click();
  await expect(app.text(/^1 audit$/)).toBeVisible();
  await expect(app.text(/^10 points$/)).toBeVisible();
  await app.button(/^General Hospital, .*Location deleted/s).click();
  await expect(app.text('Entrances').first()).toBeVisible();
});

test('a deleted article leaves no info button on its question', async ({app, site}) => {
  const admin = await site.signUpAdmin();
  const {questions} = builtInQuestionSet.categories[0];
  await ok(admin.delete(`/admin/articles/${questions[0].articleId}`));
  await app.signIn(admin);
  await app.startAudit(await admin.addLocation(), ['Entrances']);
  const info = (card: number) => app.survey.card(card).getByRole('button', {name: /^Learn more/});
  await expect(
    info(questions.findIndex(one => one.articleId !== questions[0].articleId)),
  ).toBeVisible();
  await expect(info(0)).toHaveCount(0);
});
