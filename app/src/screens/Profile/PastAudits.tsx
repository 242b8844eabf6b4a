import {type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '@/components/EmptyState';
import {Loaded} from '@/components/Loaded';
import {Section} from '@/components/Section';
import {useDrafts} from '@/features/drafts/useDrafts';
import {useMyAudits} from '@/data/useAudits';
import {ShowMore, useShown} from '@/features/lists/ShowMore';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {PastAudit} from './PastAudit';

const SHOWN_AT_FIRST = 5;
const STEP = 20;

export function PastAudits(): ReactElement {
  const {t} = useTranslation(['profile', 'home', 'common']);
  const navigation = useAppNavigation();
  const read = useMyAudits();
  const hasDrafts = useDrafts().length > 0;
  const shown = useShown(read, SHOWN_AT_FIRST, STEP);

  return (
    <Section banded title={t('past.title')}>
      <Loaded read={read}>
        {audits =>
          audits.length > 0 ? (
            <View>
              {audits.slice(0, shown.count).map(audit => (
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
      <ShowMore
        shown={shown}
        kind="secondary"
        label={t('common:showMore')}
        about={t('past.title')}
      />
    </Section>
  );
}
