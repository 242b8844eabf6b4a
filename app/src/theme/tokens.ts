/** Every colour and size of the app. Tailwind's theme is made from these. */

export const colors = {
  white: '#FFFFFF',
  primary: '#0E64D3',
  tint: '#EBF5FF',
  heading: '#141418',
  body: '#232328',
  secondary: '#555562',
  muted: '#696976',
  outline: '#858592',
  divider: '#EBEBEF',
  fill: '#F2F2F5',
  pale: '#F7F7F9',
  scrim: '#00000080',
  red: '#C81A1C',
  'red-tint': '#FCE9E9',
  amber: '#A84F00',
  'amber-tint': '#FFF4E6',
  'amber-pin': '#FFB224',
  green: '#057A32',
  'green-tint': '#E6F4EB',
  grey: '#555562',
  'grey-tint': '#E7E8E9',
  sea: '#D5E6F5',
} as const;

export type ColorName = keyof typeof colors;

export const radii = {
  none: 0,
  badge: 6,
  control: 8,
  card: 12,
  option: 14,
  sheet: 20,
  full: 9999,
} as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 48;
export const CONTROL_HEIGHT = 54;

export type FontWeightName = 'Regular' | 'SemiBold' | 'Bold';

export const typeScale = {
  display: {size: 28, line: 40, weight: 'Bold'},
  title: {size: 20, line: 28, weight: 'Bold'},
  heading: {size: 18, line: 26, weight: 'SemiBold'},
  strong: {size: 16, line: 24, weight: 'SemiBold'},
  body: {size: 16, line: 24, weight: 'Regular'},
  label: {size: 14, line: 20, weight: 'SemiBold'},
  hint: {size: 14, line: 20, weight: 'Regular'},
  meta: {size: 13, line: 18, weight: 'Regular'},
  badge: {size: 12, line: 16, weight: 'SemiBold'},
} as const satisfies Record<string, {size: number; line: number; weight: FontWeightName}>;

export type TextVariant = keyof typeof typeScale;

/** Indic scripts stack marks above and below, so their lines are taller and their letters untracked. */
export const scripts = {
  latin: {family: 'Pretendard', scale: 1, leading: 1, tracking: -0.02},
  devanagari: {family: 'NotoSansDevanagari', scale: 1, leading: 1.12, tracking: 0},
  malayalam: {family: 'NotoSansMalayalam', scale: 0.94, leading: 1.08, tracking: 0},
} as const;

export type Script = keyof typeof scripts;
