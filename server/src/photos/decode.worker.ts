import {readFile} from 'node:fs/promises';
import type {ErrorCode} from '@audit/core';
import {Refusal} from '../http/errors';
import {openImage, unreadable, type CleanPhoto} from './decode';

/** The file, or its path. */
export type DecodeJob = Buffer | string;
export type DecodeResult = CleanPhoto | {code: ErrorCode; message: string};

async function run(job: DecodeJob): Promise<DecodeResult> {
  try {
    // The file is gone if its sender has hung up.
    const file = typeof job === 'string' ? await readFile(job).catch(unreadable) : job;
    return await (await openImage(file)).decode();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {code: error.code, message: error.message};
  }
}

process.once('message', (job: DecodeJob) => void run(job).then(result => process.send?.(result)));
