import {LIMITS, nearestFirst, type Location} from '@audit/core';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '@/components/EmptyState';
import {TextField} from '@/components/form/TextField';
import {Problem} from '@/components/Problem';
import {Text} from '@/components/Text';
import {useLocationActions} from '@/data/useLocationActions';
import {useLocations} from '@/data/useLocations';
import {LocationRow} from '@/features/locations/LocationRow';
import {findLocations} from '@/features/locations/search';
import {useAction} from '@/hooks/useAction';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {Sheet} from '@/modals/Sheet';
import {useAppNavigation} from '@/navigation/useAppNavigation';

const OFFERED = 5;

/** Chooses the location to keep, nearest first, and then asks once more. */
export function MergeSheet({
  location,
  onClose,
}: {
  location: Location;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation('places');
  const navigation = useAppNavigation();
  const {mergeLocation} = useLocationActions();
  const all = useLocations().data;
  const [typed, setTyped] = useState('');
  const [kept, setKept] = useState<Location>();
  const search = useDeferredValue(typed);
  const offered = useMemo(() => {
    const others = findLocations(all ?? [], search).filter(({id}) => id !== location.id);
    return nearestFirst(others, location).slice(0, OFFERED);
  }, [all, search, location]);
  const merge = useAction(async ({id}: Location) => {
    await mergeLocation(location.id, id);
    onClose();
    navigation.replace('LocationDetail', {locationId: id});
  });

  if (kept) {
    return (
      <ConfirmSheet
        key="confirm"
        title={t('merge.title')}
        message={t('merge.body', {from: location.name, into: kept.name})}
        confirm={{label: t('merge.confirm'), busy: merge.busy, onPress: () => merge.run(kept)}}
        onClose={() => setKept(undefined)}
      >
        <Problem of={merge} />
      </ConfirmSheet>
    );
  }
  return (
    <Sheet title={t('merge.action')} onClose={onClose}>
      <Text>{t('merge.choose')}</Text>
      <TextField
        label={t('map.search')}
        value={typed}
        maxLength={LIMITS.name}
        autoCorrect={false}
        onChangeText={setTyped}
      />
      <View>
        {offered.map(({place, metres}) => (
          <LocationRow
            key={place.id}
            location={place}
            metres={metres}
            onSelect={() => setKept(place)}
          />
        ))}
        {offered.length === 0 && <EmptyState message={t('merge.none')} />}
      </View>
    </Sheet>
  );
}
