import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {plainJpeg} from '../server/test/samples';
import {expect, test} from './support/fixtures';

/** Red, green, blue and white quarters, in reading order, which no turn or flip leaves alike. */
const QUARTERS = [1, 0, 0, 0, 1, 0, 0, 0, 1, 1, 1, 1];

/** A photo whose pixels lie so that only its orientation tag brings it upright. */
async function cameraJpeg(orientation: number): Promise<Buffer> {
  const inverse = {6: 8, 8: 6}[orientation] ?? orientation;
  const upright = await sharp(Buffer.from(QUARTERS.map(on => on * 255)), {
    raw: {width: 2, height: 2, channels: 3},
  })
    .resize(2400, 1800, {fit: 'fill', kernel: 'nearest'})
    .withMetadata({orientation: inverse})
    .jpeg()
    .toBuffer();
  return sharp(await sharp(upright).autoOrient().toBuffer())
    .withMetadata({orientation})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '9/1 58/1 0/1'}})
    .toBuffer();
}

const asFile = (buffer: Buffer) => ({name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer});

/** The file behind a photo on the page, as the device stores it. */
async function storedPhoto(page: Page, number: number): Promise<Buffer> {
  const picture = page.getByRole('img', {name: `Photo ${number}`, exact: true}).locator('img');
  const address = (await picture.getAttribute('src')) ?? '';
  expect(address).toMatch(/^blob:/);
  // The page's content security policy forbids fetching a blob, but a download is allowed.
  const download = page.waitForEvent('download');
  await page.evaluate(
    href => Object.assign(document.createElement('a'), {href, download: 'photo'}).click(),
    address,
  );
  return Buffer.concat(await (await (await download).createReadStream()).toArray());
}

test.beforeEach(async ({app, auditor}) => {
  await app.startAudit(await auditor.addLocation(), ['Entrances']);
});

for (const orientations of [
  [1, 2, 3, 4],
  [5, 6, 7, 8],
]) {
  test(`photos with orientations ${orientations} are stored upright, at 1600 px, without metadata`, async ({
    app,
    page,
  }) => {
    await app.survey.attach(0, (await Promise.all(orientations.map(cameraJpeg))).map(asFile));
    await expect(app.text('4 of 5 photos')).toBeVisible();
    await page.reload();

    for (const number of [1, 2, 3, 4]) {
      const stored = sharp(await storedPhoto(page, number));
      const {format, width, height, exif} = await stored.metadata();
      expect({format, width, height, exif}).toEqual({
        format: 'jpeg',
        width: 1600,
        height: 1200,
        exif: undefined,
      });
      const quarters = await stored.resize(2, 2, {fit: 'fill'}).raw().toBuffer();
      expect([...quarters].map(level => Math.round(level / 255))).toEqual(QUARTERS);
    }
  });
}

test('a small transparent picture keeps its size, on white', async ({app, page}) => {
  const clear = await sharp({create: {width: 50, height: 20, channels: 4, background: '#0000'}})
    .png()
    .toBuffer();
  await app.survey.attach(0, [{name: 'sign.png', mimeType: 'image/png', buffer: clear}]);
  const {data, info} = await sharp(await storedPhoto(page, 1))
    .raw()
    .toBuffer({resolveWithObject: true});
  expect([info.width, info.height, Math.min(...data)]).toEqual([50, 20, 255]);
});

test('a file that is no picture is explained, and the photo beside it is kept', async ({app}) => {
  await app.survey.attach(0, [Buffer.from('not a picture'), await plainJpeg()].map(asFile));
  await expect(app.survey.card(0).getByText('could not be read as a photo')).toBeVisible();
  await expect(app.text('1 of 5 photos')).toBeVisible();
});

test('choosing too many photos keeps five, and says so', async ({app}) => {
  await app.survey.attach(0, Array(8).fill(asFile(await plainJpeg())));
  await expect(app.survey.card(0).getByText('The others were not added')).toBeVisible();
  await expect(app.text('5 of 5 photos')).toBeVisible();
});
