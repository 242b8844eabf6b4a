import {memo, type ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {colors, type ColorName} from '@/theme/tokens';

const RING = 'M21 12a9 9 0 1 1-18 0a9 9 0 0 1 18 0';

/** Strokes on a 24 by 24 grid. */
const PATHS = {
  back: 'M15 4.5L7.5 12l7.5 7.5',
  forward: 'M9 5.5l6.5 6.5L9 18.5',
  down: 'M5.5 9l6.5 6.5L18.5 9',
  up: 'M5.5 15L12 8.5l6.5 6.5',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M4.5 12.5l5 5l10-11',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  info: `${RING}M12 11v5.5M12 7.6v.1`,
  done: `${RING}M8 12.3l2.8 2.8l5.3-5.8`,
  clock: `${RING}M12 7v5l3.2 2`,
  warning: 'M12 3.5L2.5 20h19zM12 10v4.5M12 17.2v.1',
  home: 'M4 10.5L12 4l8 6.5V20h-5.5v-6h-5v6H4z',
  map: 'M3.5 6.5L9 4.5l6 2l5.5-2v13l-5.5 2l-6-2l-5.5 2zM9 4.5v13M15 6.5v13',
  book: 'M12 6.5C10 5 7 4.5 3.5 5v13.5C7 18 10 18.5 12 20c2-1.5 5-2 8.5-1.5V5C17 4.5 14 5 12 6.5V20',
  person: 'M16 8a4 4 0 1 1-8 0a4 4 0 0 1 8 0M4.5 20.5c.6-3.6 3.5-5.3 7.5-5.3s6.9 1.7 7.5 5.3',
  camera: 'M3 7.5h4.2L9 5h6l1.8 2.5H21V19H3zM15.3 13a3.3 3.3 0 1 1-6.6 0a3.3 3.3 0 0 1 6.6 0',
  gallery: 'M3.5 4.5h17v15h-17zM3.5 16.5L9 11l5 5l2.5-2.5l4 4M15.5 8.8v.1',
  pencil: 'M4 20l1-4.5L16 4.5L19.5 8l-11 11zM13.5 7l3.5 3.5',
  eraser: 'M9 19.5h11.5M9 19.5l-5.5-5.5L13 4.5l7.5 7.5l-7.5 7.5M7.5 10l7.5 7.5',
  trash: 'M4.5 7h15M9 7V4.5h6V7M6.5 7l.8 13h9.4l.8-13M10.2 11v5M13.8 11v5',
  ruler: 'M2.5 8h19v8h-19zM6.5 8v3M10.2 8v4.5M13.8 8v3M17.5 8v4.5',
  pin: 'M12 21c4.5-4.2 7-7.7 7-11a7 7 0 0 0-14 0c0 3.3 2.5 6.8 7 11zM14.3 10a2.3 2.3 0 1 1-4.6 0a2.3 2.3 0 0 1 4.6 0',
  locate:
    'M18.5 12a6.5 6.5 0 1 1-13 0a6.5 6.5 0 0 1 13 0M12 2.5v3M12 18.5v3M2.5 12h3M18.5 12h3M12 12v.1',
  search: 'M17 10.5a6.5 6.5 0 1 1-13 0a6.5 6.5 0 0 1 13 0M15.3 15.3L20.5 20.5',
  list: 'M9 6.5h11.5M9 12h11.5M9 17.5h11.5M4.2 6.5h.1M4.2 12h.1M4.2 17.5h.1',
  download: 'M12 4v11M7.5 11l4.5 4.5l4.5-4.5M4.5 19.5h15',
  send: 'M12 16V5M7.5 9L12 4.5L16.5 9M4.5 19.5h15',
  repeat: 'M19.5 12a7.5 7.5 0 1 1-2.6-5.7L19.5 8.5M19.5 4v4.5H15',
  offline: 'M3.5 3.5l17 17M6.8 9.6A4.5 4.5 0 0 0 7 18.5h11M10 5.8a6 6 0 0 1 8 4.7a4 4 0 0 1 3 5.8',
  flag: 'M5.5 21V4h13l-3 4.5l3 4.5h-13',
  eye: 'M2.5 12C5 7.7 8.2 5.8 12 5.8s7 1.9 9.5 6.2c-2.5 4.3-5.7 6.2-9.5 6.2S5 16.3 2.5 12zM14.8 12a2.8 2.8 0 1 1-5.6 0a2.8 2.8 0 0 1 5.6 0',
} as const;

export type IconName = keyof typeof PATHS;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Always decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({name, color = 'body', size = 24}: Props): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={{flexShrink: 0}}>
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
