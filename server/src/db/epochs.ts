import {randomBytes} from 'node:crypto';
import type {Database} from './tables';

// A restore forks history: the same change numbers come to mean other writes. An epoch is a run of
// writes that one process made back to back, under a random id. So the first write after a restore
// always starts a new one, whether or not anything was restarted, and a number with its epoch
// names one history.

const written = new WeakMap<Database, {lastChange: number; epochs: number}>();

/** While this stays the same, no write of this process has met a restore, so its caches are right. */
export function epochsBegun(db: Database): number {
  return written.get(db)?.epochs ?? 0;
}

export function newEpochId(): string {
  return randomBytes(6).toString('hex');
}

/** Called under the write lock. */
export async function noteWrite(
  db: Database,
  trx: Database,
  {previousChange, lastChange}: {previousChange: number; lastChange: number},
): Promise<void> {
  const follows = written.get(db)?.lastChange === previousChange;
  written.set(db, {lastChange, epochs: epochsBegun(db) + (follows ? 0 : 1)});
  if (!follows)
    await trx.insertInto('epochs').values({after: previousChange, id: newEpochId()}).execute();
}

/** Empty for a change from before epochs were kept, and undefined for one that is yet to be made. */
export async function epochOf(db: Database, change: number): Promise<string | undefined> {
  const {lastChange, id} = await db
    .selectFrom('installation')
    .select(({selectFrom}) => [
      'lastChange',
      selectFrom('epochs')
        .select('epochs.id')
        .where('after', '<', change)
        .orderBy('after', 'desc')
        .limit(1)
        .as('id'),
    ])
    .executeTakeFirstOrThrow();
  return change > lastChange ? undefined : (id ?? '');
}
