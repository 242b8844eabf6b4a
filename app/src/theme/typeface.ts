import type {TextStyle} from 'react-native';
import {scripts, type FontWeightName, type Script} from './tokens';

/** The phone scales these by the user's text size, and supplies letters of other scripts. */
export function typeface(
  script: Script,
  weight: FontWeightName,
  size: number,
  line: number,
): TextStyle {
  return {fontFamily: `${scripts[script].family}-${weight}`, fontSize: size, lineHeight: line};
}
