import {answerKey, LIMITS, splitAnswerKey, type Category, type Spot} from '@audit/core';
import type {Draft, DraftAnswer} from './shape';

/** One change to a draft. It may be applied again, to what another tab has stored meanwhile. */
export type Edit = (draft: Draft) => Draft;

export const UNANSWERED: DraftAnswer = {value: null};

export function spotsIn({spots = []}: Pick<Draft, 'spots'>, categoryKey: string): Spot[] {
  return spots.filter(spot => spot.categoryKey === categoryKey);
}

function changed(answer = UNANSWERED, change: Partial<DraftAnswer>): DraftAnswer {
  const {note, suggestion} = change;
  return {
    ...answer,
    ...change,
    ...(note && {note: note.slice(0, LIMITS.note)}),
    ...(suggestion && {suggestion: suggestion.slice(0, LIMITS.note)}),
  };
}

/** The key that an answer has now: its unnamed spot may have been given an id since it was asked. */
export function presentKey(draft: Draft, key: string, category: Category | undefined): string {
  if (splitAnswerKey(key).spotId) return key;
  return answerKey(key, draft.spots?.find(spot => spot.categoryKey === category?.key)?.id);
}

/** A change that arrives late for a removed spot, such as a slow photo, goes where that spot went. */
export function withAnswers(draft: Draft, changes: [string, Partial<DraftAnswer>][]): Draft {
  const edited: Draft['answers'] = {};
  let {removed} = draft;
  for (const [key, change] of changes) {
    const {spotId} = splitAnswerKey(key);
    if (!spotId || draft.spots?.some(({id}) => id === spotId))
      edited[key] = changed(edited[key] ?? draft.answers[key], change);
    else if (removed?.spot.id === spotId)
      removed = {
        ...removed,
        answers: {...removed.answers, [key]: changed(removed.answers[key], change)},
      };
  }
  return {...draft, answers: {...draft.answers, ...edited}, removed};
}

/** Lists more spots of a category. If it listed none, what was entered belongs to the first of them. */
export function withSpots(draft: Draft, category: Category, added: readonly Spot[]): Draft {
  const spots = [...(draft.spots ?? []), ...added];
  if (!added[0] || spotsIn(draft, category.key).length > 0) return {...draft, spots};
  const own = new Set(category.questions.map(({key}) => key));
  const {id} = added[0];
  const rekey = (key: string): string => (own.has(key) ? answerKey(key, id) : key);
  return {
    ...draft,
    spots,
    answers: Object.fromEntries(
      Object.entries(draft.answers).map(([key, answer]) => [rekey(key), answer]),
    ),
    currentKey: draft.currentKey && rekey(draft.currentKey),
    cameraKey: draft.cameraKey && rekey(draft.cameraKey),
  };
}

export function withSpotName(draft: Draft, id: string, name: string): Draft {
  const renamed = (spot: Spot): Spot =>
    spot.id === id ? {...spot, name: name.slice(0, LIMITS.name)} : spot;
  return {...draft, spots: draft.spots?.map(renamed)};
}

export function withoutSpot(draft: Draft, id: string): Draft {
  const {spots = []} = draft;
  const index = spots.findIndex(spot => spot.id === id);
  const spot = spots[index];
  if (!spot) return draft;
  const entries = Object.entries(draft.answers);
  const answersAt = (there: boolean): Draft['answers'] =>
    Object.fromEntries(entries.filter(([key]) => (splitAnswerKey(key).spotId === id) === there));
  return {
    ...draft,
    spots: spots.filter(other => other !== spot),
    answers: answersAt(false),
    removed: {spot, index, answers: answersAt(true)},
  };
}

/** `spare` lists the unnamed spot that took the last one's place, if anything was entered there. */
export function withSpotRestored(draft: Draft, category: Category, spare: Spot): Draft {
  const {removed} = draft;
  if (removed?.spot.categoryKey !== category.key) return draft;
  const begun = category.questions.some(({key}) => draft.answers[key]);
  const listed = withSpots(draft, category, begun ? [spare] : []);
  const spots = [...(listed.spots ?? [])];
  spots.splice(removed.index, 0, removed.spot);
  return {...listed, spots, answers: {...listed.answers, ...removed.answers}, removed: undefined};
}

/** Gives a re-audit the earlier spots, in each category that can repeat and lists none yet. */
export function withEarlierSpots(
  draft: Draft,
  categories: readonly Category[],
  earlier: Spot[],
): Draft {
  return categories
    .filter(({key, spots}) => spots && spotsIn(draft, key).length === 0)
    .reduce<Draft>(
      (listed, category) => withSpots(listed, category, spotsIn({spots: earlier}, category.key)),
      {...draft, awaitsSpots: undefined},
    );
}
