import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {ButtonRow} from '@/components/ButtonRow';
import {Loaded} from '@/components/Loaded';
import {Screen} from '@/components/Screen';
import {useAudit} from '@/data/useAudits';
import {useLocation} from '@/data/useLocations';
import {useQuestionSet} from '@/data/useQuestionSet';
import {useRefreshReads} from '@/data/useResource';
import {AuditButton} from '@/features/findings/AuditButton';
import {PdfButton} from '@/features/findings/PdfButton';
import type {ScreenProps} from '@/navigation/routes';
import {AuditFindings} from './AuditFindings';
import {ResultHeading} from './ResultHeading';
import {VoidAudit} from './VoidAudit';

export function AuditResultScreen({route}: ScreenProps<'AuditResult'>): ReactElement {
  const {t} = useTranslation('result');
  const {auditId, fresh} = route.params;
  const read = useAudit(auditId);
  const audit = read.data;
  const {set, ...setRead} = useQuestionSet(audit?.questionSetVersion, audit?.questionSetId);
  const location = useLocation(audit && !audit.locationDeleted ? audit.locationId : '').data;
  const page = useRef<ScrollView>(null);
  const counts = audit?.status === 'submitted';

  return (
    <Screen
      title={t(fresh && audit?.status !== 'void' ? 'thanks' : 'title')}
      scrollRef={page}
      onRefresh={useRefreshReads()}
      footer={
        location && (
          <ButtonRow>
            {counts && <PdfButton locationId={location.id} auditId={auditId} />}
            <AuditButton locationId={location.id} audited={location.latestAuditId !== null} />
          </ButtonRow>
        )
      }
    >
      <Loaded read={read}>
        {shown => (
          <>
            <ResultHeading audit={shown} locationId={location?.id} />
            <Loaded read={{...setRead, data: set, fetchedAt: undefined}}>
              {questions => <AuditFindings key={shown.id} audit={shown} set={questions} />}
            </Loaded>
            <VoidAudit
              audit={shown}
              onVoided={() => page.current?.scrollTo({y: 0, animated: false})}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
