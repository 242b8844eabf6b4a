import {useAtomValue} from 'jotai';
import {createContext, useContext, useSyncExternalStore} from 'react';
import type {Api, Request} from '@/api';
import {accountAtom, onlineAtom} from '@/atoms/session';
import type {Cache, Connectivity} from '@/device/types';
import type {Account} from '@/sync/Account';
import type {Engine} from '@/sync/Engine';
import type {Derived} from '@/sync/Signal';
import {readsOf, type Reads} from './Reads';

export interface Services {
  engine: Engine;
  cache: Cache;
  connectivity: Connectivity;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('Data hooks need a DataProvider above them');
  return services;
}

export function useAccount(): Account {
  const account = useAtomValue(accountAtom);
  if (!account) throw new Error('This hook needs a signed-in account');
  return account;
}

export function useReads(): Reads {
  return readsOf(useServices(), useAccount());
}

export function useDerived<Value>({subscribe, get}: Derived<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}

/** Calls the server as the signed-in account. */
export function useApi(): Api {
  return useAccount().api;
}

/** Calls the routes that need no session. */
export function usePublicRequest(): Request {
  return useServices().engine.transport;
}

/** A hint only: a link may be up and useless. */
export function useOnline(): boolean {
  return useAtomValue(onlineAtom);
}
