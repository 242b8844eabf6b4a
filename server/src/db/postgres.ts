import {PostgresDialect, type Dialect} from 'kysely';
import pg from 'pg';

export function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    // A process that vanishes mid-write must not hold the write lock for ever.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails its query and leaves the pool. Unheard, the event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return new PostgresDialect({pool});
}
