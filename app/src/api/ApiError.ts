/**
 * - `refused`: our server said no, and would again.
 * - `not_now`: our server failed or asked us to wait.
 * - `not_ours`: something else answered, such as a Wi-Fi login page.
 * - `unreachable`: nothing answered in time.
 * - `signed_out`: the account must sign in again first.
 */
export type FailureKind = 'refused' | 'not_now' | 'not_ours' | 'unreachable' | 'signed_out';

/** The one refusal that is not our server's own: a proxy before it limits the size of a request. */
export const PROXY_TOO_LARGE = {
  code: 'proxy_too_large',
  message: 'A proxy before the server refuses requests of this size.',
} as const;

interface Particulars {
  code?: string;
  message?: string;
  details?: unknown;
  status?: number;
  retryAfterMs?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly kind: FailureKind;
  /** The server's error code, or the kind when the server gave none. */
  readonly code: string;
  readonly details: unknown;
  readonly status: number | undefined;
  readonly retryAfterMs: number | undefined;

  constructor(kind: FailureKind, particulars: Particulars = {}) {
    super(particulars.message ?? `The request failed: ${kind}`, {cause: particulars.cause});
    this.kind = kind;
    this.code = particulars.code ?? kind;
    this.details = particulars.details;
    this.status = particulars.status;
    this.retryAfterMs = particulars.retryAfterMs;
  }
}

export function isRefusal(error: unknown): error is ApiError & {kind: 'refused'} {
  return error instanceof ApiError && error.kind === 'refused';
}
