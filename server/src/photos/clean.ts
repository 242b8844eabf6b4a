import {once} from 'node:events';
import pLimit, {type LimitFunction} from 'p-limit';
import {Refusal} from '../http/errors';
import {SpooledFile} from '../http/spool';
import {forkWorker} from '../startWorker';
import {openImage, type CleanPhoto} from './decode';
import type {DecodeJob, DecodeResult} from './decode.worker';

/** Uploads wait in memory, even after their sender has hung up, so a queue has an end. */
interface Queue {
  limit: LimitFunction;
  bytes: number;
}

const MOST_WAITING_BYTES = 64 * 2 ** 20;

// Two leave two of Node's four threads for files and passwords.
const here: Queue = {limit: pLimit(2), bytes: 0};
const apart: Queue = {limit: pLimit(1), bytes: 0};

/** However small its file, a heavy image counts as this much, which keeps its queue short. */
const HEAVY_BYTES = 2 * 2 ** 20;

async function inQueue<Result>(
  queue: Queue,
  bytes: number,
  task: () => Promise<Result>,
): Promise<Result> {
  if (queue.bytes + bytes > MOST_WAITING_BYTES)
    throw new Refusal('unavailable', {retryAfterSeconds: 5});
  queue.bytes += bytes;
  return queue.limit(task).finally(() => (queue.bytes -= bytes));
}

const DECODER_TIMEOUT_MS = 60_000;

/** The memory that a large image takes comes back only when its process ends. */
async function decodeApart(job: DecodeJob): Promise<CleanPhoto> {
  const worker = forkWorker(new URL('./decode.worker.ts', import.meta.url));
  const timer = setTimeout(() => worker.kill('SIGKILL'), DECODER_TIMEOUT_MS);
  const results: DecodeResult[] = [];
  worker.once('message', (result: DecodeResult) => results.push(result));
  worker.send(job);
  await Promise.all([once(worker, 'disconnect'), once(worker, 'exit')]).finally(() =>
    clearTimeout(timer),
  );
  const [result] = results;
  if (!result) throw new Error('The image decoder stopped without a result');
  if ('code' in result) throw new Refusal(result.code, {message: result.message});
  return result;
}

/**
 * Photos like the app's own are decoded at once. Heavier ones take turns in a process of their own,
 * and so never delay those. It may alter `upload`.
 */
export async function cleanPhoto(upload: Buffer | SpooledFile): Promise<CleanPhoto> {
  const heavy = (job: DecodeJob): Promise<CleanPhoto> =>
    inQueue(apart, HEAVY_BYTES, () => decodeApart(job));
  if (upload instanceof SpooledFile) return heavy(upload.path);
  const image = await inQueue(here, upload.length, () => openImage(upload));
  return image.light ? inQueue(here, upload.length, () => image.decode()) : heavy(image.file);
}
