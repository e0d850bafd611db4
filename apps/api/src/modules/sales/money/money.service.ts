import type { ResponseOf } from '@intercity/core/contract/common/call';
import { amount, id as anyId } from '@intercity/core/contract/common/fields';
import type { DayRange, listTakings, Money, Source, Takings } from '@intercity/core/contract/sales/money';
import { sumAmounts, type Amount } from '@intercity/core/rules/money';
import { netTakings } from '@intercity/core/rules/sales/takings';
import type { Day } from '@intercity/core/rules/time';
import { z } from 'zod';
import type { Scope } from '../../../kernel/context';
import { pageFrom, readCursor, type PageRequest } from '../../../db/paging';
import { found } from '../../../lib/refusal';
import { staffName } from '../../identity';
import { ENTRIES, periodValues, sumsOf, TAKINGS } from './entries-sql';
import { balanceOf } from './payouts.service';

const NET = 'wallet_mru + cash_mru - refunds_mru';
const takingsKey = z.tuple([amount.max(20), anyId]);

function takingsIn({ walletMRU, refundsMRU, cashMRU, commissionMRU }: Takings): Takings {
  return { walletMRU, refundsMRU, cashMRU, commissionMRU };
}

export async function readMoney(scope: Scope, organizationId: string, period: DayRange): Promise<Money> {
  const { db, inventories } = scope;
  const values = periodValues(organizationId, period);
  const [{ dueMRU, commissionPercent }, days, clerks, payouts, seats = []] = await Promise.all([
    balanceOf(scope, organizationId),
    db.many<Takings & { day: Day; pointsMRU: Amount }>(
      `SELECT day, ${TAKINGS}, ${sumsOf('points')} FROM ${ENTRIES} GROUP BY day ORDER BY day`,
      values,
    ),
    db.many<Money['clerks'][number]>(
      `SELECT actor_id AS id, ${staffName('actor_id')} AS name,
              sum(greatest(cash, 0)) AS taken_mru, sum(greatest(-cash, 0)) AS given_back_mru
       FROM ${ENTRIES} AND cash IS NOT NULL GROUP BY actor_id ORDER BY sum(cash) DESC, actor_id`,
      values,
    ),
    db.many<Money['payouts'][number]>(
      `SELECT id::text, created_at AS at, payouts AS amount_mru, reference
       FROM ${ENTRIES} AND kind IN ('payout', 'opening') ORDER BY created_at DESC, company_entries.id DESC`,
      values,
    ),
    inventories.booking?.seatsByDay?.(scope, ...values),
  ]);
  const total = (column: keyof Takings | 'pointsMRU'): Amount => sumAmounts(days.map((day) => day[column]));
  return {
    walletMRU: total('walletMRU'),
    pointsMRU: total('pointsMRU'),
    refundsMRU: total('refundsMRU'),
    cashMRU: total('cashMRU'),
    commissionMRU: total('commissionMRU'),
    payoutsMRU: sumAmounts(payouts.map(({ amountMRU }) => amountMRU)),
    dueMRU,
    commissionPercent,
    days: days.map((row) => ({ day: row.day, ...takingsIn(row) })),
    seats,
    clerks,
    payouts,
  };
}

/** The company's trips and vehicles among these, by id. */
export async function sourcesOf(scope: Scope, organizationId: string, ids: string[]): Promise<Map<string, Source>> {
  const sources = await Promise.all(
    Object.values(scope.inventories).map((inventory) => inventory.describe(scope, organizationId, ids)),
  );
  return new Map(sources.flat().map((source) => [source.id, source]));
}

export async function takingsBySource(
  scope: Scope,
  organizationId: string,
  query: DayRange & PageRequest,
): Promise<ResponseOf<typeof listTakings>> {
  const [net = null, id = null] = query.cursor ? readCursor(query.cursor, takingsKey) : [];
  const rows = await scope.db.many<Takings & { id: string }>(
    `SELECT * FROM (
       SELECT o.inventory_id AS id, ${TAKINGS} FROM (SELECT * FROM ${ENTRIES}) e JOIN orders o ON o.id = e.order_id GROUP BY 1
     ) sources WHERE $4::numeric IS NULL OR (${NET}, id) < ($4, $5::uuid) ORDER BY ${NET} DESC, id DESC LIMIT $6`,
    [...periodValues(organizationId, query), net, id, query.limit + 1],
  );
  const { items, nextCursor } = pageFrom(rows, query.limit, (row) => [netTakings(row), row.id]);
  const sources = await sourcesOf(
    scope,
    organizationId,
    items.map(({ id }) => id),
  );
  return {
    items: items.map((row) => ({ id: row.id, source: found(sources.get(row.id)), ...takingsIn(row) })),
    nextCursor,
  };
}
