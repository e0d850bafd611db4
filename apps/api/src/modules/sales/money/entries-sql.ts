import type { DayRange } from '@intercity/core/contract/sales/money';
import { instantAt, plusDays, type Instant } from '@intercity/core/rules/time';

/** One company's entries over a period. `periodValues` gives its three values. */
export const ENTRIES = `company_entries WHERE organization_id = $1 AND created_at >= $2 AND created_at < $3`;

export function periodValues(organizationId: string, { from, to }: DayRange): [string, Instant, Instant] {
  return [organizationId, instantAt(from), instantAt(plusDays(to, 1))];
}

type Column = 'wallet' | 'points' | 'refunds' | 'cash' | 'commission' | 'payouts' | 'due';

export function sumsOf(...columns: Column[]): string {
  return columns.map((column) => `coalesce(sum(${column}), 0) AS ${column}_mru`).join(', ');
}

export const TAKINGS = sumsOf('wallet', 'refunds', 'cash', 'commission');
