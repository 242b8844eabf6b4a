export type {Api} from './Api';
export {ApiError, isRefusal, PROXY_TOO_LARGE, type FailureKind} from './ApiError';
export type {Call, Request} from './transport';
