import type {Finding} from '@audit/core';
import type {ReactElement} from 'react';
import type {Evidence} from '@/report/facts/answers';
import type {Findings} from '@/report/facts/findings';
import {Fact} from './Fact';
import {FindingPhotos} from './FindingPhotos';
import {useWording} from './useWording';

interface Props {
  findings: Findings;
  finding: Finding;
  evidence: Evidence | null;
  /** Shown under the measurement. */
  required?: string;
}

/** What the auditor recorded beside an answer. */
export function AnswerEvidence({evidence, required, ...about}: Props): ReactElement {
  const {t} = useWording();
  return (
    <>
      <Fact label={t('measured')} text={evidence?.measured} />
      <Fact label={t('required')} text={required} />
      <Fact label={t('suggestion')} text={evidence?.suggestion} />
      <Fact label={t('note')} text={evidence?.note} />
      <FindingPhotos {...about} ids={evidence?.photoIds ?? []} />
    </>
  );
}
