import {on} from 'node:events';
import {existsSync} from 'node:fs';
import {parentPort, workerData, type MessagePort} from 'node:worker_threads';
import type {Detection} from '@audit/core';
import defaultPin from './defaultModel.json';
import {CAPTIONS, detect, VIEWS} from './detect';
import fitted from './heads.json';
import {obtainModel} from './modelFiles';
import {DEFAULT_MODEL, type ModelSource} from './modelSource';
import {obtainPinnedModel, pinModel} from './pinnedModel';
import {loadRuntime} from './runtime';
import {startMatching} from './siglip';
import {readWholeModel} from './wholeModel';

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
const log = (line: string): void => post({kind: 'log', line});
const isPinned = job.model === DEFAULT_MODEL && !existsSync(job.model);
const siglip = isPinned
  ? await obtainPinnedModel(job, defaultPin, log)
  : await readWholeModel(await obtainModel(job, log), CAPTIONS, job.threads);
// Weights mean nothing over another model's embeddings, and a folder may hold any model.
const {sha256} = isPinned ? defaultPin : await pinModel(siglip, 'unknown');
const heads = sha256 === fitted.sha256 ? fitted.thisModel : fitted.otherModels;
const match = await startMatching(siglip, job.threads);
port.off('message', quit);
post({kind: 'ready'});

for await (const [image] of on(port, 'message')) {
  if (image === null) quit();
  try {
    post({kind: 'found', detections: detect(await match(image as Uint8Array, VIEWS), heads)});
  } catch (error) {
    post({kind: 'failed', reason: (error as Error).message});
  }
}
