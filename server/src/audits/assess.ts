import {
  answerKey,
  LIMITS,
  sectionsOf,
  splitAnswerKey,
  unansweredKeys,
  type Answer,
  type AuditSubmission,
  type Problem,
  type Section,
  type Spot,
} from '@audit/core';
import {Refusal} from '../http/errors';
import type {PublishedSet} from '../questionSets/publishedSets';

/** Checks each entry of a list. `faultOf` is called in order, so it may remember what it has seen. */
function faultsIn<Entry>(
  path: string,
  entries: readonly Entry[],
  faultOf: (entry: Entry) => string | undefined,
): Problem[] {
  const problems: Problem[] = [];
  entries.forEach((entry, index) => {
    const message = faultOf(entry);
    if (message) problems.push({path: `${path}.${index}`, message});
  });
  return problems;
}

function mismatches(
  {categoryKeys, spots = [], answers}: AuditSubmission,
  set: PublishedSet,
): Problem[] {
  const selected = new Set<string>();
  const spotsById = new Map<string, Spot>();
  const spotCounts = new Map<string, number>();
  const answered = new Set<string>();

  function categoryFault(key: string): string | undefined {
    if (selected.has(key)) return `${key} is listed twice`;
    selected.add(key);
    if (!set.categories.some(category => category.key === key))
      return `${key} is not a category of version ${set.version}`;
    return undefined;
  }

  function spotFault(spot: Spot): string | undefined {
    const {id, categoryKey} = spot;
    if (spotsById.has(id)) return `Another spot has the id ${id}`;
    const count = (spotCounts.get(categoryKey) ?? 0) + 1;
    spotsById.set(id, spot);
    spotCounts.set(categoryKey, count);
    if (!selected.has(categoryKey)) return `${categoryKey} is not a selected category`;
    if (!set.categories.some(category => category.key === categoryKey && category.spots))
      return `${categoryKey} has no spots in version ${set.version}`;
    if (count > LIMITS.spotsPerCategory)
      return `${categoryKey} is over the limit of ${LIMITS.spotsPerCategory} spots`;
    return undefined;
  }

  function answerFault({questionKey, categoryKey, spotId}: Answer): string | undefined {
    if (set.categoryOf.get(questionKey) !== categoryKey)
      return `${questionKey} is not a question of ${categoryKey}`;
    if (!selected.has(categoryKey)) return `${categoryKey} is not a selected category`;
    if (spotId && spotsById.get(spotId)?.categoryKey !== categoryKey)
      return `${spotId} is not a listed spot of ${categoryKey}`;
    if (!spotId && spotCounts.has(categoryKey))
      return `${questionKey} needs a spotId, since ${categoryKey} lists spots`;
    const key = answerKey(questionKey, spotId);
    if (answered.has(key)) return `${questionKey} is answered twice${at(spots, spotId)}`;
    answered.add(key);
    return undefined;
  }

  return [
    ...faultsIn('categoryKeys', categoryKeys, categoryFault),
    ...faultsIn('spots', spots, spotFault),
    ...faultsIn('answers', answers, answerFault),
  ];
}

function at(spots: readonly Spot[], spotId?: string): string {
  const spot = spots.find(({id}) => id === spotId);
  return spot ? ` at ${spot.name || `spot ${spot.id}`}` : '';
}

/** Reads a submission with its own question set, or refuses it with every reason. */
export function assess(submission: AuditSubmission, set: PublishedSet): Section[] {
  const problems = mismatches(submission, set);
  if (problems.length > 0) throw new Refusal('invalid_answers', {problems});

  const sections = sectionsOf(set, submission);
  const gaps = unansweredKeys(sections);
  if (gaps.length === 0) return sections;
  throw new Refusal('incomplete_audit', {
    problems: gaps
      .slice(0, LIMITS.answers)
      .map(splitAnswerKey)
      .map(({questionKey, spotId}) => ({
        path: 'answers',
        message: `${questionKey} has no answer${at(submission.spots ?? [], spotId)}`,
      })),
  });
}
