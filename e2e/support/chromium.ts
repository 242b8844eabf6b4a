import {execSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

/** Undefined leaves the choice to Playwright. */
export function findChromium(): string | undefined {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => ['chromium', 'chromium-browser'].map(name => join(folder, name)));
  return process.env.CHROMIUM_PATH || onPath.find(path => existsSync(path));
}

export default function ensureChromium(): void {
  if (!findChromium()) execSync('npx playwright install chromium', {stdio: 'inherit'});
}
