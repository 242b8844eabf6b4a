import {pointsFor} from '@audit/core';
import type {Database} from '../db/tables';

export interface ListedPhotos {
  missingIds: string[];
  analysed: number;
}

/** Marks the author's uploads that the audit lists, which keeps them from expiring. */
export async function listPhotos(
  trx: Database,
  {id, auditorId, photoIds}: {id: string; auditorId: string; photoIds: string[]},
): Promise<ListedPhotos> {
  if (photoIds.length === 0) return {missingIds: [], analysed: 0};
  const held = await trx
    .updateTable('photos')
    .set({listed: 1})
    .where(where => where.and({auditId: id, uploaderId: auditorId}))
    .where('id', 'in', photoIds)
    .returning(['id', 'analysisStatus'])
    .execute();
  const heldIds = new Set(held.map(photo => photo.id));
  return {
    missingIds: photoIds.filter(photoId => !heldIds.has(photoId)),
    analysed: held.filter(photo => photo.analysisStatus === 'done').length,
  };
}

/** Counts afresh, so a photo can never earn its points twice. */
export async function recountPoints(trx: Database, auditId: string): Promise<void> {
  const {analysed} = await trx
    .selectFrom('photos')
    .select(({fn}) => fn.countAll<number>().as('analysed'))
    .where(where => where.and({auditId, listed: 1, analysisStatus: 'done'}))
    .executeTakeFirstOrThrow();
  await trx
    .updateTable('audits')
    .set({points: pointsFor(analysed)})
    .where(where => where.and({id: auditId, status: 'submitted'}))
    .execute();
}
