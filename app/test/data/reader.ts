import {randomUUID} from 'node:crypto';
import type {AnswerValue, NewLocation} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import type {AxiosAdapter} from 'axios';
import {expect, onTestFinished, vi} from 'vitest';
import {PASSWORD} from '../../../server/test/samples';
import type {TestServer} from '../../../server/test/testServer';
import {readsOf} from '../../src/data/Reads';
import {readLocationRecord} from '../../src/data/records/read';
import {Engine} from '../../src/sync/Engine';
import {systemTime} from '../../src/sync/platform';
import {MemoryDevice} from '../sync/MemoryDevice';
import {MemoryCache} from './MemoryCache';

/** What becomes of a call, named as in `GET /locations`. `lost` reaches the server, but its reply does not come back. */
type Link = (call: string) => 'up' | 'down' | 'lost';

/** A signed-in device with the app's sync and reads, against the real server. */
export async function readerOn(server: TestServer, {email}: {email: string}) {
  const device = new MemoryDevice();
  const cache = new MemoryCache();
  const calls: string[] = [];

  const adapter: AxiosAdapter = async config => {
    const method = config.method?.toUpperCase() ?? '';
    const fate = reader.link(`${method} ${config.url}`);
    if (fate === 'down') throw new Error('Network Error');
    calls.push(`${method} ${config.url}`);
    const query = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
    const {status, headers, bytes} = await reader.server.transport({
      method,
      url: `${config.url}?${new URLSearchParams(query as string[][])}`,
      headers: config.headers.toJSON(true) as Record<string, string>,
      payload: config.data,
    });
    if (fate === 'lost') throw new Error('Network Error');
    return {status, headers: headers as never, data: bytes.toString(), config, statusText: ''};
  };

  const start = () => {
    const engine = new Engine({
      ...device.start(),
      serverUrl: 'https://audit.test',
      adapter,
      time: systemTime,
      random: Math.random,
      newId: randomUUID,
      builtInSet: async () => builtInQuestionSet,
      pickPhotos: async () => ({outcome: 'cancelled'}),
    });
    onTestFinished(() => engine.close());
    return {engine, cache};
  };

  const reader = {
    server,
    cache,
    calls,
    link: (() => 'up') as Link,
    services: undefined as unknown as ReturnType<typeof start>,
    get reads() {
      return readsOf(reader.services);
    },
    goOffline: () => void (reader.link = () => 'down'),
    signIn: () => reader.services.engine.signIn({email, password: PASSWORD}),
    async relaunch() {
      reader.services.engine.close();
      reader.services = start();
      await reader.reads.index.opened;
    },
    /** The list of locations, and then the records that are kept. */
    async sync() {
      await reader.reads.refreshLocations();
      await reader.reads.keeper.catchUp();
    },
    row: (id: string) => reader.reads.list.listed.get().find(id),
    record: (id: string) => readLocationRecord(reader.services, id),

    /** Queues an audit of these categories. */
    async submit(location: NewLocation, categoryKeys: string[], value: AnswerValue = 'yes') {
      const {drafts} = reader.reads.account;
      const id = await drafts.start(location, builtInQuestionSet, categoryKeys);
      const editor = await drafts.open(id);
      for (const {key, questions} of builtInQuestionSet.categories)
        if (categoryKeys.includes(key))
          for (const question of questions) editor?.change(question.key, {value});
      await drafts.submit(id, {name: 'Asha', phone: null});
      return id;
    },
    async send(auditId: string, expected = 'has') {
      const {account} = reader.reads;
      await account.sendNow();
      const own = () => account.submitted.get().find(({id}) => id === auditId);
      await vi.waitFor(() => expect(own()?.server).toBe(expected), {timeout: 10_000});
    },
  };
  reader.services = start();
  await reader.signIn();
  return reader;
}
