import {dirname} from 'node:path';
import type * as Runtime from 'onnxruntime-node';
import {INPUT, OUTPUT} from './onnxGraph';
import type {Tower} from './towers';
import type {Weights} from './weights';

/** The runtime is an optional dependency, so it is loaded only when it is needed. */
export async function loadRuntime(): Promise<typeof Runtime> {
  try {
    return await import('onnxruntime-node');
  } catch (cause) {
    throw new Error('the optional package onnxruntime-node is missing or does not run here', {
      cause,
    });
  }
}

export interface Embedder {
  embed(input: Float32Array | Int32Array): Promise<Float32Array>;
  release(): Promise<void>;
}

export async function startTower(
  {model, inputShape}: Tower,
  weights: Weights,
  threads: number,
): Promise<Embedder> {
  const {InferenceSession, Tensor} = await loadRuntime();
  const session = await InferenceSession.create(model, {
    intraOpNumThreads: threads,
    extra: {
      session: {
        model_external_initializers_file_folder_path: dirname(weights.path),
        // Idle threads would otherwise spin, on cores that the API needs.
        intra_op: {allow_spinning: '0'},
      },
    },
  });
  return {
    async embed(input) {
      const tensor = new Tensor(
        input instanceof Int32Array ? 'int32' : 'float32',
        input,
        inputShape,
      );
      return (await session.run({[INPUT]: tensor}))[OUTPUT]?.data as Float32Array;
    },
    release: () => session.release(),
  };
}
