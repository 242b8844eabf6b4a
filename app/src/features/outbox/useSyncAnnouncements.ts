import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {announce} from '@/device/screenReader';
import {useOnline} from '@/data/services';
import {useOutbox} from './useOutbox';

/** Past this many, a draining backlog is announced once, at its end. */
const NAMED_UP_TO = 3;

export function useSyncAnnouncements(): void {
  const {t} = useTranslation('sync');
  const online = useOnline();
  const outbox = useOutbox();
  const spoken = useRef({online: true, outbox, refused: new Set<string>()});

  useEffect(() => {
    const before = spoken.current;
    const refused = new Set(before.refused);
    spoken.current = {online, outbox, refused};
    if (online !== before.online) announce(t(online ? 'backOnline' : 'offline'));

    const unsent = new Set(
      before.outbox.items.filter(({state}) => state !== 'sent').map(({id}) => id),
    );
    let anySent = false;
    for (const {id, name, state, kind} of outbox.items) {
      if (state === 'attention' && !refused.has(id)) announce(t('spoken.attention', {name}));
      if (state === 'attention') refused.add(id);
      else refused.delete(id);
      // A location goes while its survey is being filled in, which is no time to interrupt.
      if (state !== 'sent' || kind !== 'audit' || !unsent.has(id)) continue;
      anySent = true;
      if (outbox.unsentCount < NAMED_UP_TO) announce(t('spoken.sent', {name}));
    }
    if (anySent && outbox.unsentCount === 0) announce(t('allSent'));
  }, [online, outbox, t]);
}
