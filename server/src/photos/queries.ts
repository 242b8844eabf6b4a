import type {Detection, Photo} from '@audit/core';
import type {Database, PhotoRow} from '../db/tables';
import type {Actor} from '../http/access';
import {found, Refusal} from '../http/errors';

export function findPhoto(db: Database, id: string): Promise<PhotoRow | undefined> {
  return db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();
}

export function toPhoto({
  id,
  auditId,
  questionKey,
  spotId,
  storagePath,
  analysisStatus,
  detections,
  listed,
}: PhotoRow): Photo {
  return {
    id,
    auditId,
    questionKey,
    spotId: spotId ?? undefined,
    storagePath,
    analysisStatus,
    detections: JSON.parse(detections) as Detection[],
    listed: listed === 1,
  };
}

/** A draft's photo is its uploader's alone; a listed one is seen by whoever may read the audit. */
export async function visiblePhoto(db: Database, actor: Actor, id: string): Promise<PhotoRow> {
  const photo = found(await findPhoto(db, id));
  if (photo.uploaderId === actor.id) return photo;
  if (!photo.listed) throw new Refusal('not_found');
  const {status, hidden} = await db
    .selectFrom('audits')
    .innerJoin('locations', 'locations.id', 'audits.locationId')
    .select(['status', 'hidden'])
    .where('audits.id', '=', photo.auditId)
    .executeTakeFirstOrThrow();
  if ((hidden || status === 'void') && actor.role !== 'admin') throw new Refusal('not_found');
  return photo;
}
