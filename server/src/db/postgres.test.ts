import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {ok} from '../../test/client';
import {serverWithLocation, storageForTest} from '../../test/setup';
import {write} from './write';

const {TEST_POOLER_PORT} = process.env;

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

  const limit = sql<{
    limit: string;
  }>`select current_setting('idle_in_transaction_session_timeout') as limit`;
  expect((await write(server.context, trx => limit.execute(trx))).rows).toEqual([{limit: '30s'}]);
  expect((await limit.execute(server.context.db)).rows).toEqual([{limit: '0'}]);
});
