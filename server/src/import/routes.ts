import {
  importResultSchema,
  LIST_LIMITS,
  listColumnsSchema,
  listOutlineSchema,
  locationTypeSchema,
  optionalParameter,
} from '@audit/core';
import pLimit from 'p-limit';
import {z} from 'zod';
import type {Context} from '../context';
import type {Api} from '../http/api';
import {acceptForms, bytesSchema} from '../http/form';
import {readApart} from './reader';
import {importList, previewList} from './store';

const columnsField = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('Send JSON, such as {"name": "Facility Name"}');
      return z.NEVER;
    }
  })
  .pipe(listColumnsSchema);

const importForm = z.object({
  columns: optionalParameter(columnsField),
  type: optionalParameter(locationTypeSchema),
  dryRun: optionalParameter(z.stringbool()),
  file: bytesSchema,
});

export async function importRoutes(api: Api, context: Context): Promise<void> {
  const preValidation = await acceptForms(api, {noun: 'list', bytes: LIST_LIMITS.bytes});
  const consumes = ['multipart/form-data'];
  const oneAtATime = pLimit(1);

  api.post(
    '/admin/locations/import/columns',
    {
      preValidation,
      schema: {consumes, body: importForm.pick({file: true}), response: {200: listOutlineSchema}},
    },
    ({body: {file}}) => oneAtATime(() => readApart({file, outline: true})),
  );

  api.post(
    '/admin/locations/import',
    {preValidation, schema: {consumes, body: importForm, response: {200: importResultSchema}}},
    ({actor, body: {dryRun, ...job}}) =>
      oneAtATime(async () => {
        const list = await readApart(job);
        return dryRun ? previewList(context.db, list) : importList(context, actor, list);
      }),
  );
}
