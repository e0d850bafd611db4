import type { TrackRecord } from '@intercity/core/contract/transport/carriers';
import { MINUTES_PER_DAY, plusMinutes } from '@intercity/core/rules/time';
import {
  ON_TIME_MINUTES,
  RECORD_DAYS,
  trackRecordOf,
  type TripTally,
} from '@intercity/core/rules/transport/track-record';
import type { Scope } from '../../../kernel/context';

type OfCarrier<Figures> = Figures & { carrierId: string };

const NO_TRIPS: TripTally = { trips: 0, departures: 0, onTime: 0, cancelled: 0 };

/**
 * A trip whose departure nobody recorded says nothing either way, and is left out. One that was put back in its last day
 * is measured against the time that was promised.
 */
function tallyTrips({ db, now }: Scope, carrierIds: string[]): Promise<OfCarrier<TripTally>[]> {
  return db.many(
    `SELECT carrier_id, count(*) AS trips, count(departed_at) AS departures,
            count(*) FILTER (WHERE departed_at <= least(promised_at, depart_at) + interval '${ON_TIME_MINUTES} minutes') AS on_time,
            count(*) FILTER (WHERE status = 'cancelled') AS cancelled
     FROM trips WHERE carrier_id = ANY($1) AND depart_at > $2 AND depart_at <= $3
       AND (departed_at IS NOT NULL OR status = 'cancelled')
     GROUP BY carrier_id`,
    [carrierIds, plusMinutes(now(), -RECORD_DAYS * MINUTES_PER_DAY), now()],
  );
}

export async function readTrackRecord(scope: Scope, carrierId: string): Promise<TrackRecord> {
  const [tally = NO_TRIPS] = await tallyTrips(scope, [carrierId]);
  return trackRecordOf(tally);
}

export async function readTrackRecords(scope: Scope, carrierIds: string[]): Promise<OfCarrier<TrackRecord>[]> {
  const tallies = await tallyTrips(scope, carrierIds);
  return tallies.map((tally) => ({ carrierId: tally.carrierId, ...trackRecordOf(tally) }));
}
