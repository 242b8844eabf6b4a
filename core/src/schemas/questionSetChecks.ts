import type {z} from 'zod';
import {LIMITS} from '../limits';

/** What the checks read. A set that is still being written has this much too. */
type Outline = {
  key: string;
  questions: {key: string; dependsOn?: {questionKey: string}}[];
}[];

export function checkKeys(categories: Outline, context: z.RefinementCtx): void {
  const report = (path: (string | number)[], message: string): void =>
    context.addIssue({code: 'custom', path, message});
  const [categoryKeys, questionKeys] = [new Set<string>(), new Set<string>()];
  let total = 0;

  categories.forEach(({key, questions}, c) => {
    if (key && categoryKeys.has(key)) report([c, 'key'], 'Another category has this key');
    categoryKeys.add(key);
    total += questions.length;
    questions.forEach((question, q) => {
      if (question.key && questionKeys.has(question.key))
        report([c, 'questions', q, 'key'], 'Another question has this key');
      questionKeys.add(question.key);
    });
  });
  if (total > LIMITS.questions)
    report([], `A question set has at most ${LIMITS.questions} questions`);
}

export function checkFollowUps(categories: Outline, context: z.RefinementCtx): void {
  categories.forEach(({questions}, c) => {
    const earlier = new Set<string>();
    questions.forEach(({key, dependsOn}, q) => {
      if (dependsOn && !earlier.has(dependsOn.questionKey))
        context.addIssue({
          code: 'custom',
          path: [c, 'questions', q, 'dependsOn'],
          message: 'A follow-up depends on an earlier question of its category',
        });
      earlier.add(key);
    });
  });
}
