import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {Kysely} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {loadDatabase} from '../../../test/loadDatabase';
import {storageForTest} from '../../../test/setup';
import {readSettings} from '../../settings';
import {dialectFor, openDatabase} from '../open';
import type {AuditRow, Database} from '../tables';

/** Upgrades the first release's data, with a copy of one of its audits added for each of `changes`. */
async function upgradeWith(changes: Partial<AuditRow>[]) {
  const {environment} = await storageForTest();
  await loadDatabase(
    join(import.meta.dirname, '../../../test/stored/0.1.0/audit.sqlite.gz'),
    environment,
  );
  const dialect = () => dialectFor(readSettings(environment));
  const old: Database = new Kysely({dialect: dialect()});
  const audit = await old
    .selectFrom('audits')
    .selectAll()
    .where('status', '=', 'submitted')
    .executeTakeFirstOrThrow();
  const rows = changes.map(change => ({...audit, id: randomUUID(), ...change}));
  for (let first = 0; first < rows.length; first += 500)
    await old
      .insertInto('audits')
      .values(rows.slice(first, first + 500))
      .execute();
  await old.destroy();

  const lines: string[] = [];
  const db = await openDatabase(dialect(), line => lines.push(line));
  onTestFinished(() => db.destroy());
  const upgraded = new Map(
    (await db.selectFrom('audits').selectAll().execute()).map(row => [row.id, row]),
  );
  return {lines, rows, upgraded: rows.map(({id}) => upgraded.get(id))};
}

test('a large upgrade shows its progress, reaches every audit and changes nothing that was stored', async () => {
  const {lines, rows, upgraded} = await upgradeWith(
    Array(2046).fill({overallScore: 37, criticalBarriers: 5}),
  );
  expect(lines[0]).toBe('Upgrading the database: 0 of 2050 audits');
  expect(lines.at(-1)).toBe('Upgrading the database: 2000 of 2050 audits');
  expect(upgraded).toMatchObject(
    rows.map(row => ({...row, verdict: expect.stringContaining('"status"')})),
  );
});

test('a stored phone stays public only if its audit was a re-audit when it arrived', async () => {
  const {upgraded} = await upgradeWith([
    {submittedAt: 5, receivedAt: 10, status: 'void', voidedAt: 25},
    {submittedAt: 6, receivedAt: 20, status: 'void', voidedAt: 25},
    {submittedAt: 7, receivedAt: 30},
    {submittedAt: 1, receivedAt: 40},
    {submittedAt: 8, receivedAt: 50},
  ]);
  expect(upgraded.map(row => row?.arrivedAsReaudit)).toEqual([0, 1, 0, 0, 1]);
});
