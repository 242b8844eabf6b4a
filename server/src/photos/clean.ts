import {once} from 'node:events';
import {LIMITS} from '@audit/core';
import pLimit from 'p-limit';
import {Refusal} from '../http/errors';
import {SpooledFile} from '../http/spool';
import {forkWorker} from '../startWorker';
import {openImage, type CleanPhoto} from './decode';
import type {DecodeJob, DecodeResult} from './decode.worker';

// Two leave two of Node's four threads for files and passwords.
const here = pLimit(2);
const apart = pLimit(1);

/** Uploads wait for a decoder in memory, even after their sender has hung up. */
const MOST_WAITING_BYTES = 64 * 2 ** 20;
let waitingBytes = 0;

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
 * Photos of the size that the app sends are decoded at once. Larger ones take turns in a process of
 * their own, and so never delay those. It may alter `upload`.
 */
export async function cleanPhoto(upload: Buffer | SpooledFile): Promise<CleanPhoto> {
  if (upload instanceof SpooledFile) return apart(decodeApart, upload.path);
  if (waitingBytes + upload.length > MOST_WAITING_BYTES)
    throw new Refusal('unavailable', {retryAfterSeconds: 5});
  waitingBytes += upload.length;
  try {
    const image = await here(openImage, upload);
    return await (image.longEdge > LIMITS.photoEdge
      ? apart(decodeApart, image.file)
      : here(() => image.decode()));
  } finally {
    waitingBytes -= upload.length;
  }
}
