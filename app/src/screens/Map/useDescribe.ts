import type {Location} from '@audit/core';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@/i18n/useFormat';

interface Description {
  type: string;
  score: string;
  /** Empty when there are none. */
  barriers: string;
}

/** The words for what a pin shows by number, colour and mark. */
export function useDescribe(): (location: Location) => Description {
  const {t} = useTranslation();
  const format = useFormat();
  return useCallback(
    ({type, latestScore: score, latestCriticalBarriers: count}) => ({
      type: t(`locationType.${type}`),
      score: format.score(score),
      barriers: count > 0 ? t('score.barriers', {count}) : '',
    }),
    [t, format],
  );
}
