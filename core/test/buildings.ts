import fc from 'fast-check';
import {
  ANSWER_VALUES,
  answerKey,
  NEEDS,
  sectionOf,
  type AnswerValue,
  type Category,
  type Section,
} from '../src';

const questions = fc.array(
  fc.record({
    weight: fc.integer({min: 1, max: 3}),
    critical: fc.boolean(),
    always: fc.boolean(),
    hazard: fc.boolean(),
    needs: fc.subarray([...NEEDS], {maxLength: 2}),
    parent: fc.option(fc.nat(), {freq: 2}),
    whenNo: fc.constantFrom('no' as const, 'na' as const),
  }),
  {minLength: 1, maxLength: 6},
);

// Mostly Yes, or nearly every building would be blocked.
const value = fc.oneof(
  {arbitrary: fc.constant('yes' as const), weight: 3},
  {arbitrary: fc.constantFrom(...ANSWER_VALUES), weight: 2},
);

/** Fully answered sections, with spots, needs and follow-ups. Answers may contradict, as the API allows. */
export const buildings: fc.Arbitrary<Section[]> = fc
  .array(
    fc.record({
      weight: fc.integer({min: 1, max: 500}),
      rule: fc.constantFrom('any' as const, 'all' as const),
      spotCount: fc.nat(4),
      questions,
      values: fc.array(value, {minLength: 24, maxLength: 24}),
    }),
    {minLength: 1, maxLength: 5},
  )
  .map(drawn =>
    drawn.map(({weight, rule, spotCount, questions, values}, c) => {
      const category: Category = {
        key: `c${c}`,
        title: {en: `Category ${c}`},
        appliesTo: ['hospital'],
        weight: weight / 100,
        spots: {noun: {en: 'spot'}, rule},
        questions: questions.map(({parent, whenNo, ...question}, q) => ({
          ...question,
          key: `c${c}q${q}`,
          text: {en: 'Is it?'},
          featureTags: [],
          dependsOn:
            parent === null || q === 0 ? undefined : {questionKey: `c${c}q${parent % q}`, whenNo},
        })),
      };
      const spots = Array.from({length: spotCount}, (_, s) => spot(category.key, `s${s}`));
      const answers = new Map<string, AnswerValue>();
      for (const {id} of spotCount > 0 ? spots : [{id: undefined}])
        for (const {key} of category.questions)
          answers.set(answerKey(key, id), values[answers.size]);
      return sectionOf(category, (key, id) => answers.get(answerKey(key, id)), spots);
    }),
  );

/** A spot whose id is its name. */
export function spot(categoryKey: string, name: string) {
  return {id: name, categoryKey, name};
}

export function holdsForAll(property: (sections: Section[]) => void) {
  fc.assert(fc.property(buildings, property), {seed: 11, numRuns: 300});
}
