import type {Database} from '../db/tables';

// Devices keep a location's record until its change number rises. Call these under the write lock.

export async function touchLocations(trx: Database, change: number, ids: string[]): Promise<void> {
  if (ids.length > 0)
    await trx.updateTable('locations').set({change}).where('id', 'in', ids).execute();
}

/** Every location that the account added or audited. */
export async function touchLocationsOf(
  trx: Database,
  change: number,
  userId: string,
): Promise<void> {
  const audited = trx.selectFrom('audits').select('locationId').where('auditorId', '=', userId);
  await trx.updateTable('locations').set({change}).where('id', 'in', audited).execute();
  await trx.updateTable('locations').set({change}).where('createdBy', '=', userId).execute();
}
