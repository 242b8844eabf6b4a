import type {HoldingsQuestion} from '@audit/core';
import pLimit from 'p-limit';
import type {Context} from '../context';
import type {Database} from '../db/tables';
import {holdsFiles} from '../photos/store';

const lookups = pLimit(16);

/** A location, audit or photo as the server has it. */
export interface Entry {
  id: string;
  state: 'held' | 'unanalysed' | 'missing' | 'withdrawn';
  /** When it arrived, and for a photo when its audit did. Empty if it is not this account's. */
  times: number[];
  /** The photos that an audit of this account lists. */
  photoIds?: string[];
}

interface Scope extends Pick<HoldingsQuestion, 'locationIds' | 'auditIds'> {
  userId: string;
  since: number;
}

async function locationsIn(db: Database, {userId, since, locationIds}: Scope): Promise<Entry[]> {
  const rows = await db
    .selectFrom('locations')
    .select(['id', 'createdBy', 'createdAt', 'hidden', 'mergedInto'])
    .where(where => {
      const recent = where('createdBy', '=', userId).and('createdAt', '>=', since);
      return locationIds.length > 0 ? where.or([recent, where('id', 'in', locationIds)]) : recent;
    })
    .execute();
  return rows.map(({id, createdBy, createdAt, hidden, mergedInto}) => ({
    id,
    state: hidden && !mergedInto ? 'withdrawn' : 'held',
    times: createdBy === userId ? [createdAt] : [],
  }));
}

async function auditsIn({db, photoStore}: Context, scope: Scope): Promise<Entry[]> {
  const {userId, since, auditIds} = scope;
  const audits = db.selectFrom('audits').where(where => {
    const recent = where('auditorId', '=', userId).and('receivedAt', '>=', since);
    return auditIds.length > 0 ? where.or([recent, where('audits.id', 'in', auditIds)]) : recent;
  });
  const own = audits.where('auditorId', '=', userId);
  const rows = await audits
    .select(['id', 'auditorId', 'status', 'receivedAt', 'photoIds'])
    .execute();
  const photos = await own
    .innerJoin('photos', 'photos.auditId', 'audits.id')
    .select(['photos.id', 'storagePath', 'analysisStatus', 'uploadedAt', 'receivedAt'])
    .where('listed', '=', 1)
    .execute();
  const removed = await own
    .innerJoin('removedPhotos', 'removedPhotos.auditId', 'audits.id')
    .select(['removedPhotos.id', 'receivedAt'])
    .execute();

  return [
    ...rows.map(({id, auditorId, status, receivedAt, photoIds}): Entry => {
      if (auditorId !== userId) return {id, state: 'held', times: []};
      const state = status === 'void' ? 'withdrawn' : 'held';
      return {id, state, times: [receivedAt], photoIds: JSON.parse(photoIds) as string[]};
    }),
    ...(await lookups.map(photos, async (photo): Promise<Entry> => {
      const stored = photo.analysisStatus === 'done' ? 'held' : 'unanalysed';
      const state = (await holdsFiles(photoStore, photo.storagePath)) ? stored : 'missing';
      return {id: photo.id, state, times: [photo.receivedAt, photo.uploadedAt]};
    })),
    ...removed.map(({id, receivedAt}): Entry => ({id, state: 'withdrawn', times: [receivedAt]})),
  ];
}

/** What an account has added since a time, and whatever else is named. Photos are looked for as files. */
export async function inventory(context: Context, scope: Scope): Promise<Entry[]> {
  return [...(await locationsIn(context.db, scope)), ...(await auditsIn(context, scope))];
}
