import {z} from 'zod';

/** What an operator has set up, from `GET /settings`. */
export const serverSettingsSchema = z.object({
  tileUrl: z.string().nullable(),
  tileAttribution: z.string().nullable(),
  analysis: z.enum(['ready', 'loading', 'off']),
});
export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** ISO 8601 times: the device's on a request, the server's on every reply. */
export const DEVICE_TIME_HEADER = 'x-device-time';
export const SERVER_TIME_HEADER = 'x-server-time';
