import {errorBodySchema} from '@audit/core';
import swagger from '@fastify/swagger';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {version} from '../../../package.json';
import {accessOf, PUBLIC} from './access';
import type {Api} from './api';

export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Accessibility Audit', version},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform: ({schema, ...route}) =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...schema,
          security: accessOf(route.url, route.route.config) === 'public' ? [] : [{bearer: []}],
          response: {...(schema?.response as object), default: errorBodySchema},
        },
      }),
  });
  api.get('/openapi.json', {config: PUBLIC, schema: {hide: true}}, () => api.swagger());
}
