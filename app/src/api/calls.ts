import {
  analysisSchema,
  auditReceiptSchema,
  auditSummarySchema,
  DEVICE_TIME_HEADER,
  locationSchema,
  photoSchema,
  questionSetSchema,
  serverSettingsSchema,
  type AuditReceipt,
  type AuditSubmission,
  type AuditSummary,
  type Detection,
  type Location,
  type NewLocation,
  type Photo,
  type PhotoUpload,
  type QuestionSet,
  type ServerSettings,
} from '@audit/core';
import type {z} from 'zod';
import type {UploadPart} from '../device/types';
import type {Call} from './transport';

/** A reply is a receipt only if it names the thing that was sent. */
function receiptFor<Reply extends {id: string}>(
  id: string,
  schema: z.ZodType<Reply>,
): z.ZodType<Reply> {
  return schema.refine(reply => reply.id === id);
}

export function postLocation(body: NewLocation): Call<Location> {
  return {method: 'POST', path: '/locations', body, schema: receiptFor(body.id, locationSchema)};
}

export function postAudit(body: AuditSubmission, deviceTime: () => number): Call<AuditReceipt> {
  return {
    method: 'POST',
    path: '/audits',
    body,
    headers: () => ({[DEVICE_TIME_HEADER]: new Date(deviceTime()).toISOString()}),
    schema: receiptFor(body.id, auditReceiptSchema),
  };
}

export function postPhoto(upload: PhotoUpload, file: UploadPart): Call<Photo> {
  const body = new FormData();
  body.append('id', upload.id);
  body.append('auditId', upload.auditId);
  body.append('questionKey', upload.questionKey);
  // A phone's FormData takes a file's address where a browser's takes a Blob.
  body.append('file', file as Blob);
  return {method: 'POST', path: '/photos', body, schema: receiptFor(upload.id, photoSchema)};
}

export function postAnalysis(photoId: string): Call<{detections: Detection[]}> {
  return {method: 'POST', path: `/photos/${photoId}/analyze`, body: {}, schema: analysisSchema};
}

export function postVoid(auditId: string, reason?: string): Call<AuditSummary> {
  return {
    method: 'POST',
    path: `/audits/${auditId}/void`,
    body: {reason},
    schema: receiptFor(auditId, auditSummarySchema),
  };
}

export function getQuestionSet(version: number | 'active'): Call<QuestionSet> {
  return {path: `/question-sets/${version}`, schema: questionSetSchema, timeoutMs: 60_000};
}

export const getSettings: Call<ServerSettings> = {path: '/settings', schema: serverSettingsSchema};
