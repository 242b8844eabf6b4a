import type {User} from '@audit/core';
import {z} from 'zod';
import type {Platform} from '../platform';
import {declareShape} from '../stored/shape';

export const USER_KEY = 'device/user';
const SERVER_KEY = 'device/server';

export const userShape = declareShape<User>(
  z.object({
    id: z.string(),
    displayName: z.string(),
    phone: z.string().nullable(),
    email: z.string(),
    role: z.enum(['auditor', 'admin']),
    language: z.string(),
    points: z.number(),
    auditCount: z.number(),
    createdAt: z.string(),
  }),
);
const addressShape = declareShape(z.string());

export function storedUser({records}: Platform): User | undefined {
  return userShape.decode(records.get(USER_KEY));
}

/** The address of the last sign-in. */
export function storedServerUrl({records, serverUrl}: Platform): string {
  return addressShape.decode(records.get(SERVER_KEY)) ?? serverUrl;
}

/** The default address is not stored, so that a build with a new one moves its users there. */
export function storeSignIn({records, serverUrl}: Platform, user: User, url: string): void {
  if (url === serverUrl) records.remove(SERVER_KEY);
  else records.set(SERVER_KEY, addressShape.encode(url));
  records.set(USER_KEY, userShape.encode(user));
}
