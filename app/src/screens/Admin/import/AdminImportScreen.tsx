import {LIST_LIMITS, type ListOutline} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {useApi} from '@/data/services';
import {pickDocument} from '@/device/documents';
import type {UploadPart} from '@/device/types';
import {useAction} from '@/hooks/useAction';
import {listFaultOf, postOutline} from './calls';
import {ListImport} from './ListImport';

interface Chosen {
  name: string;
  file: UploadPart;
  outline: ListOutline;
}

export function AdminImportScreen(): ReactElement {
  const {t} = useTranslation('lists');
  const api = useApi();
  const [chosen, setChosen] = useState<Chosen>();
  const [fault, setFault] = useState<string>();
  const choose = useAction(async () => {
    const picked = await pickDocument({types: ['csv', 'xlsx']});
    if (!picked) return;
    setFault(undefined);
    if (picked.size > LIST_LIMITS.bytes)
      return setFault(t('tooLarge', {limit: LIST_LIMITS.bytes / 2 ** 20}));
    try {
      const outline = await api.request(postOutline(picked.upload));
      setChosen({name: picked.name, file: picked.upload, outline});
    } catch (error) {
      const found = listFaultOf(error);
      if (!found) throw error;
      setFault(
        `${t(`fault.${found.fault}`, {limit: LIST_LIMITS.rows})} ${found.particular}`.trim(),
      );
    }
  });

  if (chosen) return <ListImport {...chosen} onAnother={() => setChosen(undefined)} />;
  return (
    <Screen
      title={t('title')}
      footer={
        <>
          {!!fault && <Notice kind="error" message={fault} />}
          <Problem of={choose} />
          <Button icon="plus" label={t('choose')} busy={choose.busy} onPress={choose.run} />
        </>
      }
    >
      <Text>{t('how')}</Text>
      <Text variant="hint" color="secondary">
        {t('safe', {limit: LIST_LIMITS.rows})}
      </Text>
    </Screen>
  );
}
