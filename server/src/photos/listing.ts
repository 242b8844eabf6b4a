import {pointsFor} from '@audit/core';
import pLimit from 'p-limit';
import type {Database} from '../db/tables';
import {touchLocations} from '../locations/changes';
import {holdsFiles, type PhotoStore} from './store';

const lookups = pLimit(16);

export interface PhotoGaps {
  /** To be sent, or sent again. */
  missingPhotoIds: string[];
  /** Taken down, and not wanted again. */
  removedPhotoIds: string[];
}

/**
 * The photos of an audit that the server does not hold, as a row and as files. One that cannot be
 * looked for counts as missing. It may wait on a bucket, so call it outside the write lock.
 */
export async function photoGaps(
  {db, photoStore}: {db: Database; photoStore: PhotoStore},
  {id, photoIds}: {id: string; photoIds: string[]},
): Promise<PhotoGaps> {
  if (photoIds.length === 0) return {missingPhotoIds: [], removedPhotoIds: []};
  const rows = await db
    .selectFrom('photos')
    .select(['id', 'storagePath'])
    .where(where => where.and({auditId: id, listed: 1}))
    .execute();
  const held = new Set(
    await lookups.map(
      rows,
      async row => (await holdsFiles(photoStore, row.storagePath).catch(() => false)) && row.id,
    ),
  );
  const absent = photoIds.filter(photoId => !held.has(photoId));
  const takenDown =
    absent.length > 0
      ? await db.selectFrom('removedPhotos').select('id').where('id', 'in', absent).execute()
      : [];
  const removed = new Set(takenDown.map(row => row.id));
  return {
    missingPhotoIds: absent.filter(photoId => !removed.has(photoId)),
    removedPhotoIds: absent.filter(photoId => removed.has(photoId)),
  };
}

/** Marks the author's uploads that the audit lists, which keeps them from expiring. */
export async function listPhotos(
  trx: Database,
  {id, auditorId, photoIds}: {id: string; auditorId: string; photoIds: string[]},
): Promise<{analysed: number}> {
  if (photoIds.length === 0) return {analysed: 0};
  const held = await trx
    .updateTable('photos')
    .set({listed: 1})
    .where(where => where.and({auditId: id, uploaderId: auditorId}))
    .where('id', 'in', photoIds)
    .returning('analysisStatus')
    .execute();
  return {analysed: held.filter(photo => photo.analysisStatus === 'done').length};
}

/**
 * After a listed photo has arrived, gone or been analysed. Points are counted afresh, so no photo
 * can earn twice, and devices are made to read the audit's location again.
 */
export async function listingChanged(
  trx: Database,
  change: number,
  auditId: string,
): Promise<void> {
  const {analysed} = await trx
    .selectFrom('photos')
    .select(({fn}) => fn.countAll<number>().as('analysed'))
    .where(where => where.and({auditId, listed: 1, analysisStatus: 'done'}))
    .executeTakeFirstOrThrow();
  const audits = await trx
    .updateTable('audits')
    .set({points: pointsFor(analysed)})
    .where(where => where.and({id: auditId, status: 'submitted'}))
    .returning('locationId')
    .execute();
  await touchLocations(
    trx,
    change,
    audits.map(audit => audit.locationId),
  );
}
