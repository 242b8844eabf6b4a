import {builtInQuestionSet} from '@audit/core/content';
import {ok} from '../server/test/client';
import {plainJpeg} from '../server/test/samples';
import {expectAccessible, tabTo, useLargeText} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {PASSWORD} from './support/site';
import {LANGUAGE_NAMES, stringsIn} from './support/strings';

const [entrances, parking] = builtInQuestionSet.categories;

for (const [language, large] of [
  ['en', false],
  ['hi', false],
  ['ml', false],
  ['ml', true],
] as const) {
  test(`every screen from sign-in to the result is accessible in ${language}${large ? ', at 200% text on 320 px' : ''}`, async ({
    app,
    page,
    site,
  }) => {
    const t = stringsIn(language);
    const press = (name: string) => app.button(t(name)).last().click();
    const auditor = await site.signUp({phone: '9876543210'});
    const location = await auditor.addLocation({
      name: 'ഗവൺമെന്റ് മെഡിക്കൽ കോളേജ് ആശുപത്രി, Thiruvananthapuram',
    });
    await auditor.submit(location.id, {value: 'partial', at: Date.now() - 1000});
    if (large) await useLargeText(page);

    await app.open();
    await page.getByRole('radio', {name: LANGUAGE_NAMES[language]}).click();
    await press('account:signUp');
    await press('account:signUpSubmit');
    await expect(app.text(t('account:nameProblem'))).toBeVisible();
    await expectAccessible(page);
    await press('common:goBack');
    await app.field(t('account:email')).fill(auditor.email);
    await app.field(t('account:password')).fill(PASSWORD);
    await expectAccessible(page);
    await press('account:signIn');
    await app.tab(t('common:tabs.Home')).waitFor();

    await app.open(`audit-setup?locationId=${location.id}`);
    await page.getByRole('checkbox').first().waitFor();
    await expectAccessible(page);
    await app.survey.keepOnly(index => index === 0, t('survey:scope.out.label'));
    await press('survey:setup.start');

    const choose = (card: number, value: string) =>
      app.survey
        .card(card)
        .getByRole('radio', {name: t(`common:answer.${value}`), exact: true})
        .check();
    await choose(0, 'yes');
    const chooser = page.waitForEvent('filechooser');
    await app.survey
      .card(1)
      .getByRole('button', {name: t('survey:photos.camera')})
      .click();
    await (
      await chooser
    ).setFiles({name: 'ramp.jpg', mimeType: 'image/jpeg', buffer: await plainJpeg()});
    await app.field(new RegExp(`^${t('survey:measure.field.rise')}`)).fill('100');
    await app.field(new RegExp(`^${t('survey:measure.field.run')}`)).fill('900');
    await press('survey:measure.how');
    await app.button(t('survey:analysis.confirm')).waitFor();
    await expectAccessible(page);

    await app.survey
      .card(0)
      .getByRole('button', {name: t('survey:about')})
      .click();
    await expect(app.heading(t('survey:article.title'))).toBeFocused();
    await page.getByRole('heading', {level: 2}).first().waitFor();
    await expectAccessible(page);
    await press('common:goBack');
    await press('survey:toReview');
    await app.heading(t('survey:review.title')).waitFor();
    await expectAccessible(page);

    await press('survey:review.submit');
    for (const card of [1, 2, 3]) await choose(card, 'no');
    await press('survey:toReview');
    await press('survey:review.submit');
    await app.heading(t('result:change.title')).waitFor();
    await page.getByRole('button', {expanded: false}).last().click();
    await expectAccessible(page);
  });
}

test('the whole survey can be done by keyboard, and Next moves the focus to the next question', async ({
  app,
  page,
  auditor,
}) => {
  const {keyboard} = page;
  await app.open(`audit-setup?locationId=${(await auditor.addLocation()).id}`);
  await page.getByRole('checkbox').first().waitFor();
  for (const box of (await page.getByRole('checkbox').all()).slice(2)) {
    await tabTo(box);
    await keyboard.press('Space');
    const meaning = app.button(/^Not checking today/);
    if (await meaning.isVisible()) {
      await tabTo(meaning);
      await keyboard.press('Enter');
    }
    await expect(box).not.toBeChecked();
  }
  await tabTo(app.button('Start'));
  await keyboard.press('Enter');

  for (const [category, onward] of [
    [entrances, 'Next'],
    [parking, 'Review'],
  ] as const) {
    await expect(app.heading(category.questions[0].text.en)).toBeFocused();
    for (const {text} of category.questions) {
      const group = page.getByRole('radiogroup', {name: text.en});
      await tabTo(group.getByRole('radio', {name: 'Yes'}));
      await keyboard.press(category === parking ? 'ArrowDown' : 'Space');
      await expect(group.getByRole('radio', {checked: true})).toHaveAccessibleName(
        category === parking ? 'Partial' : 'Yes',
      );
    }
    await tabTo(app.button(onward).last());
    await keyboard.press('Enter');
  }
  await tabTo(app.button('Submit'));
  await keyboard.press('Enter');
  await expect(app.heading('Audit complete')).toBeFocused();
});

test('Next unanswered skips what is done, and nothing animates when motion is reduced', async ({
  app,
  page,
  auditor,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await app.startAudit(await auditor.addLocation(), ['Entrances', 'Parking']);
  await app.survey.answer(1, 'Yes');
  await app.survey.answer(0, 'Yes');
  await app.button('Next unanswered').click();
  await expect(app.heading(entrances.questions[2].text.en)).toBeFocused();
  await expect(page.getByRole('progressbar', {name: '2 of 13 answered'}).locator('div')).toHaveCSS(
    'transition-duration',
    '0s',
  );
});

test('acceptance 12: Malayalam changes the interface and questions mid-draft, and an untranslated article shows in English', async ({
  app,
  page,
  site,
  auditor,
}) => {
  const t = stringsIn('ml');
  const admin = await site.signUpAdmin();
  await ok(
    admin.post('/admin/articles', {
      category: 'parking',
      title: {en: 'Painting a bay'},
      body: {en: 'Use road paint.'},
    }),
  );
  await app.startAudit(await auditor.addLocation({name: 'Town clinic'}), ['Entrances']);
  await app.survey.answer(0, 'Partial');
  await app.button('Go back').click();
  await app.tab('Profile').click();
  await page.getByRole('radio', {name: 'മലയാളം'}).click();

  await app.tab(t('common:tabs.Learn')).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ml');
  await app.button('Painting a bay').click();
  await expect(app.text('Use road paint.')).toBeVisible();
  await app.button(t('common:goBack')).click();

  await app.tab(t('common:tabs.Home')).click();
  await app
    .button(/Town clinic/)
    .first()
    .click();
  await expect(app.heading(entrances.questions[0].text.ml)).toBeVisible();
  await expect(app.survey.card(0).getByRole('radio', {checked: true})).toHaveAccessibleName(
    'ഭാഗികം',
  );
});
