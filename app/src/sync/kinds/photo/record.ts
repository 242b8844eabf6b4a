import {z} from 'zod';
import {storedRefusal, type Refusal} from '../../stored/parts';
import {declareShape} from '../../stored/shape';

/** How far a photo has come. The audit says which photos exist; one with no record has not started. */
const recordSchema = z.object({
  /** `early` may expire on the server; `dropped` was given up, or taken down. */
  upload: z.enum(['none', 'early', 'listed', 'dropped']),
  /** The round of the audit's receipt in which the server said `listed`. */
  round: z.string().optional(),
  refusal: storedRefusal.optional(),
  analysis: z.enum(['pending', 'done', 'failed']),
  detections: z.array(
    z.object({feature: z.string(), confidence: z.number(), description: z.string()}),
  ),
});
export type PhotoRecord = z.infer<typeof recordSchema>;

export const photoShape = declareShape(recordSchema);

export const NEW_PHOTO: PhotoRecord = {upload: 'none', analysis: 'pending', detections: []};

/** The refusal that the device itself gives a photo whose file is gone. */
export const FILE_MISSING: Refusal = {code: 'file_missing', message: 'The photo file is missing.'};
