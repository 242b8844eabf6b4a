import type {Detection} from '@audit/core';
import type {Context} from '../context';
import type {PhotoRow} from '../db/tables';
import {write} from '../db/write';
import type {Actor} from '../http/access';
import {found, Refusal} from '../http/errors';
import {listingChanged} from './listing';
import {findPhoto, toPhoto, visiblePhoto} from './queries';

/** A failure of the model is a refusal, since a device takes any 5xx to mean "not now". */
async function detect(
  {db, analyser, photoStore}: Context,
  {id, storagePath}: PhotoRow,
): Promise<Detection[]> {
  if (analyser.state() !== 'ready') throw new Refusal('analysis_unavailable');
  const jpeg = found(await photoStore.get(storagePath));
  try {
    return await analyser.analyse(jpeg);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    await db
      .updateTable('photos')
      .set({analysisStatus: 'failed'})
      .where('id', '=', id)
      .where('analysisStatus', '=', 'pending')
      .execute();
    throw new Refusal('analysis_failed', {fault: error});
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
  return write(context, async (trx, change) => {
    await trx
      .updateTable('photos')
      .set({analysisStatus: 'done', detections})
      .where('id', '=', id)
      .where('analysisStatus', '!=', 'done')
      .execute();
    const analysed = found(await findPhoto(trx, id));
    if (analysed.listed) await listingChanged(trx, change, analysed.auditId);
    return toPhoto(analysed).detections;
  });
}
