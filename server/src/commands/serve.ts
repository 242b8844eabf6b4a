import type {AddressInfo} from 'node:net';
import {ERRORS} from '@audit/core';
import {diskState} from '../disk';
import {loggable} from '../http/errors';
import {sweepStrays} from '../photos/strays';
import {createServer, type Server} from '../server';
import {OperatorError, type Settings} from '../settings';
import {sweep} from '../sweep';
import {HOUR} from '../time';
import {startAnalyser} from '../vision';

const SHUTDOWN_GRACE_MS = 10_000;

async function listen({api, context: {settings}}: Server): Promise<string> {
  const {HOST: host, PORT: port, TLS_CERT_FILE} = settings;
  try {
    await api.listen({host, port});
  } catch (error) {
    const {code, message} = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${message}`,
    );
  }
  const bound = api.server.address() as AddressInfo;
  return `${TLS_CERT_FILE ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${bound.port}`;
}

/** Strays go first: that needs no room on the disk, and may make some. */
async function upkeep({api, context}: Server): Promise<void> {
  if ((await diskState(context.settings)) !== 'ok') api.log.error(ERRORS.disk_full.message);
  await sweepStrays(context);
  await sweep(context);
}

export async function serve(settings: Settings): Promise<void> {
  const analyser = startAnalyser({
    model: settings.VISION_MODEL,
    dataDir: settings.DATA_DIR,
    log: console.log,
  });
  // The model's thread has to end before the process does.
  async function abandon(error: unknown): Promise<never> {
    await analyser.close();
    throw error;
  }
  const server = await createServer({settings, analyser}).catch(abandon);
  const {api} = server;
  const address = await listen(server).catch(abandon);

  const tidy = (): Promise<void> =>
    upkeep(server).catch((error: unknown) =>
      api.log.error({error: loggable(error)}, 'sweep failed'),
    );
  let tidying = tidy();
  const timer = setInterval(() => void (tidying = tidy()), HOUR);

  async function stop(): Promise<void> {
    clearInterval(timer);
    setTimeout(() => api.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    await tidying;
    await api.close();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());

  console.log(`Accessibility Audit is running at ${address}/app/`);
}
