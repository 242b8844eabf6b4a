import type {Tokens} from '@audit/core';
import {z} from 'zod';
import {ApiError} from './ApiError';

/** The first release stored no address with its tokens. */
const storedSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  serverUrl: z.string().optional(),
});

export function tokensKey(userId: string): string {
  return `tokens.${userId}`;
}

/** Null unless the tokens came from this very address. A server that moves must be signed in to again. */
export function tokensFor(
  {serverUrl, defaultUrl}: {serverUrl: string; defaultUrl: string},
  text: string | undefined,
): Tokens | null {
  try {
    const {serverUrl: issuer = defaultUrl, ...tokens} = storedSchema.parse(JSON.parse(text ?? ''));
    return issuer === serverUrl ? tokens : null;
  } catch {
    return null;
  }
}

export function isAccountGone(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'account_gone';
}
