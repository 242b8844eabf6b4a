import {standingOf, type QuestionSet} from '@audit/core';
import {useMemo, type ReactElement} from 'react';
import {Notice} from '@/components/Notice';
import {useStandingBefore} from '@/data/records/useLocationRecord';
import type {AuditView} from '@/data/useAudits';
import {BelowTheFold} from '@/features/findings/BelowTheFold';
import {CategoryScores} from '@/features/findings/CategoryScores';
import {Changes} from '@/features/findings/Changes';
import {FixList} from '@/features/findings/FixList';
import {OtherEvidence} from '@/features/findings/OtherEvidence';
import {ScoreSummary} from '@/features/findings/ScoreSummary';
import {useFindings} from '@/features/findings/useFindings';
import {useWording} from '@/features/findings/useWording';
import {barriersLeftStanding} from '@/report/facts/changes';
import {NeedList} from './NeedList';
import {Working} from './working/Working';

/** Everything that one audit found. */
export function AuditFindings({audit, set}: {audit: AuditView; set: QuestionSet}): ReactElement {
  const wording = useWording();
  const findings = useFindings(
    useMemo(() => standingOf([audit], () => set, audit.locationType), [audit, set]),
  );
  const {data: before, loading} = useStandingBefore(audit.id);
  const compared = audit.status === 'submitted' && (audit.isReaudit || !!before);
  const standing = useMemo(
    () => (compared && before ? barriersLeftStanding(wording, before, findings) : []),
    [compared, wording, before, findings],
  );

  return (
    <>
      <ScoreSummary
        score={audit.overallScore}
        coverage={audit.coverage}
        partial={audit.partial}
        verdict={findings.verdict}
        gaps={findings.judgement}
      />
      {standing.length > 0 && (
        <Notice
          kind="error"
          live={false}
          message={[wording.t('stillStanding'), ...standing].join('\n')}
        />
      )}
      <BelowTheFold>
        <FixList findings={findings} />
        <CategoryScores findings={findings} />
        {compared && <Changes findings={findings} before={before} loading={loading} />}
        <NeedList findings={findings} />
        <OtherEvidence findings={findings} />
        <Working findings={findings} />
      </BelowTheFold>
    </>
  );
}
