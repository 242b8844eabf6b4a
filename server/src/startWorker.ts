import {fork, type ChildProcess} from 'node:child_process';
import {Worker, type WorkerOptions} from 'node:worker_threads';

// Both functions take `new URL('./NAME.worker.ts', import.meta.url)`. The build puts each worker
// beside the bundle as NAME.worker.js; from source, the worker needs tsx for itself.

const BUILT = import.meta.url.endsWith('.js');

function entryOf(source: URL): URL {
  return BUILT ? new URL(source.href.replace(/\.ts$/, '.js')) : source;
}

export function startWorker(source: URL, options: WorkerOptions = {}): Worker {
  if (BUILT) return new Worker(entryOf(source), options);
  const boot = `import('tsx/esm/api').then(tsx => (tsx.register(), import(${JSON.stringify(source.href)})));`;
  return new Worker(boot, {...options, eval: true, execArgv: []});
}

/** For a job that briefly needs much native memory: a process gives it back, and a thread does not. */
export function forkWorker(source: URL): ChildProcess {
  return fork(entryOf(source), {
    execArgv: BUILT ? [] : ['--import', 'tsx'],
    serialization: 'advanced',
    // A crash report could quote the data that the job was given.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
}
