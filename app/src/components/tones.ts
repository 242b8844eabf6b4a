/** A text colour and the ground it passes contrast on. */
export const TONES = {
  primary: 'bg-tint',
  red: 'bg-red-tint',
  amber: 'bg-amber-tint',
  green: 'bg-green-tint',
  grey: 'bg-grey-tint',
} as const;

export type Tone = keyof typeof TONES;
