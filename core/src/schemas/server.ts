import {z} from 'zod';

/** What anyone may know about a server, from `GET /health`. */
export const healthSchema = z.object({
  status: z.literal('ok'),
  /** The same at every address, and after a restore. */
  serverId: z.string(),
  signUp: z.enum(['open', 'code']),
  /** While it is low, photos wait and everything else goes on. */
  disk: z.enum(['ok', 'low']),
});
export type Health = z.infer<typeof healthSchema>;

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
