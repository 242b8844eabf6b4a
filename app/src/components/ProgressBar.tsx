import type {ReactElement} from 'react';
import {View} from 'react-native';
import {colors} from '@/theme/tokens';
import {BarFill} from './BarFill';
import type {Tone} from './tones';

interface Props {
  /** Null for a bar that only repeats the text beside it. */
  label: string | null;
  value: number;
  max: number;
  tone?: Tone;
}

export function ProgressBar({label, value, max, tone = 'primary'}: Props): ReactElement {
  const now = Math.min(value, max);
  const meaning =
    label === null
      ? {'aria-hidden': true}
      : ({
          accessible: true,
          role: 'progressbar',
          'aria-label': label,
          'aria-valuemin': 0,
          'aria-valuemax': max,
          'aria-valuenow': now,
        } as const);
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-grey-tint" {...meaning}>
      <BarFill share={max > 0 ? now / max : 0} color={colors[tone]} />
    </View>
  );
}
