import {NavigationContext} from '@react-navigation/native';
import {Children, use, useEffect, useRef, type ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {announce} from '@/device/screenReader';

/** Speaks its words when they change, since React Native ignores `aria-live` on text. */
export function SpokenText(props: TextProps): ReactElement {
  const screen = use(NavigationContext);
  const words = Children.toArray(props.children).join('');
  const shown = useRef(words);
  useEffect(() => {
    if (words !== shown.current && screen?.isFocused()) announce(words);
    shown.current = words;
  }, [words, screen]);
  return <Text {...props} />;
}
