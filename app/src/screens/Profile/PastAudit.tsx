import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '@/components/Icon';
import {ListRow} from '@/components/ListRow';
import type {AuditRow} from '@/data/useAudits';
import {ScoreBadge} from '@/features/findings/ScoreBadge';
import {VerdictLine} from '@/features/findings/VerdictLine';
import {useAuditStatusLine} from '@/features/outbox/AuditStatus';
import {useFormat} from '@/i18n/useFormat';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function PastAudit({audit}: {audit: AuditRow}): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const status = useAuditStatusLine(audit.id);
  const date = format.date(audit.submittedAt);
  const {points, overallScore: score, verdict, partial} = audit;
  const row = {
    title: audit.locationName,
    onPress: () => navigation.navigate('AuditResult', {auditId: audit.id}),
  };

  if (audit.status === 'void') {
    const mark = (
      <View className="min-h-10 min-w-12 items-center justify-center rounded-badge bg-fill">
        <Icon name="close" color="grey" size={20} />
      </View>
    );
    return <ListRow {...row} lead={mark} detail={`${date} · ${t('past.void')}`} />;
  }
  const lines = [
    points === null ? date : `${date} · ${t('points', {count: points})}`,
    status,
    audit.locationDeleted && t('past.locationDeleted'),
    t('common:score.coverage', audit.coverage),
  ];
  return (
    <ListRow
      {...row}
      lead={<ScoreBadge score={score} verdict={verdict} partial={partial} />}
      detail={lines.filter(Boolean).join('\n')}
      spoken={`${format.verdict(verdict).line}, ${format.score(score, partial)}`}
    >
      <VerdictLine verdict={verdict} />
    </ListRow>
  );
}
