import {bandOf} from '@audit/core';
import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormat} from '@/i18n/useFormat';
import {Text} from '@/components/Text';
import {TONES} from '@/components/tones';

export function ScoreBadge({score, large}: {score: number | null; large?: boolean}): ReactElement {
  const format = useFormat();
  const band = bandOf(score);
  return (
    <View
      accessible
      role="img"
      aria-label={format.score(score)}
      className={clsx(
        'items-center justify-center px-2',
        large ? 'min-h-20 min-w-20 rounded-sheet' : 'min-h-10 min-w-12 rounded-badge',
        TONES[band],
      )}
    >
      <Text variant={large ? 'display' : 'strong'} color={band}>
        {score ?? '–'}
      </Text>
    </View>
  );
}
