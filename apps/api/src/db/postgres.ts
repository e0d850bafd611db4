import pg from 'pg';
import type { Logger } from 'pino';
import { COLUMN_PARSERS, DatabaseUnavailable, sqlOver, type Database, type Sql } from './sql';

const MAX_PREPARED_STATEMENTS = 500;
const statementNames = new Map<string, string>();

/** Naming a statement makes each connection parse and plan it once. */
function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS)
    statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

const types = new pg.TypeOverrides();
for (const [type, parse] of Object.entries(COLUMN_PARSERS)) types.setTypeParser(Number(type), parse);

// Connection faults, refused passwords, a missing database, exhausted resources and shutdowns.
const OUTAGE_STATES = /^(08|28|3D|53|57P)/;

/** The driver reports a lost connection as a plain Error, and a value that it cannot send as a TypeError. */
function rethrow(error: Error & { code?: string }): never {
  const isOutage =
    error instanceof pg.DatabaseError ? OUTAGE_STATES.test(error.code ?? '') : !(error instanceof TypeError);
  throw isOutage
    ? new DatabaseUnavailable(`The database is unavailable (${error.message || String(error.code)}).`)
    : error;
}

function sqlOn(client: pg.Pool | pg.PoolClient): Sql {
  return sqlOver(
    async (text, values) => {
      const { fields, rows, rowCount } = await client
        .query({ name: statementName(text), text, rowMode: 'array' }, values)
        .catch(rethrow);
      return { columns: fields.map((field) => field.name), rows, rowCount: rowCount ?? 0 };
    },
    async (text, values) => {
      // Several statements give one result each.
      const last = [await client.query<Record<string, unknown>>({ text, values, types: pg.types }).catch(rethrow)]
        .flat()
        .at(-1);
      return { rows: last?.rows ?? [], rowCount: last?.rowCount ?? 0 };
    },
  );
}

export function openPostgres(url: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: 16,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    options: '-c TimeZone=UTC -c jit=off',
  });
  // Without listeners, a database restart would end the process. The pool drops a broken connection by itself.
  pool.on('error', (error) => log.warn({ err: error }, 'lost an idle database connection'));
  pool.on('connect', (client) =>
    client.on('error', (error) => log.debug({ err: error }, 'lost a database connection')),
  );

  async function withClient<Result>(work: (client: pg.PoolClient) => Promise<Result>): Promise<Result> {
    const client = await pool.connect().catch(rethrow);
    try {
      return await work(client);
    } finally {
      client.release();
    }
  }

  return {
    ...sqlOn(pool),
    session: (work) => withClient((client) => work(sqlOn(client))),
    transaction: (work) =>
      withClient(async (client) => {
        await client.query('BEGIN').catch(rethrow);
        try {
          const result = await work(sqlOn(client));
          await client.query('COMMIT').catch(rethrow);
          return result;
        } catch (error) {
          await client.query('ROLLBACK').catch(rethrow);
          throw error;
        }
      }),
    close: () => pool.end(),
  };
}
