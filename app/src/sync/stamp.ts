import {z} from 'zod';

/** A reading of the device's clock, with what is needed to correct it later. */
export const stampSchema = z.object({
  at: z.number(),
  /** The sum of all clock jumps seen until then. */
  drift: z.number(),
  /** The last server time seen until then. */
  notBefore: z.number().optional(),
});
export type Stamp = z.infer<typeof stampSchema>;
