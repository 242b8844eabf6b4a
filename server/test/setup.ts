import {onTestFinished} from 'vitest';
import {startProcess} from './process';
import {emptyStorage, folderStorage, type Environment} from './storage';
import {startTestServer, type TestServerOptions} from './testServer';

/** A server that closes when the running test ends. */
export async function serverForTest(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** A server on which Asha has added a hospital. */
export async function serverWithLocation(options?: TestServerOptions) {
  const server = await serverForTest(options);
  const asha = await server.signUp({displayName: 'Asha', phone: '+919800000001'});
  const binu = await server.signUp({displayName: 'Binu', phone: '+919800000002'});
  return {server, asha, binu, location: await asha.addLocation()};
}

export async function storageForTest(databaseServer?: string) {
  const storage = await emptyStorage(databaseServer);
  onTestFinished(storage.remove);
  return storage;
}

export function folderForTest() {
  const storage = folderStorage();
  onTestFinished(storage.remove);
  return storage;
}

export async function processForTest(environment: Environment) {
  const server = await startProcess(environment);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

/** What a refusal looks like to `toMatchObject`. */
export function refused(status: number, code: string) {
  return {status, body: {code}};
}
