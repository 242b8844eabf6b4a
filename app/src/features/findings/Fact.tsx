import type {ReactElement} from 'react';
import {Text} from '@/components/Text';

/** "Measured: 700 mm". Nothing without a text. */
export function Fact({label, text}: {label: string; text?: string}): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="hint" selectable>
      <Text variant="label">{label}: </Text>
      {text}
    </Text>
  );
}
