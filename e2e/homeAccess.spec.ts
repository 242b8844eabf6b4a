import {ok} from '../server/test/client';
import {expectAccessible, useLargeText} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {publishChallenge, publishNews} from './support/publish';
import {LANGUAGE_NAMES, stringsIn} from './support/strings';

for (const [tag, large] of [['en'], ['hi'], ['ml'], ['ml', true]] as const) {
  test(`Home, Learn, Challenges and the account screens are accessible in ${tag}${large ? ' at 200% text' : ''}`, async ({
    app,
    site,
    page,
  }) => {
    const t = stringsIn(tag);
    const admin = await site.signUpAdmin({displayName: 'Thiruvananthapuram Lakshminarayanan'});
    await publishNews(admin, 'Story');
    const {id} = await publishChallenge(admin, 'Now', [-1, 7]);
    await ok(admin.post(`/challenges/${id}/join`));
    await publishChallenge(admin, 'Later', [7, 14], {locationType: 'government_office'});
    await publishChallenge(admin, 'Earlier', [-14, -7]);
    const location = await admin.addLocation();
    await admin.submit(location.id, {value: 'no'});
    await ok(admin.post(`/audits/${(await admin.submit(location.id)).id}/void`));
    await app.signIn(admin);
    await app.startAudit(location, ['Entrances']);
    await app.open('profile');
    await page.getByRole('radio', {name: LANGUAGE_NAMES[tag]}).click();
    await expect(app.tab(t('common:tabs.Profile'))).toBeVisible();
    await expect.poll(async () => (await admin.me()).language).toBe(tag);
    // axe skips some of its rules for what is scrolled out of view.
    await (large ? useLargeText(page) : page.setViewportSize({width: 390, height: 2400}));
    await page.reload();

    const check = async (heading: string) => {
      await expect(app.heading(heading)).toBeVisible();
      await expect(page.getByRole('progressbar', {name: t('common:loading')})).toHaveCount(0);
      await expectAccessible(page);
    };
    await check(t('profile:past.title'));
    for (const [opener, title] of [
      [t('profile:signOut.action'), t('profile:signOut.title')],
      [t('profile:delete.action'), t('profile:delete.title')],
      [t('home:drafts.delete').replace('{{name}}', location.name), t('home:drafts.confirmTitle')],
    ]) {
      await app.button(opener).click();
      await check(title);
      await app.button(t('common:cancel')).click();
    }
    await app.button(t('profile:edit.title')).click();
    await check(t('profile:edit.title'));
    await app.button(t('common:goBack')).click();
    await app.tab(t('common:tabs.Learn')).click();
    await check(t('home:learn.basics'));
    await app.tab(t('common:tabs.Home')).click();
    await check('Story');
    await app.button(t('home:challenges.all')).click();
    await check('Earlier');

    await app.signOut(t);
    await app.button(t('account:forgot')).click();
    await check(t('account:reset.title'));
    await app.field(t('account:email')).fill(admin.email);
    await app.button(t('account:reset.request')).click();
    await app.button(t('account:reset.confirm')).click();
    await expect(app.text(t('account:reset.codeProblem'))).toBeVisible();
    await check(t('account:reset.title'));
  });
}
