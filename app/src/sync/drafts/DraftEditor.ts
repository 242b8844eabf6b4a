import {
  LIMITS,
  type AnswerValue,
  type Category,
  type CategoryResult,
  type NewLocation,
  type QuestionSet,
  type Section,
  type Spot,
  type ValueOf,
} from '@audit/core';
import {Signal} from '../Signal';
import type {Workspace} from '../Workspace';
import {DraftRecord, type SaveState} from './DraftRecord';
import {
  presentKey,
  spotsIn,
  UNANSWERED,
  withAnswers,
  withEarlierSpots,
  withoutSpot,
  withSpotName,
  withSpotRestored,
  withSpots,
  type Edit,
} from './edits';
import {PhotoIntake} from './PhotoIntake';
import {Reckoning, type SpotState} from './Reckoning';
import {scopeOf, type Scope} from './scope';
import {photoIdsIn, type Draft, type DraftAnswer} from './shape';

/** The parts of a draft that an answer does not change. */
export interface DraftHead {
  location: NewLocation;
  previousAuditId: string | null;
  /** The categories that are asked, with their spots, in the set's order. */
  asked: Section[];
  categories: Category[];
  /** `saving`: photos are being stored. */
  saveState: SaveState | 'saving';
}

type Fields = Partial<Pick<Draft, 'cameraKey' | 'intake' | 'moved' | 'withPhone' | 'currentKey'>>;

/** An open draft. Every change is written before the call returns. Keys are those of `answerKey`. */
export class DraftEditor {
  readonly id: string;
  readonly set: QuestionSet;
  readonly photos: PhotoIntake;
  /** What an answer counts as: a folded follow-up's is derived. */
  readonly valueOf: ValueOf;
  private readonly newId: () => string;
  private readonly changed = new Signal();
  private readonly record: DraftRecord;
  private readonly reckoning: Reckoning;
  private currentHead: DraftHead | undefined;
  private counted: Draft['progress'];

  constructor(workspace: Workspace, draft: Draft, set: QuestionSet) {
    this.id = draft.id;
    this.set = set;
    this.newId = () => workspace.platform.newId();
    this.record = new DraftRecord(workspace, draft);
    this.reckoning = new Reckoning(set, draft);
    this.valueOf = this.reckoning.valueOf;
    this.counted = this.reckoning.progress();
    this.photos = new PhotoIntake(workspace, this);
  }

  /** Fires on every change. The getters below keep their value until it really changes. */
  readonly subscribe = this.changed.subscribe;
  readonly progress = (): Draft['progress'] => this.counted;
  readonly currentKey = (): string | null => this.draft.currentKey;
  readonly head = (): DraftHead => {
    const {location, previousAuditId} = this.draft;
    const {asked} = this.reckoning;
    const saveState = this.record.state === 'saved' ? this.photos.saveState() : this.record.state;
    const last = this.currentHead;
    const same = last?.asked === asked && last.saveState === saveState;
    if (last && same && last.location.id === location.id) return last;
    const categories = asked.map(({category}) => category);
    return (this.currentHead = {location, previousAuditId, asked, categories, saveState});
  };

  get draft(): Draft {
    return this.record.draft;
  }

  /** What was entered, whether it counts or not. */
  answer(key: string): DraftAnswer {
    return this.draft.answers[key] ?? this.draft.removed?.answers[key] ?? UNANSWERED;
  }

  /** The key of an answer whose unnamed spot may have been listed since. */
  presentKey(key: string): string {
    return presentKey(this.draft, key, this.categoryOf(key));
  }

  categoryOf(key: string): Category | undefined {
    return this.reckoning.categoryOf(key);
  }

  sections(): Section[] {
    return this.reckoning.sections;
  }

  at(category: Category, spotId: string | undefined): SpotState {
    return this.reckoning.at(category, spotId);
  }

  categoryResult(category: Category): CategoryResult {
    return this.reckoning.resultOf(category);
  }

  /** Also makes the answer the current one. */
  change(key: string, change: Partial<DraftAnswer>): void {
    this.changeMany([[key, change]], key);
  }

