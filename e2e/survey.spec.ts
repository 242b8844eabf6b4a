import sharp from 'sharp';
import {plainJpeg} from '../server/test/samples';
import {expect, test} from './support/fixtures';

test('a new user signs up, adds a location, surveys it and reads the score, which outlives a restart', async ({
  app,
  page,
  site,
}) => {
  await app.open();
  await app.button('Create an account').click();
  await app.field('Your name').fill('Meera');
  await app.field('Email').fill(' Meera@Example.ORG ');
  await app.field('Password').fill('a long password');
  await app.field('Phone (optional)').fill('call me');
  await app.button('Sign up').click();
  await expect(app.field('Phone (optional)')).toBeFocused();
  await expect(app.field('Phone (optional)')).toHaveAccessibleDescription(/6 to 15 digits/);
  await app.field('Phone (optional)').fill('+91 98765-43210');
  await app.button('Sign up').click();

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({latitude: 9.98, longitude: 76.28, accuracy: 8});
  await app.button(/^Start audit/).click();
  await app.field(/^Name/).fill('Taluk hospital');
  await page.getByRole('radio', {name: 'Hospital'}).check();
  await expect(app.field('Latitude')).toHaveValue(/^9\.98/);
  await app.button(/^Save/).click();
  await app.survey.start(['Parking']);
  await app.survey.answerCategory('Partial');
  await app.survey.review();
  await expect(page.getByRole('switch', {name: /\+919876543210/})).toBeChecked();
  await app.survey.submit();
  await expect(app.text('Sent · 10 points')).toBeVisible();

  await site.restart();
  const result = page.url();
  await page.evaluate(() => localStorage.clear());
  await app.signIn({email: 'meera@example.org'});
  await page.goto(result);
  await expect(app.heading('Taluk hospital')).toBeVisible();
  await expect(page.getByRole('img', {name: 'Parking: Score 50 out of 100'})).toBeVisible();
});

test('a suggestion waits in the draft under Yes, and only those under No or Partial are sent', async ({
  app,
  page,
  auditor,
}) => {
  await app.startAudit(await auditor.addLocation(), ['Parking']);
  const suggestion = (card: number) =>
    app.survey.card(card).getByRole('textbox', {name: 'Suggest change'});
  await app.survey.answerCategory(['Yes', 'No', 'No', 'Yes', 'Yes']);
  await app.survey.card(1).getByRole('button', {name: 'Use the standard fix'}).click();
  const standard = await suggestion(1).inputValue();
  expect(standard.length).toBeGreaterThan(20);
  await suggestion(2).fill('<b>Repaint</b> the bay');
  await app.survey.answer(1, 'Yes');
  await expect(suggestion(1)).toHaveCount(0);
  await app.survey.answer(1, 'Partial');
  await expect(suggestion(1)).toHaveValue(standard);
  await app.survey.answer(1, 'Yes');

  await app.survey.review();
  await page.getByRole('switch', {name: /Include my phone/}).uncheck();
  await app.survey.submit();
  await expect(app.text("Auditor's suggestion: <b>Repaint</b> the bay")).toBeVisible();
  await expect(app.text('Sent · 10 points')).toBeVisible();
  const {body} = await auditor.get(`/audits/${new URL(page.url()).searchParams.get('auditId')}`);
  expect(body.answers.flatMap((answer: {suggestion?: string}) => answer.suggestion ?? [])).toEqual([
    '<b>Repaint</b> the bay',
  ]);
  expect(body.auditorPhone ?? null).toBeNull();
});

test('a closed app opens on the same question with its note and photo, and its article opens offline', async ({
  app,
  page,
  auditor,
}) => {
  await app.startAudit(await auditor.addLocation(), ['Entrances', 'Parking']);
  await app.waitUntilInstalled();
  await page.context().setOffline(true);
  await app.survey.next();
  const card = app.survey.card(3);
  await app.survey.answer(3, 'No');
  await app.survey.attach(3, [
    {name: 'bay.jpg', mimeType: 'image/jpeg', buffer: await plainJpeg()},
  ]);
  await expect(card).toContainText('1 of 5 photos');
  await card.getByRole('button', {name: 'Add note'}).click();
  await page.keyboard.type('Blocked by scooters');
  const question = app.heading(await card.getByRole('heading').innerText());

  await app.open();
  await expect(question).toBeFocused();
  await expect(question).toBeInViewport();
  await expect(app.survey.option(3, 'No')).toBeChecked();
  await expect(app.field('Note')).toHaveValue('Blocked by scooters');
  await expect
    .poll(() => card.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBe(64);

  await card.getByRole('button', {name: /^Learn more/}).click();
  await expect(app.heading(/parking/i).first()).toBeVisible();
  await app.button('Go back').click();
  await expect(question).toBeFocused();
  await expect(question).toBeInViewport();
});

test('a question takes five photos, shrunk and upright, and one can be viewed and removed', async ({
  app,
  page,
  auditor,
}) => {
  await app.startAudit(await auditor.addLocation(), ['Parking']);
  await app.survey.attach(1, [
    {name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture')},
  ]);
  await expect(page.getByRole('alert')).toContainText('could not be read as a photo');

  const buffer = await sharp(await plainJpeg(2000, 1000))
    .withMetadata({orientation: 6})
    .toBuffer();
  await app.survey.attach(1, Array(6).fill({name: 'bay.jpg', mimeType: 'image/jpeg', buffer}));
  await expect(app.text('5 of 5 photos')).toBeVisible();
  await expect(app.text('The others were not added')).toBeVisible();
  await app.button('View photo 2').click();
  await expect
    .poll(() =>
      page
        .getByRole('dialog')
        .locator('img')
        .evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]),
    )
    .toEqual([800, 1600]);
  await app.button('Close').click();
  await app.button('Remove photo 2').click();
  await app.button('Delete').click();
  await expect(app.text('4 of 5 photos')).toBeVisible();
  await expect(app.text('The others were not added')).toBeHidden();
});
