import {useAppNavigation} from '@/navigation/useAppNavigation';
import {useDraftAt} from './useDrafts';

interface StartAudit {
  /** The location has a draft on this device, and `start` opens it. */
  continues: boolean;
  start(): void;
}

export function useStartAudit(locationId: string): StartAudit {
  const navigation = useAppNavigation();
  const draft = useDraftAt(locationId);
  return {
    continues: !!draft,
    start: () =>
      draft
        ? navigation.navigate('Survey', {draftId: draft.id})
        : navigation.navigate('AuditSetup', {locationId}),
  };
}
