import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Heading} from '@/components/Heading';
import {Text} from '@/components/Text';
import {useDrafts} from '@/features/drafts/useDrafts';
import {useMyAudits} from '@/data/useAudits';
import {useSession} from '@/features/account/useSession';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function StartTile(): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const {user} = useSession();
  // Reading the list here also stores it, for a Profile that is first opened offline.
  const audits = useMyAudits().data ?? [];
  const begun = useDrafts().length + audits.length + (user?.auditCount ?? 0) > 0;
  return (
    <View className="gap-4 rounded-sheet bg-tint p-4">
      <View className="gap-1">
        <Heading variant="title">{t(begun ? 'start.next' : 'start.first')}</Heading>
        <Text variant="hint" color="secondary">
          {t('start.how')}
        </Text>
      </View>
      <Button label={t('start.action')} onPress={() => navigation.navigate('NewLocation')} />
    </View>
  );
}
