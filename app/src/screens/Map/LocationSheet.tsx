import type {Location} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {LatestScore, LocationFacts} from '@/features/locations/LocationSummary';
import {AuditButton} from '@/features/findings/AuditButton';
import {PdfButton} from '@/features/findings/PdfButton';
import {NotReady} from '@/features/readiness/NotReady';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {SwipeSheet} from './SwipeSheet';

export function LocationSheet({
  location,
  onClose,
}: {
  location: Location;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation('places');
  const navigation = useAppNavigation();
  const audited = location.latestAuditId !== null;
  const view = (): void => {
    onClose();
    navigation.navigate('LocationDetail', {locationId: location.id});
  };

  return (
    <SwipeSheet title={location.name} onClose={onClose}>
      <LocationFacts location={location} />
      {audited && <LatestScore location={location} />}
      <NotReady locationId={location.id} />
      <View className="gap-2">
        <ButtonRow>
          <AuditButton
            kind="secondary"
            locationId={location.id}
            audited={audited}
            onLeave={onClose}
          />
          <PdfButton locationId={location.id} />
        </ButtonRow>
        <Button label={t('view')} onPress={view} />
      </View>
    </SwipeSheet>
  );
}
