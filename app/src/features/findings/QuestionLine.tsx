import type {ReactElement} from 'react';
import {Text} from '@/components/Text';

interface Props {
  place?: string;
  question?: string;
  /** The answer, or what came of it. */
  outcome?: string;
}

export function QuestionLine({place, question, outcome}: Props): ReactElement {
  return (
    <Text variant="hint" color="secondary">
      {[place, question].filter(Boolean).join('\n')}
      {!!outcome && '\n'}
      {!!outcome && <Text variant="label">{outcome}</Text>}
    </Text>
  );
}
