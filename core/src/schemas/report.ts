import {z} from 'zod';
import {locationTypeSchema, timeSchema} from './fields';

/** Typesetting takes memory in proportion to the rows, so a longer report is CSV only. */
export const PDF_ROW_LIMIT = 2000;

export const REPORT_FORMATS = ['csv', 'pdf'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

/** `?type=&from=` is what a form sends for "any". */
function optional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema> | undefined> {
  return z
    .preprocess(
      value => (typeof value === 'string' ? value.trim() || undefined : value),
      schema.optional(),
    )
    .optional();
}

const boundSchema = z.union([z.iso.date(), timeSchema], {
  error: 'Use a date such as 2027-01-31, or an ISO 8601 time with its zone',
});

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
    return true;
  } catch {
    return false;
  }
}

/** `from` and `to` select on the latest audit, and both are included. A date is a whole day in `timeZone`. */
export const reportFilterSchema = z.object({
  type: optional(locationTypeSchema),
  from: optional(boundSchema),
  to: optional(boundSchema),
  timeZone: optional(z.string().refine(isTimeZone, 'Use a time zone such as Asia/Kolkata')),
});
export type ReportFilter = z.infer<typeof reportFilterSchema>;

export const reportRequestSchema = reportFilterSchema.extend({
  format: optional(z.enum(REPORT_FORMATS)),
});

export const reportCountSchema = z.object({count: z.int()});
