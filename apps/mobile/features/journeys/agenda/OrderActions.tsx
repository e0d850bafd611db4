import type { ListedOrder } from '@intercity/core/contract/journeys/journeys';
import { earliestRentalStart, shiftPeriod } from '@intercity/core/rules/rental/rental';
import { MINUTES_PER_DAY, minutesBetween, type Instant } from '@intercity/core/rules/time';
import { whyUntracked } from '@intercity/core/rules/transport/tracking';
import { router, type Href } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import type { Glyph } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { space } from '@/components/tokens';
import { journeyHref } from '../plans/hrefs';
import { CancelOrder, PayButton, ReviewAction, trackingHref } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { paramsOf } from '@/features/transport';
import { CANCEL_CALLS } from '../plans/cancel-calls';
import { searchInPlaceOf } from '../plans/rebooking';

/** The same route and party, or the same vehicle for as long, on the first day that can still be booked. */
function againHref(order: ListedOrder, now: Instant): Href {
  if (order.kind === 'booking') {
    const { origin, dest, date, from, ...party } = searchInPlaceOf(order, now);
    // A leg that ended before it was travelled leaves a gap in its journey, which the new one fills.
    const flow = order.endsAt > now && order.endedBy !== null && { from };
    return { pathname: '/traveller/trips', params: { origin, dest, date, ...paramsOf({ ...party, ...flow }) } };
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
  const now = useNow();
  const link = (icon: Glyph, label: string, href: Href): ReactNode => (
    <Button small variant="link" icon={icon} label={label} onPress={() => router.push(href)} />
  );
  const isTracked = !isPast && order.kind === 'booking' && order.code !== null && !whyUntracked(order.trip, now);
  return (
    <>
      {order.status === 'pending_payment' && <PayButton small order={order} />}
      {isPast && order.userId !== null && <ReviewAction order={order} />}
      <Inline wrap justify="space-between" style={styles.links}>
        {isTracked && link(Radio, t('journey.track'), trackingHref(order))}
        {isPast && link(Repeat, t('journey.list.again'), againHref(order, now))}
        {isPast && order.journeyId && link(Route, t('journey.short'), journeyHref(order.journeyId))}
        {order.cancellation && (
          <View style={styles.last}>
            <CancelOrder small call={CANCEL_CALLS[order.kind]} order={order} />
          </View>
        )}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  // A link's touch target is taller than its text, and gives the card all the padding that it needs.
  links: { marginTop: -space.xs, marginBottom: -space.sm, rowGap: space.none },
  last: { flexGrow: 1, alignItems: 'flex-end' },
});
