import multipart from '@fastify/multipart';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {Api} from './api';
import {sizeText, Refusal, tooLarge} from './errors';
import {dropIfStalled, takeTurn} from './turns';

const FIELD_BYTES = 64 * 1024;

/** The app's own photos are already shrunk, and stay below this. */
const SMALL_BYTES = 2 * 2 ** 20;

/** How long a form may stand still. Others wait behind a large one; a small one delays nobody. */
export const PATIENCE_MS = {large: 8000, small: 30_000};

export const bytesSchema = z
  .custom<Buffer>(value => Buffer.isBuffer(value), 'Attach a file')
  .meta({type: 'string', format: 'binary'});

/** What a form's one file is called in a refusal, and how large it may be. */
interface FileLimit {
  noun: string;
  bytes: number;
}

async function readForm(
  {noun, bytes}: FileLimit,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  if (!request.isMultipart()) {
    throw new Refusal('unsupported_media', {message: `Send a ${noun} as multipart/form-data.`});
  }
  const overLimit = (): Refusal => tooLarge(`The ${noun}`, sizeText(bytes));
  const declared = Number(request.headers['content-length'] ?? bytes);
  if (declared > bytes + FIELD_BYTES) throw overLimit();
  // A form is held in memory, so large ones wait their turn unread.
  const size = declared > SMALL_BYTES ? 'large' : 'small';
  if (size === 'large') await takeTurn(request, reply);

  const stopWatching = dropIfStalled(request, PATIENCE_MS[size]);
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      fields.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    const {code, statusCode} = error as FastifyError;
    if (code === 'FST_REQ_FILE_TOO_LARGE') throw overLimit();
    if (statusCode) throw error;
    throw new Refusal('invalid_request', {message: 'The form is malformed or was cut short.'});
  } finally {
    stopWatching();
  }
  request.body = Object.fromEntries(fields);
}

/**
 * Gives a `preValidation` hook that turns a form, whatever the order of its parts, into a body that
 * the route's schema can check.
 */
export async function acceptForms(
  api: Api,
  limit: FileLimit,
): Promise<(request: FastifyRequest, reply: FastifyReply) => Promise<void>> {
  await api.register(multipart, {
    limits: {fileSize: limit.bytes, files: 1, fields: 10, fieldSize: 4096},
  });
  return (request, reply) => readForm(limit, request, reply);
}
