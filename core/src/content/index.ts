import type {QuestionSet} from '../schemas/questionSet';
import {entrances} from './questions/entrances';

/** Version 1, which ships in the app and seeds the server. Audits are scored against it for good. */
export const builtInQuestionSet: QuestionSet = {
  id: 'cce8df24-825c-4e10-b65a-4e84c3b1a010',
  version: 1,
  active: true,
  categories: [entrances],
};
