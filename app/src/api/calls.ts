import {
  analysisSchema,
  auditReceiptSchema,
  auditSummarySchema,
  CORRECTED_TIME_HEADER,
  DEVICE_TIME_HEADER,
  holdingsSchema,
  totalsSchema,
  userSchema,
  type Holdings,
  type HoldingsQuestion,
  type Totals,
  type User,
  locationReceiptSchema,
  MAX_ASKED_IDS,
  photoSchema,
  questionSetSchema,
  serverSettingsSchema,
  type AuditReceipt,
  type AuditSubmission,
  type AuditSummary,
  type Detection,
  type LocationReceipt,
  type NewLocation,
  type Photo,
  type PhotoUpload,
  type QuestionSet,
  type ServerSettings,
} from '@audit/core';
import {z} from 'zod';
import type {UploadPart} from '../device/types';
import type {Call} from './transport';

const SLOW_TIMEOUT_MS = 60_000;

/** A reply is a receipt only if it names the thing that was sent. */
function receiptFor<Reply extends {id: string}>(
  id: string,
  schema: z.ZodType<Reply>,
): z.ZodType<Reply> {
  return schema.refine(reply => reply.id === id);
}

/** For something that the server once had, and lost: the time that it was given then. */
function originalTime(time: string | undefined): Record<string, string> {
  return time ? {[CORRECTED_TIME_HEADER]: time} : {};
}

export function postLocation(body: NewLocation, createdAt?: string): Call<LocationReceipt> {
  return {
    method: 'POST',
    path: '/locations',
    body,
    headers: () => originalTime(createdAt),
    schema: receiptFor(body.id, locationReceiptSchema),
  };
}

export function postAudit(
  body: AuditSubmission,
  deviceTime: () => number,
  correctedTime?: string,
): Call<AuditReceipt> {
  return {
    method: 'POST',
    path: '/audits',
    body,
    headers: () => ({
      [DEVICE_TIME_HEADER]: new Date(deviceTime()).toISOString(),
      ...originalTime(correctedTime),
    }),
    schema: receiptFor(body.id, auditReceiptSchema),
  };
}

export function postPhoto(upload: PhotoUpload, file: UploadPart): Call<Photo> {
  const body = new FormData();
  body.append('id', upload.id);
  body.append('auditId', upload.auditId);
  body.append('questionKey', upload.questionKey);
  if (upload.spotId) body.append('spotId', upload.spotId);
  // A phone's FormData takes a file's address where a browser's takes a Blob.
  body.append('file', file as Blob);
  const schema = receiptFor(upload.id, photoSchema);
  return {method: 'POST', path: '/photos', body, schema, timeoutMs: SLOW_TIMEOUT_MS};
}

/** Leaves the photo alone if an audit lists it: a carried draft may have been submitted elsewhere. */
export function deleteEarlyUpload(id: string): Call<unknown> {
  return {method: 'DELETE', path: `/photos/${id}`, query: {unlisted: true}, schema: z.literal('')};
}

export function postAnalysis(photoId: string): Call<{detections: Detection[]}> {
  const path = `/photos/${photoId}/analyze`;
  return {method: 'POST', path, body: {}, schema: analysisSchema, timeoutMs: SLOW_TIMEOUT_MS};
}

export function postVoid(auditId: string, reason?: string): Call<AuditSummary> {
  return {
    method: 'POST',
    path: `/audits/${auditId}/void`,
    body: {reason},
    schema: receiptFor(auditId, auditSummarySchema),
  };
}

export function patchLanguage(language: string): Call<User> {
  return {method: 'PATCH', path: '/me', body: {language}, schema: userSchema};
}

export function postHoldings(body: HoldingsQuestion): Call<Holdings> {
  const path = '/me/holdings';
  return {method: 'POST', path, body, schema: holdingsSchema, timeoutMs: SLOW_TIMEOUT_MS};
}

/** The account's totals, and which of these audits they count, at one moment. */
export function postTotals(auditIds: string[]): Call<Totals> {
  // Given newest first: of a longer backlog, only the oldest can have been tried.
  const body = {auditIds: auditIds.slice(-MAX_ASKED_IDS)};
  return {method: 'POST', path: '/me/totals', body, schema: totalsSchema};
}

export function getQuestionSet(version: number | 'active'): Call<QuestionSet> {
  return {path: `/question-sets/${version}`, schema: questionSetSchema, timeoutMs: SLOW_TIMEOUT_MS};
}

export const getSettings: Call<ServerSettings> = {path: '/settings', schema: serverSettingsSchema};
