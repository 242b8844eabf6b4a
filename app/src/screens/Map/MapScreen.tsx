import {useCallback, useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, View} from 'react-native';
import {EmptyState} from '@/components/EmptyState';
import {IconButton} from '@/components/IconButton';
import {Loaded} from '@/components/Loaded';
import {MAP_BUTTON} from '@/features/locations/MapPanel';
import {PositionNotice} from '@/features/locations/PositionNotice';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {hasMapKey} from '@/device/platform';
import {useLocations} from '@/data/useLocations';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {applyFilter, NO_FILTER} from './filter';
import {Filters} from './Filters';
import {LocationList} from './LocationList';
import {LocationMap} from './LocationMap';
import {LocationSheet} from './LocationSheet';
import {useCamera} from './useCamera';

export function MapScreen(): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const navigation = useAppNavigation();
  const read = useLocations();
  const {data: all, refetch} = read;

  const [listed, setListed] = useState(!hasMapKey);
  const [filter, setFilter] = useState(NO_FILTER);
  const applied = useDeferredValue(filter);
  const found = useMemo(() => applyFilter(all ?? [], applied), [all, applied]);
  const camera = useCamera(
    found,
    applied,
    useCallback(() => setFilter(NO_FILTER), []),
  );
  const toggleList = (): void => {
    camera.restore();
    setListed(!listed);
  };

  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = useMemo(() => all?.find(({id}) => id === selectedId), [all, selectedId]);
  const select = (id: string): void => {
    Keyboard.dismiss();
    setSelectedId(id);
  };
  const add = (): void => navigation.navigate('NewLocation');

  const header = (
    <View>
      <Filters filter={filter} onChange={setFilter} />
      <View className="gap-1 px-5 pb-2">
        <Loaded read={read}>
          {({length}) =>
            length === 0 ? (
              <EmptyState
                message={t('map.empty')}
                action={{label: t('map.addFirst'), onPress: add}}
              />
            ) : (
              <Text variant="meta" color="secondary" aria-live="polite">
                {found.length === 0 ? t('map.noMatch') : t('map.count', {count: found.length})}
                {camera.locating && ` · ${t('map.locating')}`}
              </Text>
            )
          }
        </Loaded>
        {camera.problem && (
          <PositionNotice problem={camera.problem} instead={t('map.searchInstead')} />
        )}
      </View>
    </View>
  );

  return (
    <Screen
      root
      scroll={false}
      title={t('common:tabs.Map')}
      action={
        <>
          {hasMapKey && (
            <IconButton
              icon={listed ? 'map' : 'list'}
              label={t(listed ? 'map.showMap' : 'map.showList')}
              onPress={toggleList}
            />
          )}
          <IconButton icon="plus" label={t('form.title')} onPress={add} />
        </>
      }
    >
      {listed ? (
        <LocationList
          locations={found}
          from={camera.fix}
          header={header}
          onRefresh={refetch}
          onSelect={select}
        />
      ) : (
        <>
          <View className="max-h-[55%] border-b border-divider">
            <ScrollView keyboardShouldPersistTaps="handled">{header}</ScrollView>
          </View>
          <LocationMap
            locations={found}
            region={camera.region}
            dot={camera.fix}
            onMove={camera.moveTo}
            onViewport={camera.saw}
            onSelect={select}
            onShowList={toggleList}
          >
            <IconButton
              icon="locate"
              color="primary"
              label={t('map.locate')}
              className={MAP_BUTTON}
              onPress={camera.locate}
            />
          </LocationMap>
        </>
      )}
      {selected && (
        <LocationSheet key={selected.id} location={selected} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}
