import {QueryClientProvider} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {accountAtom} from '@/atoms/session';
import {connectServices, publishSession} from './connectServices';
import {createClient} from './Queries';
import {readsOf} from './Reads';
import {ServicesContext, type Services} from './services';

interface Props {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({services, children}: Props): ReactElement {
  const [guestClient] = useState(() => {
    // The stored session is in place before any screen renders, so sign-in never flashes.
    publishSession(services.engine.session);
    return createClient();
  });
  useEffect(() => connectServices(services), [services]);
  const account = useAtomValue(accountAtom);
  const client = account ? readsOf(services, account).queries.client : guestClient;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
