import type {AuditReceipt, AuditSubmission} from '@audit/core';
import {whyEnded} from '../accounts/sessions';
import type {Context} from '../context';
import {groupCommit} from '../db/groupCommit';
import {pipelined} from '../db/pipelined';
import type {Actor} from '../http/access';
import {Refusal} from '../http/errors';
import {photoGaps} from '../photos/listing';
import {assess} from './assess';
import type {TimeHints} from './clock';
import {fingerprint} from './fingerprint';
import type {Arrived} from './row';
import {storeAudits, type Stored} from './store';

type Submit = (
  actor: Actor,
  submission: AuditSubmission,
  hints: TimeHints,
) => Promise<{created: boolean; receipt: AuditReceipt}>;

function photoIdsIn(answers: AuditSubmission['answers']): string[] {
  const ids = new Set<string>();
  for (const {photoIds} of answers) photoIds?.forEach(id => ids.add(id));
  return [...ids];
}

/** Checks each audit outside the write lock, then commits those that arrive together. */
export function auditSubmitter(context: Context): Submit {
  const {db, questionSets} = context;
  const store = groupCommit<Arrived, Stored | null>(context, (trx, change, batch) =>
    pipelined(trx, trx => storeAudits(context, trx, change, batch)),
  );

  return async (actor, submission, hints) => {
    const receivedAt = context.now();
    const {id, questionSetId, questionSetVersion, answers} = submission;
    const set = await (questionSetId
      ? questionSets.byId(questionSetId)
      : questionSets.get(questionSetVersion));
    if (!set) throw new Refusal('unknown_question_set');
    const sections = assess(submission, set);
    const {answersJson, contentHash} = fingerprint(submission);
    const photoIds = photoIdsIn(answers);
    const stored = await store({
      actor,
      submission,
      set,
      sections,
      answersJson,
      contentHash,
      photoIds,
      receivedAt,
      hints,
    });
    if (!stored) throw await whyEnded(db, actor.id);
    const gaps = await photoGaps(context, {id, photoIds});
    return {created: stored.created, receipt: Object.assign(stored.summary, gaps)};
  };
}
