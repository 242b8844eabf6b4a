import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {FEATURES} from '@audit/core';
import {parse} from 'csv-parse/sync';
import {z} from 'zod';

const labelsSchema = z
  .string()
  .default('')
  .transform((cell): string[] => cell.toLowerCase().match(/[^;,\s]+/g) ?? [])
  .pipe(z.array(z.enum(FEATURES)));
const rowSchema = z.object({file: z.string(), features: labelsSchema, uncertain: labelsSchema});

export type LabelledPhoto = z.infer<typeof rowSchema> & {path: string};

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

export function readLabelledPhotos(folder: string | undefined): LabelledPhoto[] {
  if (!folder) fail('Name a folder of photos that has an index.csv: file,features,uncertain');
  const index = z.array(rowSchema).safeParse(
    parse(readFileSync(join(folder, 'index.csv')), {
      columns: true,
      bom: true,
      skip_empty_lines: true,
    }),
  );
  const rows = index.data ?? fail(`index.csv:\n${z.prettifyError(index.error)}`);
  return rows.map(row => ({...row, path: join(folder, row.file)}));
}
