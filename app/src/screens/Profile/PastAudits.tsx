import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Icon} from '@/components/Icon';
import {ListRow} from '@/components/ListRow';
import {Loaded} from '@/components/Loaded';
import {Notice} from '@/components/Notice';
import {ScoreBadge} from '@/features/findings/ScoreBadge';
import {Section} from '@/components/Section';
import {useDrafts} from '@/features/drafts/useDrafts';
import {useMyAudits, type AuditRow} from '@/data/useAudits';
import {useErrorText} from '@/i18n/useErrorText';
import {useFormat} from '@/i18n/useFormat';
import {useAppNavigation} from '@/navigation/useAppNavigation';

const SHOWN_AT_FIRST = 5;
const STEP = 20;

function PastAudit({audit}: {audit: AuditRow}): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const date = format.date(audit.submittedAt);
  const {points, overallScore: score, criticalBarriers} = audit;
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
    `${date} · ${points === null ? t('past.pending') : t('points', {count: points})}`,
    t('common:score.coverage', audit.coverage),
    criticalBarriers > 0 && t('common:score.barriers', {count: criticalBarriers}),
  ];
  return (
    <ListRow
      {...row}
      lead={<ScoreBadge score={score} />}
      detail={lines.filter(Boolean).join('\n')}
      spoken={format.score(score)}
    />
  );
}

export function PastAudits(): ReactElement {
  const {t} = useTranslation(['profile', 'home', 'common']);
  const navigation = useAppNavigation();
  const errorText = useErrorText();
  const read = useMyAudits();
  const hasDrafts = useDrafts().length > 0;
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const held = read.data?.length ?? 0;
  const wanting = shown > held && !!read.loadMore;

  const showMore = (): void => {
    const wanted = Math.min(shown, held) + STEP;
    setShown(wanted);
    if (wanted > held) read.loadMore?.();
  };

  return (
    <Section banded title={t('past.title')}>
      <Loaded read={read}>
        {audits =>
          audits.length > 0 ? (
            <View>
              {audits.slice(0, shown).map(audit => (
                <PastAudit key={audit.id} audit={audit} />
              ))}
            </View>
          ) : (
            <EmptyState
              message={t(hasDrafts ? 'past.none' : 'home:start.first')}
              action={{
                label: t('home:start.action'),
                onPress: () => navigation.navigate('NewLocation'),
              }}
            />
          )
        }
      </Loaded>
      {wanting && read.error && <Notice kind="warning" live message={errorText(read.error)} />}
      {(held > shown || !!read.loadMore) && (
        <Button
          kind="secondary"
          label={t('common:showMore')}
          about={t('past.title')}
          busy={wanting && read.refreshing}
          onPress={showMore}
        />
      )}
    </Section>
  );
}
