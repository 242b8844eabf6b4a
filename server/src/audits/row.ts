import {appraise, pointsFor, type AuditSubmission, type Section} from '@audit/core';
import type {AuditRow, LocationRow, UserRow} from '../db/tables';
import type {Actor} from '../http/access';
import type {PublishedSet} from '../questionSets/publishedSets';
import {correctTimes, type TimeHints} from './clock';

/** A submission that has been checked against its question set. */
export interface Arrived {
  actor: Actor;
  submission: AuditSubmission;
  set: PublishedSet;
  sections: Section[];
  answersJson: string;
  contentHash: string;
  photoIds: string[];
  receivedAt: number;
  hints: TimeHints;
}

/** Scores an audit, as the newest of its location. */
export function auditRow(
  arrived: Arrived,
  author: Pick<UserRow, 'displayName' | 'phone' | 'createdAt'>,
  location: Pick<LocationRow, 'id' | 'type' | 'auditCount'>,
  analysedPhotos: number,
): AuditRow {
  const {actor, submission, set, sections, receivedAt, hints} = arrived;
  const appraisal = appraise(set.categories, location.type, sections);
  const {auditorName, auditorPhone} = submission;
  const times = correctTimes(submission, hints, {receivedAt, accountCreatedAt: author.createdAt});
  return {
    id: submission.id,
    locationId: location.id,
    locationType: location.type,
    auditorId: actor.id,
    auditorName: auditorName ?? author.displayName,
    auditorPhone: auditorPhone === undefined ? author.phone : auditorPhone || null,
    arrivedAsReaudit: location.auditCount > 0 ? 1 : 0,
    questionSetVersion: set.version,
    questionSetId: set.id,
    status: 'submitted',
    overallScore: appraisal.overallScore,
    scoredCategories: appraisal.coverage.scored,
    applicableCategories: appraisal.coverage.applicable,
    criticalBarriers: appraisal.criticalBarriers,
    partial: appraisal.partial ? 1 : 0,
    verdict: JSON.stringify(appraisal.verdict),
    notApplicableCount: submission.answers.filter(({value}) => value === 'na').length,
    points: pointsFor(analysedPhotos),
    voidedAt: null,
    voidReason: null,
    contentHash: arrived.contentHash,
    categoryKeys: JSON.stringify(submission.categoryKeys),
    categoryScores: JSON.stringify(appraisal.categoryScores),
    photoIds: JSON.stringify(arrived.photoIds),
    spots: JSON.stringify(submission.spots ?? []),
    answers: arrived.answersJson,
    startedAt: times.startedAt,
    submittedAt: times.submittedAt,
    stampedAt: times.stampedAt,
    receivedAt,
  };
}
