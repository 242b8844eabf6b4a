import {
  DummyDriver,
  Kysely,
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import {frequent} from './prepared';
import type {Database} from './tables';

/**
 * Kysely makes each statement of a transaction wait for the answer to the one before. Here they are
 * sent as they are made, so PostgreSQL runs one while the next is built. They still run in order,
 * and their plans are kept.
 */
export function pipelined<Result>(
  trx: Database,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> {
  const executor = trx.getExecutor();
  return executor.provideConnection(async connection => {
    // After a failure the transaction may be over, and a late statement would be committed alone.
    let open = true;
    const guarded: DatabaseConnection = {
      async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
        if (!open) throw new Error('The transaction has ended');
        try {
          return await connection.executeQuery<Row>(frequent(query));
        } catch (error) {
          open = false;
          throw error;
        }
      },
      streamQuery: connection.streamQuery.bind(connection),
    };
    const driver = Object.assign(new DummyDriver(), {
      acquireConnection: () => Promise.resolve(guarded),
    });
    const dialect = {
      createDriver: () => driver,
      createAdapter: () => executor.adapter,
      createQueryCompiler: () => executor,
      createIntrospector: () => trx.introspection,
    };
    return work(new Kysely({dialect})).finally(() => (open = false));
  });
}
