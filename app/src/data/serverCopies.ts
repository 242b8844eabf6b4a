import type {QueryClient} from '@tanstack/react-query';
import type {Cache} from '@/device/types';

/** A server reply, and when it was fetched by the device's clock. */
export interface Copy<Data> {
  data: Data;
  fetchedAt: number;
}

/** Every cache key of an account starts with this, and goes at sign-out. */
export function cachePrefix(userId: string): string {
  return `account/${userId}/`;
}

export function liveKey(userId: string, key: string): string[] {
  return ['server', userId, key];
}

export function storedKey(userId: string, key: string): string[] {
  return ['stored', userId, key];
}

/** Null records that the server no longer shows this. A cache that is full costs only offline reading. */
export function keepCopy(
  {client, cache}: {client: QueryClient; cache: Cache},
  userId: string,
  key: string,
  copy: Copy<unknown> | null,
): void {
  client.setQueryData(storedKey(userId, key), copy);
  cache.set(cachePrefix(userId) + key, copy).catch(() => undefined);
}

export function auditKey(id: string): string {
  return `/audits/${id}`;
}

export const ACTIVE_SET_KEY = '/question-sets/active';
