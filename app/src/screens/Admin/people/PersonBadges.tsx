import type {Person} from '@audit/core';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '@/components/Badge';

/** The badges' words, for a row that is spoken as one. */
export function spokenBadges(t: TFunction<'people'>, {role, suspended}: Person): string {
  return [t(`role.${role}`), ...(suspended ? [t('suspended')] : [])].join(', ');
}

export function PersonBadges({person: {role, suspended}}: {person: Person}): ReactElement {
  const {t} = useTranslation('people');
  return (
    <View className="mt-1 flex-row flex-wrap gap-2">
      <Badge label={t(`role.${role}`)} tone={role === 'admin' ? 'primary' : 'grey'} />
      {suspended && <Badge label={t('suspended')} tone="red" icon="warning" />}
    </View>
  );
}
