import {bandOf, type Coverage} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {textScale} from '@/device/textScale';
import {Badge} from '@/components/Badge';
import {ScoreBadge} from './ScoreBadge';
import {Text} from '@/components/Text';

interface Props {
  score: number | null;
  coverage: Coverage | null;
  criticalBarriers: number;
}

/** A mean can hide a blocked entrance or a skipped category, so a score is shown with both. */
export function ScoreSummary({score, coverage, criticalBarriers}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-4">
      <ScoreBadge score={score} large />
      <View className="shrink grow gap-1" style={{flexBasis: 160 * textScale()}}>
        <Text variant="heading" color="heading">
          {t(`score.band.${bandOf(score)}`)}
        </Text>
        {coverage && (
          <Text variant="hint" color="secondary">
            {t('score.coverage', coverage)}
          </Text>
        )}
        {criticalBarriers > 0 ? (
          <Badge tone="red" icon="warning" label={t('score.barriers', {count: criticalBarriers})} />
        ) : (
          score !== null && <Badge label={t('score.noBarriers')} />
        )}
      </View>
    </View>
  );
}
