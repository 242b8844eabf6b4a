import {bandOf, type Verdict} from '@audit/core';
import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '@/components/Text';
import {TONES} from '@/components/tones';
import {useFormat} from '@/i18n/useFormat';

interface Props {
  score: number | null;
  /** A blocked site gets a red ring and a mark. The caller puts the verdict's words beside it. */
  verdict?: Pick<Verdict, 'status'> | null;
  partial?: boolean;
  large?: boolean;
}

export function ScoreBadge({score, verdict, partial, large}: Props): ReactElement {
  const {t} = useTranslation('verdict');
  const format = useFormat();
  const band = bandOf(score);
  const blocked = verdict?.status === 'blocked';
  return (
    <View
      accessible
      role="img"
      aria-label={format.score(score, partial)}
      className={clsx(
        'items-center justify-center',
        large ? 'min-h-20 min-w-20 rounded-sheet px-2' : 'min-h-10 min-w-12 rounded-badge px-1',
        blocked ? 'border-2 border-red bg-white' : TONES[band],
      )}
    >
      <Text variant={large ? 'display' : 'strong'} color={band}>
        {score ?? '–'}
      </Text>
      {partial && score !== null && (
        <Text variant="badge" color="secondary" className="-mt-1 pb-1">
          {t('partial.mark')}
        </Text>
      )}
      {blocked && !large && (
        <View className="absolute -right-2 -top-2 min-w-4 items-center rounded-full bg-red px-1">
          <Text variant="badge" color="white">
            !
          </Text>
        </View>
      )}
    </View>
  );
}
