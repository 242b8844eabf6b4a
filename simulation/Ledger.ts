import type {AnswerValue, Category, NewLocation} from '@audit/core';
import type {Phone} from './Phone';

/** What an auditor gave for one question. */
export interface Entry {
  value: AnswerValue | null;
  note: string;
  photoIds: string[];
}

export function entryOf(answer: Partial<Entry>): Entry {
  return {value: answer.value ?? null, note: answer.note ?? '', photoIds: answer.photoIds ?? []};
}

export interface Survey {
  id: string;
  ownerId: string;
  phone: Phone;
  location: NewLocation;
  categories: Category[];
  /** `unsure`: the app was killed during Submit, so the auditor saw neither outcome. */
  state: 'draft' | 'unsure' | 'submitted' | 'deleted';
  /** Per question: the last entry that the app called saved, then any that it did not. */
  entries: Map<string, Entry[]>;
  /** What Review showed at Submit, and the true time. */
  submitted?: {entries: Map<string, Entry>; at: number};
  /** The phone's clock moved in a way that the app could not know of. */
  clockLost: boolean;
  voided: 'no' | 'perhaps' | 'yes';
}

/** What the auditors did and were told. It shares no code with the app or the server. */
export class Ledger {
  readonly locations: {location: NewLocation; ownerId: string; phone: Phone}[] = [];
  readonly surveys: Survey[] = [];
}

export class Violation extends Error {}

export function demand(holds: unknown, what: string): asserts holds {
  if (!holds) throw new Violation(what);
}

export function demandEqual(actual: unknown, expected: unknown, what: string): void {
  const [got, wanted] = [JSON.stringify(actual), JSON.stringify(expected)];
  if (got !== wanted) throw new Violation(`${what}: expected ${wanted}, found ${got}`);
}

/** A draft must show what was last called saved, or something typed after that. */
export function checkDraft(survey: Survey, shown: (questionKey: string) => Partial<Entry>): void {
  for (const [key, allowed] of survey.entries) {
    const entry = JSON.stringify(entryOf(shown(key)));
    demand(
      allowed.some(other => JSON.stringify(other) === entry),
      `A draft lost a saved answer: ${key} shows ${entry}`,
    );
  }
}

const CREDIT = {yes: 2, partial: 1, no: 0};

function rounded(dividend: number, divisor: number): number {
  return Math.floor(dividend / divisor) + (2 * (dividend % divisor) >= divisor ? 1 : 0);
}

export function expectedScore({categories, submitted}: Survey): number | null {
  let sum = 0;
  let weights = 0;
  for (const category of categories) {
    let earned = 0;
    let possible = 0;
    for (const {key, weight} of category.questions) {
      const value = submitted?.entries.get(key)?.value;
      if (!value || value === 'na') continue;
      earned += weight * CREDIT[value];
      possible += weight * CREDIT.yes;
    }
    if (possible === 0) continue;
    sum += Math.round(category.weight * 100) * rounded(100 * earned, possible);
    weights += Math.round(category.weight * 100);
  }
  return weights === 0 ? null : rounded(sum, weights);
}

export function photosOf({submitted}: Survey): {id: string; questionKey: string}[] {
  return [...(submitted?.entries ?? [])].flatMap(([questionKey, {photoIds}]) =>
    photoIds.map(id => ({id, questionKey})),
  );
}

export function expectedPoints(survey: Survey): number {
  return 10 + 2 * Math.min(10, photosOf(survey).length);
}
