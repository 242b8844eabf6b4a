import {parentPort, workerData} from 'node:worker_threads';
import {outlineList, readList} from './list';
import {ListError} from './ListError';
import type {Job} from './reader';

const job = workerData as Job;
try {
  const reading = job.outline
    ? outlineList(job.file)
    : readList(job.file, job.columns ?? {}, job.type);
  parentPort?.postMessage({result: await reading});
} catch (error) {
  if (!(error instanceof ListError)) throw error;
  parentPort?.postMessage({fault: error.fault, particular: error.particular});
}
