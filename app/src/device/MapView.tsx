import {useEffect, useEffectEvent, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, Text, useWindowDimensions, View} from 'react-native';
import NativeMap, {Marker, type Region as NativeRegion} from 'react-native-maps';
import {textStyle} from '@/theme/textStyles';
import {colors, radii, TARGET} from '@/theme/tokens';
import {
  markerKey,
  TILE_SIZE,
  type MapMarker,
  type MapViewProps,
  type Region,
  type Viewport,
} from './mapTypes';

const CENTRE = {x: 0.5, y: 0.5};

/** The map shows at least the region it is given, so a thin one leaves the zoom to the width. */
function toNative({lat, lng, zoom}: Region, width: number): NativeRegion {
  const longitudeDelta = Math.min(359, (360 * width) / (TILE_SIZE * 2 ** zoom));
  return {latitude: lat, longitude: lng, longitudeDelta, latitudeDelta: longitudeDelta / 100};
}

function toViewport(shown: NativeRegion, width: number): Viewport {
  const {latitude: lat, longitude: lng, latitudeDelta, longitudeDelta} = shown;
  const across = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return {
    lat,
    lng,
    zoom: Math.log2((360 * width) / (TILE_SIZE * across)),
    bounds: [lng - across / 2, lat - latitudeDelta / 2, lng + across / 2, lat + latitudeDelta / 2],
  };
}

function Pin({marker, onPress}: {marker: MapMarker; onPress: () => void}): ReactElement {
  const {lat, lng, label, text, shape, fill, ink, flagged} = marker;
  // Android draws a marker into a bitmap, again and again for as long as it is told to track it.
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), 500);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={{latitude: lat, longitude: lng}}
      anchor={CENTRE}
      accessibilityLabel={label}
      tracksViewChanges={!drawn}
      stopPropagation
      onPress={onPress}
    >
      <View style={styles.target}>
        <View style={[styles.body, styles[shape], {backgroundColor: fill}]}>
          <Text maxFontSizeMultiplier={1.5} style={[styles.text, {color: ink}]}>
            {text}
          </Text>
        </View>
        {flagged && (
          <Text allowFontScaling={false} style={styles.flag}>
            !
          </Text>
        )}
      </View>
    </Marker>
  );
}

/** On Android, mount it only when `hasMapKey`. */
export function MapView(props: MapViewProps): ReactElement {
  const {label, region, markers, dot, onViewport, onMarkerPress, onPress} = props;
  const {width, height} = useWindowDimensions();
  const map = useRef<NativeMap>(null);
  const [ready, setReady] = useState(false);
  const [initialRegion] = useState(() => toNative(region, width));

  const move = useEffectEvent(() => {
    const target = toNative(region, width);
    map.current?.animateToRegion(target, 1);
    // A map that is already there reports no change, and would be left without pins.
    onViewport(
      toViewport({...target, latitudeDelta: (target.longitudeDelta * height) / width}, width),
    );
  });
  // A move asked for before the map is ready would be lost.
  useEffect(() => {
    if (ready) move();
  }, [ready, region]);

  return (
    <NativeMap
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={shown => ready && onViewport(toViewport(shown, width))}
      onPress={({nativeEvent: {coordinate}}) =>
        onPress?.({lat: coordinate.latitude, lng: coordinate.longitude})
      }
      onPoiClick={({nativeEvent: {coordinate}}) =>
        onPress?.({lat: coordinate.latitude, lng: coordinate.longitude})
      }
    >
      {dot && (
        <Marker coordinate={{latitude: dot.lat, longitude: dot.lng}} anchor={CENTRE} zIndex={-1}>
          <View style={styles.dot} />
        </Marker>
      )}
      {markers.map(marker => (
        <Pin key={markerKey(marker)} marker={marker} onPress={() => onMarkerPress?.(marker.id)} />
      ))}
    </NativeMap>
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TARGET, minHeight: TARGET, padding: 4},
  body: {
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.primary,
  },
  disc: {borderRadius: radii.full, borderColor: colors.white},
  square: {borderRadius: radii.control, borderColor: colors.primary},
  text: textStyle('latin', 'label', 'white'),
  flag: {
    ...textStyle('latin', 'badge', 'white'),
    position: 'absolute',
    top: 0,
    right: 0,
    width: 16,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.heading,
  },
});
