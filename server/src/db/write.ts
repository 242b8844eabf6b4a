import {sql} from 'kysely';
import {noteWrite} from './epochs';
import type {Database} from './tables';

export interface Writer {
  db: Database;
  now: () => number;
}

/**
 * Runs `work` as the only writer of audits, locations and photos, across all processes, and gives
 * it a change number. The lock is held until commit, so numbers become visible in order and a
 * client that asks for "everything after N" can miss nothing. Numbers also keep up with the clock,
 * so they stay above any that a client saw before the database was restored from a backup.
 */
export function write<Result>(
  {db, now}: Writer,
  work: (trx: Database, change: number) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async trx => {
    const time = Math.floor(now());
    const numbers = await trx
      .updateTable('installation')
      .set({
        previousChange: sql.ref('lastChange'),
        lastChange: sql`case when "lastChange" < ${time} then ${time} else "lastChange" + 1 end`,
      })
      .returning(['previousChange', 'lastChange'])
      .executeTakeFirstOrThrow();
    await noteWrite(db, trx, numbers);
    return work(trx, numbers.lastChange);
  });
}

/** Runs several reads that all see the database as it was at one moment. */
export function snapshot<Result>(
  db: Database,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(work);
}
