import {createHash} from 'node:crypto';
import {constants, existsSync} from 'node:fs';
import {mkdir, open, rename} from 'node:fs/promises';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

export const DEFAULT_MODEL = 'google/siglip2-base-patch16-224';
export const HUB_URL = 'https://huggingface.co';

const MODEL_FILES = [
  'config.json',
  'preprocessor_config.json',
  'tokenizer_config.json',
  'tokenizer.json',
  'model.safetensors',
] as const;
export type ModelFile = (typeof MODEL_FILES)[number];

export interface ModelSource {
  /** A folder, or a name such as `google/siglip2-base-patch16-224`. */
  model: string;
  dataDir: string;
  hubUrl: string;
}

type Log = (line: string) => void;

const MODEL_NAME = /^\w[\w.-]*\/\w[\w.-]*$/;
const REFUSALS = [401, 403, 404];
const LONGEST_WAIT_SECONDS = 600;

class Refusal extends Error {}

async function request(url: string, method: string, range?: string): Promise<Response> {
  const headers = {'accept-encoding': 'identity', ...(range && {range})};
  const response = await fetch(url, {method, headers});
  if (response.ok) return response;
  const Failure = REFUSALS.includes(response.status) ? Refusal : Error;
  throw new Failure(`${url} answered ${response.status}`);
}

/** Carries on where an earlier try stopped. A file gets its real name only once it is whole. */
async function download(url: string, target: string, log: Log): Promise<void> {
  const {headers} = await request(url, 'HEAD');
  const total = Number(headers.get('content-length'));
  // Named after the content, so that the start of one revision never gets the end of another.
  const tag = createHash('sha256')
    .update(`${headers.get('etag')} ${total}`)
    .digest('hex');
  const partial = `${target}.${tag.slice(0, 12)}.part`;
  const file = await open(partial, constants.O_WRONLY | constants.O_CREAT);
  try {
    let done = (await file.stat()).size;
    if (done === 0 || done !== total) {
      const response = await request(url, 'GET', done > 0 ? `bytes=${done}-` : undefined);
      if (response.status !== 206) done = 0;
      const tenths = (): number => Math.floor((10 * done) / total);
      for await (const chunk of response.body ?? []) {
        const before = tenths();
        const {bytesWritten} = await file.write(chunk, 0, chunk.length, done);
        if (bytesWritten < chunk.length) throw new Error('the disk is full');
        done += chunk.length;
        if (target.endsWith('.safetensors') && tenths() > before)
          log(`Photo analysis: downloaded ${tenths() * 10}% of ${Math.round(total / 1e6)} MB`);
      }
    }
    if (total > 0 && (await file.stat()).size !== total) throw new Error(`${url} was cut short`);
    await file.sync();
  } finally {
    await file.close();
  }
  await rename(partial, target);
}

/** The folder that holds the model, once it does. Network failures are retried for as long as it takes. */
export async function obtainModel(
  {model, dataDir, hubUrl}: ModelSource,
  log: Log,
): Promise<string> {
  if (existsSync(model)) return model;
  if (!MODEL_NAME.test(model))
    throw new Error(`VISION_MODEL is "${model}", which is no folder and no name like owner/model`);
  const folder = join(dataDir, 'models', model);
  const missing = (): ModelFile[] => MODEL_FILES.filter(file => !existsSync(join(folder, file)));
  if (missing().length > 0) log(`Photo analysis: downloading ${model} into ${folder}`);

  for (let wait = 1; ; wait = Math.min(2 * wait, LONGEST_WAIT_SECONDS)) {
    try {
      await mkdir(folder, {recursive: true});
      for (const file of missing())
        await download(`${hubUrl}/${model}/resolve/main/${file}`, join(folder, file), log);
      return folder;
    } catch (error) {
      if (error instanceof Refusal) throw error;
      const {message, cause} = error as Error;
      const reason = cause instanceof Error ? cause.message : message;
      log(`Photo analysis: the download failed (${reason}). Trying again in ${wait} s`);
      await sleep(wait * 1000);
    }
  }
}
