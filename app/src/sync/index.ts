export type {DraftEditor, DraftHead} from './DraftEditor';
export type {AddOutcome, DraftSummary} from './Drafts';
export type {DraftAnswer} from './format';
export type {Signature} from './freeze';
export type {ItemState, OutboxItem, OutboxState, PhotoProblem, WaitReason} from './outboxItems';
export {WorkError} from './WorkError';
