import {
  LIMITS,
  scoreCategory,
  sectionOf,
  selectCategories,
  type AnswerValue,
  type Category,
  type CategoryResult,
  type NewLocation,
  type QuestionSet,
  type Section,
  type ValueOf,
} from '@audit/core';
import type {Draft, DraftAnswer} from './shape';
import type {Workspace} from '../Sender';
import {Signal} from '../Signal';

/** The parts of a draft that an answer does not change. */
export interface DraftHead {
  location: NewLocation;
  previousAuditId: string | null;
  categoryKeys: string[];
  /** The selected categories, in the set's order. */
  categories: Category[];
  /** `failed`: the latest changes are in memory only. `gone`: submitted or deleted, perhaps in another tab. */
  saveState: 'saved' | 'failed' | 'gone';
  /** The app was closed while this question's camera was open. */
  retakeKey: string | null;
}

type Fields = Partial<Pick<Draft, 'categoryKeys' | 'currentKey' | 'cameraKey'>>;
type AnswerChanges = Record<string, Partial<DraftAnswer>>;

const UNANSWERED: DraftAnswer = {value: null};

function clipped(change: Partial<DraftAnswer>): Partial<DraftAnswer> {
  const {note, suggestion} = change;
  return {
    ...change,
    ...(note && {note: note.slice(0, LIMITS.note)}),
    ...(suggestion && {suggestion: suggestion.slice(0, LIMITS.note)}),
  };
}

/** An open draft. Every change is written before the call returns. */
export class DraftEditor {
  readonly id: string;
  readonly set: QuestionSet;
  /** The draft as the auditor sees it: what is stored, with any changes that storage refused. */
  draft: Draft;
  private readonly workspace: Workspace;
  private readonly changed = new Signal();
  private readonly categoryOf = new Map<string, Category>();
  private readonly results = new Map<Category, CategoryResult>();
  private unsaved: {fields: Fields; answers: AnswerChanges} = {fields: {}, answers: {}};
  private currentHead: DraftHead;
  private writing = false;

  constructor(workspace: Workspace, draft: Draft, set: QuestionSet) {
    this.workspace = workspace;
    this.id = draft.id;
    this.set = set;
    this.draft = draft;
    for (const category of set.categories)
      for (const {key} of category.questions) this.categoryOf.set(key, category);
    this.currentHead = {
      location: draft.location,
      previousAuditId: draft.previousAuditId,
      categoryKeys: draft.categoryKeys,
      categories: selectCategories(set, draft.categoryKeys),
      saveState: 'saved',
      retakeKey: draft.cameraKey,
    };
  }

  /** Fires on every change. The getters below keep their value until it really changes. */
  readonly subscribe = this.changed.subscribe;
  readonly head = (): DraftHead => this.currentHead;
  readonly progress = (): Draft['progress'] => this.draft.progress;
  readonly currentKey = (): string | null => this.draft.currentKey;
  readonly valueOf: ValueOf = key => this.draft.answers[key]?.value;

  answer(questionKey: string): DraftAnswer {
    return this.draft.answers[questionKey] ?? UNANSWERED;
  }

  sections(): Section[] {
    return this.currentHead.categories.map(category => sectionOf(category, this.valueOf, []));
  }

  categoryResult(category: Category): CategoryResult {
    const result =
      this.results.get(category) ?? scoreCategory(sectionOf(category, this.valueOf, []));
    this.results.set(category, result);
    return result;
  }

  /** Also makes the question the current one. */
  change(questionKey: string, change: Partial<DraftAnswer>): void {
    this.write({currentKey: questionKey}, {[questionKey]: clipped(change)});
  }

  /** Sets or clears several answers in one write. */
  setMany(values: Record<string, AnswerValue | null>): void {
    const answers: AnswerChanges = {};
    for (const [key, value] of Object.entries(values)) answers[key] = {value};
    this.write({}, answers);
  }

  setCurrent(questionKey: string): void {
    if (questionKey !== this.draft.currentKey) this.write({currentKey: questionKey});
  }

  /** Answers in a deselected category stay in the draft, but are not submitted. */
  setCategoryKeys(keys: readonly string[]): void {
    const categoryKeys = selectCategories(this.set, keys).map(({key}) => key);
    if (categoryKeys.length > 0) this.write({categoryKeys});
  }

  /** Marks the question whose camera is opening. Null clears the mark, and with it the request for a retake. */
  setCamera(questionKey: string | null): void {
    this.changeHead({retakeKey: null});
    this.write({cameraKey: questionKey, ...(questionKey && {currentKey: questionKey})});
  }

  /** Tries again after a failed write. */
  save(): void {
    this.write({});
  }

  /** Takes in what was stored by anyone else: another tab, Submit or Delete. */
  follow(): void {
    if (this.writing) return;
    const stored = this.workspace.store.audits.peek(this.id);
    if (stored?.stage === 'draft') this.rebase(stored);
    else this.changeHead({saveState: 'gone'});
    this.changed.emit();
  }

  private write(fields: Fields, answers: AnswerChanges = {}): void {
    const {store, clock} = this.workspace;
    // Reading first lays this change over whatever another tab has just saved.
    const stored = store.audits.read(this.id);
    if (stored && stored.stage !== 'draft') return;
    if (!stored && this.currentHead.saveState === 'gone') return;

    Object.assign(this.unsaved.fields, fields);
    for (const [key, change] of Object.entries(answers))
      this.unsaved.answers[key] = {...this.unsaved.answers[key], ...change};
    this.rebase(stored ?? this.draft, Object.keys(answers));
    this.draft = {...this.draft, edited: clock.stamp()};
    this.writing = true;
    try {
      store.audits.put(this.id, this.draft);
      this.unsaved = {fields: {}, answers: {}};
      this.changeHead({saveState: 'saved'});
    } catch {
      this.changeHead({saveState: 'failed'});
    }
    this.writing = false;
    this.changed.emit();
  }

  /** Rebuilds the visible draft on a stored one. `suspects` names the only answers that can differ. */
  private rebase(stored: Draft, suspects?: string[]): void {
    const before = this.draft;
    const answers = {...stored.answers};
    for (const [key, change] of Object.entries(this.unsaved.answers))
      answers[key] = {...UNANSWERED, ...answers[key], ...change};
    this.draft = {...stored, ...this.unsaved.fields, answers};

    for (const key of suspects ?? Object.keys(answers)) {
      const category = this.categoryOf.get(key);
      const revalued = (answers[key]?.value ?? null) !== (before.answers[key]?.value ?? null);
      if (category && revalued) this.results.delete(category);
    }
    const {categoryKeys} = this.draft;
    if (categoryKeys.join() !== this.currentHead.categoryKeys.join())
      this.changeHead({categoryKeys, categories: selectCategories(this.set, categoryKeys)});
    this.draft.progress = this.count(before.progress);
  }

  private count(previous: Draft['progress']): Draft['progress'] {
    let total = 0;
    let answered = 0;
    for (const category of this.currentHead.categories) {
      total += category.questions.length;
      answered += category.questions.length - this.categoryResult(category).unanswered;
    }
    return total === previous.total && answered === previous.answered
      ? previous
      : {answered, total};
  }

  private changeHead(change: Partial<DraftHead>): void {
    const keys = Object.keys(change) as (keyof DraftHead)[];
    if (keys.some(key => change[key] !== this.currentHead[key]))
      this.currentHead = {...this.currentHead, ...change};
  }
}
