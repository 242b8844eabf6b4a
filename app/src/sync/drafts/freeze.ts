import {
  appraise,
  auditSubmissionSchema,
  LIMITS,
  submittedAnswer,
  unansweredKeys,
} from '@audit/core';
import type {DraftEditor} from './DraftEditor';
import type {QueuedAudit} from '../format';
import type {Stamp} from '../stamp';
import {WorkError} from '../WorkError';

/** The name and phone that Review showed. A null phone leaves the number off. */
export interface Signature {
  name: string;
  phone: string | null;
}

function utf8Length(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

function iso(time: number): string {
  return new Date(time).toISOString();
}

/** Turns a draft into the exact body that every attempt will send. */
export function freeze(editor: DraftEditor, {name, phone}: Signature, queued: Stamp): QueuedAudit {
  const {id, location, previousAuditId, started, categoryKeys} = editor.draft;
  const {categories} = editor.head();
  if (unansweredKeys(editor.sections()).length > 0) throw new WorkError('incomplete_audit');

  const submission = auditSubmissionSchema.parse({
    id,
    locationId: location.id,
    questionSetVersion: editor.set.version,
    categoryKeys,
    answers: categories.flatMap(category =>
      category.questions.map(({key}) =>
        submittedAnswer({questionKey: key, categoryKey: category.key, ...editor.answer(key)}),
      ),
    ),
    // Both times are given by the clock as it was set at Submit.
    startedAt: iso(Math.min(queued.at, started.at + queued.drift - started.drift)),
    submittedAt: iso(queued.at),
    ...(queued.notBefore !== undefined && {notBefore: iso(queued.notBefore)}),
    auditorName: name,
    auditorPhone: phone,
  });
  if (utf8Length(JSON.stringify(submission)) > LIMITS.jsonBytes) throw new WorkError('too_large');

  const score = appraise(editor.set.categories, location.type, editor.sections());
  return {stage: 'queued', id, location, previousAuditId, queued, submission, score};
}
