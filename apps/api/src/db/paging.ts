import { id, instant, type Page } from '@intercity/core/contract/common/fields';
import { z } from 'zod';
import { invalidField } from '../lib/refusal';

export interface PageRequest {
  limit: number;
  cursor?: string;
}

/** A cursor is the sort key of a page's last row. */
export function readCursor<Key extends z.ZodType>(cursor: string, key: Key): z.output<Key> {
  const parsed = key.safeParse(Buffer.from(cursor, 'base64url').toString().split('|'));
  if (!parsed.success) throw invalidField('cursor', 'invalid');
  return parsed.data;
}

/** Makes a page from a query that asked for one row more than the limit. */
export function pageFrom<Row>(rows: Row[], limit: number, keyOf: (row: Row) => (string | number)[]): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(keyOf(last).join('|')).toString('base64url') : null };
}

const timeKey = z.tuple([instant.regex(/^2/), id]);
const START = {
  newest: ['9999-01-01T00:00:00Z', 'ffffffff-ffff-ffff-ffff-ffffffffffff'],
  oldest: ['1970-01-01T00:00:00Z', '00000000-0000-0000-0000-000000000000'],
};

/**
 * Pages by creation time. The query gets three values: a time and an id to compare `(created_at, id)` with (`<` for
 * newest first, `>` for oldest first), and its LIMIT.
 */
export async function pageByTime<Row extends { id: string; createdAt: string }>(
  { limit, cursor }: PageRequest,
  query: (values: unknown[]) => Promise<Row[]>,
  first: keyof typeof START = 'newest',
): Promise<Page<Row>> {
  const from = cursor ? readCursor(cursor, timeKey) : START[first];
  return pageFrom(await query([...from, limit + 1]), limit, (row) => [row.createdAt, row.id]);
}
