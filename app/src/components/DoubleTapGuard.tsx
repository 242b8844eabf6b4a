import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

/** Android's longest pause between the two taps of a double tap. */
const DOUBLE_TAP_MS = 300;

/**
 * Covers a screen or sheet for a moment as it appears. The second half of a double tap would
 * otherwise land on whatever is now under the finger: Submit is where Review was.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
