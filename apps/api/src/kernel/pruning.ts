import { plusMinutes } from '@intercity/core/rules/time';
import type { Context } from './context';

// Small enough that no write waits long behind it. At a turn every 2 s, that is 9 million rows an hour.
const ROWS_A_TURN = 5000;

/** Due work that deletes what has served. In `condition`, which an index must answer, $1 is that many minutes ago. */
export function pruning(table: string, condition: string, minutes: number): (context: Context) => Promise<void> {
  return async ({ db, now }) => {
    await db.run(
      `DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
         SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${ROWS_A_TURN} FOR UPDATE SKIP LOCKED))`,
      [plusMinutes(now(), -minutes)],
    );
  };
}
