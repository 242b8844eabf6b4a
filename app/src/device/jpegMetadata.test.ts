import fc from 'fast-check';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {withoutMetadata} from './jpegMetadata';

function taggedJpeg(progressive: boolean): Promise<Buffer> {
  const pixels = Buffer.from(Array.from({length: 64 * 48 * 3}, (_, index) => (index * 37) % 256));
  return sharp(pixels, {raw: {width: 64, height: 48, channels: 3}})
    .withMetadata({orientation: 6})
    .withExifMerge({IFD0: {Make: 'SecretPhone'}, IFD3: {GPSLatitude: '9/1 58/1 0/1'}})
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SecretPlace</x:xmpmeta>')
    .jpeg({progressive})
    .toBuffer();
}

const strip = (jpeg: Buffer): Buffer =>
  Buffer.from(withoutMetadata(jpeg.toString('base64')), 'base64');

test.each([false, true])('tags go and pixels stay (progressive: %s)', async progressive => {
  const tagged = await taggedJpeg(progressive);
  expect(await sharp(tagged).metadata()).toMatchObject({orientation: 6, xmp: expect.anything()});

  const clean = strip(tagged);
  const {exif, xmp, orientation, icc} = await sharp(clean).metadata();
  expect([exif, xmp, orientation]).toEqual([undefined, undefined, undefined]);
  expect(icc).toBeDefined();
  expect(clean.includes('Secret')).toBe(false);
  expect(await sharp(clean).raw().toBuffer()).toEqual(await sharp(tagged).raw().toBuffer());
});

test('a metadata segment of any content leaves no trace', async () => {
  const clean = strip(await taggedJpeg(false));
  const segment = fc
    .tuple(
      fc.constantFrom(0xe1, 0xe5, 0xed, 0xef, 0xfe),
      fc.uint8Array({maxLength: 600, size: 'max'}),
    )
    .map(([marker, body]) =>
      Buffer.from([0xff, marker, (body.length + 2) >> 8, body.length + 2, ...body]),
    );
  fc.assert(
    fc.property(fc.array(segment), segments =>
      strip(Buffer.concat([clean.subarray(0, 2), ...segments, clean.subarray(2)])).equals(clean),
    ),
    {seed: 1},
  );
});

test('base64 in lines, as Android writes it, gives the same result', async () => {
  const base64 = (await taggedJpeg(false)).toString('base64');
  expect(withoutMetadata(base64.replace(/.{76}/g, '$&\n'))).toBe(withoutMetadata(base64));
});

test('another format, or a JPEG cut off before its pixels, is refused', async () => {
  expect(() => strip(Buffer.from('\x89PNG'))).toThrow('not a JPEG');
  const jpeg = await taggedJpeg(false);
  const pixelsAt = jpeg.lastIndexOf(Buffer.from([0xff, 0xda]));
  for (let end = 2; end <= pixelsAt; end++) {
    expect(() => strip(jpeg.subarray(0, end))).toThrow('damaged');
  }
});
