import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {connectServices, publishSession} from './connectServices';
import {ServicesContext, type Services} from './services';

interface Props {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({services, children}: Props): ReactElement {
  const [client] = useState(() => {
    // The stored session is in place before any screen renders, so sign-in never flashes.
    publishSession(services.engine.session);
    return new QueryClient({
      defaultOptions: {
        // The link's state is only a hint, so a request is always tried.
        queries: {networkMode: 'always', retry: false, refetchOnWindowFocus: false},
        mutations: {networkMode: 'always'},
      },
    });
  });
  useEffect(() => connectServices(services, client), [services, client]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
