import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '@/components/Loaded';
import {Screen} from '@/components/Screen';
import {useLocation} from '@/data/useLocations';
import type {ScreenProps} from '@/navigation/routes';
import {EditForm} from './EditForm';

export function EditLocationScreen({route}: ScreenProps<'EditLocation'>): ReactElement {
  const {t} = useTranslation('places');
  const read = useLocation(route.params.locationId);
  if (read.data) return <EditForm key={read.data.id} location={read.data} />;
  return (
    <Screen title={t('edit.title')}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
