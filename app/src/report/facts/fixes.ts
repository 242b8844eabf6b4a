import {answerKey, type Finding, type Fix} from '@audit/core';
import {answerWord, evidenceOf, placeOf, requiredOf, type Evidence} from './answers';
import type {Findings} from './findings';
import type {Wording} from './wording';

/** One fix in words. */
export interface FixFacts {
  remedy: string;
  place: string;
  /** Only where the findings come from several audits. */
  date: string | undefined;
  /** Undefined if the question stands in for a remedy that it lacks. */
  question: string | undefined;
  answer: string;
  required: string | undefined;
  effort: string | undefined;
  gain: string;
  evidence: Evidence | null;
  buildTo: {finding: Finding; question: string; required?: string; evidence: Evidence | null}[];
}

export function keyOf({question, spot}: Finding): string {
  return answerKey(question.key, spot?.id);
}

/** The answers that a fix speaks for: its own, and its follow-ups'. */
export function membersOf({category, spot, question, followUps}: Fix): Finding[] {
  return [question, ...followUps].map(member => ({category, spot, question: member}));
}

export function describeFix(wording: Wording, findings: Findings, fix: Fix): FixFacts {
  const {t, format, localize} = wording;
  const {question, effort, gain} = fix;
  const date = format.date(findings.sectionOf(fix).audit.submittedAt);
  return {
    remedy: localize(question.fix ?? question.text),
    place: placeOf(wording, findings, fix),
    date: findings.mixed ? t('checkedOn', {date}) : undefined,
    question: question.fix && localize(question.text),
    answer: answerWord(wording, findings, fix),
    required: requiredOf(wording, question),
    effort: effort && t(`effort.${effort}`),
    gain: gain > 0 ? t('fixes.gain', {gain}) : t('fixes.smallGain'),
    evidence: evidenceOf(wording, findings, fix),
    buildTo: membersOf(fix)
      .slice(1)
      .map(finding => ({
        finding,
        question: localize(finding.question.text),
        required: requiredOf(wording, finding.question),
        evidence: evidenceOf(wording, findings, finding),
      })),
  };
}

/** The heading above a fix that is the first of its urgency in the list, with how many share it. */
export function groupHeading({t}: Wording, fixes: readonly Fix[], index: number): string | null {
  const urgency = fixes[index]?.urgency;
  if (!urgency || fixes[index - 1]?.urgency === urgency) return null;
  const total = fixes.filter(fix => fix.urgency === urgency).length;
  const group = urgency === 'other' && index === 0 ? 'only' : urgency;
  return t('fixes.counted', {what: t(`urgency.${group}`), total});
}
