import nativewind from 'nativewind/preset';
import type {Config} from 'tailwindcss';
import {colors, CONTROL_HEIGHT, radii, TARGET} from './src/theme/tokens';

const STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 20, 24, 32, 40, 48, 56, 64,
];

function pixels(sizes: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]));
}

export default {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}']},
  presets: [nativewind],
  theme: {
    colors: {...colors, transparent: 'transparent'},
    borderRadius: pixels(radii),
    // In pixels, because NativeWind's rem is 14 on a phone and 16 in a browser.
    spacing: pixels({
      ...Object.fromEntries(STEPS.map(step => [step, step * 4])),
      target: TARGET,
      control: CONTROL_HEIGHT,
    }),
  },
} satisfies Config;
