import {MAX_MEASUREMENT} from '../schemas/audit';
import {tidy} from './amounts';
import {readNumber, toAsciiDigits, type NumberProblem} from './digits';

/** The ways to give a slope as one number. Rise and run are two lengths. */
export const SLOPE_FORMS = ['ratio', 'percent', 'degrees'] as const;
export type SlopeForm = (typeof SLOPE_FORMS)[number];

export type SlopeProblem = NumberProblem | 'not_a_slope';

/** `value` is the n of 1:n. */
export type TypedSlope = {value: number; form: SlopeForm} | {problem: SlopeProblem};

const RATIO = /^(.+?)(?:[:：∶/]|in|में|ൽ)(.+)$/;
const SUFFIXES: [SlopeForm, RegExp][] = [
  ['percent', /(%|％|per\s*cent|प्रतिशत|ശതമാനം)$/],
  ['degrees', /(°|º|˚|deg(rees?)?|डिग्री|ഡിഗ്രി)\.?$/],
];

const ONE_IN: Record<SlopeForm, (number: number) => number> = {
  ratio: n => n,
  percent: percent => 100 / percent,
  degrees: degrees => (degrees < 90 ? 1 / Math.tan((degrees * Math.PI) / 180) : 0),
};

/** Two decimals, rounded down, so that a slope never reads gentler than it is. */
function slopeOf(oneIn: number, form: SlopeForm): TypedSlope {
  const value = Math.floor(tidy(oneIn * 100)) / 100;
  return value > 0 && value <= MAX_MEASUREMENT ? {value, form} : {problem: 'not_a_slope'};
}

/** Reads `1:12`, `1 in 12`, `8%` or `5°`. A bare number is in the chosen form. */
export function readSlope(typed: string, chosen: SlopeForm): TypedSlope {
  const text = toAsciiDigits(typed).trim().toLowerCase();
  const [, first, second] = RATIO.exec(text) ?? [];
  if (first && second) {
    const [rise, run] = [readNumber(first), readNumber(second)];
    if ('problem' in rise) return rise;
    return 'problem' in run ? run : slopeOf(run.value / rise.value, 'ratio');
  }
  const [form, suffix] = SUFFIXES.find(([, ending]) => ending.test(text)) ?? [chosen, ''];
  const number = readNumber(text.replace(suffix, ''));
  return 'problem' in number ? number : slopeOf(ONE_IN[form](number.value), form);
}

/** True if the text names its own form, so that it is a whole slope even in a field for a length. */
export function isWholeSlope(typed: string): boolean {
  const text = toAsciiDigits(typed).trim().toLowerCase();
  return /^1\s*([:：∶]|\/\s*\d\d|in\s*\d)/.test(text) || SUFFIXES.some(([, end]) => end.test(text));
}
