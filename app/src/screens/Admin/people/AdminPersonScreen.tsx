import {personSchema} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Heading} from '@/components/Heading';
import {ListRow} from '@/components/ListRow';
import {Loaded} from '@/components/Loaded';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {getting} from '@/data/resource';
import {useResource} from '@/data/useResource';
import {useSession} from '@/features/account/useSession';
import {useFormat} from '@/i18n/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {PersonBadges} from './PersonBadges';
import {PersonChanges} from './PersonChanges';

export function AdminPersonScreen({route, navigation}: ScreenProps<'AdminPerson'>): ReactElement {
  const {t} = useTranslation('people');
  const format = useFormat();
  const {user} = useSession();
  const {userId} = route.params;
  const reading = useResource(
    getting(`/admin/users/${encodeURIComponent(userId)}`, personSchema, {stored: false}),
  );

  return (
    <Screen title={t('person.title')} onRefresh={reading.refetch}>
      <Loaded read={reading}>
        {person => (
          <>
            <View className="gap-1">
              <Heading variant="title">{person.displayName}</Heading>
              <Text selectable>{person.email}</Text>
              <Text variant="hint" color="secondary">
                {t('person.joined', {date: format.date(person.createdAt)})}
              </Text>
              <View aria-live="polite">
                <PersonBadges person={person} />
              </View>
            </View>
            <ListRow
              title={t('person.audits')}
              detail={t('auditCount', {count: person.auditCount})}
              onPress={() => navigation.navigate('AdminAudits', {auditorId: person.id})}
            />
            {person.id === user?.id ? (
              <Notice message={t('person.yours')} />
            ) : (
              <PersonChanges person={person} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
