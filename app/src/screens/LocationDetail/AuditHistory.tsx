import {voidRefusal} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {ScoreBadge} from '@/features/findings/ScoreBadge';
import {Section} from '@/components/Section';
import {useSession} from '@/features/account/useSession';
import type {AuditRow} from '@/data/useAudits';
import type {History} from '@/data/useLocationRecord';
import {useNow} from '@/hooks/useNow';
import {useFormat} from '@/i18n/useFormat';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {VoidSheet} from './VoidSheet';

export function AuditHistory({history}: {history: History}): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const {user} = useSession();
  const now = useNow();
  const [voiding, setVoiding] = useState<{id: string; about: string} | null>(null);
  const {audits, missing, fetching, error, loadMore} = history;

  const row = (audit: AuditRow): ReactElement => {
    const {id, auditorId, receivedAt, isReaudit, overallScore: score} = audit;
    const name = format.auditor(audit);
    const date = format.date(audit.submittedAt);
    const about = `${name}, ${date}`;
    const voidable = user && receivedAt && !voidRefusal({auditorId, receivedAt}, user, now);
    const kind = t(isReaudit ? 'reaudit' : 'history.first');
    return (
      <ListRow
        key={id}
        title={name}
        detail={[`${kind} · ${date}`, isReaudit && audit.auditorPhone, !receivedAt && t('unsent')]
          .filter(Boolean)
          .join('\n')}
        spoken={format.score(score)}
        lead={<ScoreBadge score={score} />}
        action={
          voidable && (
            <IconButton
              icon="trash"
              color="red"
              label={`${t('void.action')}: ${about}`}
              onPress={() => setVoiding({id, about})}
            />
          )
        }
        onPress={() => navigation.push('AuditResult', {auditId: id})}
      />
    );
  };

  return (
    <Section banded title={t('history.title')}>
      <View>{audits.map(row)}</View>
      {missing > 0 && error && <Notice message={t('history.missing', {count: missing})} />}
      {missing > 0 && (
        <Button
          kind="secondary"
          label={t(error ? 'common:retry' : 'common:showMore')}
          about={t('history.title')}
          busy={fetching}
          onPress={loadMore}
        />
      )}
      {voiding && <VoidSheet {...voiding} onClose={() => setVoiding(null)} />}
    </Section>
  );
}
