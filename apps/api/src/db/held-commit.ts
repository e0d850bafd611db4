import { Mutex } from 'async-mutex';
import type { Database, Sql } from './sql';

const WRITES = /\b(INSERT|UPDATE|DELETE)\b/;

interface OpenTransaction {
  sql: Sql;
  commit(): Promise<void>;
  rollBack(): Promise<void>;
}

export interface HeldCommit {
  /** Behaves as the database does, except that its latest write stays uncommitted until the next transaction begins. */
  db: Database;
  /** Commits what is open. */
  commit(): Promise<void>;
  /** Commits what is open, with `lastWords` in the same transaction. Later work goes straight to the database. */
  finish(lastWords: (sql: Sql) => Promise<void>): Promise<void>;
  /** Undoes what is open. Later work goes straight to the database. */
  abandon(): Promise<void>;
}

/** Gives the result of `work` while its transaction is still open. */
function leaveOpen<Result>(database: Database, work: (sql: Sql) => Promise<Result>, turn?: string) {
  return new Promise<{ result: Result; transaction: OpenTransaction }>((resolve, reject) => {
    const ended: Promise<void> = database.transaction(async (sql) => {
      const result = await work(sql);
      await new Promise<void>((proceed, giveUp) => {
        const commit = (): Promise<void> => (proceed(), ended);
        const rollBack = (): Promise<void> => (giveUp(new Error('Rolled back')), ended.catch(() => undefined));
        resolve({ result, transaction: { sql, commit, rollBack } });
      });
    }, turn);
    ended.catch(reject);
  });
}

/**
 * Lets a caller add to the last transaction of work that it knows nothing about. `beforeCommit` runs before each
 * earlier commit, and undoes that transaction by throwing.
 */
export function holdLastCommit(database: Database, beforeCommit: (sql: Sql) => Promise<void>): HeldCommit {
  const oneAtATime = new Mutex();
  let open: OpenTransaction | undefined;
  let isOver = false;

  async function close(lastWords: (sql: Sql) => Promise<void>): Promise<void> {
    const closing = open;
    open = undefined;
    await lastWords(closing?.sql ?? database).catch(async (error: unknown) => {
      await closing?.rollBack();
      throw error;
    });
    await closing?.commit();
  }

  const transaction: Database['transaction'] = (work, turn) =>
    isOver
      ? database.transaction(work, turn)
      : oneAtATime.runExclusive(async () => {
          if (isOver) return database.transaction(work, turn);
          if (open) await close(beforeCommit);
          const left = await leaveOpen(database, work, turn);
          open = left.transaction;
          return left.result;
        });

  /** A statement outside a transaction must see the open one, and a lone write is a transaction of its own. */
  function loose<Result>(text: string, run: (sql: Sql) => Promise<Result>): Promise<Result> {
    if (open) return oneAtATime.runExclusive(() => run(open?.sql ?? database));
    return !isOver && WRITES.test(text) ? transaction(run) : run(database);
  }

  const end = (ending: () => Promise<void>): Promise<void> =>
    oneAtATime.runExclusive(() => {
      isOver = true;
      return ending();
    });

  return {
    db: {
      ...database,
      transaction,
      many: (text, values) => loose(text, (sql) => sql.many(text, values)),
      maybe: (text, values) => loose(text, (sql) => sql.maybe(text, values)),
      one: (text, values) => loose(text, (sql) => sql.one(text, values)),
      run: (text, values) => loose(text, (sql) => sql.run(text, values)),
      write: (text, values) => loose(text, (sql) => sql.write(text, values)),
      raw: (text, values) => loose(text, (sql) => sql.raw(text, values)),
    },
    commit: () => oneAtATime.runExclusive(() => close(beforeCommit)),
    finish: (lastWords) => end(() => close(lastWords)),
    abandon: () =>
      end(async () => {
        await open?.rollBack();
        open = undefined;
      }),
  };
}
