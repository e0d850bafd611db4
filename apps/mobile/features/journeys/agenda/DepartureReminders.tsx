import { reminderTime } from '@intercity/core/rules/transport/reminders';
import { expectedDeparture } from '@intercity/core/rules/transport/stops';
import { useEffect } from 'react';
import { useAgenda } from '../plans/agenda';
import { subjectTitle } from '@/features/sales';
import { serverNow } from '@/lib/clock';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { scheduleAlerts } from '@/features/identity';

/** Keeps one reminder scheduled on the phone for each ticket, so that it fires with no network. */
export function DepartureReminders(): null {
  const t = useT();
  const format = useFormat();
  const isWanted = useUser().notifPrefs.trip;
  const { data } = useAgenda({ passive: true });
  useEffect(() => {
    if (!isWanted) return void scheduleAlerts([]);
    if (!data) return;
    const now = serverNow();
    const tickets = data.upcoming
      .filter((order) => order.kind === 'booking')
      .map((booking) => ({ ...booking, startsAt: expectedDeparture(booking.trip) }))
      .filter(({ status, startsAt }) => status === 'confirmed' && startsAt > now);
    void scheduleAlerts(
      tickets.map(({ id, subject, startsAt, seats }) => ({
        id: `${id} ${startsAt}`,
        title: t('profile.inbox.reminder', { time: format.time(startsAt) }),
        body: [subjectTitle(subject, format), subject.provider, format.seats(seats)].join(' · '),
        link: { screen: 'booking', id },
        timestamp: Date.now() + Date.parse(reminderTime(startsAt)) - Date.parse(now),
      })),
    );
  }, [data, format, isWanted, t]);
  return null;
}
