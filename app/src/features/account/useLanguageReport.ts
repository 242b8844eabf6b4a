import {useQuery} from '@tanstack/react-query';
import {records} from '@/device/records';
import {useSession} from './useSession';
import {useAccount} from '@/data/services';

/**
 * Tells the server of a language chosen on this device, for its mail and the account's next
 * sign-in. While it is mounted, a choice made offline goes at the next reconnect or launch.
 */
export function useLanguageReport(): (tag: string) => void {
  const {userId, store} = useAccount();
  const {updateProfile} = useSession();
  const key = `${store.prefix}unsent-language`;
  const {refetch} = useQuery({
    queryKey: ['server', userId, 'language'],
    queryFn: async () => {
      // The user may choose again while a request is under way.
      for (let language = records.get(key); language; language = records.get(key)) {
        await updateProfile({language});
        if (records.get(key) === language) records.remove(key);
      }
      return null;
    },
  });

  return tag => {
    try {
      records.set(key, tag);
    } catch {
      // With storage full, the server keeps the earlier language.
    }
    void refetch({cancelRefetch: false});
  };
}
