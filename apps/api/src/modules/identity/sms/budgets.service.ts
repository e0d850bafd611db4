import { dayOf, type Day } from '@intercity/core/rules/time';
import type { Scope, Tx } from '../../../kernel/context';

const HOME = 'MR';
/** All foreign countries together, so that a flood cannot spend each one's budget in turn. */
export const ABROAD = 'abroad';
/** Each country that has no budget of its own. */
export const OTHER = 'other';
export const SATELLITE = 'satellite';

export interface Usage {
  zone: string;
  perDay: number;
  sent: number;
  refused: number;
}

/** Where one message counts, in the order in which the rows are locked. */
export interface Tally {
  day: Day;
  zones: string[];
}

export function tallyFor({ now }: Scope, country: string | undefined): Tally {
  const zones = country === undefined ? [SATELLITE] : [country, ...(country === HOME ? [] : [ABROAD])];
  return { day: dayOf(now()), zones };
}

const perDay = (zone: string): string => `CASE WHEN ${zone} = '${SATELLITE}' THEN 0 ELSE
  (SELECT b.per_day FROM sms_budgets b WHERE b.zone IN (${zone}, '${OTHER}') ORDER BY b.zone = '${OTHER}' LIMIT 1) END`;

export function countSms({ db }: Scope, { day, zones }: Tally, sent: number, refused = 0): Promise<Usage[]> {
  return db.many(
    `INSERT INTO sms_counts AS c (day, zone, sent, refused) SELECT $1, unnest($2::text[]), $3, $4
     ON CONFLICT (day, zone) DO UPDATE SET sent = c.sent + $3, refused = c.refused + $4
     RETURNING zone, sent, refused, ${perDay('c.zone')} AS per_day`,
    [day, zones, sent, refused],
  );
}

/** Counts one message, or one refusal if a budget is spent. */
export async function takeFromBudget(tx: Tx, tally: Tally): Promise<boolean> {
  const fits = (await countSms(tx, tally, 1)).every(({ sent, perDay }) => sent <= perDay);
  if (!fits) await countSms(tx, tally, -1, 1);
  return fits;
}

export async function setSmsBudget({ db }: Pick<Scope, 'db'>, zone: string, messages: number): Promise<void> {
  await db.run(`INSERT INTO sms_budgets VALUES ($1, $2) ON CONFLICT (zone) DO UPDATE SET per_day = $2`, [
    zone,
    messages,
  ]);
}

/** Every zone that has a budget of its own, or was asked for on that day. */
export function smsUsage({ db }: Pick<Scope, 'db'>, day: Day): Promise<Usage[]> {
  return db.many(
    `SELECT z.zone, ${perDay('z.zone')} AS per_day, coalesce(c.sent, 0) AS sent, coalesce(c.refused, 0) AS refused
     FROM (SELECT zone FROM sms_budgets UNION SELECT zone FROM sms_counts WHERE day = $1) z
     LEFT JOIN sms_counts c ON c.zone = z.zone AND c.day = $1 ORDER BY length(z.zone), z.zone <> '${HOME}', z.zone`,
    [day],
  );
}
