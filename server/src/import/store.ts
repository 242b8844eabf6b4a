import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import type {ImportResult} from '@audit/core';
import type {Database} from '../db/tables';
import {write, type Writer} from '../db/write';
import {insertLocations} from '../locations/create';
import {recordAction} from '../people/actions';
import {pagesOf} from '../db/pagesOf';
import {KnownPlaces} from './KnownPlaces';
import type {List} from './list';

/** Other requests get their turn after so many rows. */
const AT_ONCE = 2000;

type Sorted = (List['places'][number] & {isNew: boolean})[];

/** A location that was merged away is still known, so that the list does not bring its double back. */
async function knownPlaces(db: Database): Promise<KnownPlaces> {
  const query = db
    .selectFrom('locations')
    .select(['id', 'name', 'lat', 'lng'])
    .where(where => where('hidden', '!=', 1).or('mergedInto', 'is not', null))
    .orderBy('id')
    .limit(AT_ONCE);
  const known = new KnownPlaces();
  for await (const page of pagesOf(after =>
    (after ? query.where('id', '>', after) : query).execute(),
  ))
    for (const place of page) known.add(place);
  return known;
}

async function sortOut(db: Database, {places}: List): Promise<Sorted> {
  const known = await knownPlaces(db);
  const sorted: Sorted = [];
  for (const entry of places) {
    const isNew = !known.has(entry.place);
    if (isNew) known.add(entry.place);
    if (sorted.push({...entry, isNew}) % AT_ONCE === 0) await setImmediate();
  }
  return sorted;
}

function resultOf(sorted: Sorted, {problems}: List): ImportResult {
  const created = sorted.filter(({isNew}) => isNew).length;
  return {created, existing: sorted.length - created, problems};
}

export async function previewList(db: Database, list: List): Promise<ImportResult> {
  const sorted = await sortOut(db, list);
  const rows = sorted.map(({row, place, isNew}) => ({row, name: place.name, isNew}));
  return {...resultOf(sorted, list), rows};
}

/** One transaction: all the good rows, or none. Two imports at once take turns, and the second adds nothing. */
export function importList(writer: Writer, actor: {id: string}, list: List): Promise<ImportResult> {
  return write(writer, async (trx, change) => {
    const sorted = await sortOut(trx, list);
    const fresh = sorted
      .filter(({isNew}) => isNew)
      .map(({place}) => ({...place, id: randomUUID()}));
    const at = writer.now();
    for (let first = 0; first < fresh.length; first += AT_ONCE) {
      const origin = {createdBy: actor.id, createdAt: at};
      await insertLocations(trx, change, origin, fresh.slice(first, first + AT_ONCE));
      await setImmediate();
    }
    if (fresh.length > 0)
      await recordAction(trx, {
        actor,
        at,
        action: 'import_locations',
        subject: String(fresh.length),
      });
    return resultOf(sorted, list);
  });
}
