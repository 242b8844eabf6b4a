import {createReadStream} from 'node:fs';
import {realpath, stat} from 'node:fs/promises';
import {buffer} from 'node:stream/consumers';
import {z} from 'zod';

const entrySchema = z.object({
  dtype: z.literal('F32', 'The weights must be 32-bit floats'),
  shape: z.array(z.int()),
  data_offsets: z.tuple([z.int(), z.int()]),
});

/** The safetensors format allows no larger header. */
const MAX_HEADER_BYTES = 100_000_000;

interface Weight {
  shape: number[];
  offset: number;
  length: number;
}

/** Where each tensor lies in a safetensors file. The runtime reads the numbers from there itself. */
export interface Weights {
  path: string;
  has(name: string): boolean;
  get(name: string): Weight;
  readNumber(name: string): Promise<number>;
}

export async function indexWeights(file: string): Promise<Weights> {
  // The runtime refuses a link that leaves the model's folder, as those of Hugging Face's cache do.
  const path = await realpath(file);
  const {size} = await stat(path);
  const read = (start: number, length: number): Promise<Buffer> =>
    buffer(createReadStream(path, {start, end: start + length - 1}));
  const headerBytes = Number((await read(0, 8)).readBigUInt64LE());
  if (headerBytes > MAX_HEADER_BYTES) throw new Error(`${file} is not a safetensors file`);
  const header = JSON.parse((await read(8, headerBytes)).toString()) as Record<string, unknown>;

  const get = (name: string): Weight => {
    if (!(name in header)) throw new Error(`${file} is not a SigLIP model: it lacks ${name}`);
    const {shape, data_offsets: bytes} = entrySchema.parse(header[name]);
    if (8 + headerBytes + bytes[1] > size) throw new Error(`${file} is cut short`);
    return {shape, offset: 8 + headerBytes + bytes[0], length: bytes[1] - bytes[0]};
  };
  return {
    path,
    get,
    has: name => name in header,
    readNumber: async name => (await read(get(name).offset, 4)).readFloatLE(),
  };
}
