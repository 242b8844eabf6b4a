import type {LocationPage} from '@audit/core';
import {sql} from 'kysely';
import {z} from 'zod';
import {epochOf} from '../db/epochs';
import type {Database} from '../db/tables';
import {positionSchema, positionText, type Position} from '../http/paging';
import {selectLocations, toLocation} from './read';

const START: Position = {rank: 0, id: '00000000-0000-0000-0000-000000000000'};

/** A position in the order of change, then a dot and that change's epoch, if it has one. */
export const syncTokenSchema = z
  .string()
  .max(100)
  .transform(text => text.split('.'))
  .transform(([position = '', epoch = '']) => ({position, epoch}))
  .pipe(z.object({position: positionSchema, epoch: z.string()}));

/** Lists in the order of change, so a full listing and a catch-up are one query. */
export async function listLocations(
  db: Database,
  limit: number,
  token?: z.infer<typeof syncTokenSchema>,
): Promise<LocationPage> {
  const isOurs = token && token.epoch === (await epochOf(db, token.position.rank));
  const after = isOurs ? token.position : START;
  const fetched = await selectLocations(db)
    .where(sql<boolean>`(change, locations.id) > (${after.rank}, ${after.id})`)
    .orderBy('change')
    .orderBy('locations.id')
    .limit(limit + 1)
    .execute();
  const rows = fetched.slice(0, limit);
  const last = rows.at(-1);
  const epoch = last ? await epochOf(db, last.change) : isOurs && token.epoch;
  const position = positionText(last?.change ?? after.rank, last?.id ?? after.id);
  const syncToken = epoch ? `${position}.${epoch}` : position;
  return {
    items: rows.filter(row => !row.hidden).map(toLocation),
    deletedIds: rows.filter(row => row.hidden).map(row => row.id),
    merged: rows.flatMap(({id, mergedInto}) => (mergedInto ? [{id, intoId: mergedInto}] : [])),
    reset: token && !isOurs ? true : undefined,
    nextCursor: fetched.length > limit ? syncToken : null,
    syncToken,
  };
}
