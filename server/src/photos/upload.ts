import {randomBytes} from 'node:crypto';
import type {Photo, PhotoUpload} from '@audit/core';
import type {Context} from '../context';
import type {Database, PhotoRow} from '../db/tables';
import {write} from '../db/write';
import {digest} from '../digest';
import {Refusal} from '../http/errors';
import {cleanPhoto} from './clean';
import {findPhoto, removeFiles, toPhoto} from './queries';
import {thumbnailPath} from './store';

type Upload = PhotoUpload & Pick<PhotoRow, 'uploaderId' | 'contentHash'>;

async function findRepeat(
  db: Database,
  {id, uploaderId, contentHash}: Upload,
): Promise<PhotoRow | undefined> {
  const row = await findPhoto(db, id);
  if (row && (row.uploaderId !== uploaderId || row.contentHash !== contentHash))
    throw new Refusal('id_conflict');
  return row;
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

/** The files are stored before the row, so a receipt always stands for a photo that can be read. */
export async function uploadPhoto(
  context: Context,
  uploaderId: string,
  fields: PhotoUpload,
  file: Buffer,
): Promise<{created: boolean; photo: Photo}> {
  const upload = {
    ...fields,
    uploaderId,
    contentHash: digest(fields.auditId, fields.questionKey, file),
  };
  const repeat = await findRepeat(context.db, upload);
  if (repeat) return {created: false, photo: toPhoto(repeat)};

  const {full, thumbnail} = await cleanPhoto(file);
  // Each attempt has its own path, so a parallel upload or an expiry can never touch these files.
  const storagePath = `photos/${fields.id.slice(0, 2)}/${fields.id}-${randomBytes(4).toString('hex')}.jpg`;
  await Promise.all([
    context.photoStore.put(storagePath, full),
    context.photoStore.put(thumbnailPath(storagePath), thumbnail),
  ]);

  const row = await write(
    context,
    async trx =>
      (await findRepeat(trx, upload)) ?? insertPhoto(trx, upload, storagePath, context.now()),
  ).catch(async (error: unknown) => {
    // After any other failure the commit may still have happened, so the files stay.
    if (error instanceof Refusal) await removeFiles(context, storagePath);
    throw error;
  });
  const created = row.storagePath === storagePath;
  if (!created) await removeFiles(context, storagePath);
  return {created, photo: toPhoto(row)};
}
