import type {QuestionSet} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import {v4 as newId} from 'uuid';
import type {PhotoPick} from '../../src/device/types';
import {Engine} from '../../src/sync/Engine';
import {systemTime} from '../../src/sync/platform';
import {MemoryCache} from '../data/MemoryCache';
import {ApiStandIn, type Mode} from './ApiStandIn';
import {MemoryDevice} from './MemoryDevice';

/** The real sync engine over a device and an API that are both in memory. */
export function standInServices(
  set: QuestionSet = builtInQuestionSet,
  device = new MemoryDevice(),
) {
  const api = new ApiStandIn(set);
  const process = device.start();
  const linkWatchers = new Set<(online: boolean) => void>();
  /** What the next photo pick gives: file names, or a refusal. */
  const picker: {next: string[] | Exclude<PhotoPick['outcome'], 'picked'>} = {next: ['ramp.jpg']};

  const engine = new Engine({
    ...process,
    serverUrl: 'https://audit.test',
    adapter: api.adapter,
    time: systemTime,
    random: Math.random,
    newId,
    builtInSet: async () => set,
    pickPhotos: async () =>
      typeof picker.next === 'string'
        ? {outcome: picker.next}
        : {
            outcome: 'picked',
            photos: picker.next.map(name => ({
              saveTo: async path => process.saveFile(path, new File([name], name)),
            })),
          },
  });

  return {
    api,
    device,
    picker,
    engine,
    cache: new MemoryCache(),
    connectivity: {
      watch(listener: (online: boolean) => void) {
        linkWatchers.add(listener);
        listener(api.mode !== 'offline');
        return () => void linkWatchers.delete(listener);
      },
    },
    /** Also reports the link going down or coming up. */
    setMode(mode: Mode) {
      api.mode = mode;
      for (const listener of linkWatchers) listener(mode !== 'offline');
    },
  };
}
