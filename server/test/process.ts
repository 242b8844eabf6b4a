import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {httpTransport} from './client';
import type {Environment} from './storage';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const FROM_SOURCE = ['--import', 'tsx', 'server/src/cli.ts'];

function optionsFor(environment: Environment) {
  return {cwd: ROOT, env: {PATH: process.env.PATH, PORT: '0', VISION_MODEL: 'off', ...environment}};
}

/** Runs the command line to its end. */
export function runCli(args: string[], environment: Environment = {}) {
  return new Promise<{code: unknown; stdout: string; stderr: string}>(resolve => {
    execFile(
      process.execPath,
      [...FROM_SOURCE, ...args],
      optionsFor(environment),
      (error, stdout, stderr) => resolve({code: error ? error.code : 0, stdout, stderr}),
    );
  });
}

/** Starts a server as a process of its own, and waits until it prints its address. */
export async function startProcess(environment: Environment, nodeArgs = FROM_SOURCE) {
  const child = spawn(process.execPath, nodeArgs, optionsFor(environment));
  const exited = once(child, 'exit');
  let stderr = '';
  child.stderr.on('data', chunk => (stderr += chunk));

  const origin = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = /running at (https?:\/\/[^/]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    child.on('close', () => reject(new Error(`The server stopped: ${stderr}`)));
  });
  return {
    origin,
    pid: child.pid,
    transport: httpTransport(origin),
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;
