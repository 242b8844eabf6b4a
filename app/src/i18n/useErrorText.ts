import {isErrorCode} from '@audit/core';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiError, isRefusal} from '@/api';
import {WorkError} from '@/sync';

/** What to tell the user about a failure, in their language. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation('errors');
  return useCallback(
    error => {
      if (error instanceof WorkError) return t(error.code);
      if (!(error instanceof ApiError)) return t('unexpected');
      if (isErrorCode(error.code)) return t(error.code);
      // A newer server may refuse with a code that this app has no words for.
      if (isRefusal(error)) return error.message;
      if (error.kind === 'signed_out') return t('session_ended');
      if (error.kind === 'not_ours') return t('not_ours');
      return t(error.kind === 'not_now' ? 'unavailable' : 'unreachable');
    },
    [t],
  );
}
