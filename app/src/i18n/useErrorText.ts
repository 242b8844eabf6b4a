import {isErrorCode} from '@audit/core';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiError} from '@/api';
import {WorkError} from '@/sync';

/** Says in the user's language why something failed. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation(['errors', 'sync']);
  return useCallback(
    error => {
      if (error instanceof WorkError) {
        const {code} = error;
        if (code === 'gone' || code === 'location_has_work') return t(`sync:error.${code}`);
        return t(code === 'storage_full' ? 'device' : code);
      }
      if (!(error instanceof ApiError)) return t('sync:error.unknown');
      if (isErrorCode(error.code)) return t(error.code);
      if (error.kind === 'not_ours') return t('sync:wait.not_ours');
      if (error.kind === 'refused') return error.message;
      return t(
        (
          {not_now: 'unavailable', signed_out: 'session_ended', unreachable: 'unreachable'} as const
        )[error.kind],
      );
    },
    [t],
  );
}
