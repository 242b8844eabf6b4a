import {
  gateAt,
  NEEDS,
  needsFixing,
  proposeAnswer,
  VERDICT_STATUSES,
  type Category,
  type Finding,
  type Spot,
  type VerdictStatus,
} from '@audit/core';
import {barrierWords, placeOf} from '../../report/facts/answers';
import {newestAudit, type Findings, type FoundSection} from '../../report/facts/findings';
import {keyOf} from '../../report/facts/fixes';
import type {Wording} from '../../report/facts/wording';

/** What a visitor asks first, and the question that says whether the thing is there. Keys keep their meaning across sets. */
const TOPICS = [
  ['entrance', 'entrances.step_free'],
  ['toilet', 'restrooms.provided'],
  ['lift', 'lifts.provided'],
  ['parking', 'parking.reserved_bay'],
] as const;
type Topic = (typeof TOPICS)[number][0];

const NAMED = 3;

export interface VisitLine {
  title: string;
  status: VerdictStatus;
  text: string;
  /** Only if it comes from an older audit than the newest. */
  date?: string;
}

export interface Visit {
  places: VisitLine[];
  needs: VisitLine[];
  /** Of the entrance that the first line speaks of. */
  photo: {id: string; finding: Finding; place: string} | undefined;
}

interface SpotState {
  spot: Spot | undefined;
  status: VerdictStatus;
  barriers: Finding[];
  /** Other answers there that fail a wheelchair user. */
  shortfalls: number;
}

const BY_ANSWER = {yes: 'good', partial: 'limited', no: 'poor'} as const;

/** A visitor meets the measurement, even where the auditor overruled it. */
function fallsShort(findings: Findings, finding: Finding): boolean {
  const {needs, measure} = finding.question;
  const {value, measurement} = findings.answerTo(finding) ?? {};
  if (!needs?.includes('mobility') || value === 'na') return false;
  const measured = measure && measurement !== undefined && proposeAnswer(measure, measurement);
  return needsFixing(value) || needsFixing(measured || null);
}

/** Null where the thing does not apply. */
function stateAt(
  findings: Findings,
  section: FoundSection,
  spot: Spot | undefined,
  key: string,
): SpotState | null {
  const {category} = section;
  const gate = gateAt(section, spot, 'mobility');
  const value = section.valueOf(key, spot?.id) ?? 'na';
  const shortfalls = category.questions.filter(question =>
    fallsShort(findings, {category, spot, question}),
  ).length;
  const state = {spot, shortfalls, barriers: gate.status === 'blocked' ? gate.causes : []};
  if (gate.status === 'blocked' || gate.status === 'unchecked')
    return {...state, status: gate.status};
  if (value === 'na') return null;
  return {...state, status: value === 'yes' ? gate.status : BY_ANSWER[value]};
}

/** The spots that speak for the category, first the one that does so most: its best under `any`, else its worst. */
function telling(findings: Findings, section: FoundSection, key: string): SpotState[] {
  const rank = ({status}: SpotState): number => VERDICT_STATUSES.indexOf(status);
  const states = section.spots
    .flatMap(spot => stateAt(findings, section, spot, key) ?? [])
    .sort((a, b) => rank(b) - rank(a) || a.shortfalls - b.shortfalls);
  if (section.category.spots?.rule !== 'any') states.reverse();
  const [first] = states;
  return states.filter(
    ({status, shortfalls}) => status === first?.status && !shortfalls === !first.shortfalls,
  );
}

function some({t}: Wording, names: readonly string[], separator: string): string {
  const total = names.length - NAMED;
  const more = total > 0 ? ` ${t('verdict:andMore', {total})}` : '';
  return names.slice(0, NAMED).join(separator) + more;
}

function holds({questions}: Category, key: string): boolean {
  return questions.some(question => question.key === key);
}

interface TopicLine extends Pick<VisitLine, 'status' | 'text'> {
  spot?: Spot;
  barriers?: Finding[];
}

