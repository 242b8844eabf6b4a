import {Worker, type WorkerOptions} from 'node:worker_threads';

/**
 * Starts `new URL('./NAME.worker.ts', import.meta.url)`. The build puts each worker beside the
 * bundle as NAME.worker.js; from source, the thread registers tsx for itself.
 */
export function startWorker(source: URL, options: WorkerOptions = {}): Worker {
  if (import.meta.url.endsWith('.js')) {
    return new Worker(new URL(source.href.replace(/\.ts$/, '.js')), options);
  }
  const boot = `import('tsx/esm/api').then(tsx => (tsx.register(), import(${JSON.stringify(source.href)})));`;
  return new Worker(boot, {...options, eval: true, execArgv: []});
}
