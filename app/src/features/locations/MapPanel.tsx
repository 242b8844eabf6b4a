import {useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MapViewProps, Region} from '@/device/mapTypes';
import {MapView} from '@/device/MapView';
import {clampZoom} from './regions';
import {IconButton} from '@/components/IconButton';

export const MAP_BUTTON = 'border border-outline bg-white';

interface Props extends MapViewProps {
  onMove(region: Region): void;
  /** More round buttons, after those for zooming. */
  children?: ReactNode;
}

/** A map with zoom buttons, since not everyone can pinch. */
export function MapPanel({onMove, onViewport, children, ...map}: Props): ReactElement {
  const {t} = useTranslation('places');
  const shown = useRef(map.region);
  const zoomBy = (step: number): void => {
    const {lat, lng, zoom} = shown.current;
    onMove({lat, lng, zoom: clampZoom(Math.round(zoom) + step)});
  };
  return (
    <View className="flex-1 overflow-hidden">
      <View className="flex-1">
        <MapView
          {...map}
          onViewport={viewport => {
            shown.current = viewport;
            onViewport(viewport);
          }}
        />
      </View>
      <View className="absolute bottom-[28px] right-[12px] max-h-[85%] flex-wrap-reverse gap-[8px]">
        <IconButton
          icon="plus"
          label={t('map.zoomIn')}
          className={MAP_BUTTON}
          onPress={() => zoomBy(1)}
        />
        <IconButton
          icon="minus"
          label={t('map.zoomOut')}
          className={MAP_BUTTON}
          onPress={() => zoomBy(-1)}
        />
        {children}
      </View>
    </View>
  );
}
