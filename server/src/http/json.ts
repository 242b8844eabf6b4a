import {LIMITS} from '@audit/core';
import type {ZodType} from 'zod';
import type {Api} from './api';
import {tooLarge, type Refusal} from './errors';

const SMALL_BODY = 32 * 1024;
const MAX_ENTRIES = 200_000;

/** Validation reports every bad entry, so a body of a million of them must be refused before it. */
function excess(body: unknown): Refusal | null {
  const pending = [body];
  let total = 0;
  while (pending.length > 0) {
    const value = pending.pop();
    if (typeof value !== 'object' || value === null) continue;
    const entries: unknown[] = Array.isArray(value) ? value : Object.values(value);
    if (entries.length > LIMITS.questions) return tooLarge('A list', `${LIMITS.questions} entries`);
    total += entries.length;
    if (total > MAX_ENTRIES) return tooLarge('The body', `${MAX_ENTRIES} values`);
    pending.push(...entries);
  }
  return null;
}

export function useJson(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) => {
      // Many clients send this content type on every call, also with nothing in the body.
      if (text === '') return done(null, undefined);
      void parse(request, text, (error, body: unknown) =>
        done(error ?? (text.length > SMALL_BODY ? excess(body) : null), body),
      );
    },
  );
  // Parsing drops any field that the route's schema does not list.
  api.setSerializerCompiler<ZodType>(
    ({schema}) =>
      data =>
        JSON.stringify(schema.parse(data)),
  );
}
