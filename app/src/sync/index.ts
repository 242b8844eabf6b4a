export type {DraftEditor, DraftHead} from './drafts/DraftEditor';
export type {AddOutcome, DraftSummary} from './drafts/Drafts';
export type {DraftAnswer} from './drafts/shape';
export type {Signature} from './drafts/freeze';
export type {ItemState, OutboxItem, OutboxState, PhotoProblem, WaitReason} from './outboxItems';
export {WorkError} from './WorkError';
