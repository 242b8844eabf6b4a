import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {colors} from '@/theme/tokens';

/** A wheelchair user at the foot of a ramp to a public building. */
export function Welcome(): ReactElement {
  return (
    <View aria-hidden className="h-32 overflow-hidden rounded-sheet bg-tint">
      <Svg width="100%" height="100%" viewBox="0 0 350 128" preserveAspectRatio="xMidYMax meet">
        <Path d="M204 44l58-26l58 26z" fill={colors.primary} />
        <Rect x={212} y={44} width={100} height={58} fill={colors.white} />
        <Path
          d="M250 102V70a12 12 0 0 1 24 0v32zM222 58h16v18h-16zM286 58h16v18h-16z"
          fill={colors.tint}
          stroke={colors.primary}
          strokeWidth={2}
        />
        <Path d="M-200 118H96l108-16h346v26H-200z" fill={colors.primary} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M108 116V90l96-14v26M156 83v26" stroke={colors.primary} strokeWidth={3} />
          <Path
            d="M48 86a16 16 0 1 0 23 18M59 72l-2 24h21l6 15h6M58 80l13 6"
            stroke={colors.heading}
            strokeWidth={4.5}
          />
        </G>
        <Circle cx={61} cy={61} r={6} fill={colors.heading} />
      </Svg>
    </View>
  );
}
