import {createWriteStream, existsSync} from 'node:fs';
import {mkdir, rename, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {downloadRange, FinalFailure, keepTrying, type ByteRange, type Log} from './download';
import {folderOf, urlOf, WEIGHTS_FILE} from './modelFiles';
import type {ModelSource} from './modelSource';
import type {Siglip} from './siglip';
import {readRange, sha256Of, weightsIn, type Weight} from './weights';

/** All that a server needs of one revision, except the image tower's numbers. */
export interface Pin {
  revision: string;
  /** Where the image tower lies in the published weights. */
  range: ByteRange;
  sha256: string;
  settings: Siglip['settings'];
  /** Counted from the start of the range. */
  tensors: Record<string, Weight>;
  /** Each caption's embedding: 32-bit floats in base64. */
  captions: Record<string, string>;
}

export async function pinModel(
  {weights, captions, settings}: Siglip,
  revision: string,
): Promise<Pin> {
  const tensors = weights.names
    .filter(name => name.startsWith('vision_model.'))
    .map(name => [name, weights.get(name)] as const);
  const start = Math.min(...tensors.map(([, one]) => one.start));
  const end = Math.max(...tensors.map(([, one]) => one.start + one.length));
  const range = {start, length: end - start};
  return {
    revision,
    range,
    sha256: await sha256Of(weights.path, range),
    settings,
    tensors: Object.fromEntries(
      tensors.map(([name, one]) => [name, {...one, start: one.start - start}]),
    ),
    captions: Object.fromEntries(
      [...captions].map(([sentence, {buffer, byteOffset, byteLength}]) => [
        sentence,
        Buffer.from(buffer, byteOffset, byteLength).toString('base64'),
      ]),
    ),
  };
}

/** The file that holds the image tower, once its checksum is right. */
async function obtainImageTower(source: ModelSource, pin: Pin, log: Log): Promise<string> {
  const folder = folderOf(source);
  const target = join(folder, `image-tower-${pin.sha256.slice(0, 12)}.bin`);
  const holdsTower = async (file: string, start = 0): Promise<boolean> =>
    existsSync(file) && (await sha256Of(file, {...pin.range, start})) === pin.sha256;
  if (await holdsTower(target)) return target;

  const partial = `${target}.part`;
  const whole = join(folder, WEIGHTS_FILE);
  const isHere = await holdsTower(whole, pin.range.start);
  log(
    isHere
      ? `Photo analysis: copying the part that it needs out of ${whole}`
      : `Photo analysis: downloading ${source.model} into ${folder}`,
  );
  let mismatches = 0;
  await keepTrying(async () => {
    await mkdir(folder, {recursive: true});
    if (isHere) await pipeline(readRange(whole, pin.range), createWriteStream(partial));
    else await downloadRange(urlOf(source, pin.revision, WEIGHTS_FILE), pin.range, partial, log);
    if (await holdsTower(partial)) return rename(partial, target);
    await rm(partial);
    // Once may be a power cut. Twice, the source is wrong, and more tries would only cost data.
    const Failure = ++mismatches < 2 ? Error : FinalFailure;
    throw new Failure(`what arrived of ${source.model} has the wrong checksum`);
  }, log);
  return target;
}

export async function obtainPinnedModel(source: ModelSource, pin: Pin, log: Log): Promise<Siglip> {
  const file = await obtainImageTower(source, pin, log);
  return {
    weights: await weightsIn(file, pin.tensors, weight => weight),
    settings: pin.settings,
    captions: new Map(
      Object.entries(pin.captions).map(([sentence, base64]) => [
        sentence,
        new Float32Array(Uint8Array.from(Buffer.from(base64, 'base64')).buffer),
      ]),
    ),
  };
}
