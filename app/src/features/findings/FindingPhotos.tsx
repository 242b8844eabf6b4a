import type {Finding} from '@audit/core';
import type {ReactElement} from 'react';
import {PhotoGrid} from '@/features/photos/PhotoGrid';
import {placeOf} from '@/report/facts/answers';
import type {Findings} from '@/report/facts/findings';
import {useWording} from './useWording';

interface Props {
  findings: Findings;
  finding: Finding;
  ids: readonly string[];
}

export function FindingPhotos({findings, finding, ids}: Props): ReactElement | null {
  const wording = useWording();
  if (ids.length === 0) return null;
  const {submittedAt, auditorId} = findings.sectionOf(finding).audit;
  const about = {
    question: wording.localize(finding.question.text),
    place: placeOf(wording, findings, finding),
    audit: {submittedAt, auditorId},
  };
  return <PhotoGrid ids={ids} about={about} />;
}
