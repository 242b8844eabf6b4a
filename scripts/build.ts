import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join, resolve} from 'node:path';
import {build} from 'esbuild';
import manifest from '../package.json';

const root = resolve(import.meta.dirname, '..');
const dist = join(root, 'dist');

/** Folders that no build reads: installed packages, the phone projects, tests and tools' caches. */
const IGNORED = /^(\..*|node_modules|android|ios|test|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter(name => !IGNORED.test(name))
    .sort()
    .flatMap(name => filesUnder(join(path, name)));
}

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  const shared = ['package.json', 'package-lock.json', 'scripts/build.ts', 'core/src'];
  for (const file of [...shared, ...sources].flatMap(path => filesUnder(join(root, path)))) {
    hash.update(file.slice(root.length)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildServer(): Promise<void> {
  const source = join(root, 'server/src');
  for (const name of existsSync(dist) ? readdirSync(dist) : []) {
    if (name.endsWith('.js')) rmSync(join(dist, name));
  }
  await build({
    entryPoints: [
      join(source, 'cli.ts'),
      ...filesUnder(source).filter(file => file.endsWith('.worker.ts')),
    ],
    entryNames: '[name]',
    outdir: dist,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys({...manifest.dependencies, ...manifest.optionalDependencies}),
  });
}

function buildWeb(): void {
  const app = join(root, 'app');
  const vite = dirname(createRequire(join(app, 'package.json')).resolve('vite/package.json'));
  // Progress goes to stderr, which leaves stdout to the command that asked for the build.
  execFileSync(process.execPath, [join(vite, 'bin/vite.js'), 'build', '--logLevel', 'warn'], {
    cwd: app,
    stdio: ['ignore', 2, 2],
  });
}

const TARGETS = [
  {name: 'server', sources: ['server/src'], output: 'cli.js', run: buildServer},
  {name: 'web', sources: ['app'], output: 'web/index.html', run: buildWeb},
];

// Usage: build.ts [--if-stale] [server] [web]
const args = process.argv.slice(2);
const named = TARGETS.filter(({name}) => args.includes(name));

for (const {name, sources, output, run} of named.length > 0 ? named : TARGETS) {
  const stamp = join(dist, `.${name}-sources`);
  const current = fingerprint(sources);
  const fresh =
    existsSync(join(dist, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current;
  if (fresh && args.includes('--if-stale')) continue;
  console.error(`Building the ${name} bundle…`);
  rmSync(stamp, {force: true});
  await run();
  writeFileSync(stamp, current);
}
