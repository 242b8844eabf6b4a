import type {CompiledQuery, PostgresPool, PostgresPoolClient} from 'kysely';
import type pg from 'pg';

const MARK = '/* frequent */ ';
/** Of one connection. A statement's text varies with the size of its batch, and each plan takes memory. */
const MAX_PREPARED = 200;

/** Lets PostgreSQL keep this statement's plan. To SQLite the mark is a comment. */
export function frequent(query: CompiledQuery): CompiledQuery {
  return {...query, sql: MARK + query.sql};
}

/** A pooler announces a process id of its own making, and keeps no session between transactions. */
async function keepsSession(client: pg.PoolClient): Promise<boolean> {
  const {rows} = await client.query<{pid: number}>('select pg_backend_pid() as pid');
  return 'processID' in client && client.processID === rows[0]?.pid;
}

async function forSession(client: pg.PoolClient): Promise<PostgresPoolClient> {
  if (!(await keepsSession(client))) return client;
  // Answers are compressed under the write lock, and the default method is several times slower.
  await client.query(`select set_config(name, 'lz4', false) from pg_settings
    where name = 'default_toast_compression' and 'lz4' = any(enumvals)`);

  const names = new Map<string, string>();
  function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    if (text.startsWith(MARK) && names.size < MAX_PREPARED && !names.has(text))
      names.set(text, `frequent ${names.size}`);
    return client.query({name: names.get(text), text, values});
  }
  // Kysely's type also takes a cursor, which nothing here uses.
  return {
    query: query as unknown as PostgresPoolClient['query'],
    release: destroy => client.release(destroy),
  };
}

/** The pool, with the statements marked `frequent` prepared on each connection that can keep them. */
export function preparing(pool: pg.Pool): PostgresPool {
  const sessions = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      try {
        const session = sessions.get(client) ?? (await forSession(client));
        sessions.set(client, session);
        return session;
      } catch (error) {
        client.release(true);
        throw error;
      }
    },
  };
}
