import type { Sql } from '../src/db/sql';

/** A digest of each table's rows, and the number of queued jobs: any write changes it. */
export async function tableDigests(db: Sql): Promise<Record<string, unknown>> {
  const { rows: tables } = await db.raw(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const digests = tables
    .map(({ tablename }) => String(tablename))
    .map((table) => `(SELECT sum(hashtextextended(t::text, 0))::text FROM "${table}" t) AS "${table}"`);
  const { rows } = await db.raw(`SELECT ${digests.join(', ')}, (SELECT count(*)::text FROM pgboss.job) AS jobs`);
  return { ...rows[0] };
}
