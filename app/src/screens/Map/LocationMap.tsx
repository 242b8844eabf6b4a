import {bandOf, metresBetween, type Location, type Point} from '@audit/core';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Gradually} from '@/components/Gradually';
import {MapPanel} from '@/features/locations/MapPanel';
import {MAX_ZOOM, type MapMarker, type Region, type Viewport} from '@/device/mapTypes';
import {Sheet} from '@/modals/Sheet';
import {Clusters, type Group} from './Clusters';
import {clampZoom, regionAround} from '@/features/locations/regions';
import {colors} from '@/theme/tokens';
import {LocationRow} from '@/features/locations/LocationRow';
import {useDescribe} from '@/features/locations/useDescribe';

interface Props {
  locations: readonly Location[];
  region: Region;
  dot: Point | null;
  onMove: (region: Region) => void;
  onViewport: (viewport: Viewport) => void;
  onSelect: (id: string) => void;
  onShowList: () => void;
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
const SAME_PLACE_METRES = 15;

function idOf(group: Group): string {
  return 'location' in group ? group.location.id : String(group.clusterId);
}

export function LocationMap({locations, onViewport, onSelect, ...panel}: Props): ReactElement {
  const {t} = useTranslation(['places', 'verdict']);
  const describe = useDescribe();
  const window = useWindowDimensions();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [together, setTogether] = useState<Location[] | null>(null);
  const zoom = clampZoom(Math.round(viewport?.zoom ?? panel.region.zoom));
  const clusters = useMemo(() => new Clusters(locations, zoom), [locations, zoom]);
  const groups = useMemo(
    () => (viewport ? clusters.within(viewport.bounds) : []),
    [clusters, viewport],
  );

  const markers = useMemo(
    () =>
      groups.map((group): MapMarker => {
        if (!('location' in group)) {
          const {lat, lng, count} = group;
          return {
            ...CLUSTER,
            id: idOf(group),
            lat,
            lng,
            text: `×${count}`,
            label: t('map.count', {count}),
          };
        }
        const {id, name, lat, lng, latestScore, latestPartial, verdict} = group.location;
        const words = describe(group.location);
        return {
          id,
          lat,
          lng,
          shape: 'disc',
          ...PINS[bandOf(latestScore)],
          text: String(latestScore ?? '–'),
          label: [name, words.type, words.score, words.verdict].filter(Boolean).join(', '),
          flagged: verdict?.status === 'blocked',
          caption: latestPartial
            ? t('verdict:partial.mark')
            : verdict?.status === 'unchecked'
              ? t('map.unchecked')
              : undefined,
        };
      }),
    [groups, describe, t],
  );

  const press = (id: string): void => {
    const group = groups.find(other => idOf(other) === id);
    if (!group || 'location' in group) return onSelect(id);
    const members = clusters.members(group.clusterId);
    if (
      zoom === MAX_ZOOM ||
      members.every(member => metresBetween(member, group) < SAME_PLACE_METRES)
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
