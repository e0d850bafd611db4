import { sharedPagePath, type SharedRoute } from '@intercity/core/contract/transport/shared-pages';
import type { TripOffer } from '@intercity/core/contract/transport/search';
import { expectedTimes } from '@intercity/core/rules/transport/offers';
import { shareText } from '@/components/share';
import { API_URL } from '@/lib/api/address';
import { FORMATS } from '@/lib/i18n/format';
import { currentLanguage } from '@/lib/i18n/language';

/** Sends a day's trips, or one of them, as a line of text and a link that opens with no app and no account. */
export function shareTrips({ origin, dest, date }: Required<SharedRoute>, trip?: TripOffer): Promise<void> {
  const lang = currentLanguage();
  const format = FORMATS[lang];
  const facts = [format.route(origin, dest), format.day(date)];
  if (trip)
    facts.push(format.timeRange(...expectedTimes(trip)), format.company(trip.carrier), format.money(trip.fareMRU));
  return shareText(
    `${facts.join(' · ')}\n${API_URL}${sharedPagePath({ origin, dest, date }, { lang, trip: trip?.id })}`,
  );
}
