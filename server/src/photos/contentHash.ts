import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import type {PhotoUpload} from '@audit/core';
import {SpooledFile} from '../http/spool';

/** Tells a repeat from other content. Stored photos carry it, so what it covers can never change. */
export async function contentHashOf(
  {auditId, questionKey}: PhotoUpload,
  file: Buffer | SpooledFile,
): Promise<string> {
  const hash = createHash('sha256').update(`${auditId}\0${questionKey}\0`);
  const chunks = file instanceof SpooledFile ? createReadStream(file.path) : [file];
  for await (const chunk of chunks) hash.update(chunk as Buffer);
  return hash.update('\0').digest('base64url');
}
