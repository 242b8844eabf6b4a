import type {Coverage, Verdict} from '@audit/core';
import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {textScale} from '@/device/textScale';
import {useFormat} from '@/i18n/useFormat';
import type {Gaps} from '@/i18n/verdictWords';
import {ScoreBadge} from './ScoreBadge';
import {STATUS_LOOKS} from './statusLooks';

interface Props {
  score: number | null;
  coverage: Coverage | null;
  /** Null where nothing has been audited. */
  verdict: Verdict | null;
  /** The number comes from an audit that left out a category. */
  partial?: boolean;
  gaps?: Gaps;
  /** Leaves out who is failed, where lines of their own follow. */
  brief?: boolean;
}

/** A mean can hide a blocked entrance, so the verdict sets the words and the ground, and the score only its own colour. */
export function ScoreSummary({
  score,
  coverage,
  verdict,
  partial,
  gaps,
  brief,
}: Props): ReactElement {
  const {t} = useTranslation(['common', 'verdict']);
  const format = useFormat();
  const words = verdict && format.verdict(verdict, gaps);
  const {tone, icon} = STATUS_LOOKS[verdict?.status ?? 'unchecked'];
  const blocked = verdict?.status === 'blocked';
  const details = (brief ? words?.unchecked : words?.details) ?? [];
  const marked = partial && score !== null;
  const count = verdict?.barriers.length ?? 0;
  const facts = [
    verdict && score === null && t('score.none'),
    coverage && t('score.coverage', coverage),
    verdict?.status === 'good' && t('score.noBarriers'),
  ].filter(Boolean);

  return (
    <View className={clsx('gap-3 rounded-card p-4', blocked ? 'bg-red-tint' : 'bg-pale')}>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <ScoreBadge score={score} verdict={verdict} partial={partial} large />
        <View className="shrink grow gap-1" style={{flexBasis: 150 * textScale()}}>
          <Text variant="title" color={tone === 'grey' ? 'heading' : tone}>
            {words?.headline ?? t('score.none')}
          </Text>
          {blocked && (
            <View className="flex-row items-center gap-1">
              <Icon name={icon} color={tone} size={18} />
              <Text variant="label" color={tone} className="min-w-0 shrink">
                {t('score.barriers', {count})}
              </Text>
            </View>
          )}
          {facts.length > 0 && (
            <Text variant="hint" color="secondary">
              {facts.join(' · ')}
            </Text>
          )}
        </View>
      </View>
      {(details.length > 0 || marked) && (
        <View className="gap-1">
          {details.map(line => (
            <Text key={line} variant="label">
              {line}
            </Text>
          ))}
          {marked && <Text variant="hint">{t('verdict:partial.note')}</Text>}
        </View>
      )}
    </View>
  );
}
