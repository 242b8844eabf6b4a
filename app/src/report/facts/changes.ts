import {compareAudits, type Category, type Section, type Spot, type Standing} from '@audit/core';
import {barrierWords, placeOf} from './answers';
import {findingsOf, newestAudit, type Findings, type FoundBy} from './findings';
import {keyOf} from './fixes';
import type {Wording} from './wording';

export interface ScoreChange {
  title: string;
  text: string;
  tone: 'green' | 'red' | 'grey';
}

export interface ChangeList {
  title: string;
  lines: {key: string; place: string; question?: string; change?: string}[];
}

/** What an audit found changed, in words. */
export interface ChangeFacts {
  /** The overall score, then each category whose score moved, appeared or went. */
  scores: ScoreChange[];
  notes: string[];
  lists: ChangeList[];
}

function scoreChange(
  {t}: Wording,
  title: string,
  before: number | null,
  after: number | null,
): ScoreChange {
  const none = t('common:score.none');
  const text = t('change.fromTo', {before: before ?? none, after: after ?? none});
  if (before === null || after === null) return {title, text, tone: 'grey'};
  const rise = after - before;
  if (rise === 0) return {title, text: `${text} (±0)`, tone: 'grey'};
  return rise > 0
    ? {title, text: `${text} (+${rise})`, tone: 'green'}
    : {title, text: `${text} (−${-rise})`, tone: 'red'};
}

function sameCategories(a: FoundBy, b: FoundBy): boolean {
  return [...a.categoryKeys].sort().join() === [...b.categoryKeys].sort().join();
}

/** Compares the newest audit in `findings` with what stood before it. */
export function describeChanges(
  wording: Wording,
  before: Standing<FoundBy>,
  findings: Findings,
): ChangeFacts | null {
  const {t, format, localize} = wording;
  const [earlier, later] = [newestAudit(before), newestAudit(findings)];
  if (!earlier || !later) return null;
  const own = findings.sections.filter(({audit}) => audit === later);
  const comparison = compareAudits(before.sections, own);

  const answers = (['worsened', 'newlyApplies', 'improved', 'noLongerApplies'] as const).map(
    kind => ({
      kind,
      lines: comparison[kind].map(change => ({
        key: keyOf(change),
        place: placeOf(wording, findings, change),
        question: localize(change.question.text),
        change: t('change.fromTo', {
          before: t(`common:answer.${change.before}`),
          after: t(`common:answer.${change.after}`),
        }),
      })),
    }),
  );
  const spotLines = (
    spots: {category: Category; spot: Spot}[],
    sections: readonly Section[],
  ): ChangeList['lines'] =>
    spots.map(({category, spot}) => {
      const section = sections.find(other => other.category === category);
      return {key: spot.id, place: section ? format.place(section, spot.id) : spot.name};
    });
  const lists = [
    ...answers,
    {kind: 'addedSpots', lines: spotLines(comparison.addedSpots, own)} as const,
    {kind: 'droppedSpots', lines: spotLines(comparison.droppedSpots, before.sections)} as const,
  ];

  const alike = sameCategories(earlier, later);
  const overall = scoreChange(
    wording,
    t('working.overall'),
    earlier.overallScore,
    later.overallScore,
  );
  return {
    scores: [
      alike ? overall : {...overall, tone: 'grey'},
      ...comparison.categories
        .filter(({before: was, after}) => was !== after)
        .map(({category, before: was, after}) =>
          scoreChange(wording, localize(category.title), was, after),
        ),
    ],
    notes: [
      !alike && t('change.unlike'),
      earlier.questionSetVersion !== later.questionSetVersion && t('change.otherQuestions'),
      answers.every(({lines}) => lines.length === 0) && t('change.same'),
    ].filter(note => note !== false),
    lists: lists
      .filter(({lines}) => lines.length > 0)
      .map(({kind, lines}) => ({
        title: t('fixes.counted', {what: t(`change.${kind}`), total: lines.length}),
        lines,
      })),
  };
}

/** The barriers that an audit cannot have cleared, since it left their categories out. Each has its date. */
export function barriersLeftStanding(
  wording: Wording,
  before: Standing<FoundBy>,
  {sections}: Findings,
): string[] {
  const covered = new Set(sections.map(({category}) => category.key));
  const barriers = before.judgement.barriers.filter(({category}) => !covered.has(category.key));
  if (barriers.length === 0) return [];
  const earlier = findingsOf(before, () => false);
  return barriers.map(barrier => {
    const date = wording.format.date(earlier.sectionOf(barrier).audit.submittedAt);
    return `${barrierWords(wording, earlier, barrier)} · ${date}`;
  });
}
