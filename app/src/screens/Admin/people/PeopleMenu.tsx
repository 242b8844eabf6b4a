import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {useAppNavigation} from '@/navigation/useAppNavigation';

const ROWS = [
  ['people', 'AdminPeople'],
  ['audits', 'AdminAudits'],
  ['actions', 'AdminActions'],
] as const;

export function PeopleMenu(): ReactElement {
  const {t} = useTranslation('people');
  const navigation = useAppNavigation();
  return (
    <Section title={t('section')}>
      <View>
        {ROWS.map(([row, screen]) => (
          <ListRow
            key={row}
            title={t(`${row}.title`)}
            detail={t(`${row}.about`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </View>
    </Section>
  );
}
