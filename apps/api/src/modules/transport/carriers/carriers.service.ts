import type { ResponseOf } from '@intercity/core/contract/common/call';
import type { CarrierPage, listCarrierReviews } from '@intercity/core/contract/transport/carriers';
import type { Organization } from '@intercity/core/contract/identity/organizations';
import type { StretchInput } from '@intercity/core/contract/transport/trips';
import type { Scope } from '../../../kernel/context';
import type { PageRequest } from '../../../db/paging';
import { found } from '../../../lib/refusal';
import { organizationJson } from '../../identity';
import { commentsOn } from '../../sales';
import { readRoutes } from './carrier-routes.service';
import { readTrackRecord } from './track-record.service';

type CarrierReviews = ResponseOf<typeof listCarrierReviews>;

async function readCarrier({ db }: Scope, carrierId: string): Promise<Organization> {
  return found(
    await db.maybe<{ carrier: Organization }>(
      `SELECT ${organizationJson('c')} AS carrier FROM organizations c WHERE id = $1 AND kind = 'carrier'`,
      [carrierId],
    ),
  ).carrier;
}

export async function readCarrierPage(scope: Scope, carrierId: string, asked: StretchInput): Promise<CarrierPage> {
  const [carrier, record, stars, routes] = await Promise.all([
    readCarrier(scope, carrierId),
    readTrackRecord(scope, carrierId),
    scope.db.many<{ stars: number; count: number }>(
      `SELECT stars, count(*) FROM reviews WHERE target_id = $1 GROUP BY stars`,
      [carrierId],
    ),
    readRoutes(scope, carrierId, asked),
  ]);
  const starCounts = [1, 2, 3, 4, 5].map((given) => stars.find((row) => row.stars === given)?.count ?? 0);
  return { ...carrier, starCounts, record, routes };
}

export async function readCarrierReviews(scope: Scope, carrierId: string, page: PageRequest): Promise<CarrierReviews> {
  await readCarrier(scope, carrierId);
  return commentsOn(scope, carrierId, page);
}
