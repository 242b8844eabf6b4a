import {secondEdition} from '@audit/core/second-edition';
import type {Locator} from '@playwright/test';
import {spotsIn} from '../server/test/samples';
import {expectAccessible, tabTo, useLargeText} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {stringsIn} from './support/strings';

test.use({edition: 'latest'});

const [entrances] = secondEdition.categories;

for (const language of ['en', 'hi', 'ml']) {
  test(`a re-audit's spots, follow-ups and units work by keyboard and pass axe in ${language}, at 200% text`, async ({
    app,
    page,
    site,
  }) => {
    test.slow();
    const t = stringsIn(language);
    /** A button whose name holds the longest fixed part of this string. */
    const button = (name: string) => {
      const [words] = t(name)
        .split(/{{.*?}}/)
        .sort((a, b) => b.length - a.length);
      return page.getByRole('button', {name: words.trim()}).first();
    };
    const press = async (target: Locator, key = 'Enter') => {
      await tabTo(target);
      await page.keyboard.press(key);
    };
    const chosen = page.getByRole('radio', {checked: true});
    const auditor = await site.signUp({language});
    const {id} = await auditor.addLocation();
    await auditor.submit(id, {
      categories: [entrances],
      questionSetVersion: 2,
      spots: spotsIn('entrances', 'Main', 'Rear'),
      value: key => (key === 'entrances.ramp_slope' ? 'no' : 'yes'),
    });
    await useLargeText(page);
    await app.signIn(auditor);
    await app.open(`audit-setup?locationId=${id}`);

    const restrooms = secondEdition.categories.find(({key}) => key === 'restrooms');
    await press(page.getByRole('checkbox', {name: `${restrooms.title[language]}, `}), 'Space');
    await button('survey:scope.no.label').waitFor();
    await expectAccessible(page);
    await press(button('survey:scope.no.label'));
    await press(app.button(t('survey:setup.start')));

    await press(button('survey:earlier.same'));
    await expect(chosen).toHaveAccessibleName(t('common:answer.no'));
    await press(button('survey:clear'));
    await expect(chosen).toHaveCount(0);
    await press(button('survey:measure.chooseUnit'));
    await button('survey:measure.unit.ft').waitFor();
    await expectAccessible(page);
    await press(button('survey:measure.unit.cm'));
    await tabTo(page.getByRole('textbox').first());
    await page.keyboard.type('15');
    await page.keyboard.press('Tab');
    await page.keyboard.type('1.8');
    await button('survey:measure.doubt.keep').waitFor();
    await expectAccessible(page);
    await press(page.getByRole('button', {name: /1\.8/}));
    await expect(chosen).toHaveAccessibleName(t('common:answer.yes'));

    await press(app.button(t('common:next')));
    await press(app.tab(/^Rear/), 'Space');
    await press(
      app.button(t('survey:spots.add').replace('{{noun}}', entrances.spots.noun[language])),
    );
    await expect(page.getByRole('tablist').last().getByRole('tab')).toHaveCount(3);
    await press(app.survey.card(0).getByRole('radio').first(), 'ArrowUp');
    await expect(chosen).toHaveAccessibleName(t('common:answer.na'));
    await press(app.survey.card(0).getByRole('button', {expanded: false}).first());
    await expect(app.text(t('survey:followUps.kept'))).toBeVisible();
    await expectAccessible(page);

    await press(button('survey:spots.remove'));
    await button('survey:spots.undo').waitFor();
    await expectAccessible(page);
    await press(button('survey:spots.undo'));
    await expect(chosen).toHaveAccessibleName(t('common:answer.na'));
    await press(button('survey:earlier.confirmRest'));
    await press(app.tab(new RegExp(`^${entrances.title[language]},`)), 'Space');
    await expect(app.tab(/^Main/)).toContainText(t('survey:complete'));
  });
}
