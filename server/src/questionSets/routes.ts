import {
  idSchema,
  managedQuestionSetSchema,
  pageSchema,
  questionSetCopySchema,
  questionSetInputSchema,
  questionSetPublishingSchema,
  questionSetSchema,
  questionSetSummarySchema,
  versionSchema,
  type QuestionSet,
} from '@audit/core';
import {z} from 'zod';
import type {Context} from '../context';
import {idParams, noContent, type Api} from '../http/api';
import {found} from '../http/errors';
import {pageQuery} from '../http/paging';
import {copySet, editSet, publishSet, removeSet} from './changes';
import {activeVersion} from './publishedSets';
import {listSets, readSet} from './queries';

export function questionSetRoutes(api: Api, context: Context): void {
  const {db, questionSets} = context;

  async function published(wanted?: number | string): Promise<QuestionSet> {
    const active = await activeVersion(db);
    const {id, version, categories} = found(
      await (typeof wanted === 'string'
        ? questionSets.byId(wanted)
        : questionSets.get(wanted ?? active)),
    );
    return {id, version, active: version === active, categories};
  }

  api.get('/question-sets/active', {schema: {response: {200: questionSetSchema}}}, () =>
    published(),
  );

  api.get(
    '/question-sets/:version',
    {
      schema: {
        params: z.object({
          version: z.union(
            [idSchema, z.coerce.number().pipe(versionSchema)],
            'Give a version number or the id of a published set',
          ),
        }),
        response: {200: questionSetSchema},
      },
    },
    ({params}) => published(params.version),
  );

  const one = {params: idParams, response: {200: managedQuestionSetSchema}};

  api.get(
    '/admin/question-sets',
    {schema: {querystring: pageQuery, response: {200: pageSchema(questionSetSummarySchema)}}},
    ({query}) => listSets(db, query),
  );

  api.post(
    '/admin/question-sets',
    {schema: {body: questionSetCopySchema.nullish(), response: {201: managedQuestionSetSchema}}},
    async ({actor, body}, reply) => reply.code(201).send(await copySet(context, actor, body ?? {})),
  );

  api.get('/admin/question-sets/:id', {schema: one}, ({params}) => readSet(db, params.id));

  api.put(
    '/admin/question-sets/:id',
    {config: {invalidBody: 'invalid_question_set'}, schema: {...one, body: questionSetInputSchema}},
    ({actor, params, body}) => editSet(context, actor, params.id, body),
  );

  api.post(
    '/admin/question-sets/:id/publish',
    {schema: {...one, body: questionSetPublishingSchema.nullish()}},
    ({actor, params, body}) => publishSet(context, actor, params.id, body ?? {}),
  );

  api.delete(
    '/admin/question-sets/:id',
    {schema: {params: idParams, response: noContent}},
    async ({actor, params}, reply) => {
      await removeSet(context, actor, params.id);
      return reply.code(204).send();
    },
  );
}
