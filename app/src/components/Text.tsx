import type {ReactElement, Ref} from 'react';
import {Platform, Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {useLanguage} from '@/i18n/useLanguage';
import {textStyle} from '@/theme/textStyles';
import type {ColorName, TextVariant} from '@/theme/tokens';
import {SpokenText} from './SpokenText';

export interface TextProps extends Omit<NativeTextProps, 'style' | 'allowFontScaling'> {
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<NativeText>;
}

export function Text({variant = 'body', color = 'body', ...props}: TextProps): ReactElement {
  const {tag, script} = useLanguage();
  const Base = props['aria-live'] && Platform.OS !== 'web' ? SpokenText : NativeText;
  return <Base accessibilityLanguage={tag} style={textStyle(script, variant, color)} {...props} />;
}
