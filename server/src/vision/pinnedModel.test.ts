import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {plainJpeg} from '../../test/samples';
import {folderStorage} from '../../test/storage';
import {
  tinySiglipFiles,
  tinySiglipHub,
  writeTinySiglip,
  type HubFault,
} from '../../test/tinySiglip';
import defaultPin from './defaultModel.json';
import {CAPTIONS, VIEWS} from './detect';
import {obtainPinnedModel, pinModel} from './pinnedModel';
import {startMatching} from './siglip';
import {readWholeModel} from './wholeModel';

process.env.ORT_DISABLE_TELEMETRY = '1';
const WEIGHTS = tinySiglipFiles()['model.safetensors'];

const garbled: HubFault = (response, bytes) => response.end(Buffer.from(bytes).reverse());

async function setUp(...faults: HubFault[]) {
  const {environment, remove} = folderStorage();
  onTestFinished(remove);
  const dataDir = environment.DATA_DIR;
  const whole = await readWholeModel(writeTinySiglip(join(dataDir, 'whole')), ['ramp', 'lawn'], 1);
  const pin = await pinModel(whole, 'abc123');
  const {start, length} = pin.range;
  const hub = await tinySiglipHub(...faults);
  const source = {model: 'test/tiny', dataDir, hubUrl: hub.hubUrl};
  const folder = join(dataDir, 'models/test/tiny');
  return {
    ...hub,
    whole,
    folder,
    tower: WEIGHTS.subarray(start, start + length),
    rangeFrom: (done: number) => `bytes=${start + done}-${start + length - 1}`,
    obtain: () => obtainPinnedModel(source, JSON.parse(JSON.stringify(pin)), () => undefined),
    stored: () => readdirSync(folder).map(file => readFileSync(join(folder, file))),
  };
}

test('the shipped embeddings are those of the captions; if not, run scripts/embed-captions.ts', () => {
  expect(Object.keys(defaultPin.captions)).toEqual(CAPTIONS);
});

test('the image tower alone is downloaded, once, and matches as the whole model does', async () => {
  const {obtain, whole, requests, rangeFrom} = await setUp();
  await obtain();
  const pinned = await startMatching(await obtain(), 1);
  expect(requests).toEqual([`GET /test/tiny/resolve/abc123/model.safetensors ${rangeFrom(0)}`]);
  const photo = await plainJpeg();
  expect(await pinned(photo, VIEWS)).toEqual(await (await startMatching(whole, 1))(photo, VIEWS));
});

test('a download that breaks off carries on, even from a server that ignores ranges', async () => {
  const {obtain, ranges, rangeFrom, stored, tower} = await setUp(
    (response, bytes) =>
      response.write(bytes.subarray(0, 1000), () => setTimeout(() => response.destroy(), 500)),
    response => {
      response.writeHead(200, {'content-length': WEIGHTS.length}).write(WEIGHTS.subarray(0, 100));
      setTimeout(() => response.end(WEIGHTS.subarray(100)), 50);
    },
  );
  await obtain();
  expect(ranges).toEqual([rangeFrom(0), rangeFrom(1000)]);
  expect(stored()).toEqual([tower]);
});

test('a download with the wrong checksum is made again', async () => {
  const {obtain, ranges, rangeFrom, stored, tower} = await setUp(garbled);
  await obtain();
  expect(ranges).toEqual([rangeFrom(0), rangeFrom(0)]);
  expect(stored()).toEqual([tower]);
});

test('a second wrong checksum is final, and nothing is kept', async () => {
  const {obtain, stored} = await setUp(garbled, garbled);
  await expect(obtain()).rejects.toThrow('has the wrong checksum');
  expect(stored()).toEqual([]);
});

test('a file that was damaged on disk is replaced', async () => {
  const {obtain, stored, tower} = await setUp();
  writeFileSync((await obtain()).weights.path, Buffer.alloc(tower.length));
  await obtain();
  expect(stored()).toEqual([tower]);
});

test.each([
  ['the pinned revision needs no download', WEIGHTS, 0],
  ['another revision is not used', Buffer.from(WEIGHTS).reverse(), 1],
  ['a few bytes is not used', WEIGHTS.subarray(0, 10), 1],
])("0.1.0's whole download of %s, and is left as it is", async (_, earlier, downloads) => {
  const {obtain, folder, requests, stored, tower} = await setUp();
  mkdirSync(folder, {recursive: true});
  writeFileSync(join(folder, 'model.safetensors'), earlier);
  await obtain();
  expect(requests).toHaveLength(downloads);
  expect(stored()).toEqual([tower, earlier]);
});
