export type {Api} from './Api';
export {ApiError, isRefusal, type FailureKind} from './ApiError';
export type {Call, Request} from './transport';
