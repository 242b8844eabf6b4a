import type {MeasureGuideName} from '@audit/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect, Text as Letter} from 'react-native-svg';
import {colors} from '@/theme/tokens';

const SOLID = {
  fill: colors['grey-tint'],
  stroke: colors.secondary,
  strokeWidth: 2,
  strokeLinejoin: 'round',
} as const;
const LINE = {...SOLID, fill: 'none', strokeLinecap: 'round'} as const;
const GUIDE = {
  fill: 'none',
  stroke: colors.outline,
  strokeWidth: 1.5,
  strokeDasharray: '4 4',
} as const;

interface SpanProps {
  from: [number, number];
  to: [number, number];
  /** A letter that the caption explains, so that no words need translating inside the picture. */
  letter: string;
}

/** A level or upright distance to measure. */
function Span({from: [x1, y1], to: [x2, y2], letter}: SpanProps): ReactElement {
  const end = (x: number, y: number): string =>
    y1 === y2 ? `M${x} ${y - 6}v12` : `M${x - 6} ${y}h12`;
  const [x, y] = [(x1 + x2) / 2, (y1 + y2) / 2];
  return (
    <G>
      <Path
        d={`M${x1} ${y1}L${x2} ${y2}${end(x1, y1)}${end(x2, y2)}`}
        stroke={colors.primary}
        strokeWidth={2.5}
      />
      <Circle cx={x} cy={y} r={11} fill={colors.primary} />
      <Letter
        x={x}
        y={y + 5}
        textAnchor="middle"
        fontSize={14}
        fontFamily="Pretendard-Bold"
        fill={colors.white}
      >
        {letter}
      </Letter>
    </G>
  );
}

const DRAWINGS: Record<MeasureGuideName, ReactElement> = {
  ramp_slope: (
    <G>
      <Path d="M24 112L216 62h40v50z" {...SOLID} />
      <Path d="M8 112h248M40 108V72l176-46h36v36M216 26v36M128 49v36" {...LINE} />
      <Path d="M24 112v22M216 62v72M256 62h26M256 112h26" {...GUIDE} />
      <Span from={[280, 62]} to={[280, 112]} letter="A" />
      <Span from={[24, 134]} to={[216, 134]} letter="B" />
    </G>
  ),
  door_width: (
    <G>
      <Path d="M10 108h78v22H10zM290 108h-78v22h78zM212 119h-9v11h9" {...SOLID} />
      <Rect x={88} y={10} width={11} height={104} {...SOLID} fill={colors.white} />
      <Path d="M99 26h9v16M88 26h-9v16" {...LINE} />
      <Path d="M99 10a108 108 0 0 1 110 98M99 114v20" {...GUIDE} />
      <Span from={[100, 125]} to={[202, 125]} letter="A" />
    </G>
  ),
  turning_space: (
    <G>
      <Rect x={52} y={8} width={196} height={134} {...LINE} />
      <Rect x={52} y={20} width={44} height={62} {...SOLID} />
      <Rect x={222} y={84} width={26} height={44} {...SOLID} />
      <Circle cx={159} cy={75} r={62} {...GUIDE} fill={colors.tint} stroke={colors.primary} />
      <Path d="M145 32h28v24h-28zM139 38v22M179 38v22M150 26h18" {...LINE} strokeWidth={3} />
      <Span from={[98, 77]} to={[220, 77]} letter="A" />
    </G>
  ),
  grab_bars: (
    <G>
      <Path d="M50 8v130h220" {...LINE} />
      <Path d="M50 58h24v32H50zM50 90h88c0 16-12 24-28 26l4 22H66l2-26H50z" {...SOLID} />
      <Path d="M88 48h92V14" {...LINE} strokeWidth={7} />
      <Path d="M184 44h44" {...GUIDE} />
      <Span from={[226, 44]} to={[226, 137]} letter="A" />
    </G>
  ),
};

export function MeasureDrawing({guide}: {guide: MeasureGuideName}): ReactElement {
  return (
    <View aria-hidden className="aspect-[2] w-full">
      <Svg width="100%" height="100%" viewBox="0 0 300 150">
        {DRAWINGS[guide]}
      </Svg>
    </View>
  );
}
