import {deriveFollowUps, type AnswerValue} from '@audit/core';
import {secondEdition} from '@audit/core/second-edition';
import {parse} from 'csv-parse/sync';
import {extractText} from 'unpdf';
import {plainJpeg} from '../server/test/samples';
import {AdminPage} from './support/AdminPage';
import {expect, test} from './support/fixtures';
import {allowGps, printedReport} from './support/places';
import {PASSWORD} from './support/site';
import {LANGUAGE_NAMES, stringsIn} from './support/strings';

const HOSPITAL = 'ജനറൽ ആശുപത്രി 🏥, Ernakulam';
const NOTE = 'പടികൾ മൂന്ന്';
const SUGGESTION = 'Build a ramp by the east gate.';
const categories = secondEdition.categories.filter(({appliesTo}) => appliesTo.includes('hospital'));

test.use({edition: 'latest'});

test('a hospital is audited offline in Malayalam, re-audited by another user and exported by an admin', async ({
  app,
  page,
  site,
}) => {
  test.slow();
  const t = stringsIn('ml');
  const press = (name: string) => app.button(t(name)).last().click();
  await allowGps(page);

  await test.step('sign up', async () => {
    await app.open();
    await page.getByRole('radio', {name: LANGUAGE_NAMES.ml}).click();
    await press('account:signUp');
    await app.field(t('account:name')).fill('ആശ മേനോൻ');
    await app.field(t('account:email')).fill('Asha@Example.org ');
    await app.field(t('account:password')).fill(PASSWORD);
    await press('account:signUpSubmit');
    await expect(app.heading(t('home:start.first'))).toBeVisible();
    await app.waitUntilInstalled();
    // Until a device has the active questions, it offers version 1.
    await page.goto('about:blank');
    const fetched = page.waitForResponse('**/question-sets/active');
    await app.open();
    await (await fetched).finished();
    await expect(app.heading(t('home:start.first'))).toBeVisible();
  });

  await test.step('audit with no connection', async () => {
    await page.context().setOffline(true);
    await press('home:start.action');
    await app.field(t('places:form.name')).fill(HOSPITAL);
    await page.getByRole('radio', {name: t('common:locationType.hospital')}).check();
    await expect(app.field(t('places:form.lat'))).toHaveValue('9.981600');
    await press('places:form.save');
    await press('survey:setup.start');

    const given = new Map<string, AnswerValue>();
    for (const [place, category] of categories.entries()) {
      for (const [index, {key, text, measure}] of category.questions.entries()) {
        if (deriveFollowUps(category, other => given.get(other)).has(key)) continue;
        const card = app.survey.card(text.ml);
        const button = (name: string) => card.getByRole('button', {name: t(name)});
        const field = (name: string) => card.getByRole('textbox', {name: t(name)});
        const usual = index % 3 ? 'yes' : 'partial';
        given.set(key, index === 0 && place % 4 === 0 ? 'no' : usual);
        if (measure?.unit === 'slope') {
          await field('survey:measure.field.rise').fill('൧൦൦');
          await field('survey:measure.field.run').fill('1300');
          await expect(
            card.getByRole('radio', {name: t('common:answer.yes'), exact: true}),
          ).toBeChecked();
        } else
          await card
            .getByRole('radio', {name: t(`common:answer.${given.get(key)}`), exact: true})
            .check();
        if (place > 0 || index > 0) continue;
        await field('survey:suggest').fill(SUGGESTION);
        await button('survey:addNote').click();
        await field('survey:note').fill(NOTE);
        const chooser = page.waitForEvent('filechooser');
        await button('survey:photos.camera').click();
        await (
          await chooser
        ).setFiles({name: 'gate.jpg', mimeType: 'image/jpeg', buffer: await plainJpeg()});
        await app.text(t('survey:analysis.pending').replace('{{number}}', '1')).waitFor();
        await page.reload();
        await expect(field('survey:note')).toHaveValue(NOTE);
      }
      await press(place < categories.length - 1 ? 'common:next' : 'survey:toReview');
    }
    await press('survey:review.submit');
    await expect(app.text(t('sync:status.stored'))).toBeVisible();
    const {text} = await printedReport(page, () => press('report:download'));
    expect(text).toContain(SUGGESTION);
  });

  await test.step('reconnect', async () => {
    await page.context().setOffline(false);
    await app.open('profile');
    await expect(
      page.getByText(t('profile:points_other').replace('{{count}}', '12'), {exact: true}),
    ).toBeVisible();
    await app.signOut(t);
  });

  await test.step('re-audit', async () => {
    await page.getByRole('radio', {name: LANGUAGE_NAMES.en}).click();
    await app.signIn(await site.signUp({displayName: 'Binu K', phone: '+919800000002'}));
    await app.tab('Map').click();
    await app.button('Show as a list').click();
    await app.button(new RegExp(HOSPITAL)).click();
    await app.button('Re-audit').click();
    await app.survey.start(['Entrances']);
    await expect(app.survey.card(0)).toContainText(NOTE);
    await app.tab(/^Entrances/).click();
    await app.survey.answerCategory('Yes');
    await app.survey.reviewAndSubmit();
    await expect(app.text('Sent · 10 points')).toBeVisible();
    await expect(app.text(/^Fixed or improved/)).toBeVisible();
    await app.signOut();
  });

  await test.step('export', async () => {
    const admin = new AdminPage(app, await site.signUpAdmin());
    await app.signIn(admin.account);
    await admin.open('Reports');
    await admin.choose('Hospital');
    const rows = parse<string[]>((await admin.export('CSV')).bytes, {bom: true, from: 2});
    expect(rows).toEqual([expect.arrayContaining([HOSPITAL, '100', 'Binu K'])]);
    const pdf = new Uint8Array((await admin.export('PDF')).bytes);
    expect((await extractText(pdf, {mergePages: true})).text).toContain('+919800000002');
  });
});
