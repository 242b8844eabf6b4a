import {randomBytes} from 'node:crypto';
import type {Photo, PhotoUpload} from '@audit/core';
import type {Context} from '../context';
import type {Database, PhotoRow} from '../db/tables';
import {write} from '../db/write';
import {roomForPhotos} from '../disk';
import type {Actor} from '../http/access';
import {diskFull, Refusal} from '../http/errors';
import type {SpooledFile} from '../http/spool';
import {checkAllowance, spendAllowance} from '../limits/allowance';
import {cleanPhoto} from './clean';
import {contentHashOf} from './contentHash';
import type {CleanPhoto} from './decode';
import {listingChanged} from './listing';
import {findPhoto, toPhoto} from './queries';
import {holdsFiles, removeFiles, thumbnailPath, type PhotoStore} from './store';

type Upload = PhotoUpload & Pick<PhotoRow, 'uploaderId' | 'contentHash'>;

/** A photo may be sent again with or without its spot, as when a draft gains spots meanwhile. */
function isSame(row: PhotoRow, {uploaderId, contentHash, spotId}: Upload): boolean {
  const sameSpot = !row.spotId || !spotId || row.spotId === spotId;
  return row.uploaderId === uploaderId && row.contentHash === contentHash && sameSpot;
}

async function findRepeat(db: Database, upload: Upload): Promise<PhotoRow | undefined> {
  const row = await findPhoto(db, upload.id);
  if (row && !isSame(row, upload)) throw new Refusal('id_conflict');
  if (row) return row;
  const removed = db.selectFrom('removedPhotos').select('id').where('id', '=', upload.id);
  if (await removed.executeTakeFirst()) throw new Refusal('photo_removed');
  return undefined;
}

async function insertPhoto(
  trx: Database,
  upload: Upload,
  storagePath: string,
  uploadedAt: number,
): Promise<PhotoRow> {
  const audit = await trx
    .selectFrom('audits')
    .select(['auditorId', 'photoIds'])
    .where('id', '=', upload.auditId)
    .executeTakeFirst();
  if (audit && audit.auditorId !== upload.uploaderId) throw new Refusal('forbidden');
  const listed = audit && (JSON.parse(audit.photoIds) as string[]).includes(upload.id) ? 1 : 0;
  return trx
    .insertInto('photos')
    .values({
      ...upload,
      storagePath,
      uploadedAt,
      listed,
      analysisStatus: 'pending',
      detections: '[]',
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

function movePhoto(trx: Database, id: string, storagePath: string): Promise<PhotoRow> {
  return trx
    .updateTable('photos')
    .set({storagePath})
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Each attempt has its own path, so a parallel upload or an expiry can never touch these files. */
async function storeFiles(
  store: PhotoStore,
  id: string,
  {full, thumbnail}: CleanPhoto,
): Promise<string> {
  const storagePath = `photos/${id.slice(0, 2)}/${id}-${randomBytes(4).toString('hex')}.jpg`;
  const puts = [store.put(storagePath, full), store.put(thumbnailPath(storagePath), thumbnail)];
  try {
    await Promise.all(puts);
    return storagePath;
  } catch (error) {
    await Promise.allSettled(puts);
    await removeFiles(store, storagePath).catch(() => undefined);
    throw error;
  }
}

/**
 * The files are stored before the row, so a receipt always stands for a photo that can be read.
 * A repeat of a photo whose files are lost stores them afresh.
 */
export async function uploadPhoto(
  context: Context,
  actor: Actor,
  fields: PhotoUpload,
  file: Buffer | SpooledFile,
): Promise<{created: boolean; photo: Photo}> {
  const {db, photoStore, now} = context;
  const upload = {
    ...fields,
    uploaderId: actor.id,
    contentHash: await contentHashOf(fields, file),
  };
  const repeat = await findRepeat(db, upload);
  if (repeat && (await holdsFiles(photoStore, repeat.storagePath)))
    return {created: false, photo: toPhoto(repeat)};

  const amounts = {bytes: file.length};
  if (!repeat) await checkAllowance(db, now(), actor.id, amounts);
  if (!(await roomForPhotos(context.settings))) throw diskFull();
  const storagePath = await storeFiles(photoStore, fields.id, await cleanPhoto(file));
  const {row, earlier} = await write(context, async (trx, change) => {
    const earlier = await findRepeat(trx, upload);
    // A parallel upload has stored or repaired it meanwhile.
    if (earlier && earlier.storagePath !== repeat?.storagePath) return {row: earlier, earlier};
    if (!earlier) await spendAllowance(trx, now(), actor.id, amounts);
    const row = earlier
      ? await movePhoto(trx, upload.id, storagePath)
      : await insertPhoto(trx, upload, storagePath, now());
    if (row.listed) await listingChanged(trx, change, row.auditId);
    return {row, earlier};
  }).catch(async (error: unknown) => {
    // After any other failure the commit may still have happened, so the files stay.
    if (error instanceof Refusal) await removeFiles(photoStore, storagePath);
    throw error;
  });
  if (earlier) {
    const unused = row.storagePath === storagePath ? earlier.storagePath : storagePath;
    await removeFiles(photoStore, unused);
  }
  return {created: !earlier, photo: toPhoto(row)};
}
