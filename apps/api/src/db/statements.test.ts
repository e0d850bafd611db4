import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { startTestApi } from '../../testing/test-api';
import type { Sql } from './sql';

const { db } = (await startTestApi()).context;
const UNIQUE_VIOLATION = { code: '23505' };

const store = (sql: Sql, name: string): Promise<void> => sql.write(`INSERT INTO installation VALUES ($1, '')`, [name]);
const isStored = async (sql: Sql, name: string): Promise<boolean> =>
  (await sql.maybe(`SELECT name FROM installation WHERE name = $1`, [name])) !== undefined;

it('shows a write to the next statement, and commits it', async () => {
  const name = randomUUID();
  expect(await db.transaction((sql) => store(sql, name).then(() => isStored(sql, name)))).toBe(true);
  expect(await isStored(db, name)).toBe(true);
});

it.each([
  ['the commit', () => Promise.resolve()],
  ['another write', store],
  ['a read', isStored],
])('keeps nothing, and gives the cause, when a write fails just before %s', async (_, next) => {
  const [name, later] = [randomUUID(), randomUUID()];
  const failing = db.transaction(async (sql) => {
    await store(sql, name);
    await store(sql, name);
    await next(sql, later);
  });
  await expect(failing).rejects.toMatchObject(UNIQUE_VIOLATION);
  expect([await isStored(db, name), await isStored(db, later)]).toEqual([false, false]);
});

it('undoes a write that is still on its way when the work gives up', async () => {
  const name = randomUUID();
  const refused = db.transaction((sql) => store(sql, name).then(() => Promise.reject(new Error('Refused'))));
  await expect(refused).rejects.toThrow('Refused');
  expect(await isStored(db, name)).toBe(false);
});

it('runs nothing more for a transaction that is over', async () => {
  const over = await db.transaction((sql) => Promise.resolve(sql));
  await expect(isStored(over, 'any')).rejects.toThrow(/transaction is (over|closed)/i);
});

it('gives back any time as it was given, to the millisecond', async () => {
  const times = fc.date({ min: new Date('1000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true });
  const round = ['00.000', '00.500', '59.120'].map((seconds) => new Date(`2027-01-10T08:40:${seconds}Z`));
  const given = [...round, ...fc.sample(times, { seed: 1, numRuns: 200 })].map((time) => time.toISOString());
  const rows = await db.many<{ at: string }>(`SELECT unnest($1::text[])::timestamptz AS at`, [given]);
  expect(rows.map(({ at }) => at)).toEqual(given);
});