  /** Changes several answers in one write. */
  changeMany(changes: [string, Partial<DraftAnswer>][], currentKey?: string): void {
    if (!this.record.refresh()) return;
    const keyIn = (draft: Draft, key: string): string =>
      presentKey(draft, key, this.categoryOf(key));
    this.write(
      draft => ({
        ...withAnswers(
          draft,
          changes.map(([key, change]) => [keyIn(draft, key), change]),
        ),
        currentKey: currentKey ? keyIn(draft, currentKey) : draft.currentKey,
      }),
      changes.map(([key]) => this.presentKey(key)),
    );
  }

  /** The auditor's own answer, which overrules a measurement. Null clears it. */
  choose(key: string, value: AnswerValue | null): void {
    this.change(key, {value, byHand: value});
  }

  setMany(values: Record<string, AnswerValue | null>): void {
    this.changeMany(Object.entries(values).map(([key, value]) => [key, {value}]));
  }

  setCurrent(key: string): void {
    if (key !== this.draft.currentKey) this.note({currentKey: key});
  }

  note(fields: Fields): void {
    this.edit(draft => ({...draft, ...fields}));
  }

  /** What was entered in a category that is no longer asked stays in the draft, but is not submitted. */
  setScope(scope: Scope): void {
    const chosen = scopeOf(this.set, scope);
    if (chosen) this.edit(draft => ({...draft, ...chosen}));
  }

  /** Whether one more spot stays within the limits of a category and of an audit. */
  hasRoomFor(category: Category): boolean {
    const answers = this.sections().reduce(
      (sum, section) => sum + section.category.questions.length * section.spots.length,
      category.questions.length,
    );
    const spots = spotsIn(this.draft, category.key).length;
    return !!category.spots && spots < LIMITS.spotsPerCategory && answers <= LIMITS.answers;
  }

  /** Returns the new spot's id, or nothing if there is no room. */
  addSpot(category: Category): string | undefined {
    if (!this.record.refresh() || !this.hasRoomFor(category)) return undefined;
    const [first, added] = [this.newSpot(category), this.newSpot(category)];
    this.write(draft =>
      withSpots(draft, category, spotsIn(draft, category.key)[0] ? [added] : [first, added]),
    );
    return added.id;
  }

  renameSpot(id: string, name: string): void {
    this.edit(draft => withSpotName(draft, id, name));
  }

  /** It can be undone until another spot is removed, or `forgetRemoved` is called. */
  removeSpot(id: string): void {
    this.replaceRemoved(draft => withoutSpot(draft, id));
  }

  forgetRemoved(): void {
    this.replaceRemoved(draft => ({...draft, removed: undefined}));
  }

  restoreSpot(category: Category): void {
    const spare = this.newSpot(category);
    if (this.hasRoomFor(category)) this.edit(draft => withSpotRestored(draft, category, spare));
  }

  adoptSpots(earlier: Spot[]): void {
    this.edit(draft =>
      draft.awaitsSpots ? withEarlierSpots(draft, this.set.categories, earlier) : draft,
    );
  }

  /** Tries again whatever storage refused. */
  async save(): Promise<void> {
    if (this.record.state === 'failed') this.note({});
    await this.photos.retry();
  }

  /** True if the stored draft is the one shown. */
  isWritten(): boolean {
    return this.record.state === 'saved';
  }

  /** Takes in what was stored by anyone else: another tab, Submit or Delete. */
  follow(): void {
    if (this.record.writing) return;
    this.record.follow();
    this.count(this.draft);
    this.changed.emit();
  }

  private newSpot({key}: Category): Spot {
    return {id: this.newId(), categoryKey: key, name: ''};
  }

  private replaceRemoved(edit: Edit): void {
    if (!this.record.refresh()) return;
    const before = this.draft.removed;
    this.write(edit);
    if (this.draft.removed !== before) void this.photos.forget(photoIdsIn(before?.answers));
  }

  private edit(edit: Edit): void {
    if (this.record.refresh()) this.write(edit);
  }

  private write(edit: Edit, suspects?: string[]): void {
    this.record.write(edit, draft => this.count(draft, suspects));
    this.changed.emit();
  }

  private count(draft: Draft, suspects?: string[]): Draft['progress'] {
    this.reckoning.follow(draft, suspects);
    const {answered, total} = this.reckoning.progress();
    if (answered !== this.counted.answered || total !== this.counted.total)
      this.counted = {answered, total};
    return this.counted;
  }
}
