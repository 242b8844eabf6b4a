import type {AnswerValue, Category, NewLocation, Spot} from '@audit/core';
import type {Phone} from './Phone';

/** What an auditor gave for one question at one spot. */
export interface Entry {
  questionKey: string;
  spotId: string | undefined;
  value: AnswerValue | null;
  note: string;
  photoIds: string[];
}

export function entryOf(answer: Partial<Entry> & {questionKey: string}): Entry {
  const {questionKey, spotId, value = null, note = '', photoIds = []} = answer;
  return {questionKey, spotId, value, note, photoIds};
}

/** All that a draft shows at one moment, in the order of asking. */
export interface Sheet {
  spots: Spot[];
  entries: Entry[];
}

export interface Survey {
  id: string;
  ownerId: string;
  phone: Phone;
  location: NewLocation;
  categories: Category[];
  /** `unsure`: the app was killed during Submit, so the auditor saw neither outcome. */
  state: 'draft' | 'unsure' | 'submitted' | 'deleted';
  /** The last sheet that the app called saved, then any that it did not. */
  sheets: Sheet[];
  /** What Review showed at Submit, and the true time. */
  submitted?: Sheet & {at: number};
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

/** A draft must show what was last called saved, or something entered after that. */
export function checkDraft({sheets}: Survey, shown: Sheet): void {
  const text = JSON.stringify(shown);
  demand(
    sheets.some(sheet => JSON.stringify(sheet) === text),
    `A draft lost something saved: it shows ${text}`,
  );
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
    // Every answer at every spot goes into one pool.
    for (const {questionKey, value} of submitted?.entries ?? []) {
      const weight = category.questions.find(({key}) => key === questionKey)?.weight;
      if (!weight || !value || value === 'na') continue;
      earned += weight * CREDIT[value];
      possible += weight * CREDIT.yes;
    }
    if (possible === 0) continue;
    sum += Math.round(category.weight * 100) * rounded(100 * earned, possible);
    weights += Math.round(category.weight * 100);
  }
  return weights === 0 ? null : rounded(sum, weights);
}

export function photosOf({submitted}: Survey): (Entry & {id: string})[] {
  return (submitted?.entries ?? []).flatMap(entry => entry.photoIds.map(id => ({...entry, id})));
}

/** The server lost some of it after the phone had rightly given up its copy. */
export function isExcused({id, ownerId, phone, shaken, aged, squeezed}: Survey): boolean {
  const kept = phone.device.records.get(`account/${ownerId}/audit/${id}`)?.includes('submission');
  return !!shaken && !kept && !!(aged || squeezed);
}
