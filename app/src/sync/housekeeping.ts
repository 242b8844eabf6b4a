import {byStamp} from './Clock';
import {needsAnalysis, photoIdsOf} from './photoProgress';
import type {Workspace} from './Sender';
import type {Store} from './Store';

/** Sent records are kept for the outbox's history, and for longer while their photos await analysis. */
const SENT_KEPT = 20;
const UNANALYSED_KEPT = 200;
const LOCATIONS_KEPT = 200;

/** Held from writing a photo's file until a draft lists it, so that no sweep takes it for an orphan. */
export function photoLock(store: Store): string {
  return store.photoFolder;
}

export async function forgetPhotos({store, platform}: Workspace, ids: string[]): Promise<void> {
  for (const id of ids) {
    store.photos.remove(id);
    await platform.files.remove(store.photoPath(id));
  }
}

/** Removes what nothing refers to any more. Of the files, it considers only `candidates`. */
export async function sweep({store, platform}: Workspace, candidates: string[]): Promise<void> {
  await platform.exclusive(photoLock(store), async () => {
    store.reload();
    // An unreadable record may be the only thing that refers to a photo.
    if (store.audits.unreadable().length > 0) return;

    const audits = store.audits.all();
    const listed = new Set(audits.flatMap(photoIdsOf));
    for (const id of store.photos.ids()) if (!listed.has(id)) store.photos.remove(id);
    const unsent = audits.filter(({stage}) => stage !== 'sent');
    const needed = new Set(unsent.flatMap(photoIdsOf).map(id => store.photoPath(id)));
    for (const path of candidates) if (!needed.has(path)) await platform.files.remove(path);
  });
}

export function pruneSent(store: Store): void {
  const audits = store.audits.all().filter(audit => audit.stage === 'sent');
  audits.sort((a, b) => byStamp(b.queued, a.queued));
  audits.forEach((audit, newer) => {
    const {id, photoIds} = audit;
    const awaited = photoIds.some(photoId => needsAnalysis(audit, photoId, store.photo(photoId)));
    if (newer < (awaited ? UNANALYSED_KEPT : SENT_KEPT)) return;
    store.audits.remove(id);
    for (const photoId of photoIds) store.photos.remove(photoId);
  });

  const locations = store.locations.all().filter(({receipt}) => receipt);
  locations.sort((a, b) => byStamp(b.queued, a.queued));
  for (const {location} of locations.slice(LOCATIONS_KEPT)) store.locations.remove(location.id);
}

/** A kill just after an editable copy was stored leaves the refused audit beside it. */
export function dropReplaced(store: Store): void {
  for (const audit of store.audits.all())
    if (audit.stage === 'draft' && audit.replaces && store.audits.peek(audit.replaces))
      store.audits.remove(audit.replaces);
}
