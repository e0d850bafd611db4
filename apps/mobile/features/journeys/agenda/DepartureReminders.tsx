import { getAgenda } from '@intercity/core/contract/journeys/journeys';
import { reminderTime } from '@intercity/core/rules/transport/reminders';
import { expectedDeparture, isYetToBoard } from '@intercity/core/rules/transport/stops';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAgenda } from '../plans/agenda';
import { subjectTitle } from '@/features/sales';
import { cachedAnswer } from '@/lib/api/cache';
import { serverNow } from '@/lib/clock';
import { currentLanguage, translator, useLanguage } from '@/lib/i18n/language';
import { useSession } from '@/lib/session/store';
import { useUser } from '@/lib/session/user';
import { FORMATS } from '@/locales/formats';
import { scheduleAlerts } from '@/features/identity';

/** Schedules one reminder on the phone for each ticket that it keeps, so that it fires with no network. */
export async function scheduleReminders(): Promise<void> {
  const upcoming = useSession.getState().user?.notifPrefs.trip ? cachedAnswer(getAgenda, {})?.upcoming : [];
  if (!upcoming) return;
  const [t, format, now] = [translator(currentLanguage()), FORMATS[currentLanguage()], serverNow()];
  const tickets = upcoming
    .filter((order) => order.kind === 'booking')
    .map((booking) => ({ ...booking, startsAt: expectedDeparture(booking.trip) }))
    .filter(({ status, trip, startsAt }) => status === 'confirmed' && isYetToBoard(trip) && startsAt > now);
  await scheduleAlerts(
    tickets.map(({ id, subject, trip, startsAt, seats }) => ({
      id: `${id} ${startsAt}`,
      title: t('profile.inbox.reminder', { time: format.time(startsAt) }),
      body: [subjectTitle(subject, format), format.company(trip.carrier), format.seats(seats)].join(' · '),
      link: { screen: 'booking', id },
      timestamp: Date.now() + Date.parse(reminderTime(startsAt)) - Date.parse(now),
    })),
  );
}

export function DepartureReminders(): null {
  const language = useLanguage();
  const isWanted = useUser().notifPrefs.trip;
  const { data } = useAgenda({ passive: true });
  useEffect(() => void scheduleReminders(), [data, isWanted, language]);
  // The user may be back from allowing exact alarms.
  useEffect(() => focusManager.subscribe((isFocused) => void (isFocused && scheduleReminders())), []);
  return null;
}
