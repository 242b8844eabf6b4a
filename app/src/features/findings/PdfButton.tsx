import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAction} from '@/hooks/useAction';
import type {LocationRecord} from '@/data/useLocationRecord';
import {useLocationIndex} from '@/data/useLocations';
import {useLanguage} from '@/i18n/useLanguage';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';

/** Makes the report from what is on the device, after any fetch that would fill a gap in it. */
export function PdfButton({record}: {record: LocationRecord}): ReactElement {
  const {t} = useTranslation('report');
  const {tag} = useLanguage();
  const indexAt = useLocationIndex().fetchedAt;
  const {location, findings, history} = record;
  const [wanted, setWanted] = useState(false);

  const make = useAction(async () => {
    const [{reportHtml}, {sharePdf}] = await Promise.all([
      import('@/report/template'),
      import('@/device/pdf'),
    ]);
    const report = {
      location,
      findings: findings?.data,
      history: history.audits,
      missingAudits: history.missing,
      asOf: Math.min(indexAt ?? Infinity, history.fetchedAt ?? Infinity, Date.now()),
    };
    await sharePdf({name: location.name, html: fonts => reportHtml(report, tag, fonts)});
  });

  const waiting = !!findings?.loading || (history.fetching && history.missing > 0);
  const start = useEffectEvent(() => {
    setWanted(false);
    make.run();
  });
  useEffect(() => {
    if (wanted && !waiting) start();
  }, [wanted, waiting]);

  return (
    <View className="gap-2">
      <Button
        kind="secondary"
        icon="download"
        label={t('download')}
        busy={wanted || make.busy}
        onPress={() => setWanted(true)}
      />
      {!!make.problem && <Notice kind="error" message={t('failed')} />}
    </View>
  );
}
