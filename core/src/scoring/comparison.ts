import {matchSpot, type Section} from '../rules/spots';
import type {AnswerValue, Spot} from '../schemas/audit';
import type {Category} from '../schemas/questionSet';
import {scoreCategory, tallyAnswer} from './score';
import type {Finding} from './verdict';

export interface AnswerChange extends Finding {
  before: AnswerValue;
  after: AnswerValue;
}

type ChangeKind = 'improved' | 'worsened' | 'newlyApplies' | 'noLongerApplies';

export interface Comparison extends Record<ChangeKind, AnswerChange[]> {
  /** The later audit's categories that have a score on either side. Null: none on that side. */
  categories: {category: Category; before: number | null; after: number | null}[];
  /** Spots that only one side has, in categories that both included. */
  addedSpots: {category: Category; spot: Spot}[];
  droppedSpots: {category: Category; spot: Spot}[];
}

function kindOf(before: AnswerValue, after: AnswerValue): ChangeKind {
  if (before === 'na') return 'newlyApplies';
  if (after === 'na') return 'noLongerApplies';
  return tallyAnswer(1, after).earned > tallyAnswer(1, before).earned ? 'improved' : 'worsened';
}

function unmatched({category, spots}: Section, other: Section): Comparison['addedSpots'] {
  return spots.flatMap((spot, index) =>
    spot && matchSpot(spots, index, other.spots) < 0 ? {category, spot} : [],
  );
}

/** Matches questions by key and spots by id, so the audits may use different question sets. */
export function compareAudits(earlier: readonly Section[], later: readonly Section[]): Comparison {
  const comparison: Comparison = {
    improved: [],
    worsened: [],
    newlyApplies: [],
    noLongerApplies: [],
    categories: [],
    addedSpots: [],
    droppedSpots: [],
  };
  for (const section of later) {
    const {category, spots, valueOf} = section;
    const old = earlier.find(other => other.category.key === category.key);
    const scores = {
      before: old ? scoreCategory(old).score : null,
      after: scoreCategory(section).score,
    };
    if (scores.before !== null || scores.after !== null)
      comparison.categories.push({category, ...scores});
    if (!old) continue;

    comparison.addedSpots.push(...unmatched(section, old));
    comparison.droppedSpots.push(...unmatched(old, section));
    spots.forEach((spot, index) => {
      const match = matchSpot(spots, index, old.spots);
      if (match < 0) return;
      for (const question of category.questions) {
        const before = old.valueOf(question.key, old.spots[match]?.id);
        const after = valueOf(question.key, spot?.id);
        if (before && after && before !== after)
          comparison[kindOf(before, after)].push({category, spot, question, before, after});
      }
    });
  }
  return comparison;
}
