import {builtInQuestionSet} from '@audit/core/content';
import {PhotoError} from '../app/src/device/types';
import type {Account} from '../app/src/sync/Account';
import {Engine} from '../app/src/sync/Engine';
import type {Platform} from '../app/src/sync/platform';
import {MemoryDevice, type DeviceProcess} from '../app/test/sync/MemoryDevice';
import {plainJpeg} from '../server/test/samples';
import type {Transport} from '../server/test/client';
import {Network} from './Network';
import {newId} from './Random';
import type {VirtualTime} from './VirtualTime';

const JPEG = await plainJpeg(8, 8);

/** Every photo has bytes of its own, so a mix-up shows on the server. Decoders ignore the tail. */
export function photoBytes(photoId: string): Buffer {
  return Buffer.concat([JPEG, Buffer.from(photoId)]);
}

/** One run of the real sync code. Two at once on a phone are two browser tabs. */
export class App {
  readonly engine: Engine;

  constructor(
    readonly process: DeviceProcess,
    readonly platform: Platform,
  ) {
    this.engine = new Engine(platform);
  }

  get account(): Account {
    if (!this.engine.session) throw new Error('Nobody is signed in');
    return this.engine.session.account;
  }
}

export class Phone {
  readonly device = new MemoryDevice();
  readonly network: Network;
  apps: App[] = [];
  /** How far the phone's clock is from the truth. */
  clockError = 0;
  /** It sleeps with the app still in the foreground. */
  isLaptop = false;
  photosPerPick = 1;
  photoFor: (photoId: string) => Blob = id => new Blob([new Uint8Array(photoBytes(id))]);

  constructor(
    private readonly time: VirtualTime,
    server: Transport,
    private readonly random: () => number,
  ) {
    this.network = new Network(time, server);
    this.device.deliver = tell => time.after(5, tell);
  }

  get running(): App[] {
    return (this.apps = this.apps.filter(app => app.process.alive));
  }

  launch(): App {
    const {time} = this;
    const process = this.device.start();
    const saveTo = async (path: string): Promise<void> => {
      try {
        process.saveFile(path, this.photoFor(path.slice(-40, -4)));
      } catch (cause) {
        throw new PhotoError('storage', cause);
      }
    };
    const app = new App(process, {
      ...process,
      serverUrl: '',
      adapter: this.network.adapterFor(process),
      pickPhotos: async () => ({
        outcome: 'picked',
        photos: Array.from({length: this.photosPerPick}, () => ({saveTo})),
      }),
      time: {
        wall: () => time.now() + this.clockError,
        monotonic: () => time.awake,
        sleepsUnseen: this.isLaptop,
        after: (ms, task) => time.after(ms, () => process.alive && task()),
      },
      random: this.random,
      newId,
      builtInSet: async () => builtInQuestionSet,
    });
    this.apps.push(app);
    return app;
  }

  kill(): void {
    for (const app of this.running) app.process.kill();
  }

  restart(): App {
    this.kill();
    return this.launch();
  }

  setOnline(online: boolean): void {
    this.network.online = online;
    if (online) for (const app of this.running) app.engine.reconnected();
    else this.network.cut();
  }
}
