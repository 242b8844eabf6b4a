import {LIMITS} from '@audit/core';
import {PhotoError, type PhotoSource, type PickedPhoto} from '../../device/types';
import {forgetPhotos, photoLock} from '../housekeeping';
import type {Workspace} from '../Workspace';
import type {DraftEditor} from './DraftEditor';
import type {Intake} from './shape';

/** `unreadable` and `limit`: a chosen photo was not added. `storage`: one waits for room. */
export type AddOutcome =
  'added' | 'cancelled' | 'denied' | 'unavailable' | 'limit' | 'unreadable' | 'storage';

/** One opening of the camera or gallery, for one answer. */
interface Batch {
  key: string;
  intake: Intake;
  /** Those that storage refused. */
  held: PickedPhoto[];
}

/** Brings photos into an open draft. Each file is stored before the draft lists it. */
export class PhotoIntake {
  private readonly workspace: Workspace;
  private readonly editor: DraftEditor;
  private batches: Batch[] = [];
  /** What the app was taking in when it was last closed. */
  private lost: Pick<Batch, 'key' | 'intake'> | undefined;

  constructor(workspace: Workspace, editor: DraftEditor) {
    this.workspace = workspace;
    this.editor = editor;
    const {cameraKey, intake = {source: 'camera', stored: 0, picked: 0}} = editor.draft;
    this.lost = cameraKey === null ? undefined : {key: cameraKey, intake};
  }

  saveState(): 'saved' | 'saving' | 'failed' {
    if (this.batches.some(({held}) => held.length > 0)) return 'failed';
    return this.batches.some(({intake}) => intake.picked > 0) ? 'saving' : 'saved';
  }

  /** How far the photos just picked for an answer have come. */
  storing(key: string): Intake | undefined {
    return this.at(key).find(({intake, held}) => intake.picked > 0 && held.length === 0)?.intake;
  }

  heldAt(key: string): number {
    return this.at(key).reduce((sum, {held}) => sum + held.length, 0);
  }

  interruptedAt(key: string): Intake | undefined {
    return this.lost && this.editor.presentKey(this.lost.key) === key
      ? this.lost.intake
      : undefined;
  }

  /** Gives up an answer's photos that wait for room, or the request to add them again. */
  giveUp(key: string): void {
    const given = this.at(key).filter(({held}) => held.length > 0);
    this.batches = this.batches.filter(batch => !given.includes(batch));
    if (this.interruptedAt(key)) this.lost = undefined;
    this.mark();
  }

  async add(key: string, source: PhotoSource): Promise<AddOutcome> {
    const room = this.roomAt(key);
    if (room <= 0) return 'limit';
    const batch: Batch = {key, intake: {source, stored: 0, picked: 0}, held: []};
    this.batches.push(batch);
    if (this.interruptedAt(key)) this.lost = undefined;
    this.mark(key);
    try {
      const pick = await this.workspace.platform.pickPhotos(source, room);
      if (pick.outcome !== 'picked') return pick.outcome;
      batch.intake = {source, stored: 0, picked: Math.min(room, pick.photos.length)};
      this.mark();
      return await this.exclusively(() => this.store(batch, pick.photos));
    } finally {
      this.settle(batch);
    }
  }

  async retry(): Promise<void> {
    const waiting = (): Batch[] => this.batches.filter(({held}) => held.length > 0);
    if (waiting().length === 0) return;
    await this.exclusively(async () => {
      for (const batch of waiting()) {
        await this.store(batch, batch.held);
        this.settle(batch);
      }
    });
  }

  async remove(key: string, photoId: string): Promise<void> {
    this.editor.change(key, {photoIds: this.idsAt(key).filter(id => id !== photoId)});
    await this.forget([photoId]);
  }

  /** Until the draft is stored without them, the stored draft still needs their files. */
  async forget(ids: string[]): Promise<void> {
    // What is not removed now is swept at the next launch.
    if (this.editor.isWritten()) await forgetPhotos(this.workspace, ids).catch(() => undefined);
  }

  /** One that fails does not stop the rest. */
  private async store(batch: Batch, photos: readonly PickedPhoto[]): Promise<AddOutcome> {
    const {platform, store} = this.workspace;
    const held: PickedPhoto[] = [];
    let outcome: AddOutcome = 'added';
    for (const photo of photos) {
      const id = platform.newId();
      try {
        if (this.roomAt(batch.key) > held.length) await photo.saveTo(store.photoPath(id));
      } catch (error) {
        outcome = error instanceof PhotoError ? error.reason : 'storage';
        if (outcome === 'storage') held.push(photo);
        continue;
      }
      // Asked again, since another tab may have added some meanwhile.
      if (this.roomAt(batch.key) <= held.length) {
        outcome = 'limit';
        break;
      }
      this.editor.changeMany([[batch.key, {photoIds: [...this.idsAt(batch.key), id]}]]);
      batch.intake = {...batch.intake, stored: batch.intake.stored + 1};
      this.mark();
    }
    batch.held = held;
    return outcome;
  }

  private settle(batch: Batch): void {
    if (batch.held.length === 0) this.batches = this.batches.filter(other => other !== batch);
    this.mark();
  }

  /** Notes in the draft what a kill would lose now. */
  private mark(currentKey?: string): void {
    const atRisk = this.batches.at(-1) ?? this.lost;
    this.editor.note({
      cameraKey: atRisk ? this.editor.presentKey(atRisk.key) : null,
      intake: atRisk?.intake,
      ...(currentKey && {currentKey}),
    });
  }

  private at(key: string): Batch[] {
    return this.batches.filter(batch => this.editor.presentKey(batch.key) === key);
  }

  private idsAt(key: string): string[] {
    this.workspace.store.audits.read(this.editor.id);
    return this.editor.answer(this.editor.presentKey(key)).photoIds ?? [];
  }

  private roomAt(key: string): number {
    return LIMITS.photosPerQuestion - this.idsAt(key).length;
  }

  private exclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const {platform, store} = this.workspace;
    return platform.exclusive(photoLock(store), task);
  }
}
