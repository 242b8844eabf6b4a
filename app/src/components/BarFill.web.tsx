import type {ReactElement} from 'react';

/** A CSS transform needs neither layout nor Reanimated in the first load. */
export function BarFill({share, color}: {share: number; color: string}): ReactElement {
  return (
    <div
      className="h-full origin-left motion-safe:transition-transform"
      style={{backgroundColor: color, transform: `scaleX(${share})`}}
    />
  );
}
