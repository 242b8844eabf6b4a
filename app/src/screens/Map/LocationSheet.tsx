import type {Location} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {LatestScore, LocationFacts} from '@/features/locations/LocationSummary';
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
  const open = (screen: 'LocationDetail' | 'AuditSetup'): void => {
    onClose();
    navigation.navigate(screen, {locationId: location.id});
  };

  return (
    <SwipeSheet title={location.name} onClose={onClose}>
      <LocationFacts location={location} />
      {audited && <LatestScore location={location} />}
      <NotReady locationId={location.id} />
      <View className="gap-2">
        <ButtonRow>
          <Button
            kind="secondary"
            icon={audited ? 'repeat' : 'plus'}
            label={t(audited ? 'reaudit' : 'audit')}
            onPress={() => open('AuditSetup')}
          />
          <PdfButton locationId={location.id} />
        </ButtonRow>
        <Button label={t('view')} onPress={() => open('LocationDetail')} />
      </View>
    </SwipeSheet>
  );
}
