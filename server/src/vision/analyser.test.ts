import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, onTestFinished, test, vi} from 'vitest';
import {plainJpeg} from '../../test/samples';
import {folderStorage} from '../../test/storage';
import {tinySiglipFiles, tinySiglipHub as hub, writeTinySiglip} from '../../test/tinySiglip';
import {CAPTIONS, detect, VIEWS} from './detect';
import fitted from './heads.json';
import {QUEUE_LIMIT, startAnalyser, type AnalyserOptions} from './index';
import {loadRuntime} from './runtime';
import {startMatching} from './siglip';
import {readWholeModel} from './wholeModel';

const FILES = tinySiglipFiles();

function dataFolder() {
  const {environment, remove} = folderStorage();
  onTestFinished(remove);
  return environment.DATA_DIR;
}

function start(options: Partial<AnalyserOptions>) {
  const lines: string[] = [];
  const analyser = startAnalyser({
    dataDir: dataFolder(),
    log: line => lines.push(line),
    ...options,
  });
  onTestFinished(analyser.close);
  return {analyser, lines};
}

test('each of many photos gets its own result, and an unreadable one fails alone', async () => {
  const model = writeTinySiglip(dataFolder());
  const {analyser} = start({model});
  const photos = await Promise.all(['red', 'black', 'white'].map(hue => plainJpeg(64, 48, hue)));
  await analyser.settled;
  const results = await Promise.allSettled(
    [Buffer.from('no picture'), ...photos].map(photo => analyser.analyse(photo)),
  );

  const match = await startMatching(await readWholeModel(model, CAPTIONS, 1), 1);
  const expected = await Promise.all(
    photos.map(async photo => detect(await match(photo, VIEWS), fitted.otherModels)),
  );
  expect(new Set(expected.map(found => JSON.stringify(found))).size).toBeGreaterThan(1);
  expect(results).toEqual([
    {status: 'rejected', reason: expect.not.objectContaining({code: expect.anything()})},
    ...expected.map(value => ({status: 'fulfilled', value})),
  ]);
});

test('a full queue says "not now" at once, and takes photos again when it has drained', async () => {
  const {analyser} = start({model: writeTinySiglip(dataFolder())});
  const photo = await plainJpeg();
  await analyser.settled;
  const queued = Array.from({length: QUEUE_LIMIT}, () => analyser.analyse(photo));
  await expect(analyser.analyse(photo)).rejects.toMatchObject({code: 'unavailable'});
  const [first] = await Promise.all(queued);
  expect(await analyser.analyse(photo)).toEqual(first);
});

test('a model is downloaded once, with progress, and photos wait until it is ready', async () => {
  const {hubUrl, ranges} = await hub();
  const options = {model: 'test/tiny', hubUrl, dataDir: dataFolder()};
  const {analyser, lines} = start(options);
  expect(analyser.state()).toBe('loading');
  await expect(analyser.analyse(await plainJpeg())).rejects.toMatchObject({
    code: 'analysis_unavailable',
  });
  await analyser.settled;
  expect(analyser.state()).toBe('ready');
  expect(lines.join('\n')).toMatch(/downloading test\/tiny[^]*100%[^]*is ready/);

  const again = start(options).analyser;
  await again.settled;
  expect([again.state(), ranges.length]).toEqual(['ready', 1]);
});

test('a download that breaks off carries on from where it stopped', async () => {
  const {hubUrl, ranges} = await hub(
    (response, bytes) =>
      response.write(bytes.subarray(0, 5000), () => setTimeout(() => response.destroy(), 500)),
    response => response.writeHead(503, {'content-length': 0}).end(),
  );
  const dataDir = dataFolder();
  const {analyser, lines} = start({model: 'test/tiny', hubUrl, dataDir});
  await analyser.settled;

  const last = FILES['model.safetensors'].length - 1;
  expect(ranges).toEqual([0, 5000, 5000].map(first => `bytes=${first}-${last}`));
  expect(lines.filter(line => line.includes('Trying again'))).toHaveLength(2);
  const folder = join(dataDir, 'models/test/tiny');
  expect(readdirSync(folder).sort()).toEqual(Object.keys(FILES).sort());
  expect(readFileSync(join(folder, 'model.safetensors'))).toEqual(FILES['model.safetensors']);
});

test('closing never cuts into the runtime: the photos already taken are finished', async () => {
  const {analyser} = start({model: writeTinySiglip(dataFolder())});
  const photo = await plainJpeg();
  await analyser.settled;
  const expected = await analyser.analyse(photo);
  const taken = Promise.all([analyser.analyse(photo), analyser.analyse(photo)]);
  await analyser.close();
  expect(await taken).toEqual([expected, expected]);
});

test('closing does not wait for a download that hangs', async () => {
  const {hubUrl, ranges} = await hub(response => response.flushHeaders());
  const {analyser} = start({model: 'test/tiny', hubUrl});
  await vi.waitUntil(() => ranges.length > 0, 50_000);
  await analyser.close();
  expect(analyser.state()).toBe('off');
});

test.each([
  ['test/absent', /^Photo analysis is off: .*config.json answered 404$/],
  ['../no such folder', /^Photo analysis is off: VISION_MODEL is .* no folder/],
])('the model %s turns analysis off, with one line that says why', async (model, reason) => {
  const {analyser, lines} = start({model, hubUrl: (await hub()).hubUrl});
  await analyser.settled;
  expect(analyser.state()).toBe('off');
  expect(lines.at(-1)).toMatch(reason);
});

test('the default model is asked for at its pinned revision, and only its image tower', async () => {
  const {hubUrl, requests} = await hub();
  await start({hubUrl}).analyser.settled;
  expect(requests).toEqual([
    'GET /google/siglip2-base-patch16-224/resolve/75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2/model.safetensors bytes=1129264008-1500800903',
  ]);
});

test.each(['off', 'OFF'])('VISION_MODEL=%s starts nothing', model => {
  const {analyser, lines} = start({model});
  expect([analyser.state(), lines]).toEqual(['off', []]);
});

test('a missing runtime is named', async () => {
  vi.doMock('onnxruntime-node', () => Promise.reject(new Error('Cannot find package')));
  onTestFinished(() => vi.doUnmock('onnxruntime-node'));
  await expect(loadRuntime()).rejects.toThrow('the optional package onnxruntime-node is missing');
});
