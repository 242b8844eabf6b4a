import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {Tokenizer} from '@huggingface/tokenizers';
import {z} from 'zod';
import {WEIGHTS_FILE, type ModelFile} from './modelFiles';
import {startTower} from './runtime';
import type {Siglip} from './siglip';
import {textTower} from './towers';
import {indexSafetensors, readNumber} from './weights';

/** A published config leaves out whatever equals the base model's value. */
const towerConfigSchema = z.object({num_attention_heads: z.int().default(12)});
const configSchema = z.object({text_config: towerConfigSchema, vision_config: towerConfigSchema});

/** Embeds the sentences once and lets the text tower go, so that only the image tower stays in memory. */
export async function readWholeModel(
  folder: string,
  sentences: readonly string[],
  threads: number,
): Promise<Siglip> {
  const json = async (file: ModelFile): Promise<Record<string, unknown>> =>
    JSON.parse(await readFile(join(folder, file), 'utf8')) as Record<string, unknown>;
  const published = await json('config.json');
  if (published.model_type !== 'siglip')
    throw new Error(`${folder} holds no SigLIP or fixed-size SigLIP 2 model`);
  const config = configSchema.parse(published);
  const weights = await indexSafetensors(join(folder, WEIGHTS_FILE));

  const tokenizerConfig = await json('tokenizer_config.json');
  const tokenizer = new Tokenizer(await json('tokenizer.json'), tokenizerConfig);
  const padding = tokenizer.token_to_id(String(tokenizerConfig.pad_token)) ?? 0;
  const tower = textTower(weights, config.text_config.num_attention_heads);
  const text = await startTower(tower, weights, threads);
  const captions = new Map<string, Float32Array>();
  for (const sentence of sentences) {
    const {ids} = tokenizer.encode(sentence);
    const padded = Int32Array.from({length: tower.inputShape[0] ?? 0}, (_, n) => ids[n] ?? padding);
    captions.set(sentence, await text.embed(padded));
  }
  await text.release();

  return {
    weights,
    captions,
    settings: {
      heads: config.vision_config.num_attention_heads,
      resample: Number((await json('preprocessor_config.json')).resample),
      scale: Math.exp(await readNumber(weights, 'logit_scale')),
      bias: await readNumber(weights, 'logit_bias'),
    },
  };
}
