import type {LocationReceipt, NewLocation} from '@audit/core';
import {clamp} from '../audits/clock';
import type {Database} from '../db/tables';
import {write, type Writer} from '../db/write';
import {digest} from '../digest';
import {found, Refusal} from '../http/errors';
import {spendAllowance} from '../limits/allowance';
import {findKept, toLocation} from './read';

const ROWS_AT_ONCE = 500;

/** Stored hashes must match for ever, so the fields and their order are fixed here. */
export function creationHashOf({name, type, address, lat, lng}: NewLocation): string {
  return digest(JSON.stringify([name, type, address, lat, lng]));
}

/** Adds locations whose ids are new, under the write lock. */
export async function insertLocations(
  trx: Database,
  change: number,
  origin: {createdBy: string; createdAt: number},
  locations: readonly NewLocation[],
): Promise<void> {
  const fresh = {
    hidden: 0,
    revision: 1,
    auditCount: 0,
    latestPartial: 0,
    standingIds: '[]',
  } as const;
  for (let first = 0; first < locations.length; first += ROWS_AT_ONCE) {
    const rows = locations.slice(first, first + ROWS_AT_ONCE).map(location => {
      const {id, name, type, address, lat, lng} = location;
      const creationHash = creationHashOf(location);
      return {id, name, type, address, lat, lng, creationHash, change, ...origin, ...fresh};
    });
    await trx.insertInto('locations').values(rows).execute();
  }
}

async function possibleTime(
  db: Database,
  userId: string,
  time: number,
  now: number,
): Promise<number> {
  const {createdAt} = await db
    .selectFrom('users')
    .select('createdAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return clamp(time, createdAt, now);
}

/** `correctedTime` is when the location was added before the server was restored from a backup. */
export function createLocation(
  writer: Writer,
  createdBy: string,
  input: NewLocation,
  correctedTime?: number,
): Promise<{created: boolean; receipt: LocationReceipt}> {
  const {id} = input;
  return write(writer, async (trx, change) => {
    const earlier = await trx
      .selectFrom('locations')
      .select(['createdBy', 'creationHash', 'mergedInto'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!earlier) {
      const now = writer.now();
      await spendAllowance(trx, now, createdBy, {locations: 1});
      const createdAt =
        correctedTime === undefined ? now : await possibleTime(trx, createdBy, correctedTime, now);
      await insertLocations(trx, change, {createdBy, createdAt}, [input]);
    } else if (earlier.createdBy !== createdBy || earlier.creationHash !== creationHashOf(input)) {
      throw new Refusal('id_conflict');
    }
    const kept = found(await findKept(trx, id));
    const mergedInto = earlier?.mergedInto ?? undefined;
    const deleted = kept.hidden ? true : undefined;
    return {created: !earlier, receipt: {...toLocation(kept), id, mergedInto, deleted}};
  });
}
