import {randomUUID} from 'node:crypto';
import {idSchema, revisionSchema, type LocalizedText} from '@audit/core';
import type {z} from 'zod';
import type {Context} from '../context';
import type {Database} from '../db/tables';
import {write} from '../db/write';
import {idParams, noContent, type Api} from '../http/api';
import {found, Refusal} from '../http/errors';
import {recordAction} from '../people/actions';
import {requireRevision} from './revision';

type Columns = Record<string, string | number | null>;
type Row = Columns & {revision: number};
type Actor = {id: string};

interface Editable<Input> {
  table: 'news' | 'articles' | 'challenges';
  input: z.ZodObject & z.ZodType<Input>;
  item: z.ZodType;
  /** The columns that an admin writes. */
  columnsOf(input: Input): Columns;
  /** The columns that get the time: of a new item, and of an edit. */
  timed?: {created: string[]; edited: string[]};
  read(db: Database, id: string, actor: Actor): Promise<unknown>;
}

/** Create, read, update and delete for an admin. Repeating a save, as after a lost reply, changes nothing. */
export function editingRoutes<Input extends {title: LocalizedText}>(
  api: Api,
  context: Context,
  {table, input, item, columnsOf, timed, read}: Editable<Input>,
): void {
  const stamps = (names: string[] = []): Columns =>
    Object.fromEntries(names.map(name => [name, context.now()]));
  const rowOf = (trx: Database, id: string): Promise<Row | undefined> =>
    trx.selectFrom(table).selectAll().where('id', '=', id).$castTo<Row>().executeTakeFirst();
  const holds = (row: Row, body: Input): boolean =>
    Object.entries(columnsOf(body)).every(([name, value]) => row[name] === value);
  const record = (
    trx: Database,
    actor: Actor,
    action: 'save_content' | 'delete_content',
    subjectId: string,
    title: LocalizedText,
  ): Promise<void> =>
    recordAction(trx, {actor, at: context.now(), action, subjectId, subject: title.en});
  const url = `/admin/${table}/:id`;

  api.post(
    `/admin/${table}`,
    {schema: {body: input.safeExtend({id: idSchema.optional()}), response: {201: item}}},
    async ({actor, body: sent}, reply) => {
      const body = sent as Input & {id?: string};
      const {id = randomUUID()} = body;
      const created = await write(context, async trx => {
        const row = await rowOf(trx, id);
        if (row && !holds(row, body)) throw new Refusal('id_conflict');
        if (!row) {
          const values = {id, revision: 1, ...stamps(timed?.created), ...columnsOf(body)};
          await trx
            .insertInto(table)
            .values(values as never)
            .execute();
          await record(trx, actor, 'save_content', id, body.title);
        }
        return read(trx, id, actor);
      });
      return reply.code(201).send(created);
    },
  );

  api.get(url, {schema: {params: idParams, response: {200: item}}}, ({actor, params}) =>
    read(context.db, params.id, actor),
  );

  api.put(
    url,
    {
      schema: {
        params: idParams,
        body: input.safeExtend({revision: revisionSchema.optional()}),
        response: {200: item},
      },
    },
    ({actor, params: {id}, body: sent}) =>
      write(context, async trx => {
        const body = sent as Input & {revision?: number};
        const row = found(await rowOf(trx, id));
        if (!holds(row, body)) {
          requireRevision(row, body.revision);
          await trx
            .updateTable(table)
            .set({revision: row.revision + 1, ...stamps(timed?.edited), ...columnsOf(body)})
            .where('id', '=', id)
            .execute();
          await record(trx, actor, 'save_content', id, body.title);
        }
        return read(trx, id, actor);
      }),
  );

  api.delete(
    url,
    {schema: {params: idParams, response: noContent}},
    async ({actor, params: {id}}, reply) => {
      await write(context, async trx => {
        const {title} = found(
          await trx.deleteFrom(table).where('id', '=', id).returning('title').executeTakeFirst(),
        );
        await record(trx, actor, 'delete_content', id, JSON.parse(title) as LocalizedText);
      });
      return reply.code(204).send();
    },
  );
}
