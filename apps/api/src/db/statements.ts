import pg from 'pg';
import { rethrow } from './postgres-errors';
import type { SilenceWatch } from './silence-watch';
import { DatabaseUnavailable, sqlOver, type Sql } from './sql';

type Statement = pg.QueryConfig & { rowMode?: 'array' };
/** Sends a statement on one connection, without waiting for those before it. Answers come in order. */
export type Send = (statement: Statement, values?: unknown[]) => Promise<pg.QueryResult<never>>;

const TRANSACTION_IS_OVER = new Error('The transaction is over.');
const MAX_PREPARED_STATEMENTS = 500;
const statementNames = new Map<string, string>();

/** Naming a statement makes each connection parse and plan it once. */
function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS)
    statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

/** Statements that are sent in one turn of the event loop leave in one write. */
export function senderOn(client: pg.Client, guard: SilenceWatch['guard']): Send {
  const { stream } = client.connection;
  return (statement, values) => {
    stream.cork();
    process.nextTick(() => stream.uncork());
    return guard(client.query<never>(statement, values).catch(rethrow));
  };
}

export function sqlOn(send: Send): Sql {
  return sqlOver(
    async (text, values) => {
      const { fields, rows, rowCount } = await send({ name: statementName(text), text, rowMode: 'array' }, values);
      return { columns: fields.map((field) => field.name), rows, rowCount: rowCount ?? 0 };
    },
    async (text, values) => {
      // Several statements give one result each.
      const last = [await send({ text, types: pg.types }, values)].flat().at(-1);
      return { rows: last?.rows ?? [], rowCount: last?.rowCount ?? 0 };
    },
  );
}

/**
 * Neither `begin` nor a `write` is waited for. PostgreSQL undoes a transaction at its first failure, even if the COMMIT is
 * already on its way, so every later statement reports that failure, and none is sent once it is known.
 */
export async function runTransaction<Result>(
  send: Send,
  begin: string,
  work: (db: Sql) => Promise<Result>,
): Promise<Result> {
  let failure: Error | undefined;
  const db = sqlOn((statement, values) =>
    failure
      ? Promise.reject(failure)
      : send(statement, values).then(
          (result) => (failure ? Promise.reject(failure) : result),
          (error: Error) => Promise.reject((failure ??= error)),
        ),
  );
  const leaveToNext = (sent: Promise<unknown>): Promise<void> => Promise.resolve(void sent.catch(() => undefined));
  try {
    await leaveToNext(db.raw(begin));
    const result = await work({ ...db, write: (text, values) => leaveToNext(db.write(text, values)) });
    await db.raw('COMMIT');
    return result;
  } catch (error) {
    failure ??= TRANSACTION_IS_OVER;
    // A lost connection is dropped, which rolls back too.
    if (!(error instanceof DatabaseUnavailable)) await send({ text: 'ROLLBACK' });
    throw error;
  } finally {
    failure ??= TRANSACTION_IS_OVER;
  }
}
