import type {NewLocation, QuestionSet, Spot} from '@audit/core';
import type {PhotoSource, Unsubscribe} from '../../device/types';
import {byStamp} from '../Clock';
import {forgetPhotos, photoLock} from '../housekeeping';
import type {AuditRecord} from '../kinds/audit/record';
import type {Outbox} from '../Outbox';
import {photoIdsOf} from '../photoProgress';
import {Derived} from '../Signal';
import {WorkError} from '../WorkError';
import type {Workspace} from '../Workspace';
import {carriedOver} from './carry';
import {DraftEditor} from './DraftEditor';
import {draftFrom, newDraft, type Original} from './draftFrom';
import {withEarlierSpots} from './edits';
import {freeze, type Signature} from './freeze';
import {Habits} from './Habits';
import type {AddOutcome} from './PhotoIntake';
import type {QuestionSets} from './QuestionSets';
import {asking, scopeOf, type Scope} from './scope';
import type {Draft} from './shape';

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

/** What a re-audit starts from. */
export interface Earlier {
  auditId: string;
  /** Undefined while they are not on the device. */
  spots: Spot[] | undefined;
}

/** A list under the survey screen must not be redrawn at every tap. */
const LIST_DELAY_MS = 400;

export class Drafts {
  /** The most recently edited first. */
  readonly list = new Derived(() => this.summaries());
  readonly habits: Habits;
  private readonly editors = new Map<string, DraftEditor>();
  private readonly workspace: Workspace;
  private readonly sets: QuestionSets;
  private readonly outbox: Outbox;
  private cancelListUpdate: Unsubscribe | undefined;

  constructor(workspace: Workspace, sets: QuestionSets, outbox: Outbox) {
    this.workspace = workspace;
    this.sets = sets;
    this.outbox = outbox;
    this.habits = new Habits(workspace);
    workspace.platform.onRoom?.(() => {
      for (const editor of this.editors.values())
        if (editor.head().saveState === 'failed') void this.save(editor);
    });
    workspace.store.audits.changed.subscribe(({id, before, after}) => {
      const editor = this.editors.get(id);
      editor?.follow();
      if (editor?.head().saveState === 'gone') this.editors.delete(id);
      if (before?.stage !== 'draft' && after?.stage !== 'draft') return;
      this.cancelListUpdate?.();
      if (before?.stage !== after?.stage) this.list.invalidate();
      else
        this.cancelListUpdate = workspace.platform.time.after(LIST_DELAY_MS, this.list.invalidate);
    });
  }

  /** Resolves with the draft's id. A list of keys asks those categories. */
  async start(
    location: NewLocation,
    set: QuestionSet,
    chosen: Scope | readonly string[],
    earlier?: Earlier,
  ): Promise<string> {
    const scope = scopeOf(set, 'get' in chosen ? chosen : asking(chosen));
    if (!scope) throw new WorkError('incomplete_audit');
    const begin = (parts: Partial<Draft>): Draft =>
      newDraft(this.workspace, set, {location, ...scope, ...parts});
    const draft = begin(earlier ? {previousAuditId: earlier.auditId, awaitsSpots: true} : {});
    const spots = earlier?.spots;
    return this.keep(set, spots ? begin(withEarlierSpots(draft, set.categories, spots)) : draft);
  }

  /** Starts a draft with all that a submitted audit holds. Resolves with its id. */
  async copy(original: Original): Promise<string> {
    const {platform, store} = this.workspace;
    const id = await platform.exclusive(photoLock(store), async () =>
      this.keep(original.to ?? original.from, await draftFrom(this.workspace, original)),
    );
    this.outbox.admit();
    return id;
  }

  /** Puts a draft on another question set. Its editor is then gone, and the draft must be opened again. */
  async move(editor: DraftEditor, to: QuestionSet): Promise<void> {
    const {store} = this.workspace;
    await this.finish(editor, () =>
      this.sets.keep(to, () => {
        if (store.audits.read(editor.id)?.stage !== 'draft') throw new WorkError('gone');
        return this.replace(editor.draft, carriedOver(editor.draft, editor.set, to));
      }),
    );
    void this.sets.tidy();
  }

  /** The editor, if the draft exists and its question set is already in memory. */
  peek(id: string): DraftEditor | undefined {
    const draft = this.workspace.store.audits.peek(id);
    if (draft?.stage !== 'draft') return undefined;
    const set = this.sets.peek(draft);
    if (set && !this.editors.has(id))
      this.editors.set(id, new DraftEditor(this.workspace, draft, set));
    return this.editors.get(id);
  }

  /** Undefined if there is no such draft. */
  async open(id: string): Promise<DraftEditor | undefined> {
    const draft = this.workspace.store.audits.read(id);
    if (draft?.stage === 'draft') await this.sets.load(draft);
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
    const {store, clock} = this.workspace;
    const editor = await this.open(id);
    await this.finish(editor, async () => {
      const stored = store.audits.read(id);
      if (stored && stored.stage !== 'draft') return;
      if (!stored || !editor) throw new WorkError('gone');
      if (stored.replaces && store.audits.read(stored.replaces))
        store.audits.remove(stored.replaces);
      await this.replace(editor.draft, freeze(editor, signature, clock.stamp()));
    });
    this.outbox.admit();
  }

  /** Tries again whatever storage refused. */
  async save(editor: DraftEditor): Promise<void> {
    await editor.save();
    this.outbox.admit();
  }

  addPhotos(editor: DraftEditor, key: string, source: PhotoSource): Promise<AddOutcome> {
    return editor.photos.add(key, source).finally(() => this.outbox.admit());
  }

  removePhoto(editor: DraftEditor, key: string, photoId: string): Promise<void> {
    return editor.photos.remove(key, photoId);
  }

  private async keep(set: QuestionSet, draft: Draft): Promise<string> {
    await this.sets.keep(set, () => this.workspace.store.audits.put(draft.id, draft));
    return draft.id;
  }

  /** Runs what ends an editor, once every photo picked for it is stored. */
  private async finish(editor: DraftEditor | undefined, end: () => Promise<void>): Promise<void> {
    const {platform, store} = this.workspace;
    await editor?.photos.retry();
    await platform.exclusive(photoLock(store), async () => {
      if (editor?.photos.saveState() === 'failed') throw new WorkError('storage_full');
      await end();
    });
  }

  /** Stores what a draft has become, and lets go of the photos that have no place in it. */
  private async replace(draft: Draft, successor: AuditRecord): Promise<void> {
    this.workspace.store.audits.put(draft.id, successor);
    const kept = new Set(photoIdsOf(successor));
    const unused = photoIdsOf(draft).filter(id => !kept.has(id));
    // What is not removed now is swept at the next launch.
    await forgetPhotos(this.workspace, unused).catch(() => undefined);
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
