import type {Detection, ServerSettings} from '@audit/core';
import type {Analyser} from '../src/photos/analyser';
import type {PhotoStore} from '../src/photos/store';

export const RAMP: Detection = {feature: 'ramp', confidence: 0.87, description: 'A ramp'};

export interface FakeAnalyser extends Analyser {
  mode: ServerSettings['analysis'] | 'failing';
  calls: number;
}

/** Sees a ramp in every photo, after failing on the first few calls. */
export function fakeAnalyser(failures = 0): FakeAnalyser {
  const analyser: FakeAnalyser = {
    mode: 'ready',
    calls: 0,
    state: () => (analyser.mode === 'failing' ? 'ready' : analyser.mode),
    async analyse() {
      analyser.calls += 1;
      if (analyser.mode === 'failing' || analyser.calls <= failures)
        throw new Error('The model failed');
      return [RAMP];
    },
    close: async () => {},
  };
  return analyser;
}

export function memoryPhotoStore(): PhotoStore {
  const files = new Map<string, Buffer>();
  return {
    put: async (path, jpeg) => void files.set(path, jpeg),
    get: async path => files.get(path),
    has: async path => files.has(path),
    remove: async path => void files.delete(path),
  };
}
