import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import type {ScreenProps} from '@/navigation/routes';
import {KINDS} from './kinds';

export function AdminScreen({navigation}: ScreenProps<'Admin'>): ReactElement {
  const {t} = useTranslation('admin');
  return (
    <Screen title={t('title')}>
      <ListRow
        title={t('reports.title')}
        detail={t('reports.about')}
        onPress={() => navigation.navigate('AdminReports')}
      />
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
