import {z} from 'zod';
import {LIMITS} from '../limits';
import {localizedSchema, locationTypeSchema, optionalParameter, timeSchema} from './fields';

/** Typesetting takes memory in proportion to the rows, so a longer report is CSV only. */
export const PDF_ROW_LIMIT = 2000;

export const REPORT_FORMATS = ['csv', 'pdf', 'geojson'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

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
  type: optionalParameter(locationTypeSchema),
  from: optionalParameter(boundSchema),
  to: optionalParameter(boundSchema),
  timeZone: optionalParameter(
    z.string().refine(isTimeZone, 'Use a time zone such as Asia/Kolkata'),
  ),
});
export type ReportFilter = z.infer<typeof reportFilterSchema>;

export const reportRequestSchema = reportFilterSchema.extend({
  format: optionalParameter(z.enum(REPORT_FORMATS)),
});

export const reportCountSchema = z.object({count: z.int()});

export const reportOverviewSchema = reportCountSchema.extend({
  audited: z.int(),
  /** The commonest critical barriers that stand, and how many locations have each. */
  barriers: z.array(
    z.object({
      questionKey: z.string(),
      words: localizedSchema(LIMITS.sentence),
      locations: z.int(),
    }),
  ),
});
export type ReportOverview = z.infer<typeof reportOverviewSchema>;
