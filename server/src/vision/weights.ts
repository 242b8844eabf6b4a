import {createHash} from 'node:crypto';
import {createReadStream, type ReadStream} from 'node:fs';
import {realpath, stat} from 'node:fs/promises';
import {buffer} from 'node:stream/consumers';
import {z} from 'zod';
import type {ByteRange} from './download';

const entrySchema = z.object({
  dtype: z.literal('F32', 'The weights must be 32-bit floats'),
  shape: z.array(z.int()),
  data_offsets: z.tuple([z.int(), z.int()]),
});

/** The safetensors format allows no larger header. */
const MAX_HEADER_BYTES = 100_000_000;

export interface Weight extends ByteRange {
  shape: number[];
}

/** Where each tensor lies in a file. The runtime reads the numbers from there itself. */
export interface Weights {
  path: string;
  names: string[];
  get(name: string): Weight;
}

export function readRange(path: string, {start, length}: ByteRange): ReadStream {
  return createReadStream(path, {start, end: start + length - 1, highWaterMark: 2 ** 20});
}

export async function sha256Of(path: string, range: ByteRange): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of readRange(path, range)) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

export async function readNumber(weights: Weights, name: string): Promise<number> {
  return (await buffer(readRange(weights.path, weights.get(name)))).readFloatLE();
}

export async function weightsIn<Entry>(
  file: string,
  entries: Record<string, Entry>,
  locate: (entry: Entry) => Weight,
): Promise<Weights> {
  // The runtime refuses a link that leaves the model's folder, as those of Hugging Face's cache do.
  const path = await realpath(file);
  const {size} = await stat(path);
  return {
    path,
    names: Object.keys(entries),
    get(name) {
      const entry = entries[name];
      if (!entry) throw new Error(`${file} is not a SigLIP model: it lacks ${name}`);
      const weight = locate(entry);
      if (weight.start + weight.length > size) throw new Error(`${file} is cut short`);
      return weight;
    },
  };
}

export async function indexSafetensors(file: string): Promise<Weights> {
  const read = (start: number, length: number): Promise<Buffer> =>
    buffer(readRange(file, {start, length}));
  const headerBytes = Number((await read(0, 8)).readBigUInt64LE());
  if (headerBytes > MAX_HEADER_BYTES) throw new Error(`${file} is not a safetensors file`);
  const header = JSON.parse((await read(8, headerBytes)).toString()) as Record<string, unknown>;
  return weightsIn(file, header, entry => {
    const {shape, data_offsets: bytes} = entrySchema.parse(entry);
    return {shape, start: 8 + headerBytes + bytes[0], length: bytes[1] - bytes[0]};
  });
}
