import {idSchema, type Page} from '@audit/core';
import {z} from 'zod';

export function limitSchema(usual: number, most: number): z.ZodDefault<z.ZodCoercedNumber> {
  return z.coerce.number().int().min(1).max(most).default(usual);
}

/** A place in a list that is ordered by a number and then by id, written `NUMBER_ID`. */
export const positionSchema = z
  .string()
  .regex(/^-?\d{1,15}_/, 'Send back the value that an earlier page gave')
  .transform(text => ({rank: parseInt(text, 10), id: text.slice(text.indexOf('_') + 1)}))
  .pipe(z.object({rank: z.number(), id: idSchema}));
export type Position = z.infer<typeof positionSchema>;

export function positionText(rank: number, id: string): string {
  return `${rank}_${id}`;
}

export const pageQuery = z.object({
  cursor: positionSchema.optional(),
  limit: limitSchema(100, 200),
});
export type PageQuery = z.infer<typeof pageQuery>;

/** Queries fetch one row more than `limit`; that row only tells that another page follows. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => string,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(row => toItem(row)),
    nextCursor: last ? cursorOf(last) : null,
  };
}
