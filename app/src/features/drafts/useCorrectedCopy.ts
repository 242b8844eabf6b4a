import {z} from 'zod';
import type {Api} from '@/api/Api';
import {isRefusal} from '@/api/ApiError';
import {readAudit, readLocationRecord} from '@/data/records/read';
import {useAccount, useServices} from '@/data/services';
import type {AuditView} from '@/data/useAudits';
import {useAction, type Action} from '@/hooks/useAction';
import {useAppNavigation} from '@/navigation/useAppNavigation';

async function fetchPhoto(api: Api, id: string): Promise<Uint8Array | null> {
  const schema = z.instanceof(ArrayBuffer);
  try {
    return new Uint8Array(
      await api.request({
        method: 'GET',
        path: `/photos/${id}`,
        responseType: 'arraybuffer',
        schema,
      }),
    );
  } catch (error) {
    if (isRefusal(error)) return null;
    throw error;
  }
}

/** Opens a new draft with all that one's own void audit holds. Photos no longer on the device are downloaded. */
export function useCorrectedCopy({id}: Pick<AuditView, 'id'>): Action<[]> {
  const services = useServices();
  const {drafts, api} = useAccount();
  const navigation = useAppNavigation();
  return useAction(async () => {
    const {audit, set} = await readAudit(services, id);
    const {location} = await readLocationRecord(services, audit.locationId);
    const draftId = await drafts.copy({
      entries: audit,
      from: set,
      location,
      previousAuditId: location.latestAuditId === id ? null : location.latestAuditId,
      fetchPhoto: photoId => fetchPhoto(api, photoId),
    });
    navigation.navigate('Survey', {draftId});
  });
}
