import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {openSettings} from '@/device/platform';
import type {PositionProblem} from './usePosition';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';

/** Why there is no GPS fix, and what to do instead. */
export function PositionNotice({
  problem,
  instead,
}: {
  problem: PositionProblem;
  instead: string;
}): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  return (
    <Notice live kind="warning" message={`${t(`position.${problem}`)} ${instead}`}>
      {openSettings && problem !== 'timeout' && (
        <Button kind="outline" label={t('common:openSettings')} onPress={openSettings} />
      )}
    </Notice>
  );
}
