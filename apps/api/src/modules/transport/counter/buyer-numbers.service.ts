import type { Tx } from '../../../kernel/context';

/** A counter sale belongs to a number, so it must be told when its buyer takes another. */
export async function moveCounterSales({ db }: Tx, from: string, to: string): Promise<void> {
  await db.run(`UPDATE counter_sales SET phone = $2 WHERE phone = $1`, [from, to]);
}
