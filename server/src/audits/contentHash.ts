import type {AuditSubmission} from '@audit/core';
import {digest} from '../digest';

/**
 * Tells a repeated send from another audit under the same id. Stored hashes must match for ever, so
 * the fields and their order are fixed here, not taken from the schema. A later field may join only
 * at the end, and only as undefined while it says nothing new. `questionSetId` stays out: an upgraded
 * app adds it to an audit that it has already sent.
 */
export function contentHashOf(audit: AuditSubmission): string {
  const head = {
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
  };
  const answers = audit.answers.map(answer => ({
    questionKey: answer.questionKey,
    categoryKey: answer.categoryKey,
    value: answer.value,
    note: answer.note,
    suggestion: answer.suggestion,
    photoIds: answer.photoIds,
    measurement:
      typeof answer.measurement === 'object'
        ? {rise: answer.measurement.rise, run: answer.measurement.run}
        : answer.measurement,
    spotId: answer.spotId,
  }));
  return digest(JSON.stringify(head), JSON.stringify(answers));
}
