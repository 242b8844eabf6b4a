import {analysisSchema, LIMITS, photoSchema, photoUploadSchema} from '@audit/core';
import multipart from '@fastify/multipart';
import type {FastifyError, FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {Context} from '../context';
import {idParams, type Api} from '../http/api';
import {Refusal} from '../http/errors';
import {analysePhoto, visiblePhoto} from './queries';
import {thumbnailPath} from './store';
import {uploadPhoto} from './upload';

const bytesSchema = z
  .custom<Buffer>(value => Buffer.isBuffer(value), 'Attach a file')
  .meta({type: 'string', format: 'binary'});

/** Turns the form, whatever the order of its parts, into a body that the schema can check. */
async function readForm(request: FastifyRequest): Promise<void> {
  if (!request.isMultipart())
    throw new Refusal('unsupported_media', {message: 'Send a photo as multipart/form-data.'});
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      fields.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    if ((error as FastifyError).statusCode) throw error;
    throw new Refusal('invalid_request', {message: 'The form is malformed or was cut short.'});
  }
  request.body = Object.fromEntries(fields);
}

export async function photoRoutes(api: Api, context: Context): Promise<void> {
  await api.register(multipart, {
    limits: {fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024},
  });

  api.post(
    '/photos',
    {
      preValidation: readForm,
      schema: {
        consumes: ['multipart/form-data'],
        body: photoUploadSchema.extend({file: bytesSchema}),
        response: {200: photoSchema, 201: photoSchema},
      },
    },
    async ({actor, body: {file, ...fields}}, reply) => {
      const {created, photo} = await uploadPhoto(context, actor.id, fields, file);
      return reply.code(created ? 201 : 200).send(photo);
    },
  );

  api.get(
    '/photos/:id',
    {
      schema: {
        params: idParams,
        querystring: z.object({size: z.enum(['full', 'thumb', 'thumbnail']).default('full')}),
        response: {200: {content: {'image/jpeg': {schema: bytesSchema}}}},
      },
    },
    async ({actor, params, query}, reply) => {
      const {storagePath} = await visiblePhoto(context.db, actor, params.id);
      const jpeg = await context.photoStore.get(
        query.size === 'full' ? storagePath : thumbnailPath(storagePath),
      );
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  api.post(
    '/photos/:id/analyze',
    {schema: {params: idParams, response: {200: analysisSchema}}},
    async ({actor, params}) => ({
      detections: await analysePhoto(context, actor, params.id),
    }),
  );
}
