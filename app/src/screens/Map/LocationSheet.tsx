import type {Location} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {LatestScore, LocationFacts} from '@/features/locations/LocationSummary';
import {PdfButton} from '@/features/findings/PdfButton';
import {useLocationRecord} from '@/data/useLocationRecord';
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
  const record = useLocationRecord(location);
  const {findings} = record;
  const open = (screen: 'LocationDetail' | 'AuditSetup'): void => {
    onClose();
    navigation.navigate(screen, {locationId: location.id});
  };

  return (
    <SwipeSheet title={location.name} onClose={onClose}>
      <LocationFacts location={location} />
      {findings && <LatestScore location={location} />}
      {findings && !findings.data && !findings.loading && (
        <Notice kind="warning" message={t('noAnswers')} />
      )}
      <View className="gap-2">
        <ButtonRow>
          <Button
            kind="secondary"
            icon={findings ? 'repeat' : 'plus'}
            label={t(findings ? 'reaudit' : 'audit')}
            onPress={() => open('AuditSetup')}
          />
          <PdfButton record={record} />
        </ButtonRow>
        <Button label={t('view')} onPress={() => open('LocationDetail')} />
      </View>
    </SwipeSheet>
  );
}
