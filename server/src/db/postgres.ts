import {
  CompiledQuery,
  PostgresDialect,
  PostgresDriver,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type PostgresPool,
  type TransactionSettings,
} from 'kysely';
import pg from 'pg';
import {preparing} from './prepared';

/**
 * A process that vanishes mid-write must not hold the write lock for ever. The limit is set in each
 * transaction, since PgBouncer refuses it at start-up and keeps no settings between transactions.
 */
class TimedDriver extends PostgresDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    {isolationLevel}: TransactionSettings,
  ): Promise<void> {
    const begin = isolationLevel ? `begin isolation level ${isolationLevel}` : 'begin';
    await connection.executeQuery(
      CompiledQuery.raw(`${begin}; set local idle_in_transaction_session_timeout = '30s'`),
    );
  }
}

class TimedDialect extends PostgresDialect {
  constructor(private readonly pool: PostgresPool) {
    super({pool});
  }

  override createDriver(): Driver {
    return new TimedDriver({pool: this.pool});
  }
}

export function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    pipeline: true,
    // Ends the plans that a busy connection made while the tables were small.
    maxLifetimeSeconds: 60,
  });
  // A lost connection fails its query and leaves the pool. Unheard, the event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return new TimedDialect(preparing(pool));
}
