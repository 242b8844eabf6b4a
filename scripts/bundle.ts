/** Checks the phone app as far as is possible without Xcode or the Android SDK. */
import {execFileSync} from 'node:child_process';
import {existsSync, mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

/** The hosts that Hermes ships a compiler for. */
const COMPILERS: Record<string, string | undefined> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

interface Autolinking {
  project: Record<Platform, object | null | undefined>;
  dependencies: Record<string, {platforms: Record<Platform, object | null>} | undefined>;
}

const app = fileURLToPath(new URL('../app', import.meta.url));
const modules = join(app, '..', 'node_modules');

function run(program: string, args: string[]): string {
  return execFileSync(program, args, {
    cwd: app,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 2 ** 26,
  });
}

function reactNative(...args: string[]): string {
  return run(process.execPath, [join(modules, 'react-native', 'cli.js'), ...args]);
}

function megabytes(file: string): string {
  return `${(statSync(file).size / 1e6).toFixed(1)} MB`;
}

function checkAutolinking(): void {
  const {project, dependencies: linked} = JSON.parse(reactNative('config')) as Autolinking;
  const {dependencies} = JSON.parse(readFileSync(join(app, 'package.json'), 'utf8')) as {
    dependencies: Record<string, string>;
  };
  const native = Object.keys(dependencies).filter(name =>
    existsSync(join(modules, name, 'android')),
  );
  for (const platform of PLATFORMS) {
    if (!project[platform]) throw new Error(`No ${platform} project was found in app/${platform}`);
    const unlinked = native.filter(name => !linked[name]?.platforms[platform]);
    if (unlinked.length > 0) throw new Error(`Not linked on ${platform}: ${unlinked.join(', ')}`);
  }
  console.log(`${native.length} native libraries link on both platforms`);
}

function generateBindings(platform: Platform, output: string): void {
  reactNative('codegen', '--platform', platform, '--outputPath', join(output, platform));
  console.log(`${platform}: native bindings generated`);
}

function bundle(platform: Platform, output: string): string {
  const script = join(output, `${platform}.js`);
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in a release build, which leaves this to Hermes.
    '--minify=false',
    '--entry-file=index.ts',
    `--bundle-output=${script}`,
    `--assets-dest=${join(output, 'assets')}`,
  );
  console.log(`${platform}: release bundle of ${megabytes(script)}`);
  return script;
}

function compile(platform: Platform, script: string): void {
  const host = `${process.platform}-${process.arch}`;
  const compiler = COMPILERS[host];
  if (!compiler) {
    console.warn(`${platform}: NOT compiled, since Hermes has no compiler for ${host}`);
    return;
  }
  const bytecode = `${script}.hbc`;
  run(join(modules, 'hermes-compiler', 'hermesc', compiler), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecode,
    script,
  ]);
  console.log(`${platform}: Hermes bytecode of ${megabytes(bytecode)}`);
}

const output = mkdtempSync(join(tmpdir(), 'audit-bundle-'));
try {
  checkAutolinking();
  for (const platform of PLATFORMS) {
    generateBindings(platform, output);
    compile(platform, bundle(platform, output));
  }
} finally {
  rmSync(output, {recursive: true, force: true});
}
