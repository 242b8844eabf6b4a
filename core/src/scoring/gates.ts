import {familiesOf} from '../rules/followUps';
import {guidanceOf} from '../rules/guidance';
import type {Section, ValueOf} from '../rules/spots';
import type {Spot} from '../schemas/audit';
import type {Category, Need, Question} from '../schemas/questionSet';
import {VERDICT_STATUSES, type VerdictStatus} from '../schemas/verdict';

/** One question, at one spot. */
export interface Finding {
  category: Category;
  spot: Spot | undefined;
  question: Question;
}

export function severity(status: VerdictStatus): number {
  return VERDICT_STATUSES.length - VERDICT_STATUSES.indexOf(status);
}

export function worse(a: VerdictStatus, b: VerdictStatus): VerdictStatus {
  return severity(b) > severity(a) ? b : a;
}

/** Whom a critical question is about. One that names no need is about `anyone`. */
export type Audience = Need | 'anyone';

/** What the questions of a category mean for one audience, whatever the answers. */
interface Asked {
  critical: Question[];
  all: Question[];
}

const asked = new WeakMap<Category, Map<Audience, Asked>>();

export function askedIn(category: Category): Map<Audience, Asked> {
  let byAudience = asked.get(category);
  if (byAudience) return byAudience;
  asked.set(category, (byAudience = new Map()));
  for (const question of category.questions)
    for (const audience of new Set<Audience>(
      question.needs?.length ? question.needs : ['anyone'],
    )) {
      const lists = byAudience.get(audience) ?? {critical: [], all: []};
      lists.all.push(question);
      if (question.critical) lists.critical.push(question);
      byAudience.set(audience, lists);
    }
  return byAudience;
}

function statusOf(question: Question, value: ReturnType<ValueOf>): VerdictStatus {
  if (value === 'yes') return 'good';
  if (value === 'na') return guidanceOf(question).always ? 'unchecked' : 'good';
  if (value === 'partial') return 'limited';
  return value === 'no' ? 'blocked' : 'unchecked';
}

/** How a spot, or a category, stands for one audience, by its critical questions alone. */
export interface Gate {
  status: VerdictStatus;
  /** The critical questions that gave it this status, unless it is good. */
  causes: Finding[];
}

export function gateAt(section: Section, spot: Spot | undefined, audience: Audience): Gate {
  const {category, valueOf} = section;
  let gate: Gate = {status: 'good', causes: []};
  for (const question of askedIn(category).get(audience)?.critical ?? []) {
    const status = statusOf(question, valueOf(question.key, spot?.id));
    if (severity(status) > severity(gate.status)) gate = {status, causes: []};
    if (status === gate.status && status !== 'good') gate.causes.push({category, spot, question});
  }
  return gate;
}

/** The critical No that stands for this one: a follow-up of a No is not one more barrier. */
function barrierFor({valueOf}: Section, {category, spot, question}: Finding): Question {
  if (!question.dependsOn) return question;
  const here: ValueOf = key => valueOf(key, spot?.id);
  const family = familiesOf(category, here).find(({followUps}) => followUps.includes(question));
  const members = family ? [family.head, ...family.followUps] : [];
  return members.find(({critical, key}) => critical && here(key) === 'no') ?? question;
}

function countedOnce(section: Section, gate: Gate): Gate {
  if (gate.status !== 'blocked') return gate;
  const byBarrier = new Map<Question, Finding>();
  for (const cause of gate.causes) {
    const question = barrierFor(section, cause);
    byBarrier.set(question, {...cause, question});
  }
  return {status: 'blocked', causes: [...byBarrier.values()]};
}

/** Of two spots with one status, the better has fewer causes, and then lets a visitor get further. */
function compareGates({questions}: Category, a: Gate, b: Gate): number {
  const reach = ({causes: [first]}: Gate): number =>
    first ? questions.indexOf(first.question) : 0;
  return (
    severity(a.status) - severity(b.status) ||
    a.causes.length - b.causes.length ||
    reach(b) - reach(a)
  );
}

/** A spot where every critical question is Not applicable serves nobody, so it can't stand in for a blocked one. */
function spotsThatCount({category, spots, valueOf}: Section, audience: Audience): Section['spots'] {
  if (spots.length === 1 || category.spots?.rule !== 'any') return spots;
  const critical = askedIn(category).get(audience)?.critical ?? [];
  const serving = spots.filter(spot =>
    critical.some(
      question => valueOf(question.key, spot?.id) !== 'na' || guidanceOf(question).always,
    ),
  );
  return serving.length > 0 ? serving : spots;
}

/** The category's best spot under `any`. Otherwise its worst, with every spot that is as bad. */
export function gateOf(section: Section, audience: Audience): Gate {
  const {category} = section;
  const gates = spotsThatCount(section, audience).map(spot =>
    countedOnce(section, gateAt(section, spot, audience)),
  );
  if (category.spots?.rule === 'any')
    return gates.reduce((best, gate) => (compareGates(category, gate, best) < 0 ? gate : best));
  return gates.reduce((worst, gate) => {
    if (gate.status === worst.status) return {...gate, causes: [...worst.causes, ...gate.causes]};
    return severity(gate.status) > severity(worst.status) ? gate : worst;
  });
}
