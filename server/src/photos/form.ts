import {finished} from 'node:stream/promises';
import {LIMITS} from '@audit/core';
import multipart from '@fastify/multipart';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import pLimit from 'p-limit';
import type {Api} from '../http/api';
import {sizeText, Refusal, tooLarge} from '../http/errors';

const FIELD_BYTES = 64 * 1024;

/** The app's own photos are already shrunk, and stay below this. */
const SMALL_BYTES = 2 * 2 ** 20;

/** A form is held in memory, so large ones wait their turn unread. */
const largeForms = pLimit(3);

function turnUntilSent(reply: FastifyReply): Promise<void> {
  return new Promise(start => {
    void largeForms(() => {
      start();
      return finished(reply.raw).catch(() => undefined);
    });
  });
}

function photoTooLarge(): Refusal {
  return tooLarge('The photo', sizeText(LIMITS.photoBytes));
}

export async function acceptForms(api: Api): Promise<void> {
  await api.register(multipart, {
    limits: {fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024},
  });
}

/** Turns the form, whatever the order of its parts, into a body that the schema can check. */
export async function readForm(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (!request.isMultipart()) {
    throw new Refusal('unsupported_media', {message: 'Send a photo as multipart/form-data.'});
  }
  const declared = Number(request.headers['content-length'] ?? LIMITS.photoBytes);
  if (declared > LIMITS.photoBytes + FIELD_BYTES) throw photoTooLarge();
  if (declared > SMALL_BYTES) await turnUntilSent(reply);

  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      fields.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    const {code, statusCode} = error as FastifyError;
    if (code === 'FST_REQ_FILE_TOO_LARGE') throw photoTooLarge();
    if (statusCode) throw error;
    throw new Refusal('invalid_request', {message: 'The form is malformed or was cut short.'});
  }
  request.body = Object.fromEntries(fields);
}
