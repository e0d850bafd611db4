import { dayInput } from '@intercity/core/contract/common/fields';
import { compareAmounts, subtractAmount, sumAmounts, type Amount } from '@intercity/core/rules/money';
import { instantAt, plusDays } from '@intercity/core/rules/time';
import { z } from 'zod';
import { StartupError } from '../config/settings';
import { csvOf } from '../modules/sales/money/spreadsheet';
import type { OperatorTx } from './database';
import { readOptions } from './options';
import { findOrganization } from './organizations';

const DETAILS = ['time', 'entry', 'order', 'subject', 'wallet', 'reference', 'status'] as const;
// Each has its own column, so that no amount is negative: a cell that starts with a minus could be a formula.
const ENTRIES = ['wallet_takings', 'wallet_refunds', 'cash_takings', 'cash_refunds'] as const;
type Entry = (typeof ENTRIES)[number];
type Line = Record<(typeof DETAILS)[number], string | null> & { entry: Entry; amount: Amount };

// A wallet refund counts from the moment that it is owed, since the operator pays it out of these takings.
// Credit that a change carries is the old seller's refund, and the new one's taking.
const SELECT_LINES = `
  WITH lines AS (
    SELECT e.created_at AS time, e.order_id, e.amount_mru AS amount, nullif(p.wallet, 'cash') AS wallet,
           CASE p.wallet WHEN 'cash' THEN 'cash' ELSE 'wallet' END || CASE e.kind WHEN 'sale' THEN '_takings' ELSE
             CASE e.to_account WHEN 'seller' THEN '_takings' ELSE '_refunds' END END AS entry,
           CASE WHEN r.id IS NULL THEN p.provider_ref ELSE r.reference END AS reference, coalesce(r.status, 'paid') AS status
    FROM ledger_entries e JOIN payments p ON p.id = e.payment_id LEFT JOIN refunds r ON r.id = e.refund_id
    WHERE e.organization_id = $1 AND e.kind <> CASE p.wallet WHEN 'cash' THEN 'refund' ELSE 'refund_paid' END
  )
  SELECT l.*, o.id AS "order", concat_ws(' ', o.subject->>'originCity', o.subject->>'destCity', o.subject->>'vehicle',
         to_char(o.starts_at, 'YYYY-MM-DD HH24:MI')) AS subject
  FROM lines l JOIN orders o ON o.id = l.order_id WHERE l.time >= $2 AND l.time < $3
  ORDER BY l.time, l.entry DESC, o.id, l.wallet, l.reference, l.amount`;

function net(takings: Amount, refunds: Amount): (Amount | null)[] {
  return compareAmounts(takings, refunds) >= 0
    ? [subtractAmount(takings, refunds), null]
    : [null, subtractAmount(refunds, takings)];
}

/** An organisation's takings and refunds as CSV, from the first day to the last, both included. */
export async function writeStatement(tx: OperatorTx, options: unknown): Promise<string> {
  const { org, from, to } = readOptions(z.object({ org: z.string(), from: dayInput, to: dayInput }), options);
  if (to < from) throw new StartupError('--to: is before --from');
  const { id } = await findOrganization(tx, org);
  const lines = await tx.db.many<Line>(SELECT_LINES, [id, instantAt(from), instantAt(plusDays(to, 1))]);
  const total = (entry: Entry): Amount =>
    sumAmounts(lines.flatMap((line) => (line.entry === entry ? [line.amount] : [])));
  const label = (text: string): (string | null)[] => DETAILS.map((column) => (column === 'entry' ? text : null));
  return csvOf([
    [...DETAILS, ...ENTRIES.map((entry) => `${entry}_mru`)],
    ...lines.map((line) => [
      ...DETAILS.map((column) => line[column]),
      ...ENTRIES.map((entry) => (line.entry === entry ? line.amount : null)),
    ]),
    [...label('total'), ...ENTRIES.map(total)],
    [
      ...label('net'),
      ...net(total('wallet_takings'), total('wallet_refunds')),
      ...net(total('cash_takings'), total('cash_refunds')),
    ],
  ]).trimEnd();
}
