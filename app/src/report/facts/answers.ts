import {
  guidanceOf,
  proposeAnswer,
  type Finding,
  type Measure,
  type Measurement,
  type Question,
} from '@audit/core';
import {i18n} from '../../i18n/i18n';
import {measurementText} from '../../i18n/measurementText';
import type {Findings} from './findings';
import type {Wording} from './wording';

function amountText({language}: Wording, {unit}: Measure, measurement: Measurement): string {
  return measurementText(i18n.getFixedT(language, 'survey'), unit, measurement);
}

export function spotName(wording: Wording, findings: Findings, finding: Finding): string {
  return wording.format.spot(findings.sectionOf(finding), finding.spot?.id);
}

export function placeOf(wording: Wording, findings: Findings, finding: Finding): string {
  return wording.format.place(findings.sectionOf(finding), finding.spot?.id);
}

/** A critical No in a few words. An admin's own question may have none, and then speaks for itself. */
export function barrierWords(wording: Wording, findings: Findings, finding: Finding): string {
  const {t, localize} = wording;
  const {barrier} = guidanceOf(finding.question);
  const words = barrier
    ? localize(barrier)
    : `${localize(finding.question.text)} ${t('common:answer.no')}`;
  const spot = spotName(wording, findings, finding);
  return spot ? `${words} (${spot})` : words;
}

/** What a Yes takes: the range of a measured question, or else its criteria. */
export function requiredOf(wording: Wording, {measure, criteria}: Question): string | undefined {
  const {t, localize} = wording;
  if (!measure) return criteria && localize(criteria.yes);
  const [min, max] = [measure.yes.min, measure.yes.max].map(
    limit => limit !== undefined && amountText(wording, measure, limit),
  );
  if (min && max) return t('range.between', {min, max});
  if (measure.unit === 'slope') return min ? t('range.gentler', {min}) : t('range.steeper', {max});
  return min ? t('range.min', {min}) : t('range.max', {max});
}

/** What the auditor recorded beside one answer. */
export interface Evidence {
  /** With both answers, if the auditor overruled it. */
  measured: string | undefined;
  overruled: boolean;
  suggestion: string | undefined;
  note: string | undefined;
  photoIds: readonly string[];
}

function isDerived(findings: Findings, finding: Finding): boolean {
  const parent = finding.question.dependsOn?.questionKey;
  const value = parent && findings.sectionOf(finding).valueOf(parent, finding.spot?.id);
  return value === 'no' || value === 'na';
}

/** Null if there is nothing but the answer. */
export function evidenceOf(
  wording: Wording,
  findings: Findings,
  finding: Finding,
): Evidence | null {
  const {t, localize} = wording;
  const {measure, fix} = finding.question;
  const {value, measurement, note, photoIds = [], ...answer} = findings.answerTo(finding) ?? {};
  const said = 'suggestion' in answer ? answer.suggestion : undefined;
  const suggestion = fix && said === localize(fix) ? undefined : said;
  let measured: string | undefined;
  let overruled = false;
  if (measure && measurement !== undefined && value) {
    const proposed = proposeAnswer(measure, measurement);
    measured = amountText(wording, measure, measurement);
    overruled = proposed !== value && !isDerived(findings, finding);
    if (overruled)
      measured = t('overruled', {
        measured,
        proposed: t(`common:answer.${proposed}`),
        answered: t(`common:answer.${value}`),
      });
  }
  if (!measured && !suggestion && !note && photoIds.length === 0) return null;
  return {measured, overruled, suggestion, note, photoIds};
}

export function answerWord({t}: Wording, findings: Findings, finding: Finding): string {
  return t(`common:answer.${findings.answerTo(finding)?.value ?? 'na'}`);
}
