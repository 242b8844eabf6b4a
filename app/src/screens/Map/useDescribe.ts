import type {Location} from '@audit/core';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

interface Description {
  type: string;
  score: string;
  /** Empty when there are none. */
  barriers: string;
}

/** The words for what a pin shows by number, colour and mark. */
export function useDescribe(): (location: Location) => Description {
  const {t} = useTranslation();
  return useCallback(
    ({type, latestScore: score, latestCriticalBarriers: count}) => ({
      type: t(`locationType.${type}`),
      score: score === null ? t('score.none') : t('score.outOf', {score}),
      barriers: count > 0 ? t('score.barriers', {count}) : '',
    }),
    [t],
  );
}
