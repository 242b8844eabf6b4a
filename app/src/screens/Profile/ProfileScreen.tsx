import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {ChallengeSection} from '@/features/challenges/ChallengeSection';
import {DraftList} from '@/features/drafts/DraftList';
import {LanguageField} from '@/features/account/LanguageField';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import {UnsentWork} from '@/features/outbox/UnsentWork';
import {useSession} from '@/features/account/useSession';
import {useServices} from '@/data/services';
import {useRefreshReads} from '@/data/useResource';
import {useOnReturn} from '@/hooks/useScreenFocus';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {DeleteAccountSheet} from './DeleteAccountSheet';
import {Identity} from './Identity';
import {PastAudits} from './PastAudits';
import {SignOutSheet} from './SignOutSheet';

export function ProfileScreen(): ReactElement | null {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useAppNavigation();
  const {user} = useSession();
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const refresh = useRefreshReads();
  const {engine} = useServices();
  // Offline, the stored profile stands.
  useOnReturn(() => void engine.refreshUser().catch(() => undefined));
  const close = (): void => setAsking(null);
  if (!user) return null;

  return (
    <Screen root title={t('common:tabs.Profile')} onRefresh={refresh}>
      <Identity user={user} />
      {user.role === 'admin' && (
        <ListRow
          title={t('admin.title')}
          detail={t('admin.detail')}
          onPress={() => navigation.navigate('Admin')}
        />
      )}
      <UnsentWork always />
      <LanguageField />
      <DraftList banded />
      <PastAudits />
      <ChallengeSection
        banded
        title={t('challenges.title')}
        whenEmpty={t('challenges.none')}
        includes={({joinedAt}) => joinedAt !== null}
      />
      <Section banded title={t('account')}>
        <View className="gap-3">
          <ListRow title={t('signOut.action')} onPress={() => setAsking('signOut')} />
          <Button
            kind="dangerLink"
            icon="trash"
            className="self-start"
            label={t('delete.action')}
            onPress={() => setAsking('delete')}
          />
        </View>
      </Section>
      {asking === 'signOut' && <SignOutSheet email={user.email} onClose={close} />}
      {asking === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Screen>
  );
}
