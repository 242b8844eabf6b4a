import type * as Runtime from 'onnxruntime-node';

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
