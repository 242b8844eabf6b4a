import {guidanceOf} from '../../rules/guidance';
import type {Category, Question} from '../../schemas/questionSet';
import {builtInQuestionSet} from '../index';

type Criteria = NonNullable<Question['criteria']>;
type Changes = Partial<Omit<Question, 'key' | 'criteria'>> & {criteria?: Partial<Criteria>};
type Stated = 'criteria' | 'fix' | 'needs' | 'effort';

function byKey<Item extends {key: string}>(items: Item[], key: string): Item {
  const item = items.find(one => one.key === key);
  if (!item) throw new Error(`Version 1 has no ${key}`);
  return item;
}

const {categories} = builtInQuestionSet;
const questions = categories.flatMap(category => category.questions);

/** A category of version 1, with this edition's questions. */
export function revisedCategory(key: string, own: Pick<Category, 'spots' | 'questions'>): Category {
  return {...byKey(categories, key), ...own};
}

/** A question of version 1, with whatever this edition changes in it. */
export function kept(key: string, {criteria, ...changes}: Changes = {}): Question {
  const first = byKey(questions, key);
  return {
    ...first,
    ...guidanceOf(first),
    ...changes,
    criteria: first.criteria && {...first.criteria, ...criteria},
  };
}

/** A question that version 1 lacks. */
export function added(
  question: Omit<Question, 'featureTags'> & Partial<Question> & {[Field in Stated]: unknown},
): Question {
  return {featureTags: [], always: false, hazard: false, ...question};
}

/** Counts as No, or as Not applicable, while the other question is No. */
export function under(questionKey: string, whenNo: 'no' | 'na'): Question['dependsOn'] {
  return {questionKey, whenNo};
}
