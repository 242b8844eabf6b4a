import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {format, resolveConfig} from 'prettier';
import {CAPTIONS} from '../server/src/vision/detect';
import {obtainModel} from '../server/src/vision/modelFiles';
import {DEFAULT_MODEL, HUB_URL} from '../server/src/vision/modelSource';
import {pinModel} from '../server/src/vision/pinnedModel';
import {sha256Of} from '../server/src/vision/weights';
import {readWholeModel} from '../server/src/vision/wholeModel';

// Remakes defaultModel.json from the whole default model. Usage: embed-captions.ts [FOLDER]

const REVISION = '75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2';
const PUBLISHED = {
  length: 1_500_800_904,
  sha256: '612923381c76ec5a9bed335d1c48827e3f2e506ac31b044b63b2031fadee6a0b',
};
const filepath = join(import.meta.dirname, '../server/src/vision/defaultModel.json');

process.env.ORT_DISABLE_TELEMETRY = '1';
const source = {
  model: process.argv[2] ?? DEFAULT_MODEL,
  dataDir: process.env.DATA_DIR ?? 'data',
  hubUrl: HUB_URL,
};
const siglip = await readWholeModel(
  await obtainModel(source, console.error, REVISION),
  CAPTIONS,
  1,
);
const {path} = siglip.weights;
if ((await sha256Of(path, {start: 0, length: PUBLISHED.length})) !== PUBLISHED.sha256)
  throw new Error(`${path} is not revision ${REVISION} of ${DEFAULT_MODEL}`);

const json = JSON.stringify(await pinModel(siglip, REVISION));
writeFileSync(filepath, await format(json, {...(await resolveConfig(filepath)), filepath}));
console.log(`Embedded ${CAPTIONS.length} captions into ${filepath}`);
