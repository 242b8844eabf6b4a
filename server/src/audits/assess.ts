import {
  sectionsOf,
  unansweredKeys,
  type AuditSubmission,
  type Problem,
  type Section,
} from '@audit/core';
import {Refusal} from '../http/errors';
import type {PublishedSet} from '../questionSets/publishedSets';

function mismatches({categoryKeys, answers}: AuditSubmission, set: PublishedSet): Problem[] {
  const problems: Problem[] = [];
  const selected = new Set<string>();
  categoryKeys.forEach((key, index) => {
    const path = `categoryKeys.${index}`;
    if (selected.has(key)) problems.push({path, message: `${key} is listed twice`});
    if (!set.categories.some(category => category.key === key)) {
      problems.push({path, message: `${key} is not a category of version ${set.version}`});
    }
    selected.add(key);
  });

  const answered = new Set<string>();
  answers.forEach(({questionKey, categoryKey}, index) => {
    const report = (message: string): number => problems.push({path: `answers.${index}`, message});
    if (set.categoryOf.get(questionKey) !== categoryKey)
      report(`${questionKey} is not a question of ${categoryKey}`);
    else if (!selected.has(categoryKey)) report(`${categoryKey} is not a selected category`);
    else if (answered.has(questionKey)) report(`${questionKey} is answered twice`);
    answered.add(questionKey);
  });
  return problems;
}

/** Reads a submission with its own question set, or refuses it with every reason. */
export function assess(submission: AuditSubmission, set: PublishedSet): Section[] {
  const problems = mismatches(submission, set);
  if (problems.length > 0) throw new Refusal('invalid_answers', {problems});

  const sections = sectionsOf(set, submission);
  const gaps = unansweredKeys(sections);
  if (gaps.length > 0) {
    throw new Refusal('incomplete_audit', {
      problems: gaps.map(key => ({path: 'answers', message: `${key} has no answer`})),
    });
  }
  return sections;
}
