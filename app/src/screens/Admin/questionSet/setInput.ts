import {
  publishableSetSchema,
  questionSetInputSchema,
  type Guidance,
  type LocalizedText,
  type QuestionSetInput,
} from '@audit/core';
import {textInput, type Reader, type Rules} from '../form/check';
import {same} from '../saving/same';
import {inheritedBy, NONE, type QuestionValues, type SetValues} from './setValues';

function isBlank(...groups: Record<string, string>[]): boolean {
  return groups.flatMap(group => Object.values(group)).every(text => text.trim() === '');
}

function optionalText(text: LocalizedText): LocalizedText | undefined {
  return isBlank(text) ? undefined : textInput(text);
}

/** Writes a field wherever leaving it out would mean something else, even if that takes a `false`. */
function guidanceInput(question: QuestionValues): Record<keyof Guidance, unknown> {
  const {critical, always, hazard, effort, barrier, stated} = question;
  const inherited = inheritedBy(question.key.trim());
  const own = (field: keyof Guidance, value: unknown, otherwise?: false): unknown =>
    stated.includes(field) || !same(value, inherited[field] ?? otherwise) ? value : undefined;
  // Inherited words cannot be switched off, so blanking them asks for others.
  const words = critical && inherited.barrier ? textInput(barrier) : optionalText(barrier);
  return {
    always: own('always', always, false),
    hazard: own('hazard', hazard, false),
    effort: own('effort', effort === NONE ? undefined : effort),
    barrier: critical || stated.includes('barrier') ? own('barrier', words) : undefined,
  };
}

function measureInput(measure: QuestionValues['measure'], name: string, read: Reader): unknown {
  if (measure.unit === NONE) return undefined;
  const range = (which: 'yes' | 'partial' | 'plausible'): unknown => ({
    min: read.number(`${name}.${which}.min`, measure[which].min),
    max: read.number(`${name}.${which}.max`, measure[which].max),
  });
  return {
    unit: measure.unit,
    yes: range('yes'),
    partial: isBlank(measure.partial) ? undefined : range('partial'),
    plausible:
      measure.unit === 'slope' || isBlank(measure.plausible) ? undefined : range('plausible'),
    guide: measure.guide || undefined,
  };
}

function questionInput(question: QuestionValues, name: string, read: Reader): unknown {
  const {criteria, dependsOn, needs} = question;
  return {
    key: question.key.trim(),
    text: textInput(question.text),
    weight: Number(question.weight),
    featureTags: question.featureTags,
    articleId: question.articleId || undefined,
    criteria: isBlank(...Object.values(criteria))
      ? undefined
      : {
          yes: textInput(criteria.yes),
          partial: textInput(criteria.partial),
          no: optionalText(criteria.no),
          na: optionalText(criteria.na),
        },
    fix: optionalText(question.fix),
    critical: question.critical || undefined,
    ...guidanceInput(question),
    needs: needs.length > 0 ? needs : undefined,
    source: question.source.trim() || undefined,
    measure: measureInput(question.measure, `${name}.measure`, read),
    dependsOn: dependsOn.questionKey ? dependsOn : undefined,
  };
}

function toInput({categories}: SetValues, read: Reader): unknown {
  return {
    categories: categories.map(({key, title, appliesTo, weight, spots, questions}, c) => ({
      key: key.trim(),
      title: textInput(title),
      appliesTo,
      weight: read.number(`categories.${c}.weight`, weight),
      spots: spots.rule === NONE ? undefined : {noun: textInput(spots.noun), rule: spots.rule},
      questions: questions.map((question, q) =>
        questionInput(question, `categories.${c}.questions.${q}`, read),
      ),
    })),
  };
}

type SetRules = Rules<SetValues, QuestionSetInput>;

export const SAVE_RULES: SetRules = {schema: questionSetInputSchema, toInput};
export const PUBLISH_RULES: SetRules = {schema: publishableSetSchema, toInput};
