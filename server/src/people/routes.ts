import {
  adminActionSchema,
  LIMITS,
  optionalParameter,
  pageSchema,
  personSchema,
  roleChangeSchema,
  suspensionSchema,
  textSchema,
} from '@audit/core';
import type {Context} from '../context';
import {idParams, type Api} from '../http/api';
import {pageQuery} from '../http/paging';
import {listActions} from './actions';
import {changeRole, restore, suspend} from './changes';
import {listPeople, readPerson} from './queries';

export function peopleRoutes(api: Api, context: Context): void {
  const {db} = context;
  const onePerson = {params: idParams, response: {200: personSchema}};

  api.get(
    '/admin/users',
    {
      schema: {
        querystring: pageQuery.extend({q: optionalParameter(textSchema(LIMITS.email))}),
        response: {200: pageSchema(personSchema)},
      },
    },
    ({query}) => listPeople(db, query, query.q),
  );

  api.get('/admin/users/:id', {schema: onePerson}, ({params}) => readPerson(db, params.id));

  api.patch(
    '/admin/users/:id',
    {schema: {...onePerson, body: roleChangeSchema}},
    ({actor, params, body}) => changeRole(context, actor, params.id, body.role),
  );

  api.post(
    '/admin/users/:id/suspend',
    {schema: {...onePerson, body: suspensionSchema.nullish()}},
    ({actor, params, body}) => suspend(context, actor, params.id, body ?? {voidAudits: false}),
  );

  api.post('/admin/users/:id/restore', {schema: onePerson}, ({actor, params}) =>
    restore(context, actor, params.id),
  );

  api.get(
    '/admin/actions',
    {schema: {querystring: pageQuery, response: {200: pageSchema(adminActionSchema)}}},
    ({query}) => listActions(db, query),
  );
}
