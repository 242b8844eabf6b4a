import {z} from 'zod';

export const LIST_LIMITS = {rows: 50_000, bytes: 50 * 2 ** 20} as const;

export const LIST_FIELDS = ['name', 'type', 'address', 'lat', 'lng'] as const;
export type ListField = (typeof LIST_FIELDS)[number];

/** From a field to a heading. A field that is absent is guessed, and an empty one has no column. */
export const listColumnsSchema = z.partialRecord(
  z.enum(LIST_FIELDS),
  z.string().max(500).nullable(),
);
export type ListColumns = z.infer<typeof listColumnsSchema>;

/** A file's headings, each with its first value, and the columns that they suggest. */
export const listOutlineSchema = z.object({
  headings: z.array(z.object({heading: z.string(), sample: z.string()})),
  columns: listColumnsSchema,
});
export type ListOutline = z.infer<typeof listOutlineSchema>;

/** Why a whole file is refused. It is the `path` of the refusal's one detail. */
export const LIST_FAULTS = {
  encoding: 'The file is not UTF-8 text or an xlsx workbook. Save it as "CSV UTF-8" or as xlsx.',
  damaged: 'The workbook cannot be opened. Save it again as xlsx, with no password.',
  quotes: 'A quotation mark is never closed. The row is:',
  empty: 'The file has no rows under a row of headings.',
  sheets: 'Several sheets hold a list. Save each in a file of its own:',
  columns: 'A column is missing:',
  rows: `The list has more than ${LIST_LIMITS.rows} rows. Split it.`,
  size: 'The workbook is too large to open. Remove the other columns, or save it as CSV.',
} as const;
export type ListFault = keyof typeof LIST_FAULTS;

/** Why one row is left out. */
export const ROW_FAULTS = {
  extra_cells: 'The row has more cells than there are headings. A value with a comma needs quotes.',
  no_name: 'The name is missing.',
  long_name: 'The name is longer than 200 characters.',
  long_address: 'The address is longer than 500 characters.',
  no_type: 'The type is missing. Choose one for rows that have none.',
  unknown_type: 'The type is not one that is known.',
  no_position: 'The latitude or longitude is missing.',
  bad_lat: 'The latitude is not a number of degrees from -90 to 90.',
  bad_lng: 'The longitude is not a number of degrees from -180 to 180.',
  swapped: 'The latitude and longitude look swapped.',
} as const;
export type RowFault = keyof typeof ROW_FAULTS;

const rowSchema = z.object({row: z.int(), name: z.string()});

/** A row's number is the one that a spreadsheet shows. */
export const importResultSchema = z.object({
  created: z.int(),
  existing: z.int(),
  problems: z.array(
    rowSchema.extend({message: z.string(), code: z.string(), value: z.string().optional()}),
  ),
  /** Only in a dry run: the good rows. */
  rows: z.array(rowSchema.extend({isNew: z.boolean()})).optional(),
});
export type ImportResult = z.infer<typeof importResultSchema>;
