import {guidanceOf} from '../rules/guidance';
import type {Section} from '../rules/spots';
import type {Spot} from '../schemas/audit';
import type {LocationType} from '../schemas/fields';
import {NEEDS, type Category, type Need} from '../schemas/questionSet';
import type {Verdict, VerdictStatus} from '../schemas/verdict';
import {askedIn, gateAt, gateOf, severity, worse, type Audience, type Finding} from './gates';
import {bandOf, divideRounded, scoreAudit, tallyAnswer, type Tally} from './score';

export {askedIn, gateAt, gateOf, worse, type Audience, type Finding, type Gate} from './gates';

const BY_BAND = {red: 'poor', amber: 'limited', green: 'good', grey: 'unchecked'} as const;
const AUDIENCES: Audience[] = [...NEEDS, 'anyone'];
const WAY_IN = 'entrances.step_free';

export interface NeedJudgement extends Tally {
  need: Need;
  /** The worse of the next two. */
  status: VerdictStatus;
  byCriticalQuestions: VerdictStatus;
  byScore: VerdictStatus;
  score: number | null;
  /** The weight of the need's questions in the applicable categories, and how much was left out. */
  weight: number;
  leftOutWeight: number;
}

/** A verdict with its working, so that it can be explained. */
export interface Judgement {
  status: VerdictStatus;
  needs: NeedJudgement[];
  /** The status of the overall score's band. */
  byOverallScore: VerdictStatus;
  /** In the order of asking. */
  barriers: Finding[];
  /** Critical questions that have no answer, or apply to every site and are Not applicable. */
  unchecked: Finding[];
  /** Applicable categories that no section covers. */
  leftOut: Category[];
  stepFree: boolean;
}

export function leftOutOf(
  all: readonly Category[],
  type: LocationType,
  sections: readonly Section[],
): Category[] {
  const covered = new Set(sections.map(({category}) => category.key));
  return all.filter(({key, appliesTo}) => appliesTo.includes(type) && !covered.has(key));
}

function weightFor(need: Need, categories: readonly Category[]): number {
  let total = 0;
  for (const category of categories)
    for (const {weight} of askedIn(category).get(need)?.all ?? []) total += weight;
  return total;
}

function judgeNeed(
  need: Need,
  byCriticalQuestions: VerdictStatus,
  sections: readonly Section[],
  leftOut: readonly Category[],
): NeedJudgement {
  const leftOutWeight = weightFor(need, leftOut);
  let [earned, possible, weight] = [0, 0, leftOutWeight];
  for (const {category, spots, valueOf} of sections)
    for (const question of askedIn(category).get(need)?.all ?? []) {
      weight += question.weight;
      for (const spot of spots) {
        const tally = tallyAnswer(question.weight, valueOf(question.key, spot?.id));
        earned += tally.earned;
        possible += tally.possible;
      }
    }
  const score = divideRounded(earned * 100, possible);
  const byScore = 2 * leftOutWeight > weight ? 'unchecked' : BY_BAND[bandOf(score)];
  const status = worse(byCriticalQuestions, byScore);
  return {
    need,
    status,
    byCriticalQuestions,
    byScore,
    earned,
    possible,
    score,
    weight,
    leftOutWeight,
  };
}

/** Several needs may name one finding, and in any order. */
function inOrderOfAsking(sections: readonly Section[], findings: readonly Finding[]): Finding[] {
  return sections.flatMap(({category, spots}) => {
    const here = findings.filter(finding => finding.category === category);
    if (here.length === 0) return [];
    return spots.flatMap(spot => {
      const found = new Set(here.filter(one => one.spot === spot).map(one => one.question));
      const questions = category.questions.filter(question => found.has(question));
      return questions.map(question => ({category, spot, question}));
    });
  });
}

/** The entrances with no steps, and nothing else found that stops a wheelchair. */
export function stepFreeEntrances(sections: readonly Section[]): (Spot | undefined)[] {
  const section = sections.find(({category}) => category.questions.some(({key}) => key === WAY_IN));
  if (!section) return [];
  return section.spots.filter(
    spot =>
      section.valueOf(WAY_IN, spot?.id) === 'yes' &&
      severity(gateAt(section, spot, 'mobility').status) <= severity('limited'),
  );
}

export function judge(
  sections: readonly Section[],
  leftOut: Category[],
  overallScore = scoreAudit(sections).overallScore,
): Judgement {
  const byOverallScore = BY_BAND[bandOf(overallScore)];
  const causes = {blocked: [] as Finding[], unchecked: [] as Finding[]};
  const needs: NeedJudgement[] = [];
  let status: VerdictStatus = byOverallScore;

  for (const audience of AUDIENCES) {
    const holdsCritical = (category: Category): boolean =>
      !!askedIn(category).get(audience)?.critical.length;
    let gates: VerdictStatus = leftOut.some(holdsCritical) ? 'unchecked' : 'good';
    for (const section of sections) {
      if (!holdsCritical(section.category)) continue;
      const gate = gateOf(section, audience);
      gates = worse(gates, gate.status);
      if (gate.status === 'blocked' || gate.status === 'unchecked')
        causes[gate.status].push(...gate.causes);
    }
    status = worse(status, gates);
    if (audience === 'anyone') continue;
    const need = judgeNeed(audience, gates, sections, leftOut);
    if (need.weight === 0) continue;
    needs.push(need);
    status = worse(status, need.status);
  }
  return {
    status,
    needs,
    byOverallScore,
    barriers: inOrderOfAsking(sections, causes.blocked),
    unchecked: inOrderOfAsking(sections, causes.unchecked),
    leftOut,
    stepFree: stepFreeEntrances(sections).length > 0,
  };
}

/** A judgement as it is stored and sent. */
export function verdictOf({status, needs, barriers, stepFree}: Judgement): Verdict {
  const barrierWords = barriers[0] && guidanceOf(barriers[0].question).barrier;
  return {
    status,
    needs: Object.fromEntries(needs.map(({need, status, score}) => [need, {status, score}])),
    barriers: barriers.map(({question, spot}) => ({
      questionKey: question.key,
      ...(spot && {spotId: spot.id}),
    })),
    ...(barrierWords && {barrierWords}),
    stepFree,
  };
}

/** The needs that have this status: those whom the words beside a score should name. */
export function needsWith({needs}: Pick<Verdict, 'needs'>, status: VerdictStatus): Need[] {
  return NEEDS.filter(need => needs[need]?.status === status);
}
