import {once} from 'node:events';
import type {ListColumns, ListFault, ListOutline, LocationType} from '@audit/core';
import {Refusal} from '../http/errors';
import {startWorker} from '../startWorker';
import type {List} from './list';
import {ListError} from './ListError';

export interface Job {
  file: Uint8Array;
  /** Only the headings are wanted. */
  outline?: boolean;
  columns?: ListColumns;
  type?: LocationType;
}

type Outcome = {result: List | ListOutline} | {fault: ListFault; particular: string};

/** Reads in a thread of its own, so that a large file stalls nobody and its memory has a ceiling. */
export function readApart(job: Job & {outline: true}): Promise<ListOutline>;
export function readApart(job: Job): Promise<List>;
export async function readApart(job: Job): Promise<List | ListOutline> {
  const worker = startWorker(new URL('./list.worker.ts', import.meta.url), {
    workerData: job,
    resourceLimits: {maxOldGenerationSizeMb: 768},
  });
  const [outcome] = (await once(worker, 'message').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return [{fault: 'size', particular: ''}];
  })) as [Outcome];
  await worker.terminate();
  if ('result' in outcome) return outcome.result;
  const {fault, particular} = outcome;
  throw new Refusal('invalid_list', {
    message: new ListError(fault, particular).message,
    problems: [{path: fault, message: particular}],
  });
}
