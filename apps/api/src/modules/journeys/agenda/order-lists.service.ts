import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { Page } from '@intercity/core/contract/common/fields';
import type { Agenda, AnyOrder, Journey, ListedOrder, listOrders } from '@intercity/core/contract/journeys/journeys';
import { hasSeveralSteps, isUpcoming } from '@intercity/core/rules/journeys/journey';
import { journeyAdvice } from '@intercity/core/rules/journeys/journey-advice';
import { MINUTES_PER_DAY, plusMinutes } from '@intercity/core/rules/time';
import type { Scope } from '../../../kernel/context';
import { pageByTime } from '../../../db/paging';
import { isShownTo } from '../../transport';
import { JOURNEY_ID, LINKED_ORDERS, readJourneys, readOrders } from '../plans/journeys.service';

const dayAgo = ({ now }: Scope): string => plusMinutes(now(), -MINUTES_PER_DAY);
const sortKey = ({ startsAt, id }: AnyOrder): string => startsAt + id;

function listed(order: AnyOrder, journeys: Journey[]): ListedOrder {
  const journey = journeys.find(({ orders }) => orders.some(({ id }) => id === order.id));
  return { ...order, journeyId: journey && hasSeveralSteps(journey) ? journey.id : null };
}

export async function readAgenda(scope: Scope, userId: string): Promise<Agenda> {
  const now = scope.now();
  // Wider than `isUpcoming`, which has the last word: a coach may run late, and a cancelled one needs advice.
  const candidates = await scope.db.many<{ journeyId: string }>(
    `SELECT ${JOURNEY_ID} AS journey_id FROM ${LINKED_ORDERS}
     WHERE ${isShownTo('$1')} AND (o.ends_at > $2 OR o.status = 'active') AND (o.ended_by IS NULL OR o.ended_by = 'provider')
     ORDER BY o.starts_at, o.id`,
    [userId, dayAgo(scope)],
  );
  const journeys = await readJourneys(
    scope,
    userId,
    candidates.map(({ journeyId }) => journeyId),
  );
  const ahead = ({ orders }: Journey): AnyOrder[] => orders.filter((order) => isUpcoming(order, now));
  return {
    upcoming: journeys
      .flatMap((journey) => ahead(journey).map((order) => listed(order, [journey])))
      .sort((one, other) => (sortKey(one) < sortKey(other) ? -1 : 1)),
    journeys: journeys.filter(
      (journey) =>
        journey.nextLeg !== null ||
        (hasSeveralSteps(journey) && ahead(journey).length > 0) ||
        journeyAdvice(journey, now).length > 0,
    ),
  };
}

/** Of the holds that ended unpaid only the latest is listed, and for a day, so that they never bury real bookings. */
const IS_WORTH_LISTING = `(o.kind = 'rental' OR o.paid_at IS NOT NULL OR o.money_state <> 'unpaid' OR o.id = (
  SELECT id FROM orders WHERE user_id = $4 AND kind = 'booking' AND paid_at IS NULL AND NOT is_dropped AND id <> ALL($6) AND created_at > $7
  ORDER BY created_at DESC LIMIT 1))`;

const SELECTIONS = {
  upcoming: `o.id = ANY($6) AND (o.starts_at, o.id) > ($1, $2) ORDER BY o.starts_at, o.id`,
  past: `o.id <> ALL($6) AND ${IS_WORTH_LISTING} AND (o.starts_at, o.id) < ($1, $2) ORDER BY o.starts_at DESC, o.id DESC`,
};

export async function listOwnOrders(
  scope: Scope,
  userId: string,
  { when, kind, ...request }: ParsedRequestOf<typeof listOrders>['query'],
): Promise<Page<ListedOrder>> {
  const upcomingIds = (await readAgenda(scope, userId)).upcoming.map(({ id }) => id);
  const page = await pageByTime(
    request,
    (from) =>
      scope.db.many<{ id: string; createdAt: string; journeyId: string }>(
        // `pageByTime` pages by the column of this name.
        `SELECT o.id, o.starts_at AS created_at, ${JOURNEY_ID} AS journey_id FROM ${LINKED_ORDERS}
         WHERE ${isShownTo('$4')} AND o.kind = coalesce($5, o.kind) AND ${SELECTIONS[when]} LIMIT $3`,
        [...from, userId, kind ?? null, upcomingIds, ...(when === 'past' ? [dayAgo(scope)] : [])],
      ),
    when === 'past' ? 'newest' : 'oldest',
  );
  const orders = await readOrders(
    scope,
    page.items.map(({ id }) => id),
  );
  const journeys = await readJourneys(
    scope,
    userId,
    page.items.map(({ journeyId }) => journeyId),
  );
  return { ...page, items: orders.map((order) => listed(order, journeys)) };
}
