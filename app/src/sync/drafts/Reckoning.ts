import {
  answerKey,
  deriveFollowUps,
  scoreCategory,
  sectionOf,
  selectCategories,
  splitAnswerKey,
  type AnswerValue,
  type Category,
  type CategoryResult,
  type Derived,
  type QuestionSet,
  type Section,
  type ValueOf,
} from '@audit/core';
import type {Draft} from './shape';

/** What counts at one spot. The object is replaced only when an answer there changes. */
export interface SpotState {
  values: Map<string, AnswerValue | null | undefined>;
  /** The follow-ups that are not asked. */
  derived: Map<string, Derived>;
  unanswered: number;
}

type Layout = Pick<Draft, 'categoryKeys' | 'absent' | 'spots'>;
const LAYOUT = ['categoryKeys', 'absent', 'spots'] as const;

function sameLayout(a: Layout, b: Layout): boolean {
  return LAYOUT.every(
    part => a[part] === b[part] || JSON.stringify(a[part]) === JSON.stringify(b[part]),
  );
}

/** What a draft's entries count as, once follow-ups are derived. A tap reckons only its own spot again. */
export class Reckoning {
  /** Everything that would be submitted. */
  sections: Section[] = [];
  /** Of those, the ones that the survey asks. */
  asked: Section[] = [];
  private readonly set: QuestionSet;
  private readonly categories = new Map<string, Category>();
  private readonly states = new Map<string, SpotState>();
  private readonly results = new Map<Category, CategoryResult>();
  private draft: Draft;

  constructor(set: QuestionSet, draft: Draft) {
    this.set = set;
    this.draft = draft;
    for (const category of set.categories)
      for (const {key} of category.questions) this.categories.set(key, category);
    this.layOut();
  }

  readonly valueOf: ValueOf = (questionKey, spotId) => {
    const category = this.categories.get(questionKey);
    return category && this.at(category, spotId).values.get(questionKey);
  };

  categoryOf(key: string): Category | undefined {
    return this.categories.get(splitAnswerKey(key).questionKey);
  }

  at(category: Category, spotId: string | undefined): SpotState {
    const state = this.states.get(spotId ?? category.key) ?? this.reckon(category, spotId);
    this.states.set(spotId ?? category.key, state);
    return state;
  }

  resultOf(category: Category): CategoryResult {
    const section = this.sections.find(one => one.category === category);
    const result =
      this.results.get(category) ?? scoreCategory(section ?? sectionOf(category, this.valueOf, []));
    this.results.set(category, result);
    return result;
  }

  progress(): Draft['progress'] {
    let [total, unanswered] = [0, 0];
    for (const {category, spots} of this.asked) {
      total += category.questions.length * spots.length;
      unanswered += this.resultOf(category).unanswered;
    }
    return {answered: total - unanswered, total};
  }

  /** `suspects` names the only answers that can differ, if that is known. */
  follow(draft: Draft, suspects?: readonly string[]): void {
    const before = this.draft;
    this.draft = draft;
    if (!sameLayout(before, draft)) return this.layOut();
    if (before.answers === draft.answers) return;
    for (const key of suspects ?? Object.keys({...before.answers, ...draft.answers})) {
      if ((before.answers[key]?.value ?? null) === (draft.answers[key]?.value ?? null)) continue;
      const category = this.categoryOf(key);
      if (!category) continue;
      this.states.delete(splitAnswerKey(key).spotId ?? category.key);
      this.results.delete(category);
    }
  }

  private layOut(): void {
    const {categoryKeys, absent = {}, spots = []} = this.draft;
    this.states.clear();
    this.results.clear();
    const isAbsent = ({key}: Category): boolean => Object.hasOwn(absent, key);
    this.sections = selectCategories(this.set, categoryKeys).map(category =>
      sectionOf(category, this.valueOf, isAbsent(category) ? [] : spots),
    );
    this.asked = this.sections.filter(({category}) => !isAbsent(category));
  }

  private reckon(category: Category, spotId: string | undefined): SpotState {
    const {answers, absent = {}} = this.draft;
    const entered = (key: string): AnswerValue | null | undefined =>
      Object.hasOwn(absent, category.key)
        ? absent[category.key]
        : answers[answerKey(key, spotId)]?.value;
    const derived = deriveFollowUps(category, entered);
    const values: SpotState['values'] = new Map(
      category.questions.map(({key}) => [key, derived.get(key)?.value ?? entered(key)]),
    );
    return {values, derived, unanswered: [...values.values()].filter(value => !value).length};
  }
}
