import {useDeferredValue, type ReactNode} from 'react';

/** Drawn after the first screenful and in slices, so that opening a long page never holds up a tap. */
export function BelowTheFold({children}: {children: ReactNode}): ReactNode {
  return useDeferredValue(true, false) && children;
}
