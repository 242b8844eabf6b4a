import {serverSettingsSchema} from '@audit/core';
import {z} from 'zod';
import type {Context} from '../context';
import {PUBLIC} from './access';
import type {Api} from './api';
import {Refusal} from './errors';

export function statusRoutes(api: Api, {db, settings, analyser}: Context): void {
  api.get(
    '/health',
    {config: PUBLIC, schema: {response: {200: z.object({status: z.literal('ok')})}}},
    async () => {
      try {
        await db.selectFrom('installation').select('id').execute();
      } catch {
        throw new Refusal('unavailable', {message: 'The database cannot be reached.'});
      }
      return {status: 'ok' as const};
    },
  );

  api.get('/settings', {schema: {response: {200: serverSettingsSchema}}}, () => ({
    tileUrl: settings.TILE_URL ?? null,
    tileAttribution: settings.TILE_ATTRIBUTION ?? null,
    analysis: analyser.state(),
  }));
}