function topicLine(
  wording: Wording,
  findings: Findings,
  section: FoundSection,
  [topic, key]: readonly [Topic, string],
): TopicLine {
  const {t, format} = wording;
  const states = telling(findings, section, key);
  const [first] = states;
  if (!first) return {status: 'unchecked', text: t('verdict:visit.notApplicable')};
  const {spot, status, shortfalls} = first;
  if (status === 'unchecked') return {status, spot, text: t('verdict:level.unchecked')};
  if (status === 'poor') return {status, spot, text: t(`verdict:visit.${topic}.no`)};
  if (status === 'blocked') {
    // The verdict has chosen among equally blocked spots, and counts a missing thing once.
    const counted = findings.judgement.barriers.filter(
      ({category, question}) =>
        category === section.category && question.needs?.includes('mobility'),
    );
    const barriers = counted.length > 0 ? counted : first.barriers.slice(0, 1);
    const named = barriers.map(barrier => barrierWords(wording, findings, barrier));
    return {status, barriers, spot: barriers[0]?.spot, text: some(wording, named, '\n')};
  }

  const words = t(`verdict:visit.${topic}.${status === 'good' ? 'yes' : 'partial'}`);
  const caveat = status === 'good' && shortfalls > 0;
  // A count of shortfalls is about one spot, so it follows that spot's name alone.
  const names = (caveat ? [first] : states).map(state => format.spot(section, state.spot?.id));
  const spots = some(wording, names.filter(Boolean), ', ');
  const where =
    section.category.spots?.rule === 'any'
      ? t('verdict:visit.use', {spots})
      : (caveat || status !== 'good') && `(${spots})`;
  const lines = [
    words,
    spots && where,
    caveat && t('verdict:visit.shortfalls', {count: shortfalls}),
  ];
  return {spot, status: caveat ? 'limited' : status, text: lines.filter(Boolean).join('\n')};
}

function photoAt(
  wording: Wording,
  findings: Findings,
  {category}: FoundSection,
  spot?: Spot,
): Visit['photo'] {
  return category.questions.flatMap(question => {
    const finding = {category, spot, question};
    return (
      findings
        .answerTo(finding)
        ?.photoIds?.map(id => ({id, finding, place: placeOf(wording, findings, finding)})) ?? []
    );
  })[0];
}

function needLines({t}: Wording, {verdict}: Findings): VisitLine[] {
  return NEEDS.map(need => {
    const status = verdict.needs[need]?.status;
    return {
      title: t(`verdict:visit.need.${need}`),
      status: status ?? 'unchecked',
      text: t(status ? `verdict:level.${status}` : 'verdict:visit.notAsked'),
    };
  });
}

/** "Can I visit?" A topic that the question set does not ask about has no line. */
export function describeVisit(wording: Wording, findings: Findings): Visit {
  const {t, format} = wording;
  const newest = newestAudit(findings);
  const dateOf = ({audit}: FoundSection): string | undefined =>
    audit === newest ? undefined : format.date(audit.submittedAt);
  const places: VisitLine[] = [];
  const told = new Set<string>();
  let photo: Visit['photo'];

  for (const entry of TOPICS) {
    const [topic, key] = entry;
    const title = t(`verdict:visit.${topic}.title`);
    const section = findings.sections.find(({category}) => holds(category, key));
    if (section) {
      const {status, text, spot, barriers = []} = topicLine(wording, findings, section, entry);
      const date = dateOf(section);
      places.push({title, status, text, date: date && t('checkedOn', {date})});
      for (const barrier of barriers) told.add(keyOf(barrier));
      if (topic === 'entrance') photo = photoAt(wording, findings, section, spot);
    } else if (findings.judgement.leftOut.some(category => holds(category, key)))
      places.push({title, status: 'unchecked', text: t('notChecked')});
  }

  const others = findings.judgement.barriers
    .filter(barrier => !told.has(keyOf(barrier)))
    .map(barrier =>
      [barrierWords(wording, findings, barrier), dateOf(findings.sectionOf(barrier))]
        .filter(Boolean)
        .join(' · '),
    );
  if (others.length > 0) {
    const title = t(places.length > 0 ? 'verdict:visit.others' : 'urgency.barrier');
    places.push({title, status: 'blocked', text: some(wording, others, '\n')});
  }
  return {places, needs: needLines(wording, findings), photo};
}
