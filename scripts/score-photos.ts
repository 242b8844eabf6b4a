import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {FEATURES} from '@audit/core';
import {parse} from 'csv-parse/sync';
import {z} from 'zod';
import {median} from '../bench/figure';
import {startAnalyser} from '../server/src/vision';
import {outcomeOf, tally, type Verdict} from '../server/src/vision/tally';

const labelsSchema = z
  .string()
  .default('')
  .transform((cell): string[] => cell.toLowerCase().match(/[^;,\s]+/g) ?? [])
  .pipe(z.array(z.enum(FEATURES)));
const indexSchema = z.array(
  z.object({file: z.string(), features: labelsSchema, uncertain: labelsSchema}),
);

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

const folder =
  process.argv[2] ?? fail('Name a folder of photos that has an index.csv: file,features,uncertain');
const index = indexSchema.safeParse(
  parse(readFileSync(join(folder, 'index.csv')), {
    columns: true,
    bom: true,
    skip_empty_lines: true,
  }),
);
const photos = index.data ?? fail(`index.csv:\n${z.prettifyError(index.error)}`);

const analyser = startAnalyser({
  model: process.env.VISION_MODEL,
  dataDir: process.env.DATA_DIR ?? 'data',
  log: console.error,
});
await analyser.settled;
if (analyser.state() !== 'ready') fail('There is no model to score.');

const verdicts: Verdict[] = [];
const times: number[] = [];
for (const {file, ...labels} of photos) {
  const image = readFileSync(join(folder, file));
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
