import {familiesOf} from '../rules/followUps';
import {guidanceOf} from '../rules/guidance';
import {answerKey, type Section, type ValueOf} from '../rules/spots';
import {NEEDS, type Effort, type Need, type Question} from '../schemas/questionSet';
import {divideRounded, hundredths, scoreAudit, tallyAnswer} from './score';
import {judge, type Finding} from './verdict';

/**
 * Most urgent first. A `barrier` is a critical No that blocks the site; a `critical_no` is one at a
 * spot that visitors can do without, such as a rear entrance.
 */
export const URGENCIES = ['barrier', 'critical_no', 'critical_partial', 'hazard', 'other'] as const;
export type Urgency = (typeof URGENCIES)[number];

export interface Fix extends Finding {
  value: 'no' | 'partial';
  /** Under a No, what to build to. They are not fixes of their own. */
  followUps: Question[];
  urgency: Urgency;
  /** Undefined if the question does not say. */
  effort: Effort | undefined;
  /** What the overall score would rise by if this answer and its follow-ups became Yes. */
  gain: number;
  /** The gain before any rounding, in proportion only. It orders fixes of equal gain. */
  pull: number;
}

export function needsFixing(value: ReturnType<ValueOf>): value is Fix['value'] {
  return value === 'no' || value === 'partial';
}

function urgencyOf(members: Question[], valueOf: ValueOf, isBarrier: boolean): Urgency {
  if (isBarrier) return 'barrier';
  const critical = members.filter(({critical}) => critical).map(({key}) => valueOf(key));
  if (critical.includes('no')) return 'critical_no';
  if (critical.includes('partial')) return 'critical_partial';
  return members[0] && guidanceOf(members[0]).hazard ? 'hazard' : 'other';
}

/** The No and Partial answers, by urgency and then by the points each would win. */
export function rankFixes(sections: readonly Section[]): Fix[] {
  const {categories, weightedSum, weightSum, overallScore} = scoreAudit(sections);
  const barriers = new Set(
    judge(sections, [], overallScore).barriers.map(({question, spot}) =>
      answerKey(question.key, spot?.id),
    ),
  );
  const fixes: Fix[] = [];
  sections.forEach(({category, spots, valueOf}, index) => {
    const now = categories[index];
    if (!now || now.score === null) return;
    for (const spot of spots) {
      const here: ValueOf = key => valueOf(key, spot?.id);
      for (const {head, followUps} of familiesOf(category, here)) {
        const value = here(head.key);
        if (!needsFixing(value)) continue;
        const members = [head, ...followUps];
        let {earned, possible} = now;
        for (const {key, weight} of members) {
          const tally = tallyAnswer(weight, here(key));
          earned += weight - tally.earned;
          possible += weight - tally.possible;
        }
        const rise = (divideRounded(earned * 100, possible) ?? 0) - now.score;
        const fixedOverall = divideRounded(weightedSum + hundredths(category) * rise, weightSum);
        const isBarrier = members.some(({key}) => barriers.has(answerKey(key, spot?.id)));
        fixes.push({
          category,
          spot,
          question: head,
          value,
          followUps,
          urgency: urgencyOf(members, here, isBarrier),
          effort: guidanceOf(head).effort,
          gain: (fixedOverall ?? 0) - (overallScore ?? 0),
          pull: category.weight * (earned / possible - now.earned / now.possible),
        });
      }
    }
  });
  const rank = ({urgency}: Fix): number => URGENCIES.indexOf(urgency);
  return fixes.sort((a, b) => rank(a) - rank(b) || b.gain - a.gain || b.pull - a.pull);
}

export function fixesByNeed(fixes: readonly Fix[]): {need: Need; fixes: Fix[]}[] {
  return NEEDS.map(need => ({
    need,
    fixes: fixes.filter(fix => fix.question.needs?.includes(need)),
  }));
}
