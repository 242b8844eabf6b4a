import {randomUUID} from 'node:crypto';
import {LIMITS} from '@audit/core';
import sharp, {type Sharp} from 'sharp';
import {describe, expect, test} from 'vitest';
import {claiming, flatImage, pngWithText} from '../../test/images';
import {photoForm, plainJpeg} from '../../test/samples';
import {refused, serverWithLocation} from '../../test/setup';
import {withoutPngText} from './pngText';

const newIds = () => ({id: randomUUID(), auditId: randomUUID()});

describe('cleaning', () => {
  // Where a stored image has the corner that is top left once it is upright, by the EXIF standard.
  const CORNERS = [
    'northwest',
    'northeast',
    'southeast',
    'southwest',
    'northwest',
    'southwest',
    'southeast',
    'northeast',
  ];

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'orientation %i ends upright, at 1600 px, with no metadata',
    async orientation => {
      const {asha} = await serverWithLocation();
      const [width, height] = orientation > 4 ? [1000, 2000] : [2000, 1000];
      const file = await sharp({create: {width, height, channels: 3, background: 'black'}})
        .composite([{input: await plainJpeg(200, 200, 'white'), gravity: CORNERS[orientation - 1]}])
        .withMetadata({orientation})
        .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '9/1 58/1 0/1'}})
        .jpeg()
        .toBuffer();
      expect(await sharp(file).metadata()).toMatchObject({orientation, exif: expect.any(Buffer)});

      const {id} = await asha.upload(randomUUID(), randomUUID(), file);

      for (const [query, edge] of [
        ['', 1600],
        ['?size=thumb', 320],
      ] as const) {
        const {bytes, headers} = await asha.get(`/photos/${id}${query}`);
        const metadata = await sharp(bytes).metadata();
        expect(headers['content-type']).toBe('image/jpeg');
        expect(metadata).toMatchObject({format: 'jpeg', width: edge, height: edge / 2});
        expect(
          [metadata.exif, metadata.xmp, metadata.icc, metadata.orientation].filter(Boolean),
        ).toEqual([]);
        expect((await sharp(bytes).raw().toBuffer())[0]).toBeGreaterThan(200);
      }
    },
  );

  test.each([
    ["a phone's 64-megapixel JPEG", () => flatImage(9248, 6936).jpeg({optimiseCoding: false})],
    ['a panorama', () => flatImage(16_382, 3628).jpeg({optimiseCoding: false})],
    ["a messenger's progressive JPEG", () => flatImage(4096, 3072).jpeg({progressive: true})],
  ])('%s is accepted', async (_, image) => {
    const {asha} = await serverWithLocation();
    expect((await asha.post('/photos', photoForm(newIds(), await image().toBuffer()))).status).toBe(
      201,
    );
  });

  test("a PNG's compressed text never reaches the decoder", async () => {
    expect(withoutPngText(await pngWithText(3))).toEqual(await pngWithText(0));
    const {asha} = await serverWithLocation();
    expect((await asha.post('/photos', photoForm(newIds(), await pngWithText(60)))).status).toBe(
      201,
    );
  });

  test.each(['png', 'webp'] as const)(
    'a transparent %s becomes a white JPEG of the same size',
    async format => {
      const {asha} = await serverWithLocation();
      const file = await sharp({create: {width: 30, height: 20, channels: 4, background: '#0000'}})
        .toFormat(format)
        .toBuffer();
      const {bytes} = await asha.get(
        `/photos/${(await asha.upload(randomUUID(), randomUUID(), file)).id}`,
      );
      expect(await sharp(bytes).metadata()).toMatchObject({format: 'jpeg', width: 30});
      expect((await sharp(bytes).raw().toBuffer())[0]).toBeGreaterThan(250);
    },
  );
});

describe('refusals', () => {
  const small = () => flatImage(16, 16, 4);
  const claim = (width: number, height: number, image: Sharp) => async () =>
    claiming(width, height, await image.toBuffer());
  const cmyk = small().toColourspace('cmyk').jpeg({progressive: true});

  test.each<[string, () => Promise<Buffer> | Buffer, number, string]>([
    ['a pixel bomb', claim(50_000, 50_000, small().png()), 413, '100 megapixels'],
    ['a PNG of 9,000,000 by 11', claim(9_000_000, 11, small().png()), 413, '20000 pixels a side'],
    ['a huge progressive CMYK JPEG', claim(10_000, 10_000, cmyk), 413, '15 megapixels'],
    ['a huge interlaced PNG', claim(7000, 7000, small().png({progressive: true})), 413, '30 mega'],
    ['a wide 16-bit PNG', claim(20_000, 2000, small().toColourspace('rgb16').png()), 413, 'across'],
    ['a file past the size limit', () => Buffer.alloc(LIMITS.photoBytes + 1), 413, '20 MB'],
    [
      'an SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      422,
      'JPEG',
    ],
    [
      'a TIFF',
      async () =>
        sharp(await plainJpeg())
          .tiff()
          .toBuffer(),
      422,
      'JPEG',
    ],
    ['half a JPEG', async () => (await plainJpeg(900, 900)).subarray(0, 2000), 422, 'JPEG'],
    ['a large file that is no image', () => Buffer.alloc(3_000_000), 422, 'JPEG'],
    [
      'a large pixel bomb',
      async () => Buffer.concat([await claim(50_000, 50_000, small().png())()], 3_000_000),
      413,
      '100 megapixels',
    ],
    ['an empty file', () => Buffer.alloc(0), 422, 'JPEG'],
  ])('%s is refused by name', async (_, file, status, named) => {
    const {asha} = await serverWithLocation();
    const ids = newIds();
    const reply = await asha.post('/photos', photoForm(ids, await file()));
    expect(reply).toMatchObject({status, body: {message: expect.stringContaining(named)}});
    expect((await asha.get(`/photos/${ids.id}`)).status).toBe(404);
  });

  test('a form without a file, a broken form and JSON are refused', async () => {
    const {asha} = await serverWithLocation();
    const form = photoForm(newIds(), await plainJpeg());
    form.set('file', 'photo.jpg');
    expect(await asha.post('/photos', form)).toMatchObject({
      status: 400,
      body: {details: [{path: 'file'}]},
    });
    const cut = Buffer.from(
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
    );
    for (const type of ['multipart/form-data; boundary=b', 'multipart/form-data']) {
      expect(await asha.post('/photos', cut, {'content-type': type})).toMatchObject(
        refused(400, 'invalid_request'),
      );
    }
    expect(await asha.post('/photos', newIds())).toMatchObject(refused(415, 'unsupported_media'));
  });
});
