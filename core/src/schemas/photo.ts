import {z} from 'zod';
import {idSchema, keySchema} from './fields';

export const detectionSchema = z.object({
  feature: z.string(),
  confidence: z.number().min(0).max(1),
  description: z.string(),
});
export type Detection = z.infer<typeof detectionSchema>;

export const analysisSchema = z.object({detections: z.array(detectionSchema)});

export const photoUploadSchema = z.object({
  id: idSchema,
  auditId: idSchema,
  questionKey: keySchema,
  spotId: idSchema.optional(),
});
export type PhotoUpload = z.infer<typeof photoUploadSchema>;

export const analysisStatusSchema = z.enum(['pending', 'done', 'failed']);
export type AnalysisStatus = z.infer<typeof analysisStatusSchema>;

export const photoDetailsSchema = analysisSchema.extend({analysisStatus: analysisStatusSchema});
export type PhotoDetails = z.infer<typeof photoDetailsSchema>;

export const photoSchema = photoUploadSchema.extend({
  storagePath: z.string(),
  analysisStatus: analysisStatusSchema,
  detections: z.array(detectionSchema),
  /** True when a submitted audit lists the photo, so the server will never expire it. */
  listed: z.boolean(),
});
export type Photo = z.infer<typeof photoSchema>;
