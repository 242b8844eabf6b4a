import {
  LOCATION_TYPES,
  type Category,
  type NewLocation,
  type QuestionSet,
  type SignIn,
} from '@audit/core';
import {thumbnailPath} from '../server/src/photos/store';
import {account, ok, type Account as Outsider} from '../server/test/client';
import {PASSWORD} from '../server/test/samples';
import type {Storage} from '../server/test/storage';
import {START, startTestServer, type TestServer} from '../server/test/testServer';
import {Backup} from './Backup';
import {Phone} from './Phone';
import {Random} from './Random';
import {HOUR, VirtualTime} from './VirtualTime';

export const PLACE: Omit<NewLocation, 'id'> = {
  name: 'Town clinic',
  type: 'hospital',
  address: '',
  lat: 9.93,
  lng: 76.26,
};

export function credentialsOf({email}: {email: string}): SignIn {
  return {email, password: PASSWORD};
}

function smallCategory(key: string, weight: number, questionWeights: number[]): Category {
  return {
    key,
    weight,
    title: {en: key},
    appliesTo: [...LOCATION_TYPES],
    spots: {noun: {en: key}, rule: 'any'},
    questions: questionWeights.map((weight, index) => ({
      key: `${key}.${index}`,
      text: {en: `Is ${key} ${index} usable?`},
      weight,
      featureTags: [],
    })),
  };
}

/** The real server, and any number of phones, on one virtual clock. */
export class World {
  phones: Phone[] = [];
  random = new Random(0);

  private constructor(
    readonly time: VirtualTime,
    readonly server: TestServer,
  ) {}

  static async start(storage: Storage | 'memory' = 'memory'): Promise<World> {
    const time = new VirtualTime(START);
    return new World(time, await startTestServer({storage, now: time.now}));
  }

  /** Forgets the phones, but keeps the server: starting one costs more than a schedule. */
  reset(seed: number): void {
    this.time.reset();
    this.phones = [];
    this.random = new Random(seed);
    this.server.analyser.mode = 'ready';
  }

  addPhone(): Phone {
    const phone = new Phone(this.time, this.server.transport, this.random.next);
    this.phones.push(phone);
    return phone;
  }

  /** An account, with a client of its own that looks at the server from outside any phone. */
  addUser(): Promise<Outsider> {
    return this.server.signUp();
  }

  /** A fresh client for an account whose session may have ended. */
  async signIn(user: {email: string}): Promise<Outsider> {
    const {transport, stranger} = this.server;
    return account(transport, await ok(stranger.post('/auth/signin', credentialsOf(user))));
  }

  backUp(options?: {withContent: boolean}): Promise<Backup> {
    return Backup.take(this.server.context, options);
  }

  /** The server is down meanwhile, so the requests under way never arrive. */
  async restore(backup: Backup, kind: 'folder' | 'dump'): Promise<void> {
    for (const {network} of this.phones) network.cut();
    await backup.restore(kind);
  }

  /** The server loses one of a photo's two files. */
  async loseFile(photoId: string): Promise<void> {
    const {db, photoStore} = this.server.context;
    const photo = db.selectFrom('photos').select('storagePath').where('id', '=', photoId);
    for (const {storagePath} of await photo.execute())
      await photoStore.remove(this.random.pick([storagePath, thumbnailPath(storagePath)]));
  }

  async publishSmallSet(): Promise<QuestionSet> {
    const admin = await this.server.signUpAdmin();
    const {id} = await ok<{id: string}>(admin.post('/admin/question-sets'));
    const categories = [smallCategory('doors', 1.5, [2, 2, 1]), smallCategory('lifts', 1, [3, 1])];
    await ok(admin.put(`/admin/question-sets/${id}`, {categories}));
    await ok(admin.post(`/admin/question-sets/${id}/publish`));
    return ok(admin.get('/question-sets/active'));
  }

  /** Every phone sleeps: its timers and its monotonic clock stop, and its connections die. */
  async sleep(ms: number): Promise<void> {
    const apps = this.phones.flatMap(phone => phone.running);
    for (const {engine, platform} of apps)
      if (!platform.time.sleepsUnseen) engine.setForeground(false);
    for (const {network} of this.phones) network.cut();
    this.time.sleep(ms);
    await this.server.sweep();
    for (const {engine, platform} of apps)
      if (platform.time.sleepsUnseen) engine.reconnected();
      else engine.setForeground(true);
  }

  /** Lets time pass until the promise settles. */
  async finish<Result>(promise: Promise<Result>): Promise<Result> {
    let settled = false;
    const note = (): unknown => (settled = true);
    promise.then(note, note);
    if (!(await this.time.run(HOUR, () => settled))) throw new Error('It never finished');
    return promise;
  }
}
