import {
  questionSetInputSchema,
  type Category,
  type LocalizedText,
  type MeasureRange,
  type Question,
  type QuestionSetInput,
} from '@audit/core';
import {textInput, textValues, type Reader, type Rules} from '../form/check';

type RangeValues = Record<'min' | 'max', string>;

/** Every optional part is present and blank, and `NONE` stands for no unit. */
export interface QuestionValues {
  key: string;
  text: LocalizedText;
  weight: string;
  featureTags: string[];
  articleId: string;
  criteria: {yes: LocalizedText; partial: LocalizedText};
  fix: LocalizedText;
  critical: boolean;
  needs: string[];
  source: string;
  measure: {unit: string; yes: RangeValues; partial: RangeValues; guide: string};
  dependsOn: {questionKey: string; whenNo: string};
}

export interface CategoryValues {
  key: string;
  title: LocalizedText;
  appliesTo: string[];
  weight: string;
  questions: QuestionValues[];
}

export interface SetValues {
  categories: CategoryValues[];
}

export const NONE = 'none';

/** Random, because audits compare answers by key: a new question must not take that of a deleted one. */
function freshKey(prefix: string): string {
  return `${prefix}_${Math.random().toString(36).slice(2, 8)}`;
}

function rangeValues(range?: MeasureRange): RangeValues {
  return {min: String(range?.min ?? ''), max: String(range?.max ?? '')};
}

export function questionValues(question: Partial<Question> = {}): QuestionValues {
  const {criteria, measure} = question;
  return {
    key: question.key ?? freshKey('question'),
    text: textValues(question.text),
    weight: String(question.weight ?? 1),
    featureTags: question.featureTags ?? [],
    articleId: question.articleId ?? '',
    criteria: {yes: textValues(criteria?.yes), partial: textValues(criteria?.partial)},
    fix: textValues(question.fix),
    critical: question.critical ?? false,
    needs: question.needs ?? [],
    source: question.source ?? '',
    measure: {
      unit: measure?.unit ?? NONE,
      yes: rangeValues(measure?.yes),
      partial: rangeValues(measure?.partial),
      guide: measure?.guide ?? '',
    },
    dependsOn: question.dependsOn ?? {questionKey: '', whenNo: 'na'},
  };
}

export function categoryValues(category: Partial<Category>): CategoryValues {
  return {
    key: category.key ?? freshKey('category'),
    title: textValues(category.title),
    appliesTo: category.appliesTo ?? [],
    weight: String(category.weight ?? 1),
    questions: category.questions?.map(questionValues) ?? [],
  };
}

function isBlank(...groups: Record<string, string>[]): boolean {
  return groups.flatMap(group => Object.values(group)).every(text => text.trim() === '');
}

function questionInput(question: QuestionValues, name: string, read: Reader): unknown {
  const {criteria, fix, measure, dependsOn, needs} = question;
  const range = (which: 'yes' | 'partial'): unknown => ({
    min: read.number(`${name}.measure.${which}.min`, measure[which].min),
    max: read.number(`${name}.measure.${which}.max`, measure[which].max),
  });
  return {
    key: question.key.trim(),
    text: textInput(question.text),
    weight: Number(question.weight),
    featureTags: question.featureTags,
    articleId: question.articleId || undefined,
    criteria: isBlank(criteria.yes, criteria.partial)
      ? undefined
      : {yes: textInput(criteria.yes), partial: textInput(criteria.partial)},
    fix: isBlank(fix) ? undefined : textInput(fix),
    critical: question.critical || undefined,
    needs: needs.length > 0 ? needs : undefined,
    source: question.source.trim() || undefined,
    measure:
      measure.unit === NONE
        ? undefined
        : {
            unit: measure.unit,
            yes: range('yes'),
            partial: isBlank(measure.partial) ? undefined : range('partial'),
            guide: measure.guide || undefined,
          },
    dependsOn: dependsOn.questionKey ? dependsOn : undefined,
  };
}

export const SET_RULES: Rules<SetValues, QuestionSetInput> = {
  schema: questionSetInputSchema,
  toInput: ({categories}, read) => ({
    categories: categories.map((category, c) => ({
      key: category.key.trim(),
      title: textInput(category.title),
      appliesTo: category.appliesTo,
      weight: read.number(`categories.${c}.weight`, category.weight),
      questions: category.questions.map((question, q) =>
        questionInput(question, `categories.${c}.questions.${q}`, read),
      ),
    })),
  }),
};
