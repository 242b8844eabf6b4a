import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {FEATURES} from '@audit/core';
import {format, resolveConfig} from 'prettier';
import defaultPin from '../server/src/vision/defaultModel.json';
import {VIEWS} from '../server/src/vision/detect';
import {fitHeads, rulesChecksum, type Example} from '../server/src/vision/fit';
import {DEFAULT_MODEL, HUB_URL} from '../server/src/vision/modelSource';
import {obtainPinnedModel} from '../server/src/vision/pinnedModel';
import {startMatching} from '../server/src/vision/siglip';
import {fail, readLabelledPhotos} from './labelledPhotos';

// Remakes heads.json from labelled photos, with the default model. Usage: fit-photos.ts FOLDER

const filepath = join(import.meta.dirname, '../server/src/vision/heads.json');

const photos = readLabelledPhotos(process.argv[2]);
for (const feature of FEATURES) {
  const sure = photos.filter(({uncertain}) => !uncertain.includes(feature));
  if (new Set(sure.map(({features}) => features.includes(feature))).size < 2)
    fail(`A fit needs photos with ${feature} and photos without it.`);
}

process.env.ORT_DISABLE_TELEMETRY = '1';
const source = {model: DEFAULT_MODEL, dataDir: process.env.DATA_DIR ?? 'data', hubUrl: HUB_URL};
const match = await startMatching(await obtainPinnedModel(source, defaultPin, console.error), 1);
const examples: Example[] = [];
for (const photo of photos) {
  console.error(`${examples.length + 1} of ${photos.length}: ${photo.file}`);
  examples.push({...photo, views: await match(readFileSync(photo.path), VIEWS)});
}

const json = JSON.stringify({
  sha256: defaultPin.sha256,
  rules: rulesChecksum(),
  otherModels: fitHeads(examples, 0),
  thisModel: fitHeads(examples),
});
writeFileSync(filepath, await format(json, {...(await resolveConfig(filepath)), filepath}));
console.log(`Fitted ${photos.length} photos into ${filepath}`);
