import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Gradually} from '@/components/Gradually';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import type {AuditRow} from '@/data/useAudits';
import {ScoreBadge} from '@/features/findings/ScoreBadge';
import {useWording} from '@/features/findings/useWording';
import {VerdictLine} from '@/features/findings/VerdictLine';
import {useAppNavigation} from '@/navigation/useAppNavigation';

function HistoryRow({audit}: {audit: AuditRow}): ReactElement {
  const {t, format} = useWording();
  const navigation = useAppNavigation();
  const {id, isReaudit, overallScore, partial, verdict} = audit;
  const detail = [
    `${t(isReaudit ? 'reaudit' : 'history.first')} · ${format.date(audit.submittedAt)}`,
    isReaudit && audit.auditorPhone,
    !audit.receivedAt && t('history.unsent'),
  ];
  return (
    <ListRow
      title={format.auditor(audit)}
      detail={detail.filter(Boolean).join('\n')}
      spoken={`${format.verdict(verdict).line}, ${format.score(overallScore, partial)}`}
      lead={<ScoreBadge score={overallScore} verdict={verdict} partial={partial} />}
      onPress={() => navigation.push('AuditResult', {auditId: id})}
    >
      <VerdictLine verdict={verdict} />
    </ListRow>
  );
}

export function AuditHistory({history}: {history: readonly AuditRow[]}): ReactElement | null {
  const {t} = useWording();
  if (history.length === 0) return null;
  return (
    <Section banded title={t('history.title')}>
      <View className="gap-1">
        <Gradually items={history} first={5}>
          {audit => <HistoryRow key={audit.id} audit={audit} />}
        </Gradually>
      </View>
    </Section>
  );
}
