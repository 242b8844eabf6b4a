import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import type {ScreenProps} from '@/navigation/routes';
import {KINDS} from './kinds';
import {PeopleMenu} from './people/PeopleMenu';

export function AdminScreen({navigation}: ScreenProps<'Admin'>): ReactElement {
  const {t} = useTranslation(['admin', 'lists']);
  return (
    <Screen title={t('title')}>
      <View>
        <ListRow
          title={t('reports.title')}
          detail={t('reports.about')}
          onPress={() => navigation.navigate('AdminReports')}
        />
        <ListRow
          title={t('lists:title')}
          detail={t('lists:about')}
          onPress={() => navigation.navigate('AdminImport')}
        />
      </View>
      <PeopleMenu />
      <Section title={t('content')}>
        <View>
          {KINDS.map(kind => (
            <ListRow
              key={kind}
              title={t(`${kind}.title`)}
              detail={t(`${kind}.about`)}
              onPress={() => navigation.navigate('AdminList', {kind})}
            />
          ))}
        </View>
      </Section>
    </Screen>
  );
}
