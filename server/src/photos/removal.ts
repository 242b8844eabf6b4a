import type {Context} from '../context';
import type {Database, PhotoRow} from '../db/tables';
import {write} from '../db/write';
import type {Actor} from '../http/access';
import {Refusal} from '../http/errors';
import {recordAction} from '../people/actions';
import {DAY} from '../time';
import {listingChanged} from './listing';
import {findPhoto, visiblePhoto} from './queries';
import {removeFiles} from './store';

const UNLISTED_LIFETIME = 30 * DAY;

async function locationNameOf(trx: Database, {auditId}: PhotoRow): Promise<string | undefined> {
  const location = await trx
    .selectFrom('audits')
    .innerJoin('locations', 'locations.id', 'audits.locationId')
    .select('locations.name')
    .where('audits.id', '=', auditId)
    .executeTakeFirst();
  return location?.name;
}

/**
 * An uploader's own draft photo simply goes, and may be sent again. Any other is taken down: its
 * id is remembered, so that a device which still has it cannot bring it back.
 */
export async function removePhoto(
  context: Context,
  actor: Actor,
  id: string,
  {onlyOwnUnlisted}: {onlyOwnUnlisted: boolean},
): Promise<void> {
  const storagePath = await write(context, async (trx, change) => {
    const photo = await findPhoto(trx, id);
    if (!photo) return undefined;
    const own = photo.uploaderId === actor.id;
    if (onlyOwnUnlisted && (photo.listed || !own)) return undefined;
    if (!own && actor.role !== 'admin') {
      await visiblePhoto(trx, actor, id);
      throw new Refusal('forbidden');
    }

    const {auditId} = photo;
    await trx.deleteFrom('photos').where('id', '=', id).execute();
    if (photo.listed || !own) await trx.insertInto('removedPhotos').values({id, auditId}).execute();
    if (photo.listed) await listingChanged(trx, change, auditId);
    if (!own) {
      const subject = await locationNameOf(trx, photo);
      const action = subject === undefined ? 'take_down_upload' : 'take_down_photo';
      await recordAction(trx, {actor, at: context.now(), action, subjectId: id, subject});
    }
    return photo.storagePath;
  });
  if (storagePath) await removeFiles(context.photoStore, storagePath);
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
  for (const {storagePath} of expired) await removeFiles(context.photoStore, storagePath);
}
