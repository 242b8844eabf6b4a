import {bandOf} from '@audit/core';
import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from './Text';
import {TONES} from './tones';

export function ScoreBadge({score, large}: {score: number | null; large?: boolean}): ReactElement {
  const {t} = useTranslation();
  const band = bandOf(score);
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('score.none') : t('score.outOf', {score})}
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
