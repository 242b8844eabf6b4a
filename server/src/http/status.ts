import {healthSchema, serverSettingsSchema, type Health} from '@audit/core';
import {readServerId} from '../accounts/serverId';
import type {Context} from '../context';
import {diskState} from '../disk';
import {PUBLIC} from './access';
import type {Api} from './api';
import {diskFull, Refusal} from './errors';

export function statusRoutes(api: Api, {db, settings, analyser}: Context): void {
  api.get(
    '/health',
    {config: PUBLIC, schema: {response: {200: healthSchema}}},
    async (): Promise<Health> => {
      const disk = await diskState(settings);
      if (disk === 'full') throw diskFull();
      const serverId = await readServerId(db).catch(() => {
        throw new Refusal('unavailable', {message: 'The database cannot be reached.'});
      });
      return {status: 'ok', serverId, signUp: settings.SIGN_UP_CODE ? 'code' : 'open', disk};
    },
  );

  api.get('/settings', {schema: {response: {200: serverSettingsSchema}}}, () => ({
    tileUrl: settings.TILE_URL ?? null,
    tileAttribution: settings.TILE_ATTRIBUTION ?? null,
    analysis: analyser.state(),
  }));
}
