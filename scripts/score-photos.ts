import {readFileSync} from 'node:fs';
import {FEATURES} from '@audit/core';
import {median} from '../bench/figure';
import {startAnalyser} from '../server/src/vision';
import {outcomeOf, tally, type Verdict} from '../server/src/vision/tally';
import {fail, readLabelledPhotos} from './labelledPhotos';

const photos = readLabelledPhotos(process.argv[2]);

const analyser = startAnalyser({
  model: process.env.VISION_MODEL,
  dataDir: process.env.DATA_DIR ?? 'data',
  log: console.error,
});
await analyser.settled;
if (analyser.state() !== 'ready') fail('There is no model to score.');

const verdicts: Verdict[] = [];
const times: number[] = [];
for (const {file, path, ...labels} of photos) {
  const image = readFileSync(path);
  const start = performance.now();
  const verdict = {...labels, detections: await analyser.analyse(image)};
  times.push(performance.now() - start);
  verdicts.push(verdict);
  for (const feature of FEATURES) {
    const outcome = outcomeOf(verdict, feature);
    const confidence = verdict.detections.find(one => one.feature === feature)?.confidence;
    if (outcome) console.log(`${file}: ${outcome} ${feature} ${confidence ?? ''}`);
  }
}
await analyser.close();

const all = tally(verdicts);
console.table({
  ...Object.fromEntries(FEATURES.map(feature => [feature, tally(verdicts, [feature])])),
  all,
});
const share = (others: number): string => (all.found / (all.found + others)).toFixed(2);
console.log(
  `${photos.length} photos: precision ${share(all.wrong)}, recall ${share(all.missed)}, ${Math.round(median(times))} ms a photo`,
);
