import {getDefaultStore} from 'jotai';
import type {ReactElement, ReactNode} from 'react';
import {v4 as newId} from 'uuid';
import {entryEmailAtom, lostAccountAtom, storageAtRiskAtom} from '@/atoms/session';
import {cache, dropCache} from '@/device/cache';
import {connectivity} from '@/device/connectivity';
import {exclusive} from '@/device/exclusive';
import {files} from '@/device/files';
import {sweepLeftovers} from '@/device/leftovers';
import {pickPhotos} from '@/device/photos';
import {forgetPictures} from '@/device/Picture';
import {requestPersistence, serverUrl, sleepsUnseen} from '@/device/platform';
import {records} from '@/device/records';
import {secrets} from '@/device/secrets';
import {Engine} from '@/sync/Engine';
import {systemTime} from '@/sync/platform';
import type {Services} from './services';
import {ServicesProvider} from './ServicesProvider';

function startServices(): Services {
  const engine = new Engine({
    serverUrl,
    records,
    files,
    secrets,
    exclusive,
    pickPhotos,
    dropCaches: () => Promise.all([dropCache(), forgetPictures()]),
    time: {...systemTime, sleepsUnseen},
    random: Math.random,
    newId,
    builtInSet: async () => (await import('@audit/core/content')).builtInQuestionSet,
  });
  const atoms = getDefaultStore();
  // Some browsers show a prompt, so this waits until there is an account whose work needs keeping.
  const stop = engine.changed.subscribe(session => {
    if (!session) return;
    stop();
    void requestPersistence().then(granted => atoms.set(storageAtRiskAtom, !granted));
  });
  engine.changed.subscribe(session => {
    if (!session) return void forgetPictures();
    atoms.set(lostAccountAtom, null);
    atoms.set(entryEmailAtom, '');
  });
  engine.accountLost.subscribe(email => {
    atoms.set(lostAccountAtom, email);
    atoms.set(entryEmailAtom, email);
  });
  if (engine.session) engine.changed.emit(engine.session);
  void sweepLeftovers();
  return {engine, cache, connectivity};
}

/** One engine for the life of the process: Android may mount the app again without restarting it. */
let running: Services | undefined;

function deviceServices(): Services {
  return (running ??= startServices());
}

export function DataProvider({children}: {children: ReactNode}): ReactElement {
  return <ServicesProvider services={deviceServices()}>{children}</ServicesProvider>;
}
