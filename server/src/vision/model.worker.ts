import {on} from 'node:events';
import {parentPort, workerData, type MessagePort} from 'node:worker_threads';
import type {Detection} from '@audit/core';
import {CAPTIONS, detect} from './detect';
import {obtainModel, type ModelSource} from './modelFiles';
import {loadRuntime} from './runtime';
import {loadSiglip} from './siglip';

export interface ModelJob extends ModelSource {
  threads: number;
}

/** Each photo gets one `found` or `failed`, in the order that the photos came. */
export type ModelMessage =
  | {kind: 'log'; line: string}
  | {kind: 'ready'}
  | {kind: 'found'; detections: Detection[]}
  | {kind: 'failed'; reason: string};

const port = parentPort as MessagePort;
const job = workerData as ModelJob;

function post(message: ModelMessage): void {
  port.postMessage(message);
}

// A null message ends this thread. Terminating it in the middle of a native call would abort the process.
const quit = (): never => process.exit();
port.once('message', quit);

// Before the download, which would be wasted without it.
await loadRuntime();
const folder = await obtainModel(job, line => post({kind: 'log', line}));
const match = await loadSiglip(folder, CAPTIONS, job.threads);
port.off('message', quit);
post({kind: 'ready'});

for await (const [image] of on(port, 'message')) {
  if (image === null) quit();
  try {
    post({kind: 'found', detections: detect(await match(image as Uint8Array))});
  } catch (error) {
    post({kind: 'failed', reason: (error as Error).message});
  }
}
