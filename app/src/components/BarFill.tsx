import type {ReactElement} from 'react';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

/** Reanimated jumps straight to the end when the phone asks for reduced motion. */
export function BarFill({share, color}: {share: number; color: string}): ReactElement {
  const width = useAnimatedStyle(
    () => ({width: withTiming(`${share * 100}%` as const, {duration: 200})}),
    [share],
  );
  return <Animated.View style={[{height: '100%', backgroundColor: color}, width]} />;
}
