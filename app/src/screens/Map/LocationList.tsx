import {nearestFirst, type Location, type Point} from '@audit/core';
import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {LongList} from '@/components/LongList';
import {PullToRefresh} from '@/components/PullToRefresh';
import {LocationRow} from '@/features/locations/LocationRow';

interface Props {
  locations: readonly Location[];
  /** With a position, the nearest come first. */
  from: Point | null;
  /** Scrolls with the rows, so that large text leaves room for them. */
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
  onSelect: (id: string) => void;
}

export function LocationList({locations, from, header, onRefresh, onSelect}: Props): ReactElement {
  const rows = useMemo<{place: Location; metres?: number}[]>(
    () => (from ? nearestFirst(locations, from) : locations.map(place => ({place}))),
    [locations, from],
  );
  return (
    <LongList
      data={rows}
      keyExtractor={({place}) => place.id}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={header}
      renderItem={({item: {place, metres}}) => (
        <View className="px-5">
          <LocationRow location={place} metres={metres} onSelect={onSelect} />
        </View>
      )}
    />
  );
}
