import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '@/components/Loaded';
import {Screen} from '@/components/Screen';
import {useLocation} from '@/data/useLocations';
import type {ScreenProps} from '@/navigation/routes';
import {LocationPage} from './LocationPage';

export function LocationDetailScreen({route}: ScreenProps<'LocationDetail'>): ReactElement {
  const {t} = useTranslation('result');
  const read = useLocation(route.params.locationId);
  if (read.data) return <LocationPage key={read.data.id} location={read.data} />;
  return (
    <Screen title={t('place.title')}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
