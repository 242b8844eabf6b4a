import type {Location} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useUnsent} from '@/data/useLocationActions';
import {useFormat} from '@/i18n/useFormat';
import {Badge} from '@/components/Badge';
import {ScoreSummary} from '@/features/findings/ScoreSummary';
import {Text} from '@/components/Text';

/** Type, address and the date of the latest audit. */
export function LocationFacts({location}: {location: Location}): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const format = useFormat();
  const {id, type, address, latestAuditAt} = location;
  const unsent = useUnsent(id);
  return (
    <View className="gap-1">
      <Text variant="hint" color="secondary">
        {[t(`common:locationType.${type}`), address].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="hint" color="secondary">
        {latestAuditAt ? t('auditedOn', {date: format.date(latestAuditAt)}) : t('notAudited')}
      </Text>
      {unsent && <Badge icon="clock" label={t('unsent')} />}
    </View>
  );
}

/** The latest score as the index knows it, which needs no answers. */
export function LatestScore({location}: {location: Location}): ReactElement {
  return (
    <ScoreSummary
      score={location.latestScore}
      coverage={location.latestCoverage}
      verdict={location.verdict}
      partial={location.latestPartial}
    />
  );
}
