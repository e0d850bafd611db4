import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { Language } from '@intercity/core/contract/common/fields';
import type { DayRange, getStatement, Source } from '@intercity/core/contract/sales/money';
import { sumAmounts, type Amount } from '@intercity/core/rules/money';
import { dayOf, timeOf, type Instant } from '@intercity/core/rules/time';
import { townById } from '@intercity/core/rules/towns';
import type { Scope } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { staffName } from '../../identity';
import type { Staff } from '../../../kernel/route';
import { ENTRIES, periodValues, sumsOf, TAKINGS } from './entries-sql';
import { sourcesOf } from './money.service';
import { csvOf, type Cell } from './spreadsheet';
import { STATEMENT_WORDS } from './statement-words';

const MAX_ENTRIES = 500_000;
const ENTRIES_A_SPAN = 1000;
/** Without it Excel reads the file in the computer's own code page, and Arabic is lost. */
const BYTE_ORDER_MARK = '\uFEFF';
const DETAILS = ['time', 'entry', 'source', 'starts', 'by', 'reference'] as const;
const AMOUNTS = ['walletMRU', 'refundsMRU', 'commissionMRU', 'payoutsMRU', 'dueMRU', 'cashMRU'] as const;

interface Line extends Record<(typeof AMOUNTS)[number], Amount> {
  createdAt: Instant;
  entry: 'sale' | 'refund' | 'change' | 'payout' | 'opening';
  orderId: string | null;
  inventoryId: string | null;
  startsAt: Instant | null;
  by: string | null;
  reference: string | null;
}

// A line is what happened to one order in one second, so that a sale stands with its points and its commission.
const SELECT_LINES = `
  SELECT line.*, o.inventory_id, o.starts_at, ${staffName('line.actor_id')} AS by FROM (
    SELECT min(id) AS id, min(created_at) AS created_at, order_id, reference, actor_id, ${TAKINGS}, ${sumsOf('payouts', 'due')},
           CASE WHEN order_id IS NULL THEN min(kind) WHEN bool_or(kind = 'credit') THEN 'change'
                WHEN is_gain THEN 'sale' ELSE 'refund' END AS entry
    FROM (SELECT *, coalesce(wallet, cash, commission, payouts, 0) > 0 AS is_gain FROM ${ENTRIES} AND coalesce(due, cash) IS NOT NULL) e
    GROUP BY order_id, reference, actor_id, is_gain, date_trunc('second', created_at)
  ) line LEFT JOIN orders o ON o.id = line.order_id ORDER BY line.created_at, line.id`;

const dayAndTime = (instant: Instant): string => `${dayOf(instant)} ${timeOf(instant)}`;

function nameOf(source: Source, language: Language): string {
  if (source.kind === 'vehicle') return [source.name, source.plate].filter(Boolean).join(' ');
  return [source.originCity, source.destCity].map((town) => townById(town)[language]).join(' - ');
}

function cellsOf(line: Line, source: Source | undefined, language: Language): Cell[] {
  const startsAt = source?.kind === 'trip' ? source.departAt : line.startsAt;
  return [
    dayAndTime(line.createdAt),
    STATEMENT_WORDS[language][line.entry],
    source ? nameOf(source, language) : null,
    startsAt && dayAndTime(startsAt),
    line.by,
    // The sign keeps a spreadsheet from rounding a long number, or dropping its zeros.
    line.reference === null ? line.orderId : `#${line.reference}`,
    ...AMOUNTS.map((column) => Number(line[column]) || null),
  ];
}

/** It is written a few days at a time, so that other requests are served in between and little is held in memory. */
export async function writeCompanyStatement(
  scope: Scope,
  { orgId, language }: Staff,
  { lang = language, separator, ...period }: ParsedRequestOf<typeof getStatement>['query'],
): Promise<Buffer> {
  const spans = await scope.db.many<DayRange & { entries: number }>(
    `SELECT min(day) AS "from", max(day) AS "to", sum(entries)::int AS entries FROM (
       SELECT day, count(*) AS entries, div(sum(count(*)) OVER (ORDER BY day), ${ENTRIES_A_SPAN}) AS span
       FROM (SELECT day FROM ${ENTRIES} LIMIT ${MAX_ENTRIES + 1}) e GROUP BY day
     ) days GROUP BY span ORDER BY 1`,
    periodValues(orgId, period),
  );
  if (spans.reduce((sum, { entries }) => sum + entries, 0) > MAX_ENTRIES) throw new Refusal('statement_too_long');
  const words = STATEMENT_WORDS[lang];
  const parts = [BYTE_ORDER_MARK, csvOf([[...DETAILS, ...AMOUNTS].map((column) => words[column])], separator)];
  let totals = AMOUNTS.map(() => '0');
  for (const span of spans) {
    const lines = await scope.db.many<Line>(SELECT_LINES, periodValues(orgId, span));
    const sources = await sourcesOf(scope, orgId, [...new Set(lines.flatMap(({ inventoryId }) => inventoryId ?? []))]);
    parts.push(
      csvOf(
        lines.map((line) => cellsOf(line, sources.get(line.inventoryId ?? ''), lang)),
        separator,
      ),
    );
    totals = AMOUNTS.map((column, index) =>
      sumAmounts([totals[index] ?? '0', ...lines.map((line) => line[column]).filter((amount) => amount !== '0')]),
    );
  }
  const label = DETAILS.map((column) => (column === 'entry' ? words.total : null));
  return Buffer.from([...parts, csvOf([[...label, ...totals.map(Number)]], separator)].join(''));
}
