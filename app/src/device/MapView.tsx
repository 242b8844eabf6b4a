import {useEffect, useEffectEvent, useRef, useState, type ReactElement} from 'react';
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import NativeMap, {Marker, type Camera, type Region as NativeRegion} from 'react-native-maps';
import {colors} from '@/theme/tokens';
import {CENTRE, MapPin} from './MapPin';
import {markerKey, TILE_SIZE, type MapViewProps, type Region, type Viewport} from './mapTypes';

export const needsTiles: boolean = false;

/** Google's map throws if it must fit a region before it has a size. A camera needs no size. */
function toCamera({lat, lng, zoom}: Region): Camera {
  return {center: {latitude: lat, longitude: lng}, zoom, heading: 0, pitch: 0};
}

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

function PlacedMap(props: MapViewProps): ReactElement {
  const {label, region, markers, dot, onViewport, onMarkerPress, onPress} = props;
  const {width, height} = useWindowDimensions();
  const map = useRef<NativeMap>(null);
  const [ready, setReady] = useState(false);
  const isGoogle = Platform.OS === 'android';
  const [start] = useState(() =>
    isGoogle ? {initialCamera: toCamera(region)} : {initialRegion: toNative(region, width)},
  );

  const move = useEffectEvent(() => {
    const target = toNative(region, width);
    if (isGoogle) map.current?.setCamera(toCamera(region));
    else map.current?.animateToRegion(target, 1);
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
      {...start}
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
        <MapPin
          key={markerKey(marker)}
          marker={marker}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </NativeMap>
  );
}

/**
 * On Android, mount it only when `hasMapKey`. A map that is covered there before it is ready never
 * gets its pins back, so each return starts a new one, where the last one stood.
 */
export function MapView(props: MapViewProps): ReactElement {
  const {active, region, onViewport} = props;
  const shown = useRef(region);
  const [visit, setVisit] = useState({count: 0, active, asked: region, region});
  if (visit.active !== active || visit.asked !== region) {
    const returning = active && !visit.active && Platform.OS === 'android';
    const kept = returning ? shown.current : visit.region;
    setVisit({
      count: visit.count + Number(returning),
      active,
      asked: region,
      region: visit.asked === region ? kept : region,
    });
  }
  useEffect(() => void (shown.current = region), [region]);
  return (
    <PlacedMap
      {...props}
      key={visit.count}
      region={visit.region}
      onViewport={viewport => onViewport((shown.current = viewport))}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.primary,
  },
});
