import type {Answer, Question} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {measurementText} from '@/i18n/measurementText';
import {PhotoGrid} from '@/features/photos/PhotoGrid';
import {Text} from '@/components/Text';

export function hasEvidence(answer: Answer | undefined): boolean {
  return (
    !!answer && (!!answer.note || !!answer.photoIds?.length || answer.measurement !== undefined)
  );
}

/** What the auditor recorded beside an answer. */
export function AnswerEvidence({
  question,
  answer,
}: {
  question: Question;
  answer: Answer | undefined;
}): ReactElement {
  const {t} = useTranslation('result');
  const {t: survey} = useTranslation('survey');
  const {measurement, suggestion, note, photoIds} = answer ?? {};
  const lines = [
    [
      t('measured'),
      measurement !== undefined &&
        question.measure &&
        measurementText(survey, question.measure.unit, measurement),
    ],
    [t('suggestion'), suggestion],
    [t('note'), note],
  ] as const;
  return (
    <>
      {lines.map(
        ([label, text]) =>
          !!text && (
            <Text key={label} variant="hint" selectable>
              <Text variant="label">{label}: </Text>
              {text}
            </Text>
          ),
      )}
      {!!photoIds?.length && <PhotoGrid ids={photoIds} />}
    </>
  );
}
