import {bandOf, metresBetween, type Location, type Point} from '@audit/core';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {MapPanel} from '@/features/locations/MapPanel';
import {Gradually} from '@/features/findings/Gradually';
import {MAX_ZOOM, type MapMarker, type Region, type Viewport} from '@/device/mapTypes';
import {Sheet} from '@/modals/Sheet';
import {Clusters, type Spot} from './Clusters';
import {clampZoom, regionAround} from '@/features/locations/regions';
import {colors} from '@/theme/tokens';
import {LocationRow} from './LocationRow';
import {useDescribe} from './useDescribe';

interface Props {
  locations: readonly Location[];
  region: Region;
  dot: Point | null;
  onMove: (region: Region) => void;
  onViewport: (viewport: Viewport) => void;
  onSelect: (id: string) => void;
  children: ReactNode;
}

const PINS = {
  red: {fill: colors.red, ink: colors.white},
  amber: {fill: colors['amber-pin'], ink: colors.heading},
  green: {fill: colors.green, ink: colors.white},
  grey: {fill: colors.grey, ink: colors.white},
};
const CLUSTER = {shape: 'square', fill: colors.white, ink: colors.primary} as const;

/** No zoom separates locations this close, so they are listed. */
const SAME_SPOT_METRES = 15;

function idOf(spot: Spot): string {
  return 'location' in spot ? spot.location.id : String(spot.clusterId);
}

export function LocationMap({locations, onViewport, onSelect, ...panel}: Props): ReactElement {
  const {t} = useTranslation('places');
  const describe = useDescribe();
  const window = useWindowDimensions();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [together, setTogether] = useState<Location[] | null>(null);
  const zoom = clampZoom(Math.round(viewport?.zoom ?? panel.region.zoom));
  const clusters = useMemo(() => new Clusters(locations, zoom), [locations, zoom]);
  const spots = useMemo(
    () => (viewport ? clusters.within(viewport.bounds) : []),
    [clusters, viewport],
  );

  const markers = useMemo(
    () =>
      spots.map((spot): MapMarker => {
        if (!('location' in spot)) {
          const {lat, lng, count} = spot;
          return {
            ...CLUSTER,
            id: idOf(spot),
            lat,
            lng,
            text: `×${count}`,
            label: t('map.count', {count}),
          };
        }
        const {id, name, lat, lng, latestScore} = spot.location;
        const {type, score, barriers} = describe(spot.location);
        return {
          id,
          lat,
          lng,
          shape: 'disc',
          ...PINS[bandOf(latestScore)],
          text: String(latestScore ?? '–'),
          label: [name, type, score, barriers].filter(Boolean).join(', '),
          flagged: !!barriers,
        };
      }),
    [spots, describe, t],
  );

  const press = (id: string): void => {
    const spot = spots.find(other => idOf(other) === id);
    if (!spot || 'location' in spot) return onSelect(id);
    const members = clusters.members(spot.clusterId);
    if (
      zoom === MAX_ZOOM ||
      members.every(member => metresBetween(member, spot) < SAME_SPOT_METRES)
    )
      return setTogether(members);
    const around = regionAround(members, window, MAX_ZOOM);
    panel.onMove({...around, zoom: Math.max(around.zoom, zoom + 1)});
  };

  return (
    <>
      <MapPanel
        {...panel}
        label={t('map.label')}
        markers={markers}
        onMarkerPress={press}
        onViewport={shown => {
          setViewport(shown);
          onViewport(shown);
        }}
      />
      {together && (
        <Sheet title={t('map.count', {count: together.length})} onClose={() => setTogether(null)}>
          <Gradually items={together} first={20}>
            {location => (
              <LocationRow
                key={location.id}
                location={location}
                onSelect={id => {
                  setTogether(null);
                  onSelect(id);
                }}
              />
            )}
          </Gradually>
        </Sheet>
      )}
    </>
  );
}
