import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import type {SignUp} from '@audit/core';
import {signUp} from '../../server/test/client';
import {runCli, startProcess} from '../../server/test/process';

export const PASSWORD = 'a long password';

const MAIN = ['--import', 'tsx', 'e2e/support/serverMain.ts'];

/** A server process with an empty database, serving the browser build. */
export async function startSite(settings: Record<string, string> = {}) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'audit-e2e-'));
  const environment = {DATA_DIR, WEB_DIR: resolve(process.env.WEB_DIR ?? 'dist/web'), ...settings};
  let running = await startProcess(environment, MAIN);
  const {origin, transport} = running;

  const site = {
    origin,
    dataDir: DATA_DIR,
    cli: (...args: string[]) => runCli(args, environment),
    /** An account made through the API, with a client to act as it. */
    signUp: (fields?: Partial<SignUp>) => signUp(transport, {password: PASSWORD, ...fields}),
    async signUpAdmin(fields?: Partial<SignUp>) {
      const admin = await site.signUp(fields);
      await site.cli('admin', admin.email);
      await admin.refresh();
      return admin;
    },
    kill: () => running.stop('SIGKILL'),
    /** On the same port and data, unless `changed` says otherwise. */
    async restart(changed: Record<string, string> = {}) {
      Object.assign(environment, changed);
      await site.kill();
      running = await startProcess({...environment, PORT: new URL(origin).port}, MAIN);
    },
    async close() {
      await site.kill();
      rmSync(DATA_DIR, {recursive: true, force: true});
    },
  };
  return site;
}

export type Site = Awaited<ReturnType<typeof startSite>>;
