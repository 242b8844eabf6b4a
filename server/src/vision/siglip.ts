import {readFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {Tokenizer} from '@huggingface/tokenizers';
import type {InferenceSession, Tensor} from 'onnxruntime-node';
import sharp from 'sharp';
import {z} from 'zod';
import type {ModelFile} from './modelFiles';
import {INPUT, OUTPUT} from './onnxGraph';
import {loadRuntime} from './runtime';
import {imageTower, textTower, type Tower} from './towers';
import {indexWeights} from './weights';

/** A published config leaves out whatever equals the base model's value. */
const towerConfigSchema = z.object({num_attention_heads: z.int().default(12)});
const configSchema = z.object({text_config: towerConfigSchema, vision_config: towerConfigSchema});

/** Pillow's number for the filter. */
const BILINEAR = 2;

/** The model's own log-odds that each sentence is the image's caption. */
export type MatchImage = (image: Uint8Array) => Promise<Map<string, number>>;

function dot(a: Float32Array, b: Float32Array): number {
  return a.reduce((sum, value, n) => sum + value * (b[n] ?? 0), 0);
}

/** Embeds the sentences once and lets the text tower go, so that only the image tower stays in memory. */
export async function loadSiglip(
  folder: string,
  sentences: readonly string[],
  threads: number,
): Promise<MatchImage> {
  const runtime = await loadRuntime();
  const json = async (file: ModelFile): Promise<Record<string, unknown>> =>
    JSON.parse(await readFile(join(folder, file), 'utf8')) as Record<string, unknown>;
  const published = await json('config.json');
  if (published.model_type !== 'siglip')
    throw new Error(`${folder} holds no SigLIP or fixed-size SigLIP 2 model`);
  const config = configSchema.parse(published);
  const weights = await indexWeights(join(folder, 'model.safetensors'));
  const scale = Math.exp(await weights.readNumber('logit_scale'));
  const bias = await weights.readNumber('logit_bias');

  const open = ({model}: Tower): Promise<InferenceSession> =>
    runtime.InferenceSession.create(model, {
      intraOpNumThreads: threads,
      extra: {
        session: {
          model_external_initializers_file_folder_path: dirname(weights.path),
          // Idle threads would otherwise spin, on cores that the API needs.
          intra_op: {allow_spinning: '0'},
        },
      },
    });
  const embed = async (session: InferenceSession, input: Tensor): Promise<Float32Array> =>
    (await session.run({[INPUT]: input}))[OUTPUT]?.data as Float32Array;

  const tokenizerConfig = await json('tokenizer_config.json');
  const tokenizer = new Tokenizer(await json('tokenizer.json'), tokenizerConfig);
  const padding = tokenizer.token_to_id(String(tokenizerConfig.pad_token)) ?? 0;
  const text = textTower(weights, config.text_config.num_attention_heads);
  const textSession = await open(text);
  const captions: [string, Float32Array][] = [];
  for (const sentence of sentences) {
    const {ids} = tokenizer.encode(sentence);
    const padded = Int32Array.from({length: text.inputShape[0] ?? 0}, (_, n) => ids[n] ?? padding);
    captions.push([sentence, await embed(textSession, new runtime.Tensor(padded))]);
  }
  await textSession.release();

  const {resample} = await json('preprocessor_config.json');
  const image = imageTower(weights, config.vision_config.num_attention_heads);
  const imageSession = await open(image);
  const edge = image.inputShape[1];
  return async bytes => {
    // SigLIP is trained on squashed pictures, so nothing is cropped away.
    const pixels = await sharp(bytes)
      .rotate()
      .resize(edge, edge, {fit: 'fill', kernel: resample === BILINEAR ? 'linear' : 'cubic'})
      .removeAlpha()
      .raw()
      .toBuffer();
    const input = new runtime.Tensor(new Float32Array(pixels), image.inputShape);
    const seen = await embed(imageSession, input);
    return new Map(captions.map(([sentence, said]) => [sentence, scale * dot(seen, said) + bias]));
  };
}
