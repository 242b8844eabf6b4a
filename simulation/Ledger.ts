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
  /** `buried`: voided, and then lost by a restore. `unknown`: a restore may have taken the void back. */
  voided: 'no' | 'perhaps' | 'yes' | 'buried' | 'unknown';
  /** Since Submit, the server may have lost some of it; and did so over 30 days later. */
  shaken?: boolean;
  aged?: boolean;
  /** Since Submit, the phone has run out of room, and may have given up its copy. */
  squeezed?: boolean;
  /** The other phones that opened it from a file. */
  carried?: Phone[];
}

interface MadeLocation {
  location: NewLocation;
  ownerId: string;
  phone: Phone;
  at: number;
  restored?: boolean;
  aged?: boolean;
}

/** What the auditors did and were told. It shares no code with the app or the server. */
export class Ledger {
  readonly locations: MadeLocation[] = [];
  readonly surveys: Survey[] = [];
  /** Accounts that opened a file on a phone. */
  readonly visits: {ownerId: string; phone: Phone}[] = [];
  /** Photos whose file the auditor's own phone lost. */
  readonly lostPhotoIds = new Set<string>();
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

/** The server lost some of it after the phone had rightly given up its copy. */
export function isExcused({id, ownerId, phone, shaken, aged, squeezed}: Survey): boolean {
  const kept = phone.device.records.has(`account/${ownerId}/audit/${id}`);
  return !!shaken && !kept && !!(aged || squeezed);
}
