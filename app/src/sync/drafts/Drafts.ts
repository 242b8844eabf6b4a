import {
  LIMITS,
  newLocationSchema,
  selectCategories,
  type NewLocation,
  type QuestionSet,
} from '@audit/core';
import {PhotoError, type PhotoSource, type PickedPhoto, type Unsubscribe} from '../../device/types';
import {byStamp} from '../Clock';
import {DraftEditor} from './DraftEditor';
import type {Draft} from './shape';
import {freeze, type Signature} from './freeze';
import {forgetPhotos, photoLock} from '../housekeeping';
import type {Outbox} from '../Outbox';
import {photoIdsOf} from '../photoProgress';
import type {QuestionSets} from './QuestionSets';
import type {Workspace} from '../Sender';
import {Derived} from '../Signal';
import {WorkError} from '../WorkError';

export interface DraftSummary {
  id: string;
  location: NewLocation;
  previousAuditId: string | null;
  answered: number;
  total: number;
  /** Milliseconds, by the device's clock. */
  editedAt: number;
  /** The app was closed while this draft's camera was open. */
  cameraWasOpen: boolean;
}

/** `unreadable` and `storage` mean that at least one of the chosen photos was not added. */
export type AddOutcome =
  'added' | 'cancelled' | 'denied' | 'unavailable' | 'limit' | 'unreadable' | 'storage';

/** A list under the survey screen must not be redrawn at every tap. */
const LIST_DELAY_MS = 400;

export class Drafts {
  /** The most recently edited first. */
  readonly list = new Derived(() => this.summaries());
  private readonly editors = new Map<string, DraftEditor>();
  private readonly workspace: Workspace;
  private readonly sets: QuestionSets;
  private readonly outbox: Outbox;
  private cancelListUpdate: Unsubscribe | undefined;

  constructor(workspace: Workspace, sets: QuestionSets, outbox: Outbox) {
    this.workspace = workspace;
    this.sets = sets;
    this.outbox = outbox;
    workspace.store.audits.changed.subscribe(({id, before, after}) => {
      this.editors.get(id)?.follow();
      if (after?.stage !== 'draft') this.editors.delete(id);
      if (before?.stage !== 'draft' && after?.stage !== 'draft') return;
      this.cancelListUpdate?.();
      if (before?.stage !== after?.stage) this.list.invalidate();
      else
        this.cancelListUpdate = workspace.platform.time.after(LIST_DELAY_MS, this.list.invalidate);
    });
  }

  start(
    location: NewLocation,
    set: QuestionSet,
    categoryKeys: readonly string[],
    previousAuditId: string | null = null,
  ): string {
    const {store, clock, platform} = this.workspace;
    const categories = selectCategories(set, categoryKeys);
    if (categories.length === 0) throw new WorkError('incomplete_audit');
    const id = platform.newId();
    const started = clock.stamp();
    this.sets.pin(set);
    store.audits.put(id, {
      stage: 'draft',
      id,
      location: newLocationSchema.parse(location),
      questionSetVersion: set.version,
      categoryKeys: categories.map(({key}) => key),
      previousAuditId,
      started,
      edited: started,
      progress: {answered: 0, total: categories.flatMap(({questions}) => questions).length},
      currentKey: null,
      cameraKey: null,
      answers: {},
    });
    return id;
  }

  /** The editor, if the draft exists and its question set is already in memory. */
  peek(id: string): DraftEditor | undefined {
    const draft = this.workspace.store.audits.peek(id);
    if (draft?.stage !== 'draft') return undefined;
    const set = this.sets.peek(draft.questionSetVersion);
    if (set && !this.editors.has(id))
      this.editors.set(id, new DraftEditor(this.workspace, draft, set));
    return this.editors.get(id);
  }

  /** Undefined if there is no such draft. */
  async open(id: string): Promise<DraftEditor | undefined> {
    const draft = this.workspace.store.audits.read(id);
    if (draft?.stage === 'draft') await this.sets.load(draft.questionSetVersion);
    return this.peek(id);
  }

  async remove(id: string): Promise<void> {
    const {store} = this.workspace;
    const draft = store.audits.read(id);
    if (draft?.stage !== 'draft') return;
    store.audits.remove(id);
    await forgetPhotos(this.workspace, photoIdsOf(draft));
  }

  /** Freezes the draft and queues it, in one write. A second call does nothing. */
  async submit(id: string, signature: Signature): Promise<void> {
    const {store, clock, platform} = this.workspace;
    const editor = await this.open(id);
    // The lock makes Submit wait for photos that are still being stored.
    await platform.exclusive(photoLock(store), async () => {
      const stored = store.audits.read(id);
      if (stored && stored.stage !== 'draft') return;
      if (!stored || !editor) throw new WorkError('gone');
      if (stored.replaces && store.audits.read(stored.replaces))
        store.audits.remove(stored.replaces);
      store.audits.put(id, freeze(editor, signature, clock.stamp()));
    });
    this.outbox.admit();
  }

  async addPhotos(editor: DraftEditor, key: string, source: PhotoSource): Promise<AddOutcome> {
    const {platform, store} = this.workspace;
    const room = LIMITS.photosPerQuestion - (editor.answer(key).photoIds?.length ?? 0);
    if (room <= 0) return 'limit';

    editor.setCamera(key);
    try {
      const pick = await platform.pickPhotos(source, room);
      if (pick.outcome !== 'picked') return pick.outcome;
      return await platform.exclusive(photoLock(store), () =>
        this.attach(editor, key, pick.photos),
      );
    } finally {
      editor.setCamera(null);
      this.outbox.admit();
    }
  }

  async removePhoto(editor: DraftEditor, key: string, photoId: string): Promise<void> {
    this.workspace.store.audits.read(editor.id);
    editor.change(key, {photoIds: editor.answer(key).photoIds?.filter(id => id !== photoId)});
    // Until the draft is stored without the photo, the stored draft still needs its file.
    if (editor.head().saveState === 'saved') await forgetPhotos(this.workspace, [photoId]);
  }

  /** Each file is stored before the draft lists it. One that fails does not stop the rest. */
  private async attach(
    editor: DraftEditor,
    key: string,
    photos: PickedPhoto[],
  ): Promise<AddOutcome> {
    const {platform, store} = this.workspace;
    let outcome: AddOutcome = 'added';
    for (const photo of photos) {
      const id = platform.newId();
      try {
        await photo.saveTo(store.photoPath(id));
      } catch (error) {
        outcome = error instanceof PhotoError ? error.reason : 'storage';
        continue;
      }
      store.audits.read(editor.id);
      const held = editor.answer(key).photoIds ?? [];
      if (held.length >= LIMITS.photosPerQuestion) return 'limit';
      editor.change(key, {photoIds: [...held, id]});
    }
    return outcome;
  }

  private summaries(): DraftSummary[] {
    const {store, clock} = this.workspace;
    return store.audits
      .all()
      .filter((audit): audit is Draft => audit.stage === 'draft')
      .sort((a, b) => byStamp(b.edited, a.edited))
      .map(({id, location, previousAuditId, progress, edited, cameraKey}) => ({
        id,
        location,
        previousAuditId,
        ...progress,
        editedAt: clock.timeOf(edited),
        cameraWasOpen: cameraKey !== null,
      }));
  }
}
