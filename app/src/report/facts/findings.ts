import {
  answerKey,
  rankFixes,
  scoreCategory,
  verdictOf,
  type Answer,
  type AuditAnswers,
  type AuditSummary,
  type CategoryResult,
  type Finding,
  type Fix,
  type Standing,
  type StandingSection,
  type Verdict,
} from '@audit/core';

/** What the findings need of an audit, whether it is on the server or still queued. */
export interface FoundBy
  extends
    Pick<AuditSummary, 'id' | 'auditorId' | 'submittedAt' | 'overallScore' | 'questionSetVersion'>,
    Omit<AuditAnswers, 'answers'> {
  answers: readonly Answer[];
  missingPhotoIds?: readonly string[];
}

export type FoundSection = StandingSection<FoundBy>;

/** What one audit found, or what stands at a location. Every result page and the PDF are drawn from one. */
export interface Findings extends Standing<FoundBy> {
  verdict: Verdict;
  fixes: Fix[];
  categories: (CategoryResult & {audit: FoundBy})[];
  /** The categories come from more than one audit, so each is shown with its date. */
  mixed: boolean;
  sectionOf(finding: Pick<Finding, 'category'>): FoundSection;
  /** Lists only the photos that exist. */
  answerTo(finding: Finding): Answer | undefined;
}

/** A photo that the server lacks may still be on its way from this device. */
type HoldsPhoto = (photoId: string) => boolean;

function answersOf(
  {answers, missingPhotoIds = []}: FoundBy,
  holds: HoldsPhoto,
): Map<string, Answer> {
  const absent = new Set(missingPhotoIds.filter(id => !holds(id)));
  return new Map(
    answers.map(answer => [
      answerKey(answer.questionKey, answer.spotId),
      answer.photoIds
        ? {...answer, photoIds: answer.photoIds.filter(id => !absent.has(id))}
        : answer,
    ]),
  );
}

export function findingsOf({sections, judgement}: Standing<FoundBy>, holds: HoldsPhoto): Findings {
  const byKey = new Map(sections.map(section => [section.category.key, section]));
  const audits = new Set(sections.map(({audit}) => audit));
  const answers = new Map([...audits].map(audit => [audit, answersOf(audit, holds)]));
  const sectionOf: Findings['sectionOf'] = ({category}) => {
    const section = byKey.get(category.key);
    if (!section) throw new Error(`These findings have no category ${category.key}`);
    return section;
  };
  return {
    sections,
    judgement,
    verdict: verdictOf(judgement),
    fixes: rankFixes(sections),
    categories: sections.map(section => ({...scoreCategory(section), audit: section.audit})),
    mixed: audits.size > 1,
    sectionOf,
    answerTo: finding =>
      answers.get(sectionOf(finding).audit)?.get(answerKey(finding.question.key, finding.spot?.id)),
  };
}

export function newestAudit<Audit extends FoundBy>({sections}: Standing<Audit>): Audit | undefined {
  return sections
    .map(({audit}) => audit)
    .sort((a, b) => Date.parse(b.submittedAt) - Date.parse(a.submittedAt))[0];
}

/** Every question at every spot, in the order of asking. */
export function everyFinding({category, spots}: FoundSection): Finding[] {
  return spots.flatMap(spot => category.questions.map(question => ({category, spot, question})));
}
