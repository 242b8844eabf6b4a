export type {DraftEditor, DraftHead} from './drafts/DraftEditor';
export type {AddOutcome, DraftSummary} from './drafts/Drafts';
export type {DraftAnswer} from './drafts/shape';
export type {Signature} from './drafts/freeze';
export type {OnServer, OwnAudit, OwnLocation} from './ownWork';
export type {ItemState, OutboxItem, OutboxState, PhotoProblem, WaitReason} from './status';
export type {Refusal} from './stored/parts';
export {WorkError} from './WorkError';
