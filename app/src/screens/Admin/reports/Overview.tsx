import type {ReportOverview} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {useLocalize} from '@/i18n/useLanguage';

export function Overview({overview}: {overview: ReportOverview}): ReactElement {
  const {t} = useTranslation('lists');
  const localize = useLocalize();
  const {count: total, audited, barriers} = overview;
  return (
    <Section banded title={t('overview.title')} hint={t('overview.audited', {audited, total})}>
      <View>
        {barriers.map(({questionKey, words, locations}) => (
          <View
            key={questionKey}
            accessible
            className="flex-row flex-wrap justify-between gap-x-3 border-b border-divider py-3"
          >
            <Text className="max-w-full shrink grow basis-40">{localize(words)}</Text>
            <Text variant="strong">{t('overview.locations', {count: locations})}</Text>
          </View>
        ))}
        {barriers.length === 0 && audited > 0 && <Text variant="hint">{t('overview.none')}</Text>}
      </View>
    </Section>
  );
}
