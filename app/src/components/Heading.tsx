import type {ReactElement} from 'react';
import {Text, type TextProps} from './Text';

const VARIANTS = {1: 'title', 2: 'heading', 3: 'strong'} as const;

/** Level 1 is the screen's title, which `Screen` draws. */
export function Heading({level = 2, ...props}: TextProps & {level?: 1 | 2 | 3}): ReactElement {
  return (
    <Text role="heading" aria-level={level} variant={VARIANTS[level]} color="heading" {...props} />
  );
}
