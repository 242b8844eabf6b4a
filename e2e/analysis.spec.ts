import {plainJpeg} from '../server/test/samples';
import {expectAccessible} from './support/accessibility';
import {expect, test} from './support/fixtures';

// The test server's analyser sees a ramp in every photo.
const RAMP_QUESTION = /^Is there a ramp/;
const FOUND = 'Photo 1: ramp (87%)';
const photo = async () => [
  {name: 'IMG_0042.jpg', mimeType: 'image/jpeg', buffer: await plainJpeg()},
];

test.use({edition: 'latest'});

test.beforeEach(async ({app, auditor}) => {
  await app.startAudit(await auditor.addLocation(), ['Entrances']);
});

test('acceptance 6: a ramp photo lists "ramp", and only confirming sets the answer to Yes', async ({
  app,
  auditor,
}) => {
  const yes = app.survey.option(RAMP_QUESTION, 'Yes');
  await app.survey.attach(RAMP_QUESTION, await photo());
  await expect(app.text(FOUND)).toBeVisible();
  await expect(app.text("That doesn't show it is usable")).toBeVisible();
  await expect(yes).not.toBeChecked();
  await expectAccessible(app.page);
  await app.button(/^Confirm Yes/).click();
  await expect(yes).toBeChecked();

  await app.survey.answerCategory('Yes');
  await app.survey.reviewAndSubmit();
  await expect.poll(async () => (await auditor.me()).points).toBe(12);
});

test.describe('when the model fails', () => {
  test.use({failedAnalyses: 1});

  test('the photo says so, also after a restart, and Try again analyses it', async ({
    app,
    page,
  }) => {
    await app.survey.attach(RAMP_QUESTION, await photo());
    await expect(app.text('Photo 1: analysis failed')).toBeVisible();
    await page.reload();
    await expect(app.text('Photo 1: analysis failed')).toBeVisible();
    await app.button(/^Try again/).click();
    await expect(app.text(FOUND)).toBeVisible();
  });
});
