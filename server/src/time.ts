export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The database holds milliseconds since 1970; the wire carries ISO 8601. */
export function iso(time: number): string {
  return new Date(time).toISOString();
}
