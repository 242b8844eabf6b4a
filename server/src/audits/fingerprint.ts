import type {Answer, AuditSubmission} from '@audit/core';
import {digest} from '../digest';

// The hash tells a repeated send from another audit under the same id, and stored hashes must match
// for ever. So the fields and their order are fixed here, not taken from the schema. A new field
// fails to compile until it is listed, and must be undefined while it has its default.

function fixedAnswer(answer: Answer): Record<keyof Answer, unknown> {
  const {questionKey, categoryKey, value, note, suggestion, photoIds, spotId} = answer;
  const measurement =
    typeof answer.measurement === 'object'
      ? {rise: answer.measurement.rise, run: answer.measurement.run}
      : answer.measurement;
  return {questionKey, categoryKey, value, note, suggestion, photoIds, measurement, spotId};
}

function fixedHead(
  audit: AuditSubmission,
): Record<Exclude<keyof AuditSubmission, 'answers'>, unknown> {
  return {
    id: audit.id,
    locationId: audit.locationId,
    questionSetVersion: audit.questionSetVersion,
    categoryKeys: audit.categoryKeys,
    startedAt: audit.startedAt,
    submittedAt: audit.submittedAt,
    notBefore: audit.notBefore,
    auditorName: audit.auditorName,
    auditorPhone: audit.auditorPhone,
    spots: audit.spots?.length
      ? audit.spots.map(({id, categoryKey, name}) => ({id, categoryKey, name}))
      : undefined,
    // An upgraded app adds it to an audit that it has already sent.
    questionSetId: undefined,
  };
}

/** An audit's answers as they are stored, and the hash of all that was sent. */
export function fingerprint(audit: AuditSubmission): {answersJson: string; contentHash: string} {
  const answersJson = JSON.stringify(audit.answers.map(fixedAnswer));
  return {answersJson, contentHash: digest(JSON.stringify(fixedHead(audit)), answersJson)};
}
