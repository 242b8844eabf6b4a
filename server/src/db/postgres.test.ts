import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {ok} from '../../test/client';
import {serverForTest, serverWithLocation, storageForTest} from '../../test/setup';
import {pipelined} from './pipelined';
import type {Database} from './tables';
import {write} from './write';

const {TEST_DATABASE_URL, TEST_POOLER_PORT} = process.env;

async function preparedCount(db: Database) {
  const {rows} = await sql`select name from pg_prepared_statements`.execute(db);
  return rows.length;
}

test.runIf(TEST_DATABASE_URL)(
  'only so many statements are prepared, and the rest run',
  async () => {
    const {context} = await serverForTest();
    const numbers = Array.from({length: 250}, (_, index) => index);
    await write(context, async trx => {
      const replies = await pipelined(trx, db =>
        Promise.all([...numbers, ...numbers].map(n => sql`select ${sql.lit(n)} as n`.execute(db))),
      );
      expect(replies.flatMap(({rows}) => rows)).toEqual([...numbers, ...numbers].map(n => ({n})));
      expect(await preparedCount(trx)).toBe(200);
    });
  },
);

test.runIf(TEST_POOLER_PORT)('the server starts, writes and reads through PgBouncer', async () => {
  const storage = await storageForTest();
  const url = new URL(storage.environment.DATABASE_URL);
  url.port = TEST_POOLER_PORT ?? '';
  const {server, asha, location} = await serverWithLocation({
    storage,
    environment: {DATABASE_URL: url.href},
  });
  await Promise.all(
    Array.from({length: 40}, async (_, index) => {
      const {id} = await asha.submit(location.id);
      if (index % 4 === 0) await ok(asha.post(`/audits/${id}/void`));
    }),
  );
  expect((await asha.get(`/locations/${location.id}/record`)).body.history).toHaveLength(30);
  expect(await preparedCount(server.context.db)).toBe(0);

  const limit = sql<{
    limit: string;
  }>`select current_setting('idle_in_transaction_session_timeout') as limit`;
  expect((await write(server.context, trx => limit.execute(trx))).rows).toEqual([{limit: '30s'}]);
  expect((await limit.execute(server.context.db)).rows).toEqual([{limit: '0'}]);
});
