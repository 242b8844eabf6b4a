import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Findings} from './useAuditFindings';
import {CategoryBars} from './CategoryBars';
import {ScoreSummary} from './ScoreSummary';
import {Section} from '@/components/Section';
import {Changes} from './Changes';
import {FixList} from './FixList';
import {NeedList} from './NeedList';
import {OtherEvidence} from './OtherEvidence';
import {Working} from './Working';

interface Props {
  findings: Findings;
  /** Shown after the fixes. */
  children?: ReactNode;
}

/** Everything that an audit found, for its result and for its location's detail. */
export function AuditFindings({findings, children}: Props): ReactElement {
  const {t} = useTranslation('result');
  const {audit, categories, fixes} = findings;
  return (
    <>
      <ScoreSummary
        score={audit.overallScore}
        coverage={audit.coverage}
        criticalBarriers={audit.criticalBarriers}
      />
      <Section banded title={t('categories')}>
        <CategoryBars categories={categories} scores={audit.categoryScores} />
      </Section>
      <FixList findings={findings} />
      {children}
      {!!audit.previousAuditId && <Changes findings={findings} />}
      {fixes.length > 0 && <NeedList fixes={fixes} />}
      <OtherEvidence findings={findings} />
      <Working findings={findings} />
    </>
  );
}
