import {pointsFor, type User} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Heading} from '@/components/Heading';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {useTotals} from '@/data/useAudits';
import {useAppNavigation} from '@/navigation/useAppNavigation';

function Total({sum, pending}: {sum: string; pending: string | false}): ReactElement {
  return (
    <View className="max-w-full grow justify-center rounded-card bg-tint p-4">
      <Text variant="title" color="primary">
        {sum}
      </Text>
      {pending && (
        <Text variant="hint" color="secondary">
          {pending}
        </Text>
      )}
    </View>
  );
}

/** Who is signed in, and their totals. Audits that the server has not counted yet stand apart. */
export function Identity({user}: {user: User}): ReactElement {
  const {t} = useTranslation('profile');
  const navigation = useAppNavigation();
  const {auditCount, points, pending} = useTotals(user);
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Heading variant="title">{user.displayName}</Heading>
          {[user.email, user.phone].filter(Boolean).map(line => (
            <Text key={line} variant="hint" color="secondary">
              {line}
            </Text>
          ))}
        </View>
        <IconButton
          icon="pencil"
          className="bg-fill"
          label={t('edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Total
          sum={t('audits', {count: auditCount})}
          pending={pending > 0 && t('pending', {more: pending})}
        />
        <Total
          sum={t('points', {count: points})}
          pending={pending > 0 && t('pending', {more: pending * pointsFor(0)})}
        />
      </View>
    </View>
  );
}
