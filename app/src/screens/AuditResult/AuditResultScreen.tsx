import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Loaded} from '@/components/Loaded';
import {AuditFindings} from '@/features/findings/AuditFindings';
import {Screen} from '@/components/Screen';
import {useAuditFindings} from '@/features/findings/useAuditFindings';
import type {ScreenProps} from '@/navigation/routes';
import {ResultHeading} from './ResultHeading';
import {ResultPdf} from './ResultPdf';

export function AuditResultScreen({route, navigation}: ScreenProps<'AuditResult'>): ReactElement {
  const {t} = useTranslation('result');
  const {auditId, fresh} = route.params;
  const read = useAuditFindings(auditId);
  const audit = read.data?.audit;

  return (
    <Screen
      title={t(fresh ? 'thanks' : 'title')}
      footer={
        audit && (
          <ButtonRow>
            <ResultPdf audit={audit} />
            <Button
              label={t('reaudit')}
              onPress={() => navigation.navigate('AuditSetup', {locationId: audit.locationId})}
            />
          </ButtonRow>
        )
      }
    >
      <Loaded read={read}>
        {findings => (
          <>
            <View>
              <ResultHeading audit={findings.audit} />
              <Button
                kind="link"
                icon="pin"
                label={t('location')}
                onPress={() =>
                  navigation.popTo('LocationDetail', {locationId: findings.audit.locationId})
                }
              />
            </View>
            <AuditFindings findings={findings} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
