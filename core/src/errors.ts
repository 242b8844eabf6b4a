import {z} from 'zod';

/** Every error the API can return. Codes are stable: the app translates them. */
export const ERRORS = {
  invalid_request: {status: 400, message: 'The request is not valid.'},
  invalid_reset_code: {status: 400, message: 'The reset code is wrong or has expired.'},
  unauthenticated: {status: 401, message: 'Sign in to continue.'},
  wrong_credentials: {status: 401, message: 'The email or password is wrong.'},
  session_ended: {status: 401, message: 'The session has ended. Sign in again.'},
  account_gone: {status: 401, message: 'This account is no longer on the server.'},
  forbidden: {status: 403, message: 'This account is not allowed to do that.'},
  account_suspended: {status: 403, message: 'An admin has suspended this account.'},
  sign_up_code: {
    status: 403,
    message: 'This server needs a sign-up code. Ask your coordinator for it.',
  },
  void_window_closed: {
    status: 403,
    message: 'An audit can be voided by its author only within 24 hours.',
  },
  not_found: {status: 404, message: 'Nothing was found at this address.'},
  email_taken: {status: 409, message: 'An account with this email already exists.'},
  id_conflict: {status: 409, message: 'This id is already used by a record with other content.'},
  stale_revision: {status: 409, message: 'Someone else has changed this since you opened it.'},
  location_in_use: {
    status: 409,
    message: 'Other people have audited this location, so it cannot be deleted.',
  },
  last_admin: {status: 409, message: 'The last admin cannot be deleted.'},
  own_account: {status: 409, message: 'Ask another admin to do this to your own account.'},
  challenge_ended: {status: 409, message: 'This challenge has ended.'},
  question_set_published: {status: 409, message: 'A published question set cannot be changed.'},
  question_set_active: {status: 409, message: 'The active question set cannot be deleted.'},
  photo_removed: {status: 410, message: 'This photo was taken down.'},
  too_large: {status: 413, message: 'The request is larger than the limit.'},
  unsupported_media: {status: 415, message: 'This kind of content is not accepted.'},
  unknown_location: {status: 422, message: 'The location of this audit is not on the server.'},
  location_deleted: {status: 422, message: 'The location of this audit was deleted.'},
  unknown_question_set: {status: 422, message: 'This question set version does not exist.'},
  incomplete_audit: {
    status: 422,
    message: 'Every question in the selected categories needs an answer.',
  },
  invalid_answers: {status: 422, message: 'The answers do not match the question set.'},
  invalid_question_set: {status: 422, message: 'The question set has problems.'},
  invalid_photo: {status: 422, message: 'The file is not a readable JPEG, PNG or WebP image.'},
  invalid_list: {status: 422, message: 'The file cannot be read as a list of locations.'},
  analysis_failed: {status: 422, message: 'This photo could not be analysed.'},
  report_too_large: {
    status: 422,
    message: 'Too many locations for a PDF. Narrow the filters or export CSV.',
  },
  rate_limited: {status: 429, message: 'Too many attempts. Try again later.'},
  daily_limit: {status: 429, message: 'This account has sent as much as it may in one day.'},
  internal: {status: 500, message: 'The server failed to handle the request.'},
  unavailable: {status: 503, message: 'The server is busy. Try again shortly.'},
  disk_full: {status: 503, message: 'The disk of the server is nearly full.'},
  analysis_unavailable: {status: 503, message: 'Photo analysis is not ready.'},
} as const satisfies Record<string, {status: number; message: string}>;

export type ErrorCode = keyof typeof ERRORS;

/** `code` is any string, so that an app can read the refusals of a newer server. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERRORS, code);
}
