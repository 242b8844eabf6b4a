import {auditOverviewSchema, type AuditOverview} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/components/Badge';
import {IconButton} from '@/components/IconButton';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {usePages} from '@/data/usePages';
import {useRefreshReads} from '@/data/useResource';
import {ScoreBadge} from '@/features/findings/ScoreBadge';
import {useFormat} from '@/i18n/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {PAGE, PagedRows} from './PagedRows';

/** The largest unit of which at least two have passed. */
function inUnits(seconds: number): [unit: 'seconds' | 'minutes' | 'hours', count: number] {
  if (seconds < 120) return ['seconds', seconds];
  return seconds < 7200
    ? ['minutes', Math.round(seconds / 60)]
    : ['hours', Math.round(seconds / 3600)];
}

function AuditRow({audit, linked}: {audit: AuditOverview; linked: boolean}): ReactElement {
  const {t} = useTranslation(['people', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const {account, overallScore, partial} = audit;
  const isVoid = audit.status === 'void';
  const [unit, count] = inUnits(audit.durationSeconds);
  const facts = [
    `${format.dateTime(audit.receivedAt)} · ${t(`audits.${unit}`, {count})}`,
    `${t('audits.photos', {count: audit.photoCount})} · ${t('audits.notApplicable', {count: audit.notApplicableCount})}`,
  ];
  const author = account ? `${account.displayName} (${account.email})` : t('common:formerAuditor');
  const standing = isVoid ? t('audits.void') : format.verdict(audit.verdict).headline;

  return (
    <ListRow
      title={audit.locationName}
      detail={author}
      lead={<ScoreBadge score={overallScore} verdict={audit.verdict} partial={partial} />}
      spoken={[...facts, standing, format.score(overallScore, partial)].join(', ')}
      onPress={() => navigation.navigate('AuditResult', {auditId: audit.id})}
      action={
        linked &&
        account && (
          <IconButton
            icon="person"
            label={t('audits.openAccount', {name: account.displayName})}
            onPress={() => navigation.navigate('AdminPerson', {userId: account.id})}
          />
        )
      }
    >
      <Text variant="hint" color="secondary">
        {facts.join('\n')}
      </Text>
      {isVoid ? <Badge label={standing} tone="red" /> : <Text variant="hint">{standing}</Text>}
    </ListRow>
  );
}

export function AdminAuditsScreen({route}: ScreenProps<'AdminAudits'>): ReactElement {
  const {t} = useTranslation('people');
  const auditorId = route.params?.auditorId;
  const audits = usePages({
    path: '/admin/audits',
    query: {...PAGE, auditorId},
    item: auditOverviewSchema,
    stored: false,
  });
  return (
    <Screen title={t(auditorId ? 'person.audits' : 'audits.title')} onRefresh={useRefreshReads()}>
      <PagedRows pages={audits} empty={t('audits.none')}>
        {audit => <AuditRow audit={audit} linked={!auditorId} />}
      </PagedRows>
    </Screen>
  );
}
