import {StyleSheet, type TextStyle} from 'react-native';
import {colors, scripts, typeScale, type ColorName, type Script, type TextVariant} from './tokens';
import {typeface} from './typeface';

const made = new Map<string, TextStyle>();

export function textStyle(script: Script, variant: TextVariant, color: ColorName): TextStyle {
  const key = `${script} ${variant} ${color}`;
  let style = made.get(key);
  if (!style) {
    const {size, line, weight} = typeScale[variant];
    const {scale, leading, tracking} = scripts[script];
    style = StyleSheet.create({
      text: {
        ...typeface(
          script,
          weight,
          Math.max(12, Math.round(size * scale)),
          Math.round(line * leading),
        ),
        letterSpacing: size * tracking,
        color: colors[color],
      },
    }).text;
    made.set(key, style);
  }
  return style;
}
