let scale: number | undefined;

/** Read once, since asking for a computed style in the middle of a render forces a layout. */
export function textScale(): number {
  return (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);
}
