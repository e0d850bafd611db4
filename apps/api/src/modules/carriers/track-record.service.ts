import type { TrackRecord } from '@intercity/core/contract/carriers';
import { MINUTES_PER_DAY, plusMinutes } from '@intercity/core/rules/time';
import { ON_TIME_MINUTES, RECORD_DAYS, trackRecordOf, type TripTally } from '@intercity/core/rules/track-record';
import type { Scope } from '../../context';

/** A trip whose departure nobody recorded says nothing either way, and is left out. */
export async function readTrackRecord({ db, now }: Scope, carrierId: string): Promise<TrackRecord> {
  return trackRecordOf(
    await db.one<TripTally>(
      `SELECT count(*) AS trips, count(departed_at) AS departures,
              count(*) FILTER (WHERE departed_at <= depart_at + interval '${ON_TIME_MINUTES} minutes') AS on_time,
              count(*) FILTER (WHERE status = 'cancelled') AS cancelled
       FROM trips WHERE carrier_id = $1 AND depart_at > $2 AND depart_at <= $3
         AND (departed_at IS NOT NULL OR status = 'cancelled')`,
      [carrierId, plusMinutes(now(), -RECORD_DAYS * MINUTES_PER_DAY), now()],
    ),
  );
}
