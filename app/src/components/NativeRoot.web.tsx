import type {ReactNode} from 'react';

/** A browser needs neither the gesture root nor the keyboard provider, and loads faster without them. */
export function NativeRoot({children}: {children: ReactNode}): ReactNode {
  return children;
}
