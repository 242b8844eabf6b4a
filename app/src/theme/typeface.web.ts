import type {TextStyle} from 'react-native';
import {scripts, type FontWeightName, type Script} from './tokens';

/** Sizes are in rem, to follow the browser's text size. A font is fetched only when a letter needs it. */
export function typeface(
  script: Script,
  weight: FontWeightName,
  size: number,
  line: number,
): TextStyle {
  const families = new Set(
    [scripts[script], ...Object.values(scripts)].map(({family}) => `${family}-${weight}`),
  );
  const style: object = {
    fontFamily: [...families, 'sans-serif'].join(', '),
    fontSize: `${size / 16}rem`,
    lineHeight: `${line / 16}rem`,
  };
  return style;
}
