import type {Question} from '@audit/core';
import type {ReactElement} from 'react';
import {useLocalize} from '@/i18n/useLanguage';
import {Text} from '@/components/Text';

export function QuestionLine({
  question,
  verdict,
}: {
  question: Question;
  verdict: string;
}): ReactElement {
  return (
    <Text variant="hint" color="secondary">
      {useLocalize()(question.text)}
      {'\n'}
      <Text variant="label">{verdict}</Text>
    </Text>
  );
}
