import {coordinateText, type Point} from '@audit/core';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {MapPanel} from '../MapPanel';
import {Text} from '@/components/Text';
import type {MapMarker, Region} from '@/device/mapTypes';
import {useLastRegion} from '../useLastRegion';
import {Sheet} from '@/modals/Sheet';
import {DEFAULT_REGION, STREET_ZOOM} from '../regions';
import {colors} from '@/theme/tokens';

interface Props {
  /** Where to look first. It is not a pin: only a tap makes one. */
  near: Point | null;
  onChoose: (point: Point) => void;
  onClose: () => void;
}

const LOOK = {
  id: 'pin',
  text: '•',
  shape: 'disc',
  fill: colors.primary,
  ink: colors.white,
} as const;

export function PinDropSheet({near, onChoose, onClose}: Props): ReactElement {
  const {t} = useTranslation('places');
  const last = useLastRegion();
  const [region, setRegion] = useState(() =>
    near ? {...near, zoom: STREET_ZOOM + 1} : (last.read() ?? DEFAULT_REGION),
  );
  const zoom = useRef(region.zoom);
  const [pin, setPin] = useState<Region | null>(null);
  const where = pin ? `${coordinateText(pin.lat)}, ${coordinateText(pin.lng)}` : t('pin.hint');
  const markers: MapMarker[] = pin ? [{...LOOK, lat: pin.lat, lng: pin.lng, label: where}] : [];

  return (
    <Sheet title={t('pin.drop')} onClose={onClose}>
      <View className="-mx-5 h-[340px]">
        <MapPanel
          label={t('pin.hint')}
          region={region}
          markers={markers}
          dot={near}
          onMove={setRegion}
          onViewport={viewport => (zoom.current = viewport.zoom)}
          onPress={({lat, lng}) => setPin({lat, lng, zoom: zoom.current})}
        />
      </View>
      <Text aria-live="polite" className="text-center">
        {where}
      </Text>
      {pin && Math.round(pin.zoom) < STREET_ZOOM && (
        <Notice live kind="warning" message={t('pin.rough')} />
      )}
      <Button label={t('pin.use')} disabled={!pin} onPress={() => pin && onChoose(pin)} />
    </Sheet>
  );
}
