import {availableParallelism} from 'node:os';
import type {Detection} from '@audit/core';
import {Refusal} from '../http/errors';
import type {Analyser} from '../photos/analyser';
import {startWorker} from '../startWorker';
import type {ModelJob, ModelMessage} from './model.worker';
import {DEFAULT_MODEL, HUB_URL} from './modelSource';

export interface AnalyserOptions {
  /** A model's name, a folder, `off`, or empty for the default model. */
  model?: string;
  dataDir: string;
  hubUrl?: string;
  log(line: string): void;
}

export interface ModelAnalyser extends Analyser {
  /** Resolves once the state is no longer `loading`. */
  settled: Promise<void>;
}

/** One photo is analysed at a time. A full queue is answered well within a client's timeout. */
export const QUEUE_LIMIT = 16;
const RETRY_AFTER_SECONDS = 5;

/** A quarter of the cores, so that audits are accepted at speed meanwhile. */
const THREADS = Math.min(4, Math.ceil(availableParallelism() / 4));

const OFF: ModelAnalyser = {
  settled: Promise.resolve(),
  state: () => 'off',
  analyse: () => Promise.reject(new Refusal('analysis_unavailable')),
  close: () => Promise.resolve(),
};

/** Returns at once. The model is downloaded, loaded and run in a worker thread. */
export function startAnalyser({
  model,
  dataDir,
  hubUrl = HUB_URL,
  log,
}: AnalyserOptions): ModelAnalyser {
  if (model?.toLowerCase() === 'off') return OFF;
  // Set here because native code does not see a worker's own environment.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const job: ModelJob = {model: model || DEFAULT_MODEL, dataDir, hubUrl, threads: THREADS};
  const worker = startWorker(new URL('./model.worker.ts', import.meta.url), {workerData: job});

  let state: ReturnType<Analyser['state']> = 'loading';
  const waiting: {resolve(found: Detection[]): void; reject(error: Error): void}[] = [];

  const exited = new Promise(resolve => worker.once('exit', resolve));
  const settled = new Promise<void>(settle => {
    worker.on('message', (message: ModelMessage) => {
      if (message.kind === 'log') log(message.line);
      else if (message.kind === 'found') waiting.shift()?.resolve(message.detections);
      else if (message.kind === 'failed') waiting.shift()?.reject(new Error(message.reason));
      else if (state === 'loading') {
        state = 'ready';
        log(`Photo analysis is ready, with ${job.model}`);
        settle();
      }
    });
    worker.on('error', error => log(`Photo analysis is off: ${error.message}`));
    worker.once('exit', () => {
      state = 'off';
      for (const photo of waiting.splice(0)) photo.reject(new Refusal('analysis_unavailable'));
      settle();
    });
  });

  return {
    settled,
    state: () => state,
    analyse(jpeg) {
      if (state !== 'ready') return OFF.analyse(jpeg);
      if (waiting.length >= QUEUE_LIMIT)
        return Promise.reject(new Refusal('unavailable', {retryAfterSeconds: RETRY_AFTER_SECONDS}));
      return new Promise((resolve, reject) => {
        waiting.push({resolve, reject});
        worker.postMessage(jpeg);
      });
    },
    async close() {
      state = 'off';
      worker.postMessage(null);
      await exited;
    },
  };
}
