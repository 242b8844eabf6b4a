import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {serverForTest} from '../../test/setup';
import {pipelined} from './pipelined';
import type {Database} from './tables';
import {write} from './write';

const insert = (db: Database) => db.insertInto('epochs').values({after: -1, id: 'test'}).execute();
const read = (db: Database) =>
  db.selectFrom('epochs').select('id').where('after', '=', -1).execute();

test('statements that are sent together run in order', async () => {
  const {context} = await serverForTest();
  const [before, , after] = await write(context, trx =>
    pipelined(trx, db => Promise.all([read(db), insert(db), read(db)])),
  );
  expect([before, after]).toEqual([[], [{id: 'test'}]]);
});

test('after a failure nothing is stored, not even by a statement that comes late', async () => {
  const {context} = await serverForTest();
  let kept = context.db;
  const failing = write(context, trx =>
    pipelined(trx, db =>
      Promise.all([sql`select * from nowhere`.execute((kept = db)), insert(db)]),
    ),
  );
  await expect(failing).rejects.toThrow('nowhere');
  await expect(insert(kept)).rejects.toThrow('The transaction has ended');
  expect(await read(context.db)).toEqual([]);
});
