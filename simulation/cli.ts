import {parseArgs} from 'node:util';
import {z} from 'zod';
import {Violation} from './Ledger';
import {simulate} from './simulate';

const optionsSchema = z.object({
  seed: z.coerce.number().int().min(0).default(1),
  runs: z.coerce.number().int().min(1).default(100),
  seeds: z
    .string()
    .regex(/^\d+-\d+$/)
    .transform(range => range.split('-').map(Number))
    .refine(([first, last]) => first <= last)
    .optional(),
});

const {values} = parseArgs({
  options: {seed: {type: 'string'}, runs: {type: 'string'}, seeds: {type: 'string'}},
  strict: false,
});
const options = optionsSchema.strict().safeParse(values);
if (!options.success) {
  console.error(
    'Usage: npm run simulate -- [--seed N] [--runs K] | --seeds FIRST-LAST, with whole numbers',
  );
  process.exit(2);
}

const {data} = options;
const [seed, last] = data.seeds ?? [data.seed, data.seed + data.runs - 1];
const runs = last - seed + 1;
// Thousands of requests are made to fail, and their stacks are costly. A single run keeps them.
if (runs > 1) Error.stackTraceLimit = 0;
const {tally, failure} = await simulate(seed, runs);
if (failure) {
  const {error} = failure;
  console.error(`Seed ${failure.seed} failed:`, error instanceof Violation ? error.message : error);
  console.error(`Run it alone with: npm run simulate -- --seed ${failure.seed} --runs 1`);
  process.exitCode = 1;
} else {
  console.log(`${runs} schedules from seed ${seed}: no violation`);
  for (const [name, count] of Object.entries(tally).sort()) console.log(`  ${name}: ${count}`);
}
