import {useIsFocused} from '@react-navigation/native';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import type {MapViewProps, Region} from '@/device/mapTypes';
import {MapView} from '@/device/MapView';
import {clampZoom} from './regions';
import {useTiles} from './useTiles';

export const MAP_BUTTON = 'border border-outline bg-white';

interface Props extends Omit<MapViewProps, 'tiles' | 'onTilesFail' | 'active'> {
  /** Offered beside the reason why there are no streets. */
  onShowList?: () => void;
  onMove(region: Region): void;
  /** More round buttons, after those for zooming. */
  children?: ReactNode;
}

/** A map with zoom buttons, since not everyone can pinch. */
export function MapPanel({onMove, onViewport, onShowList, children, ...map}: Props): ReactElement {
  const {t} = useTranslation('places');
  const tiles = useTiles();
  const [tilesFail, setTilesFail] = useState(false);
  const blank = tiles === null ? 'noTiles' : tiles && tilesFail && 'tilesFail';
  const shown = useRef(map.region);
  const zoomBy = (step: number): void => {
    const {lat, lng, zoom} = shown.current;
    onMove({lat, lng, zoom: clampZoom(Math.round(zoom) + step)});
  };
  return (
    <View className="flex-1 overflow-hidden">
      {!!blank && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 bg-fill px-5">
          <Text variant="meta" color="secondary" className="shrink grow basis-32 py-1">
            {t(`map.${blank}`)}
          </Text>
          {onShowList && (
            <Button kind="link" icon="list" label={t('map.useList')} onPress={onShowList} />
          )}
        </View>
      )}
      <View className="flex-1">
        <MapView
          {...map}
          active={useIsFocused()}
          tiles={tiles}
          onTilesFail={setTilesFail}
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
