import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {useAccount, useServices} from '@/data/services';
import {useAction} from '@/hooks/useAction';
import type {ReportSubject} from '@/report/readReport';
import {useWording} from './useWording';

export function PdfButton(subject: ReportSubject): ReactElement {
  const {t, language} = useWording();
  const services = useServices();
  const account = useAccount();
  const make = useAction(async () => {
    const {shareReport} = await import('@/report/shareReport');
    await shareReport(services, account, subject, language);
  });
  return (
    <View className="gap-2">
      <Button
        kind="secondary"
        icon="download"
        label={t('report:download')}
        busy={make.busy}
        onPress={make.run}
      />
      {!!make.problem && <Notice kind="error" message={t('report:failed')} />}
    </View>
  );
}
