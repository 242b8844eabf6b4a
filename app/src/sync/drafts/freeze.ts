import {
  answerKey,
  appraise,
  auditSubmissionSchema,
  LIMITS,
  submittedAnswer,
  unansweredKeys,
  type Answer,
} from '@audit/core';
import type {DraftEditor} from './DraftEditor';
import {UNANSWERED} from './edits';
import type {QueuedAudit} from '../kinds/audit/record';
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

/** A folded follow-up goes with its derived value, its note and photos, but no measurement that could contradict it. */
export function answersOf(editor: DraftEditor): Answer[] {
  const {asked} = editor.head();
  return editor.sections().flatMap(section => {
    const {category, spots} = section;
    return spots.flatMap(spot => {
      const {values, derived} = editor.at(category, spot?.id);
      return category.questions.map(({key}) => {
        const {note, suggestion, photoIds, measurement} = asked.includes(section)
          ? editor.answer(answerKey(key, spot?.id))
          : UNANSWERED;
        return submittedAnswer({
          questionKey: key,
          categoryKey: category.key,
          value: values.get(key) ?? null,
          note,
          suggestion,
          photoIds,
          measurement: derived.has(key) ? undefined : measurement,
          ...(spot && {spotId: spot.id}),
        });
      });
    });
  });
}

/** Turns a draft into the exact body that every attempt will send. */
export function freeze(editor: DraftEditor, {name, phone}: Signature, queued: Stamp): QueuedAudit {
  const {id, location, previousAuditId, started, categoryKeys} = editor.draft;
  const sections = editor.sections();
  const spots = sections.flatMap(section => section.spots.filter(spot => !!spot));
  if (unansweredKeys(sections).length > 0) throw new WorkError('incomplete_audit');
  const answers = answersOf(editor);
  if (answers.length > LIMITS.answers) throw new WorkError('too_large');

  const submission = auditSubmissionSchema.parse({
    id,
    locationId: location.id,
    questionSetVersion: editor.set.version,
    questionSetId: editor.set.id,
    categoryKeys,
    ...(spots.length > 0 && {spots}),
    answers,
    // Both times are given by the clock as it was set at Submit.
    startedAt: iso(Math.min(queued.at, started.at + queued.drift - started.drift)),
    submittedAt: iso(queued.at),
    ...(queued.notBefore !== undefined && {notBefore: iso(queued.notBefore)}),
    auditorName: name,
    auditorPhone: phone,
  });
  if (utf8Length(JSON.stringify(submission)) > LIMITS.jsonBytes) throw new WorkError('too_large');

  const score = appraise(editor.set.categories, location.type, sections);
  return {stage: 'queued', id, location, previousAuditId, queued, submission, score};
}
