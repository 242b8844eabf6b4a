import {PixelRatio} from 'react-native';

/** 1 at the normal text size, 2 at 200%. */
export function textScale(): number {
  return PixelRatio.getFontScale();
}
