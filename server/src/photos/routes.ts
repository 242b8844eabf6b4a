import {
  analysisSchema,
  LIMITS,
  photoDetailsSchema,
  photoSchema,
  photoUploadSchema,
} from '@audit/core';
import {z} from 'zod';
import type {Context} from '../context';
import {idParams, noContent, type Api} from '../http/api';
import {found} from '../http/errors';
import {acceptForms, bytesSchema, spooledSchema} from '../http/form';
import {analysePhoto} from './analysis';
import {toPhoto, visiblePhoto} from './queries';
import {removePhoto} from './removal';
import {thumbnailPath} from './store';
import {uploadPhoto} from './upload';

export async function photoRoutes(api: Api, context: Context): Promise<void> {
  const readForm = await acceptForms(api, {noun: 'photo', bytes: LIMITS.photoBytes, spools: true});

  api.post(
    '/photos',
    {
      preValidation: readForm,
      schema: {
        consumes: ['multipart/form-data'],
        body: photoUploadSchema.extend({file: spooledSchema}),
        response: {200: photoSchema, 201: photoSchema},
      },
    },
    async ({actor, body: {file, ...fields}}, reply) => {
      const {created, photo} = await uploadPhoto(context, actor, fields, file);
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
      return reply.type('image/jpeg').send(found(jpeg));
    },
  );

  api.get(
    '/photos/:id/details',
    {schema: {params: idParams, response: {200: photoDetailsSchema}}},
    async ({actor, params}) => toPhoto(await visiblePhoto(context.db, actor, params.id)),
  );

  api.delete(
    '/photos/:id',
    {
      schema: {
        params: idParams,
        querystring: z.object({unlisted: z.enum(['true', 'false']).default('false')}),
        response: noContent,
      },
    },
    async ({actor, params, query}, reply) => {
      await removePhoto(context, actor, params.id, {onlyOwnUnlisted: query.unlisted === 'true'});
      return reply.code(204).send();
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
