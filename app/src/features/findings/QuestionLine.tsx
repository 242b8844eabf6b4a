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
      {!!place && (
        <Text variant="label" color="primary">
          {question ? `${place}\n` : place}
        </Text>
      )}
      {question}
      {!!outcome && '\n'}
      {!!outcome && <Text variant="label">{outcome}</Text>}
    </Text>
  );
}
