import type {Detection, Photo} from '@audit/core';
import type {Context} from '../context';
import type {Database, PhotoRow} from '../db/tables';
import {write} from '../db/write';
import type {Actor} from '../http/access';
import {found, Refusal} from '../http/errors';
import {DAY} from '../time';
import {recountPoints} from './listing';
import {filesOf} from './store';

const UNLISTED_LIFETIME = 30 * DAY;

export function findPhoto(db: Database, id: string): Promise<PhotoRow | undefined> {
  return db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();
}

export function toPhoto({
  id,
  auditId,
  questionKey,
  storagePath,
  analysisStatus,
  detections,
  listed,
}: PhotoRow): Photo {
  return {
    id,
    auditId,
    questionKey,
    storagePath,
    analysisStatus,
    detections: JSON.parse(detections) as Detection[],
    listed: listed === 1,
  };
}

export async function removeFiles({photoStore}: Context, storagePath: string): Promise<void> {
  await Promise.all(filesOf(storagePath).map(path => photoStore.remove(path)));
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
  if (hidden || (status === 'void' && actor.role !== 'admin')) throw new Refusal('not_found');
  return photo;
}

async function detect(
  {db, analyser, photoStore}: Context,
  {id, storagePath}: PhotoRow,
): Promise<Detection[]> {
  if (analyser.state() !== 'ready') throw new Refusal('analysis_unavailable');
  const jpeg = await photoStore.get(storagePath);
  try {
    return await analyser.analyse(jpeg);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      await db
        .updateTable('photos')
        .set({analysisStatus: 'failed'})
        .where('id', '=', id)
        .where('analysisStatus', '=', 'pending')
        .execute();
    }
    throw error;
  }
}

/** The first result is kept, and is the answer to every later call. */
export async function analysePhoto(
  context: Context,
  actor: Actor,
  id: string,
): Promise<Detection[]> {
  const photo = await visiblePhoto(context.db, actor, id);
  if (photo.uploaderId !== actor.id && actor.role !== 'admin') throw new Refusal('forbidden');
  if (photo.analysisStatus === 'done') return toPhoto(photo).detections;

  const detections = JSON.stringify(await detect(context, photo));
  return write(context, async trx => {
    await trx
      .updateTable('photos')
      .set({analysisStatus: 'done', detections})
      .where('id', '=', id)
      .where('analysisStatus', '!=', 'done')
      .execute();
    await recountPoints(trx, photo.auditId);
    return toPhoto(found(await findPhoto(trx, id))).detections;
  });
}

/** A device keeps its copy until an audit's receipt confirms it, and sends an expired photo again. */
export async function expirePhotos(context: Context): Promise<void> {
  const expired = await write(context, trx =>
    trx
      .deleteFrom('photos')
      .where('listed', '=', 0)
      .where(where =>
        where('uploadedAt', '<', context.now() - UNLISTED_LIFETIME).or('uploaderId', 'is', null),
      )
      .returning('storagePath')
      .execute(),
  );
  for (const {storagePath} of expired) await removeFiles(context, storagePath);
}
