import {frozenOf} from './kinds/audit/record';
import {deletionKind} from './kinds/deletion';
import {fateKind} from './kinds/fate';
import {photoIdsOf} from './photoProgress';
import type {Store} from './Store';
import type {Workspace} from './Workspace';

/** Held from writing a photo's file until a draft lists it, so that no sweep takes it for an orphan. */
export function photoLock(store: Store): string {
  return store.photoFolder;
}

/** A lost reply leaves no sign of an upload, so the server is asked to delete each one. */
function forgetUpload(store: Store, id: string): void {
  store.of(deletionKind).note(id, true);
  store.photos.remove(id);
}

/** For photos that no audit will list: they go from the device now, and from the server when it can be reached. */
export async function forgetPhotos({store, platform}: Workspace, ids: string[]): Promise<void> {
  for (const id of ids) {
    forgetUpload(store, id);
    await platform.files.remove(store.photoPath(id));
  }
}

/** For a photo that a frozen audit lists, but that is never to be sent. */
export async function dropPhoto({store, platform}: Workspace, id: string): Promise<void> {
  store.changePhoto(id, {upload: 'dropped', refusal: undefined});
  await platform.files.remove(store.photoPath(id));
}

export function locationIdsInUse(store: Store): Set<string> {
  const audits = store.audits.all();
  return new Set(
    audits.flatMap(audit => (audit.stage === 'draft' ? audit : frozenOf(audit))?.location.id ?? []),
  );
}

/** Removes what nothing refers to any more. Of the files, it considers only `candidates`. */
export async function sweep({store, platform}: Workspace, candidates: string[]): Promise<void> {
  await platform.exclusive(photoLock(store), async () => {
    store.reload();
    // An unreadable record may be the only thing that refers to a photo.
    if (store.audits.unreadable().length > 0) return;

    const [fates, inUse] = [store.of(fateKind), locationIdsInUse(store)];
    for (const id of fates.ids()) if (!inUse.has(id)) fates.remove(id);
    const listed = new Set(store.audits.all().flatMap(photoIdsOf));
    for (const id of store.photos.ids()) if (!listed.has(id)) forgetUpload(store, id);
    const needed = new Set([...listed].map(id => store.photoPath(id)));
    for (const path of candidates) if (!needed.has(path)) await platform.files.remove(path);
  });
}

/** A kill just after an editable copy was stored leaves the refused audit beside it. */
export function dropReplaced(store: Store): void {
  for (const audit of store.audits.all())
    if (audit.stage === 'draft' && audit.replaces && store.audits.peek(audit.replaces))
      store.audits.remove(audit.replaces);
}
