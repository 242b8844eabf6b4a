import type {z} from 'zod';
import {declareShape} from './stored/shape';

export type {AuditRecord, QueuedAudit, SentAudit} from './kinds/audit/record';

export function encode(value: unknown): string {
  return JSON.stringify({format: 1, value});
}

export function decode<Value>(
  text: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  return declareShape(schema).decode(text);
}
