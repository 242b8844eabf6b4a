import {once} from 'node:events';
import {mkdirSync, writeFileSync} from 'node:fs';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {basename, join} from 'node:path';
import {onTestFinished} from 'vitest';

const WIDTH = 8;
const WORDS = ['</s>', '<unk>', 'ramp', 'stairs', 'lawn', 'wall', 'elevator', 'sign', 'handrail'];

function shapes() {
  const all = {logit_scale: [1], logit_bias: [1]} as Record<string, number[]>;
  const add = (name: string, ...shape: number[]) =>
    Object.assign(all, {[`${name}.weight`]: shape, [`${name}.bias`]: [shape[0]]});
  const mlp = (name: string) => {
    add(`${name}.mlp.fc1`, 2 * WIDTH, WIDTH);
    add(`${name}.mlp.fc2`, WIDTH, 2 * WIDTH);
  };
  for (const layer of ['text', 'vision'].flatMap(tower =>
    [0, 1].map(n => `${tower}_model.encoder.layers.${n}`),
  )) {
    for (const part of ['q', 'k', 'v', 'out']) add(`${layer}.self_attn.${part}_proj`, WIDTH, WIDTH);
    for (const n of [1, 2]) add(`${layer}.layer_norm${n}`, WIDTH);
    mlp(layer);
  }
  add('text_model.final_layer_norm', WIDTH);
  add('text_model.head', WIDTH, WIDTH);
  add('vision_model.embeddings.patch_embedding', WIDTH, 3, 4, 4);
  add('vision_model.post_layernorm', WIDTH);
  add('vision_model.head.attention.out_proj', WIDTH, WIDTH);
  add('vision_model.head.layernorm', WIDTH);
  mlp('vision_model.head');
  return {
    ...all,
    'text_model.embeddings.token_embedding.weight': [WORDS.length, WIDTH],
    'text_model.embeddings.position_embedding.weight': [24, WIDTH],
    'vision_model.embeddings.position_embedding.weight': [4, WIDTH],
    'vision_model.head.probe': [1, 1, WIDTH],
    'vision_model.head.attention.in_proj_weight': [3 * WIDTH, WIDTH],
    'vision_model.head.attention.in_proj_bias': [3 * WIDTH],
  };
}

function safetensors() {
  let seed = 7;
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647 - 0.5;
  const header: Record<string, unknown> = {};
  const numbers: number[] = [];
  for (const [name, shape] of Object.entries(shapes())) {
    const start = 4 * numbers.length;
    const centre = name === 'logit_scale' ? 3 : Number(/norm\d?\.weight$/.test(name));
    const length = shape.reduce((a, b) => a * b);
    numbers.push(...Array.from({length}, () => centre + random()));
    header[name] = {dtype: 'F32', shape, data_offsets: [start, 4 * numbers.length]};
  }
  const json = JSON.stringify(header);
  const padded = Buffer.from(json.padEnd(8 * Math.ceil(json.length / 8)));
  const size = BigUint64Array.of(BigInt(padded.length));
  return Buffer.concat([
    Buffer.from(size.buffer),
    padded,
    Buffer.from(Float32Array.from(numbers).buffer),
  ]);
}

/** A SigLIP of 2 layers and seeded random weights, in the files that a published one comes in. */
export function tinySiglipFiles(): Record<string, Buffer> {
  const json = (value: unknown) => Buffer.from(JSON.stringify(value));
  const tower = {
    hidden_size: WIDTH,
    intermediate_size: 2 * WIDTH,
    num_attention_heads: 2,
    num_hidden_layers: 2,
  };
  return {
    'config.json': json({
      model_type: 'siglip',
      text_config: {...tower, vocab_size: WORDS.length, max_position_embeddings: 24},
      vision_config: {...tower, image_size: 8, patch_size: 4},
    }),
    'preprocessor_config.json': json({resample: 3}),
    'tokenizer_config.json': json({pad_token: '</s>', unk_token: '<unk>'}),
    'tokenizer.json': json({
      added_tokens: [],
      normalizer: null,
      pre_tokenizer: {type: 'Whitespace'},
      post_processor: null,
      decoder: null,
      model: {
        type: 'WordPiece',
        unk_token: '<unk>',
        continuing_subword_prefix: '##',
        vocab: Object.fromEntries(WORDS.map((word, id) => [word, id])),
      },
    }),
    'model.safetensors': safetensors(),
  };
}

export function writeTinySiglip(folder: string, changes: Record<string, Buffer> = {}): string {
  mkdirSync(folder, {recursive: true});
  for (const [file, bytes] of Object.entries({...tinySiglipFiles(), ...changes}))
    writeFileSync(join(folder, file), bytes);
  return folder;
}

export type HubFault = (response: ServerResponse, bytes: Buffer) => void;

/** A model hub that has `test/tiny`. Each fault answers one download of the weights, in turn. */
export async function tinySiglipHub(...faults: HubFault[]) {
  const files = tinySiglipFiles();
  const requests: string[] = [];
  const ranges: (string | undefined)[] = [];
  const server = createServer(({method, url = '', headers: {range}}, response) => {
    requests.push(`${method} ${url} ${range}`);
    const whole = url.startsWith('/test/tiny/resolve/') && files[basename(url)];
    if (!whole) return response.writeHead(404).end();
    const [first = 0, last = Infinity] = range?.match(/\d+/g)?.map(Number) ?? [];
    const bytes = whole.subarray(first, last + 1);
    response.statusCode = range ? 206 : 200;
    response.setHeader('content-length', bytes.length);
    const isWeights = method === 'GET' && url.endsWith('.safetensors');
    if (isWeights) ranges.push(range);
    const fault = isWeights && faults.shift();
    return fault ? fault(response, bytes) : response.end(bytes);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return {requests, ranges, hubUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`};
}
