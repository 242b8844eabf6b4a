import {useEffect, useState} from 'react';
import {z} from 'zod';
import {useApi} from '@/data/services';
import {useRefreshReads} from '@/data/useCachedQuery';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {Kind} from '../kinds';

interface Changes {
  /** Each of these goes back to the list once the server has agreed. */
  save(input: unknown): Promise<void>;
  publish(input: unknown): Promise<void>;
  remove(): Promise<void>;
  /** The server has the change, so nothing is lost by leaving. */
  done: boolean;
}

export function useChanges(kind: Kind, id: string | undefined): Changes {
  const api = useApi();
  const refresh = useRefreshReads();
  const navigation = useAppNavigation();
  const [done, setDone] = useState(false);
  // After a render, so that the guard against leaving has been lifted.
  useEffect(() => {
    if (done) navigation.popTo('AdminList', {kind});
  }, [done, navigation, kind]);

  const path = id ? `/admin/${kind}/${id}` : `/admin/${kind}`;
  const schema = z.unknown();
  const send = (body: unknown): Promise<unknown> =>
    api.request({method: id ? 'PUT' : 'POST', path, body, schema});
  async function finish(change: Promise<unknown>): Promise<void> {
    await change;
    void refresh();
    setDone(true);
  }
  return {
    done,
    save: input => finish(send(input)),
    async publish(input) {
      await send(input);
      await finish(api.request({method: 'POST', path: `${path}/publish`, body: {}, schema}));
    },
    remove: () => finish(api.request({method: 'DELETE', path, schema})),
  };
}
