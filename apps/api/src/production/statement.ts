import { dayInput } from '@intercity/core/contract/fields';
import { compareAmounts, subtractAmount, sumAmounts, type Amount } from '@intercity/core/rules/money';
import { instantAt, plusDays } from '@intercity/core/rules/time';
import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import { StartupError } from '../config/settings';
import type { OperatorTx } from './database';
import { readOptions } from './options';
import { findOrganization } from './organizations';

const DETAILS = ['time', 'entry', 'order', 'subject', 'wallet', 'reference', 'status'] as const;
// Each has its own column, so that no amount is negative: a cell that starts with a minus could be a formula.
const ENTRIES = ['wallet_takings', 'wallet_refunds', 'cash_takings', 'cash_refunds'] as const;
type Entry = (typeof ENTRIES)[number];
type Line = Record<(typeof DETAILS)[number], string | null> & { entry: Entry; amount: Amount };

// A wallet refund counts from the moment that it is owed, since the operator pays it out of these takings.
const SELECT_LINES = `
  WITH own AS (SELECT * FROM orders WHERE organization_id = $1),
  lines AS (
    SELECT p.succeeded_at AS time, 'wallet_takings' AS entry, p.order_id, p.wallet, p.provider_ref AS reference, 'paid' AS status, p.amount_mru AS amount
    FROM payments p WHERE p.status IN ('succeeded', 'refunded')
    UNION ALL SELECT r.created_at, 'wallet_refunds', p.order_id, p.wallet, r.reference, r.status, r.amount_mru
    FROM refunds r JOIN payments p ON p.id = r.payment_id
    UNION ALL SELECT o.paid_at, 'cash_takings', id, NULL, NULL, 'paid', o.total_mru FROM counter_sales JOIN own o USING (id)
    UNION ALL SELECT s.refunded_at, 'cash_refunds', id, NULL, NULL, 'paid', o.total_mru FROM counter_sales s JOIN own o USING (id)
  )
  SELECT l.*, o.id AS "order", concat_ws(' ', o.subject->>'originCity', o.subject->>'destCity', o.subject->>'vehicle',
         to_char(o.starts_at, 'YYYY-MM-DD HH24:MI')) AS subject
  FROM lines l JOIN own o ON o.id = l.order_id WHERE l.time >= $2 AND l.time < $3 ORDER BY l.time, l.entry DESC, o.id`;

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
  return stringify(
    [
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
    ],
    // Where a spreadsheet splits on semicolons, what follows one would start a cell.
    { escape_formulas: true, cast: { string: (text) => text.replaceAll(';', ',') }, eof: false },
  );
}
