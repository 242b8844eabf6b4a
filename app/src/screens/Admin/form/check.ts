import {readDate, readNumber, type IdleSetting, type LocalizedText} from '@audit/core';
import type {ParseKeys} from 'i18next';
import type {z} from 'zod';
import {LANGUAGES} from '@/i18n/languages';

export type ProblemKey = ParseKeys<['admin', 'common']>;

/** Reads typed text. An empty field gives undefined; an unreadable one also gets a problem. */
export interface Reader {
  number(name: string, typed: string): number | undefined;
  /** An ISO date. */
  date(name: string, typed: string): string | undefined;
}

/** A form holds text as it was typed, under the names that the schema uses. */
export interface Rules<Values, Input> {
  schema: z.ZodType<Input>;
  toInput(values: Values, read: Reader): unknown;
}

export interface Checked<Input> {
  /** Present only when there is no problem. */
  input: Input | undefined;
  /** By field name, such as `categories.0.title.en`. */
  problems: Map<string, ProblemKey>;
}

export const LANGUAGE_TAGS = LANGUAGES.map(({tag}) => tag);

/** Has a field for each of the app's languages, and keeps any others. */
export function textValues(text?: LocalizedText): LocalizedText {
  return {...Object.fromEntries(LANGUAGE_TAGS.map(tag => [tag, ''])), en: '', ...text};
}

/** Leaves out the languages that were left blank. */
export function textInput(text: LocalizedText): LocalizedText {
  const written = Object.entries(text).filter(([, words]) => words.trim() !== '');
  return {en: '', ...Object.fromEntries(written)};
}

/** The schemas' own messages are English, so the problem is told from the field that broke its rule. */
function explain(issue: z.core.$ZodIssue): [name: string, problem: ProblemKey] {
  const {path, code} = issue;
  const name = path.join('.');
  const idle = (code === 'custom' ? issue.params?.idle : undefined) as IdleSetting | undefined;
  if (/measure\.\w+$/.test(name)) return [`${name}.min`, `problem.${idle ?? 'range'}`];
  if (idle) return [name, `problem.${idle}`];
  switch (path[path.length - 1]) {
    case 'en':
      return [name, 'problem.english'];
    case 'key':
      return [name, code === 'custom' ? 'problem.keyTaken' : 'problem.key'];
    case 'dependsOn':
      return [`${name}.questionKey`, 'problem.dependsOn'];
    case 'categories':
    case 'questions':
      return [name, code === 'too_small' ? 'problem.none' : 'problem.tooMany'];
    case 'min':
    case 'max':
      return [name, 'problem.negative'];
    case 'weight':
      return [name, 'problem.weight'];
    case 'goalCount':
      return [name, 'problem.goal'];
    default:
      return [name, code === 'custom' ? 'problem.order' : 'problem.required'];
  }
}

export function check<Values, Input>(
  {schema, toInput}: Rules<Values, Input>,
  values: Values,
): Checked<Input> {
  const problems = new Map<string, ProblemKey>();
  const parsed = schema.safeParse(
    toInput(values, {
      number(name, typed) {
        const read = readNumber(typed);
        if ('value' in read) return read.value;
        if (read.problem !== 'empty') problems.set(name, `common:number.${read.problem}`);
        return undefined;
      },
      date(name, typed) {
        const read = readDate(typed, LANGUAGE_TAGS);
        if ('value' in read) return read.value;
        if (read.problem !== 'empty') problems.set(name, `problem.${read.problem}`);
        return undefined;
      },
    }),
  );
  for (const [name, problem] of parsed.error?.issues.map(explain) ?? [])
    if (!problems.has(name)) problems.set(name, problem);
  return {input: problems.size === 0 ? parsed.data : undefined, problems};
}
