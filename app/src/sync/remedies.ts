import type {NewLocation, QuestionSet} from '@audit/core';
import {draftFrom} from './drafts/draftFrom';
import type {QueuedAudit} from './kinds/audit/record';
import type {Post} from './kinds/Kind';
import {forgetPhotos, photoLock} from './housekeeping';
import {photoIdsOf} from './photoProgress';
import type {Workspace} from './Workspace';
import type {Store} from './Store';
import {WorkError} from './WorkError';

/** Only an audit that the server is known not to hold may be copied or discarded. */
function refusedAudit(store: Store, id: string): QueuedAudit | undefined {
  const audit = store.audits.read(id);
  if (audit?.stage !== 'queued' || audit.receipt) return undefined;
  return (audit.refusal ?? store.locations.read(audit.location.id)?.refusal) ? audit : undefined;
}

/** Puts a refused location or audit, with its photos, back in the queue unchanged. */
export function clearRefusal({store}: Workspace, id: string): void {
  const audit = store.audits.read(id);
  const locationId = audit?.stage === 'queued' ? audit.location.id : id;
  const location = store.locations.read(locationId);
  if (location?.refusal) store.locations.put(locationId, {...location, refusal: undefined});
  if (audit?.stage !== 'queued') return;
  if (audit.refusal) store.audits.put(id, {...audit, refusal: undefined});
  for (const photoId of photoIdsOf(audit))
    if (store.photo(photoId).refusal) store.changePhoto(photoId, {refusal: undefined});
}

/** The location for a copy: queued again if the server lacks it, and under a new id if its own was refused. */
function locationForCopy({store, clock, platform}: Workspace, audit: QueuedAudit): NewLocation {
  const refused = store.locations.read(audit.location.id)?.refusal;
  if (!refused && audit.refusal?.code !== 'unknown_location') return audit.location;
  const location = refused ? {...audit.location, id: platform.newId()} : audit.location;
  store.locations.put(location.id, {location, queued: clock.stamp()});
  return location;
}

/**
 * Replaces a refused audit with a draft that has the same content under new ids, on the set `to`
 * if one is given. Returns the draft's id.
 */
export function makeEditableCopy(post: Post, id: string, to?: QuestionSet): Promise<string> {
  const {store, platform, sets} = post;
  return platform.exclusive(photoLock(store), async () => {
    const audit = refusedAudit(store, id);
    if (!audit) throw new WorkError('gone');
    const {submission, queued, location, previousAuditId} = audit;
    const from = await sets.load(submission);
    const copy = await draftFrom(post, {
      entries: submission,
      from,
      to,
      location,
      previousAuditId,
      started: {...queued, at: Date.parse(submission.startedAt)},
      replaces: id,
      withPhone: submission.auditorPhone === null ? false : undefined,
    });

    await sets.keep(to ?? from, () => {
      if (!refusedAudit(store, id)) throw new WorkError('gone');
      store.audits.put(copy.id, {...copy, location: locationForCopy(post, audit)});
      store.audits.remove(id);
    });
    await forgetPhotos(post, photoIdsOf(audit));
    return copy.id;
  });
}

export function hasWorkAt(store: Store, locationId: string): boolean {
  return store.audits
    .all()
    .some(audit => audit.stage !== 'sent' && audit.location.id === locationId);
}

/** Deletes a refused audit or location from the device. */
export async function discardRefused(workspace: Workspace, id: string): Promise<void> {
  const {store} = workspace;
  if (store.locations.read(id)?.refusal) {
    if (hasWorkAt(store, id)) throw new WorkError('location_has_work');
    store.locations.remove(id);
  }
  const audit = refusedAudit(store, id);
  if (!audit) return;
  store.audits.remove(id);
  await forgetPhotos(workspace, photoIdsOf(audit));
}

/**
 * Sends the audits that were refused at a deleted location to a new one like it. They keep their
 * ids and times: the server holds none of them, and a copy sent from elsewhere can only conflict.
 */
export function moveToNewLocation({store, clock, platform}: Workspace, auditId: string): void {
  const deleted = refusedAudit(store, auditId)?.location;
  if (!deleted) throw new WorkError('gone');
  const location = {...deleted, id: platform.newId()};
  for (const id of store.audits.ids()) {
    const audit = refusedAudit(store, id);
    if (audit?.location.id !== deleted.id || audit.refusal?.code !== 'location_deleted') continue;
    const submission = {...audit.submission, locationId: location.id};
    store.audits.put(id, {
      ...audit,
      location,
      submission,
      previousAuditId: null,
      refusal: undefined,
    });
  }
  // Last, so that a failure leaves no empty location. Without this record the audits would still make it.
  store.locations.note(location.id, {location, queued: clock.stamp()});
}
