import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

/** Android's longest pause between the two taps of a double tap. */
const DOUBLE_TAP_MS = 300;

/**
 * Covers a screen for a moment as it comes to the front. The second half of a double tap would
 * otherwise land on whatever is now under the finger: Submit is where Review was.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [settled, setSettled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setSettled(false);
      };
    }, []),
  );
  return settled ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
