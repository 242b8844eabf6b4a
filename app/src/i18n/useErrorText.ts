import {isErrorCode} from '@audit/core';
import type {TFunction} from 'i18next';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiError, isRefusal} from '@/api';
import {WorkError} from '@/sync';

type Translate = TFunction<['errors', 'account']>;

/** Failures that the app names itself, or for which it knows the next step. */
const OWN_CODES = ['proxy_too_large', 'other_server', 'account_suspended'] as const;

/** Rounded up, so that a try after that time is not too early. */
function waitText(t: Translate, ms: number): string {
  const minutes = Math.ceil(ms / 60_000);
  return minutes === 60 || minutes > 90
    ? t('account:wait.hours', {count: Math.ceil(minutes / 60)})
    : t('account:wait.minutes', {count: minutes});
}

function apiText(t: Translate, error: ApiError): string {
  const {code, kind, status, retryAfterMs} = error;
  if (status === 429 && retryAfterMs) {
    const cause = code === 'daily_limit' ? t(code) : t('account:wait.tooMany');
    return `${cause} ${waitText(t, retryAfterMs)}`;
  }
  const own = OWN_CODES.find(one => one === code);
  if (own) return t(`account:failure.${own}`);
  if (isErrorCode(code)) return t(code);
  // A newer server may refuse with a code that this app has no words for.
  if (isRefusal(error)) return error.message;
  if (kind === 'signed_out') return t('session_ended');
  if (kind === 'not_ours') return t('not_ours');
  return t(kind === 'not_now' ? 'unavailable' : 'unreachable');
}

/** What to tell the user about a failure, in their language. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation(['errors', 'account']);
  return useCallback(
    error => {
      if (error instanceof WorkError) return t(error.code);
      return error instanceof ApiError ? apiText(t, error) : t('unexpected');
    },
    [t],
  );
}
