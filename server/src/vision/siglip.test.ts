import {mkdtempSync, renameSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {afterAll, expect, test} from 'vitest';
import {tinySiglipFiles, writeTinySiglip} from '../../test/tinySiglip';
import {VIEWS} from './detect';
import {startMatching} from './siglip';
import {readWholeModel} from './wholeModel';

process.env.ORT_DISABLE_TELEMETRY = '1';
const root = mkdtempSync(join(tmpdir(), 'siglip-'));
afterAll(() => rmSync(root, {recursive: true}));

const pixels = Uint8Array.from({length: 192}, (_, n) => (n * 37) % 256);
const picture = () => sharp(pixels, {raw: {width: 8, height: 8, channels: 3}});

async function loadSiglip(folder: string, sentences: string[], threads: number) {
  const match = await startMatching(await readWholeModel(folder, sentences, threads), threads);
  return async (image: Buffer, views = VIEWS) => (await match(image, views))[0].logOdds;
}

test("the graph gives the log-odds that PyTorch's SiglipModel gives for the same weights", async () => {
  const expected = {ramp: -3.0883644, 'lawn wall': -2.9424767, 'stairs handrail sign': -3.0723679};
  const match = await loadSiglip(writeTinySiglip(join(root, 'plain')), Object.keys(expected), 1);
  const logOdds = await match(await picture().png().toBuffer());
  for (const [sentence, value] of Object.entries(expected))
    expect(logOdds.get(sentence)).toBeCloseTo(value, 4);
});

test('grey, transparent and CMYK pictures of any shape are read', async () => {
  const match = await loadSiglip(writeTinySiglip(join(root, 'colours')), ['ramp'], 1);
  for (const image of [
    picture().toColourspace('b-w').jpeg(),
    picture().ensureAlpha().png(),
    picture().toColourspace('b-w').ensureAlpha().resize(1, 1).png(),
    picture().toColourspace('cmyk').resize(1, 300, {fit: 'fill'}).jpeg(),
  ])
    expect((await match(await image.toBuffer())).get('ramp')).toBeLessThan(20);
});

test('a view sees its own part of the photo, as the photo is held', async () => {
  const match = await loadSiglip(writeTinySiglip(join(root, 'views')), ['ramp'], 1);
  const upright = await picture().extend({left: 8, top: 8}).png().toBuffer();
  const turned = await sharp(upright).rotate(270).withMetadata({orientation: 6}).toBuffer();
  for (const photo of [upright, turned])
    expect((await match(photo, [[0.5, 0.5, 0.5, 0.5]])).get('ramp')).toBeCloseTo(-3.0883644, 4);
});

test("weights behind a link, as in Hugging Face's cache, are read", async () => {
  const folder = writeTinySiglip(join(root, 'linked'));
  renameSync(join(folder, 'model.safetensors'), join(root, 'blob'));
  symlinkSync(join(root, 'blob'), join(folder, 'model.safetensors'));
  const match = await loadSiglip(folder, ['ramp'], 1);
  expect((await match(await picture().png().toBuffer())).get('ramp')).toBeCloseTo(-3.0883644, 4);
});

test.each([
  ['config.json', Buffer.from('{"model_type":"clip"}'), 'holds no SigLIP'],
  ['model.safetensors', Buffer.from('version https://git-lfs'), 'is not a safetensors file'],
  ['model.safetensors', tinySiglipFiles()['model.safetensors'].subarray(0, -8), 'is cut short'],
])('a wrong %s is refused with its cause', async (file, bytes, cause) => {
  const folder = writeTinySiglip(join(root, 'wrong'), {[file]: bytes});
  await expect(loadSiglip(folder, ['ramp'], 1)).rejects.toThrow(cause);
});
