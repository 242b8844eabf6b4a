import {questionSetSchema, type QuestionSet} from '@audit/core';
import {getQuestionSet} from '../api/calls';
import {BUILT_IN_VERSION, type SetRef} from '../sync/drafts/QuestionSets';
import type {Resource} from './resource';

/** A published set never changes, so any copy will do: the app's own, a draft's, or a cached one. */
export function questionSet({questionSetVersion, questionSetId}: SetRef): Resource<QuestionSet> {
  const builtIn = questionSetVersion === BUILT_IN_VERSION;
  return {
    key: ['set', builtIn ? questionSetVersion : questionSetId || questionSetVersion],
    schema: questionSetSchema,
    // A restored server can give a number to another set, so only an id names a copy for good.
    stored: !builtIn && !!questionSetId,
    isCurrent: () => true,
    load: async (api, {sets}) =>
      (await sets.onDevice({questionSetVersion, questionSetId: questionSetId || undefined})) ??
      api.request({
        ...getQuestionSet(questionSetVersion),
        path: `/question-sets/${questionSetId || questionSetVersion}`,
      }),
  };
}

export const activeSet: Resource<QuestionSet> = {
  key: ['active set'],
  schema: questionSetSchema,
  resident: true,
  load: api => api.request(getQuestionSet('active')),
};

/** The sets that some audits answered, each once. */
export function setsOf(audits: readonly SetRef[]): Resource<QuestionSet>[] {
  return [...new Map(audits.map(questionSet).map(set => [set.key.join(), set])).values()];
}

export type SetOf = (audit: SetRef) => QuestionSet;

/** `sets` must hold those of `setsOf`, for every audit that is asked about. */
export function setFinder(sets: readonly QuestionSet[]): SetOf {
  return ({questionSetVersion, questionSetId}) => {
    const set =
      sets.find(({id}) => id === questionSetId) ??
      sets.find(({version}) => version === questionSetVersion);
    if (!set) throw new Error(`Question set ${questionSetVersion} was not loaded`);
    return set;
  };
}
