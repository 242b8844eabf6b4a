import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '@/components/Loaded';
import {Screen} from '@/components/Screen';
import {useLocation} from '@/data/useLocations';
import {useActiveQuestionSet} from '@/data/useQuestionSet';
import type {ScreenProps} from '@/navigation/routes';
import {ResumeOrStart} from './ResumeOrStart';

export function AuditSetupScreen({route}: ScreenProps<'AuditSetup'>): ReactElement {
  const {t} = useTranslation('survey');
  const location = useLocation(route.params.locationId);
  const {set, ...setRead} = useActiveQuestionSet();
  if (location.data && set) return <ResumeOrStart location={location.data} set={set} />;
  return (
    <Screen title={t('setup.title')}>
      <Loaded read={{...(set ? location : setRead), data: undefined}}>{() => null}</Loaded>
    </Screen>
  );
}
