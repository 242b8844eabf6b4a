export type {DraftEditor, DraftHead} from './drafts/DraftEditor';
export type {DraftSummary} from './drafts/Drafts';
export type {AddOutcome} from './drafts/PhotoIntake';
export type {DraftAnswer} from './drafts/shape';
export type {Signature} from './drafts/freeze';
export type {OnServer, OwnAudit, OwnLocation} from './ownWork';
export type {ItemState, OutboxItem, OutboxState, PhotoProblem, WaitReason} from './status';
export type {Refusal} from './stored/parts';
export {WorkError} from './WorkError';
