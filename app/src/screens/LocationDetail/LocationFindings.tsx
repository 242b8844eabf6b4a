import type {Location, Standing} from '@audit/core';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '@/components/Section';
import {BelowTheFold} from '@/features/findings/BelowTheFold';
import {CategoryScores} from '@/features/findings/CategoryScores';
import {Changes} from '@/features/findings/Changes';
import {FixList} from '@/features/findings/FixList';
import {OtherEvidence} from '@/features/findings/OtherEvidence';
import {ScoreSummary} from '@/features/findings/ScoreSummary';
import {useFindings} from '@/features/findings/useFindings';
import type {FoundBy} from '@/report/facts/findings';
import {CanIVisit} from './CanIVisit';

interface Props {
  location: Location;
  standing: Standing<FoundBy>;
  before: Standing<FoundBy> | null;
  history: ReactNode;
}

/** What stands at a location: first for a visitor, then for whoever can fix it. */
export function LocationFindings({location, standing, before, history}: Props): ReactElement {
  const {t} = useTranslation('verdict');
  const findings = useFindings(standing);
  return (
    <>
      <Section title={t('visit.title')}>
        <ScoreSummary
          brief
          score={location.latestScore}
          coverage={location.latestCoverage}
          partial={location.latestPartial}
          verdict={findings.verdict}
          gaps={findings.judgement}
        />
        <CanIVisit findings={findings} />
      </Section>
      <BelowTheFold>
        <FixList findings={findings} />
        <CategoryScores findings={findings} />
        {history}
        <Changes findings={findings} before={before} />
        <OtherEvidence findings={findings} />
      </BelowTheFold>
    </>
  );
}
