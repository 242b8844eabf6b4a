import {idSchema, optionalParameter, type Page} from '@audit/core';
import {sql, type SelectQueryBuilder} from 'kysely';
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
  cursor: optionalParameter(positionSchema),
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

/** A page of `query`, ordered by one of its number columns and then by id. */
export async function pageBy<
  Db,
  Table extends keyof Db,
  Column extends string,
  Row extends Record<Column, number> & {id: string},
  Item,
>(
  query: SelectQueryBuilder<Db, Table, Row>,
  [column, direction]: [Column, 'asc' | 'desc'],
  {cursor, limit}: PageQuery,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest = cursor
    ? query.where(sql<boolean>`(${sql.ref(column)}, id) ${beyond} (${cursor.rank}, ${cursor.id})`)
    : query;
  const rows = await rest
    .orderBy(sql.ref(column), direction)
    .orderBy(sql.ref('id'), direction)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, row => positionText(row[column], row.id), toItem);
}
