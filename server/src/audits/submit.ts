import type {AuditSubmission} from '@audit/core';
import type {Context} from '../context';
import {groupCommit} from '../db/groupCommit';
import {digest} from '../digest';
import type {Actor} from '../http/access';
import {Refusal} from '../http/errors';
import {assess} from './assess';
import {storeAudits, type Arrived, type Outcome} from './store';

type Submit = (actor: Actor, submission: AuditSubmission, deviceTime: number) => Promise<Outcome>;

/** Checks and scores each audit outside the write lock, then commits those that arrive together. */
export function auditSubmitter(context: Context): Submit {
  const store = groupCommit<Arrived, Outcome>(context, storeAudits);

  return async (actor, submission, deviceTime) => {
    const receivedAt = context.now();
    const set = await context.questionSets.get(submission.questionSetVersion);
    if (!set) throw new Refusal('unknown_question_set');
    const sections = assess(submission, set);
    const {answers, ...head} = submission;
    const answersJson = JSON.stringify(answers);
    return store({
      actor,
      head,
      set,
      sections,
      answersJson,
      receivedAt,
      deviceTime,
      contentHash: digest(JSON.stringify(head), answersJson),
      photoIds: [...new Set(answers.flatMap(answer => answer.photoIds ?? []))],
    });
  };
}
