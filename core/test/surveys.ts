import fc from 'fast-check';
import {ANSWER_VALUES, sectionOf, type AnswerValue, type Category} from '../src';

export interface Sketch {
  weight: number;
  answers: [weight: number, value: AnswerValue, critical?: boolean][];
}

/** Categories `c0`, `c1`… with questions `c0q0`, `c0q1`… and their answers. */
export function survey(sketches: Sketch[]) {
  const values = new Map<string, AnswerValue>();
  const categories = sketches.map(({weight, answers}, c): Category => ({
    key: `c${c}`,
    title: {en: `Category ${c}`},
    appliesTo: ['hospital'],
    weight,
    questions: answers.map(([questionWeight, value, critical], q) => {
      values.set(`c${c}q${q}`, value);
      return {
        key: `c${c}q${q}`,
        text: {en: 'Is it?'},
        weight: questionWeight,
        featureTags: [],
        critical,
      };
    }),
  }));
  const valueOf = (key: string) => values.get(key);
  return {categories, values, valueOf, sections: plain(categories, valueOf)};
}

/** Sections with one unnamed spot each. */
export function plain(categories: Category[], valueOf: (key: string) => AnswerValue | undefined) {
  return categories.map(category => sectionOf(category, valueOf, []));
}

export const sketches: fc.Arbitrary<Sketch[]> = fc.array(
  fc.record({
    weight: fc.integer({min: 1, max: 100_000}).map(hundredths => hundredths / 100),
    answers: fc.array(
      fc.tuple(fc.integer({min: 1, max: 3}), fc.constantFrom(...ANSWER_VALUES), fc.boolean()),
      {minLength: 1, maxLength: 12},
    ),
  }),
  {minLength: 1, maxLength: 8},
);
