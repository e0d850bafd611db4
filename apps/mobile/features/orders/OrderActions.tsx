import type { ListedOrder } from '@intercity/core/contract/journeys';
import { earliestRentalStart, shiftPeriod } from '@intercity/core/rules/rental';
import { dayOf, MINUTES_PER_DAY, minutesBetween, type Instant } from '@intercity/core/rules/time';
import { whyUntracked } from '@intercity/core/rules/tracking';
import { router, type Href } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Divider, Inline } from '@/components/Layout';
import { journeyHref } from '@/features/journey/hrefs';
import { ReviewAction } from '@/features/reviews/ReviewAction';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { CANCEL_CALLS } from './cancel-calls';
import { CancelOrder } from './CancelOrder';
import { checkoutHref } from './subject';

/** The same route and party, or the same vehicle for as long, on the first day that can still be booked. */
function againHref(order: ListedOrder, now: Instant): Href {
  if (order.kind === 'booking') {
    const { originCity: origin, destCity: dest, departAt } = order.trip;
    const date = dayOf(departAt > now ? departAt : now);
    return { pathname: '/traveller/trips', params: { origin, dest, date, pax: order.seats.length } };
  }
  const daysLate = Math.ceil(minutesBetween(order.start, earliestRentalStart(now)) / MINUTES_PER_DAY);
  const period = shiftPeriod(order, Math.max(0, daysLate));
  return {
    pathname: '/traveller/vehicles/[id]',
    params: { id: order.vehicleId, ...period, withDriver: String(order.withDriver) },
  };
}

export function OrderActions({ order, isPast }: { order: ListedOrder; isPast: boolean }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const { journeyId, status } = order;
  const open = (href: Href) => () => router.push(href);
  const tripId = order.kind === 'booking' && order.code && !isPast && !whyUntracked(order.trip, now) && order.tripId;
  if (!isPast && !tripId && !journeyId && !order.cancellation) return null;
  return (
    <>
      <Divider />
      <Inline wrap justify="space-between">
        {status === 'pending_payment' && (
          <Button
            small
            label={t('checkout.pay', { amount: format.money(order.totalMRU) })}
            onPress={open(checkoutHref(order.id))}
          />
        )}
        {tripId && (
          <Button
            small
            variant="link"
            icon={Radio}
            label={t('journey.track')}
            onPress={open({ pathname: '/traveller/trips/[id]/tracking', params: { id: tripId } })}
          />
        )}
        {isPast && (
          <Button
            small
            variant="link"
            icon={Repeat}
            label={t('journey.list.again')}
            onPress={open(againHref(order, now))}
          />
        )}
        {journeyId && (
          <Button small variant="link" icon={Route} label={t('journey.short')} onPress={open(journeyHref(journeyId))} />
        )}
        <ReviewAction order={order} />
        <CancelOrder small order={order} call={CANCEL_CALLS[order.kind]} />
      </Inline>
    </>
  );
}
