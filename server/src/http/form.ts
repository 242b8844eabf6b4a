import multipart from '@fastify/multipart';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {Api} from './api';
import {sizeText, Refusal, tooLarge} from './errors';
import {spool, SpooledFile} from './spool';
import {dropIfStalled, takeTurn} from './turns';

const FIELD_BYTES = 64 * 1024;

/** The app's own photos are already shrunk, and stay below this. */
const SMALL_BYTES = 2 * 2 ** 20;

/** How long a form may stand still. Others wait behind a large one; a small one delays nobody. */
export const PATIENCE_MS = {large: 8000, small: 30_000};

const BINARY = {type: 'string', format: 'binary'};

export const bytesSchema = z
  .custom<Buffer>(value => Buffer.isBuffer(value), 'Attach a file')
  .meta(BINARY);

/** The file of a form that `spools`. */
export const spooledSchema = z
  .custom<Buffer | SpooledFile>(
    value => Buffer.isBuffer(value) || value instanceof SpooledFile,
    'Attach a file',
  )
  .meta(BINARY);

/** What a form's one file is called in a refusal, and how large it may be. */
interface FileLimit {
  noun: string;
  bytes: number;
  /** A large file goes to disk instead of memory. */
  spools?: boolean;
}

async function readForm(
  {noun, bytes, spools}: FileLimit,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  if (!request.isMultipart()) {
    throw new Refusal('unsupported_media', {message: `Send a ${noun} as multipart/form-data.`});
  }
  const overLimit = (): Refusal => tooLarge(`The ${noun}`, sizeText(bytes));
  const declared = Number(request.headers['content-length'] ?? bytes);
  if (declared > bytes + FIELD_BYTES) throw overLimit();
  // A form takes memory or disk, so large ones wait their turn unread.
  const size = declared > SMALL_BYTES ? 'large' : 'small';
  if (size === 'large') await takeTurn(request, reply);

  const stopWatching = dropIfStalled(request, PATIENCE_MS[size]);
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      if (part.type !== 'file') fields.set(part.fieldname, part.value);
      else if (spools && size === 'large')
        fields.set(part.fieldname, await spool(part.file, reply));
      else fields.set(part.fieldname, await part.toBuffer());
    }
  } catch (error) {
    const {code, statusCode, syscall} = error as FastifyError & NodeJS.ErrnoException;
    if (code === 'FST_REQ_FILE_TOO_LARGE') throw overLimit();
    // A failed system call is the temporary file's fault, not the sender's.
    if (statusCode || syscall) throw error;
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
