import type {AdminActionKind, Location, LocationEdit} from '@audit/core';
import type {Context} from '../context';
import type {Database} from '../db/tables';
import {write} from '../db/write';
import type {Actor} from '../http/access';
import {found, Refusal} from '../http/errors';
import {recordAction} from '../people/actions';
import {findKept, readLocation} from './read';
import {restateLocations} from './standing';

async function recordIfAdmin(
  context: Context,
  trx: Database,
  actor: Actor,
  action: AdminActionKind,
  {id, name}: Pick<Location, 'id' | 'name'>,
): Promise<void> {
  if (actor.role !== 'admin') return;
  await recordAction(trx, {actor, at: context.now(), action, subjectId: id, subject: name});
}

export function editLocation(
  context: Context,
  actor: Actor,
  sentId: string,
  {revision, ...fields}: LocationEdit,
): Promise<Location> {
  return write(context, async (trx, change) => {
    const location = await readLocation(trx, sentId);
    const {id} = location;
    if (actor.role !== 'admin' && location.createdBy !== actor.id) throw new Refusal('forbidden');
    // So a repeat after a lost reply succeeds, though its revision is stale by then.
    const same = Object.entries(fields).every(
      ([field, value]) => location[field as keyof typeof fields] === value,
    );
    if (same) return location;
    if (revision !== undefined && revision !== location.revision)
      throw new Refusal('stale_revision');

    await trx
      .updateTable('locations')
      .set({...fields, revision: location.revision + 1, change})
      .where('id', '=', id)
      .execute();
    if (fields.type && fields.type !== location.type)
      await restateLocations(context, trx, change, [id]);
    const edited = await readLocation(trx, id);
    await recordIfAdmin(context, trx, actor, 'edit_location', edited);
    return edited;
  });
}

const ALREADY_MERGED = {message: 'This location was merged into another.'};

/** Moves a location's audits to another. Its id then means the one that was kept. */
export function mergeLocation(
  context: Context,
  actor: Actor,
  id: string,
  intoId: string,
): Promise<Location> {
  return write(context, async (trx, change) => {
    const [source, kept] = [await readLocation(trx, id), await readLocation(trx, intoId)];
    if (source.id !== id) {
      if (source.id === kept.id) return kept;
      throw new Refusal('stale_revision', ALREADY_MERGED);
    }
    if (kept.id === id)
      throw new Refusal('invalid_request', {message: 'A location cannot be merged into itself.'});

    await trx
      .updateTable('audits')
      .set({locationId: kept.id})
      .where('locationId', '=', id)
      .execute();
    await trx
      .updateTable('locations')
      .set({hidden: 1, mergedInto: kept.id, change})
      .where(where => where('id', '=', id).or('mergedInto', '=', id))
      .execute();
    await restateLocations(context, trx, change, [id, kept.id]);
    const subject = {id: kept.id, name: `${source.name} → ${kept.name}`};
    await recordIfAdmin(context, trx, actor, 'merge_location', subject);
    return readLocation(trx, kept.id);
  });
}

async function isAuditedByOthers(db: Database, id: string, userId: string): Promise<boolean> {
  const audit = await db
    .selectFrom('audits')
    .select('id')
    .where(where => where.and({locationId: id, status: 'submitted'}))
    .where('auditorId', 'is distinct from', userId)
    .limit(1)
    .executeTakeFirst();
  return audit !== undefined;
}

/** Hides a location for good, and voids nothing. */
export function deleteLocation(context: Context, actor: Actor, id: string): Promise<void> {
  return write(context, async (trx, change) => {
    const location = found(await findKept(trx, id));
    // Whoever deletes a duplicate from an old list does not mean the location that was kept.
    if (location.id !== id) throw new Refusal('stale_revision', ALREADY_MERGED);
    const isAdmin = actor.role === 'admin';
    if (!isAdmin && location.createdBy !== actor.id)
      throw new Refusal(location.hidden ? 'not_found' : 'forbidden');
    if (location.hidden) return;
    if (!isAdmin && (await isAuditedByOthers(trx, id, actor.id)))
      throw new Refusal('location_in_use');
    await trx.updateTable('locations').set({hidden: 1, change}).where('id', '=', id).execute();
    await recordIfAdmin(context, trx, actor, 'delete_location', location);
  });
}
