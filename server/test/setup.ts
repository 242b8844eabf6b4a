import {onTestFinished} from 'vitest';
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
