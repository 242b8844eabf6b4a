import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {Marker} from 'react-native-maps';
import {textStyle} from '@/theme/textStyles';
import {colors, radii, TARGET} from '@/theme/tokens';
import type {MapMarker} from './mapTypes';

export const CENTRE = {x: 0.5, y: 0.5};

export function MapPin({marker, onPress}: {marker: MapMarker; onPress: () => void}): ReactElement {
  const {lat, lng, label, text, shape, fill, ink, flagged, caption} = marker;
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
        <View style={[styles.body, styles[shape], flagged && styles.ring, {backgroundColor: fill}]}>
          <Text maxFontSizeMultiplier={1.5} style={[styles.text, {color: ink}]}>
            {text}
          </Text>
        </View>
        {!!caption && (
          <Text allowFontScaling={false} style={styles.caption}>
            {caption}
          </Text>
        )}
        {flagged && (
          <Text allowFontScaling={false} style={styles.flag}>
            !
          </Text>
        )}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TARGET, minHeight: TARGET, padding: 4, alignItems: 'center'},
  body: {
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
  },
  disc: {borderRadius: radii.full, borderColor: colors.white},
  square: {borderRadius: radii.control, borderColor: colors.primary},
  ring: {borderColor: colors.red, borderWidth: 4},
  caption: {
    fontSize: 12,
    color: colors.heading,
    marginTop: -6,
    paddingHorizontal: 4,
    overflow: 'hidden',
    borderRadius: radii.badge,
    backgroundColor: colors.white,
  },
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
    backgroundColor: colors.red,
  },
});
