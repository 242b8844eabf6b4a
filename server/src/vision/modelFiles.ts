import {existsSync} from 'node:fs';
import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import {downloadFile, keepTrying, type Log} from './download';
import type {ModelSource} from './modelSource';

export const WEIGHTS_FILE = 'model.safetensors';

const MODEL_FILES = [
  'config.json',
  'preprocessor_config.json',
  'tokenizer_config.json',
  'tokenizer.json',
  WEIGHTS_FILE,
] as const;
export type ModelFile = (typeof MODEL_FILES)[number];

const MODEL_NAME = /^\w[\w.-]*\/\w[\w.-]*$/;

export function folderOf({dataDir, model}: ModelSource): string {
  return join(dataDir, 'models', model);
}

export function urlOf({hubUrl, model}: ModelSource, revision: string, file: ModelFile): string {
  return `${hubUrl}/${model}/resolve/${revision}/${file}`;
}

/** The folder that holds the whole model, once it does. */
export async function obtainModel(
  source: ModelSource,
  log: Log,
  revision = 'main',
): Promise<string> {
  const {model} = source;
  if (existsSync(model)) return model;
  if (!MODEL_NAME.test(model))
    throw new Error(`VISION_MODEL is "${model}", which is no folder and no name like owner/model`);
  const folder = folderOf(source);
  const missing = (): ModelFile[] => MODEL_FILES.filter(file => !existsSync(join(folder, file)));
  if (missing().length > 0) log(`Photo analysis: downloading ${model} into ${folder}`);

  await keepTrying(async () => {
    await mkdir(folder, {recursive: true});
    for (const file of missing()) {
      const progress = file === WEIGHTS_FILE ? log : undefined;
      await downloadFile(urlOf(source, revision, file), join(folder, file), progress);
    }
  }, log);
  return folder;
}
