import {bandOf, type AuditScore, type Category} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '@/i18n/useFormat';
import {useLocalize} from '@/i18n/useLanguage';
import {ProgressBar} from '@/components/ProgressBar';
import {Text} from '@/components/Text';

interface Props {
  categories: readonly Category[];
  scores: AuditScore['categoryScores'];
  /** A line under a category's bar, such as its date. */
  noteOn?: (category: Category) => string | undefined;
}

export function CategoryBars({categories, scores, noteOn}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const localize = useLocalize();
  return (
    <View className="gap-4">
      {categories.map(category => {
        const {key, title} = category;
        const note = noteOn?.(category);
        const score = scores[key] ?? null;
        const spoken = [format.score(score), note].filter(Boolean).join(', ');
        return (
          <View
            key={key}
            accessible
            role="img"
            aria-label={`${localize(title)}: ${spoken}`}
            className="gap-1.5"
          >
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text className="max-w-full">{localize(title)}</Text>
              <Text variant="strong" color={bandOf(score)}>
                {score ?? t('score.none')}
              </Text>
            </View>
            <ProgressBar label={null} value={score ?? 0} max={100} tone={bandOf(score)} />
            {!!note && (
              <Text variant="meta" color="secondary">
                {note}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
