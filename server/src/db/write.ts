import {sql} from 'kysely';
import type {Context} from '../context';
import type {Database} from './tables';

/**
 * Runs `work` as the only writer of audits, locations and photos, across all processes, and gives
 * it a change number. The lock is held until commit, so numbers become visible in order and a
 * client that asks for "everything after N" can miss nothing. Numbers also keep up with the clock,
 * so they stay above any that a client saw before the database was restored from a backup.
 */
export function write<Result>(
  {db, now}: Pick<Context, 'db' | 'now'>,
  work: (trx: Database, change: number) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async trx => {
    const time = Math.floor(now());
    const {lastChange} = await trx
      .updateTable('installation')
      .set({
        lastChange: sql`case when "lastChange" < ${time} then ${time} else "lastChange" + 1 end`,
      })
      .returning('lastChange')
      .executeTakeFirstOrThrow();
    return work(trx, lastChange);
  });
}
