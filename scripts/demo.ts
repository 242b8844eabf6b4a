import {existsSync} from 'node:fs';
import {readFile, rename, rm, writeFile} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {serve} from '../server/src/commands/serve';
import {OperatorError, readSettings, type Settings} from '../server/src/settings';
import {seedDemo, type SignIns} from './demo/seed';

const FOLDER = resolve('demo-data');
const SIGN_INS = 'sign-ins.json';

/** Only the settings named here reach the demo, so it can't touch a real database, bucket or mail server. */
function settingsFor(DATA_DIR: string): Settings {
  const {PORT, HOST, WEB_DIR, TILE_URL, TILE_ATTRIBUTION, LOG_LEVEL} = process.env;
  const VISION_MODEL = process.env.VISION_MODEL?.trim() || 'off';
  return readSettings({
    PORT,
    HOST,
    WEB_DIR,
    TILE_URL,
    TILE_ATTRIBUTION,
    LOG_LEVEL,
    VISION_MODEL,
    DATA_DIR,
  });
}

/** Fills a folder of its own first, so that an interrupted start leaves no half-made demo. */
async function create(folder: string): Promise<void> {
  const unfinished = join(FOLDER, 'unfinished');
  await rm(unfinished, {recursive: true, force: true});
  const signIns = await seedDemo(settingsFor(unfinished));
  await writeFile(join(unfinished, SIGN_INS), JSON.stringify(signIns, null, 2), {mode: 0o600});
  await rename(unfinished, folder);
}

async function main(): Promise<void> {
  const folder = join(FOLDER, 'server');
  if (!existsSync(folder)) await create(folder);
  const {auditor, admin} = JSON.parse(await readFile(join(folder, SIGN_INS), 'utf8')) as SignIns;
  console.log(`Demo with fictional data. To start afresh, delete ${FOLDER}

  Auditor  ${auditor.email}  ${auditor.password}
  Admin    ${admin.email}    ${admin.password}
`);
  await serve(settingsFor(folder));
}

main().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
