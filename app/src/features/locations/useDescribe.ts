import type {Location} from '@audit/core';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@/i18n/useFormat';

interface Description {
  type: string;
  score: string;
  /** Empty with no audit. */
  verdict: string;
}

/** The words for what a pin shows by number, colour and mark. */
export function useDescribe(): (location: Location) => Description {
  const {t} = useTranslation();
  const format = useFormat();
  return useCallback(
    ({type, latestScore, latestPartial, verdict}) => ({
      type: t(`locationType.${type}`),
      score: format.score(latestScore, latestPartial),
      verdict: verdict ? format.verdict(verdict).line : '',
    }),
    [t, format],
  );
}
