import {useAtom} from 'jotai';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {storageAtRiskAtom} from '@/atoms/session';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {Text} from '@/components/Text';
import {promptForHomeScreen} from '@/device/homeScreen';
import {requestPersistence} from '@/device/platform';
import {useAction} from '@/hooks/useAction';
import {Sheet} from '@/modals/Sheet';
import {useHasUnsentWork, useWorkFile} from './useWorkFile';

/** Shown while there is unsent work in a browser that has not promised to keep it. */
export function StorageWarning(): ReactElement | null {
  const {t} = useTranslation('transfer');
  const [atRisk, setAtRisk] = useAtom(storageAtRiskAtom);
  const hasWork = useHasUnsentWork();
  const {save, hasMore, outcome} = useWorkFile();
  const [explaining, setExplaining] = useState(false);
  const install = useAction(async () => {
    if (await promptForHomeScreen()) setAtRisk(!(await requestPersistence()));
    else setExplaining(true);
  });
  if (!atRisk || !hasWork) return null;

  return (
    <>
      <Notice kind="warning" message={t('risk.message')}>
        <ButtonRow>
          <Button
            kind="outline"
            label={t(hasMore ? 'saveNext' : 'risk.save')}
            busy={save.busy}
            onPress={save.run}
          />
          <Button kind="outline" label={t('risk.install')} onPress={install.run} />
        </ButtonRow>
      </Notice>
      {outcome && <Notice live {...outcome} />}
      <Problem of={save} />
      {explaining && (
        <Sheet title={t('risk.install')} onClose={() => setExplaining(false)}>
          <Text>{t('risk.steps')}</Text>
          <Text>{t('risk.apart')}</Text>
        </Sheet>
      )}
    </>
  );
}
