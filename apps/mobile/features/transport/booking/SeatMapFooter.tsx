import { priceBooking } from '@intercity/core/contract/transport/bookings';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { lineAmount } from '@intercity/core/rules/money';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Countdown } from '@/components/Countdown';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useJourneyLink } from '@/features/sales';
import { hasCode } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { cacheBooking } from './cache-booking';
import type { SeatSelection } from './seat-selection';

export function SeatMapFooter({ trip, selection }: { trip: Trip; selection: SeatSelection }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const { chosen, hold, lapsed, refusal, select, whenHeld } = selection;
  const link = useJourneyLink();
  const proceed = useMutation({
    async mutationFn() {
      const bookingId = await whenHeld();
      if (!bookingId) return;
      cacheBooking(await api(priceBooking, { body: { bookingId, ...link } }));
      router.push({ pathname: '/traveller/checkout/[id]', params: { id: bookingId } });
    },
  });

  if (lapsed.length > 0) {
    return (
      <>
        <Banner tone="warning" message={t('booking.lapsed')} />
        <ErrorBanner error={refusal} />
        <Button
          label={t('booking.retake', { seats: format.seats(lapsed) })}
          disabled={!isOnline}
          onPress={() => select(lapsed)}
        />
      </>
    );
  }
  return (
    <>
      <ErrorBanner error={refusal ?? proceed.error} />
      {hasCode(refusal, 'too_many_unpaid') && (
        <Button
          variant="secondary"
          label={t('common.tabs.bookings')}
          onPress={() => router.dismissTo('/traveller/bookings')}
        />
      )}
      <Inline>
        <Stack gap="none" grow>
          <Text variant="strong" aria-live="polite">
            {chosen.length > 0
              ? `${t('common.seats', { count: chosen.length })} · ${format.seats(chosen)}`
              : t('booking.pickSeat')}
          </Text>
          {hold ? (
            <Countdown
              variant="label"
              tone="warning"
              until={hold.expiresAt}
              label={(time) => t('booking.heldFor', { time })}
            />
          ) : (
            <Text variant="label" color="muted">
              {t('booking.perSeat', { fare: format.money(trip.fareMRU) })}
            </Text>
          )}
        </Stack>
        {chosen.length > 0 && <Text variant="title">{format.money(lineAmount(trip.fareMRU, chosen.length))}</Text>}
      </Inline>
      <Button
        label={t('common.continue')}
        busy={proceed.isPending}
        disabled={chosen.length === 0 || !isOnline}
        onPress={proceed.mutate}
      />
    </>
  );
}
