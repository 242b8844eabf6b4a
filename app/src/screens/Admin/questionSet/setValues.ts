import {
  guidanceOf,
  type Category,
  type Guidance,
  type LocalizedText,
  type MeasureRange,
  type Question,
} from '@audit/core';
import {textValues} from '../form/check';

type RangeValues = Record<'min' | 'max', string>;

/** Every optional part is present and blank. */
export interface QuestionValues {
  key: string;
  text: LocalizedText;
  weight: string;
  featureTags: string[];
  articleId: string;
  criteria: Record<'yes' | 'partial' | 'no' | 'na', LocalizedText>;
  fix: LocalizedText;
  critical: boolean;
  always: boolean;
  hazard: boolean;
  effort: string;
  barrier: LocalizedText;
  /** Which of those four the question states itself. The others come from version 1, by key. */
  stated: (keyof Guidance)[];
  needs: string[];
  source: string;
  measure: {unit: string; guide: string} & Record<'yes' | 'partial' | 'plausible', RangeValues>;
  dependsOn: {questionKey: string; whenNo: string};
}

export interface CategoryValues {
  key: string;
  title: LocalizedText;
  appliesTo: string[];
  weight: string;
  spots: {rule: string; noun: LocalizedText};
  questions: QuestionValues[];
}

export interface SetValues {
  categories: CategoryValues[];
}

/** Stands for no unit, no effort, and no rule for spots. */
export const NONE = 'none';

const GUIDANCE = ['always', 'hazard', 'effort', 'barrier'] as const;
const BLANK: Question = {key: '', text: {en: ''}, weight: 1, featureTags: []};

/** What a question of this key is taken to say where it says nothing. */
export function inheritedBy(key: string): Guidance {
  return guidanceOf({...BLANK, key});
}

function rangeValues(range?: MeasureRange): RangeValues {
  return {min: String(range?.min ?? ''), max: String(range?.max ?? '')};
}

export function questionValues(question = BLANK): QuestionValues {
  const {criteria, measure} = question;
  const {always = false, hazard = false, effort = NONE, barrier} = guidanceOf(question);
  return {
    key: question.key,
    text: textValues(question.text),
    weight: String(question.weight),
    featureTags: question.featureTags,
    articleId: question.articleId ?? '',
    criteria: {
      yes: textValues(criteria?.yes),
      partial: textValues(criteria?.partial),
      no: textValues(criteria?.no),
      na: textValues(criteria?.na),
    },
    fix: textValues(question.fix),
    critical: question.critical ?? false,
    always,
    hazard,
    effort,
    barrier: textValues(barrier),
    stated: GUIDANCE.filter(field => question[field] !== undefined),
    needs: question.needs ?? [],
    source: question.source ?? '',
    measure: {
      unit: measure?.unit ?? NONE,
      yes: rangeValues(measure?.yes),
      partial: rangeValues(measure?.partial),
      plausible: rangeValues(measure?.plausible),
      guide: measure?.guide ?? '',
    },
    dependsOn: question.dependsOn ?? {questionKey: '', whenNo: 'na'},
  };
}

export function categoryValues(category: Partial<Category>): CategoryValues {
  return {
    key: category.key ?? '',
    title: textValues(category.title),
    appliesTo: category.appliesTo ?? [],
    weight: String(category.weight ?? 1),
    spots: {rule: category.spots?.rule ?? NONE, noun: textValues(category.spots?.noun)},
    questions: category.questions?.map(question => questionValues(question)) ?? [],
  };
}
