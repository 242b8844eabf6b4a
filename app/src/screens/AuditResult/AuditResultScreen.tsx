import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Loaded} from '@/components/Loaded';
import {AuditFindings} from '@/components/result/AuditFindings';
import {Screen} from '@/components/Screen';
import {useAuditFindings} from '@/hooks/useAuditFindings';
import type {ScreenProps} from '@/navigation/routes';
import {ResultHeading} from './ResultHeading';
import {ResultPdf} from './ResultPdf';

export function AuditResultScreen({route, navigation}: ScreenProps<'AuditResult'>): ReactElement {
  const {t} = useTranslation('result');
  const {auditId, fresh} = route.params;
  const read = useAuditFindings(auditId);
  const locationId = read.data?.audit.locationId;

  return (
    <Screen
      title={t(fresh ? 'thanks' : 'title')}
      footer={
        locationId && (
          <ButtonRow>
            <Button
              kind="secondary"
              icon="repeat"
              label={t('reaudit')}
              onPress={() => navigation.navigate('AuditSetup', {locationId})}
            />

            <Button
              label={t('location')}
              onPress={() => navigation.popTo('LocationDetail', {locationId})}
            />
          </ButtonRow>
        )
      }
    >
      <Loaded read={read}>
        {findings => (
          <>
            <ResultHeading audit={findings.audit} />
            <ResultPdf audit={findings.audit} />
            <AuditFindings findings={findings} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
