import { priceBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { isWhole, type Amount } from '@intercity/core/rules/money';
import { partyTotal } from '@intercity/core/rules/transport/offers';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Countdown } from '@/components/Countdown';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { FollowPayment, useJourneyLink } from '@/features/sales';
import { hasCode } from '@/lib/api/api-error';
import { write } from '@/lib/api/write';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { differenceKey, Fare } from '../search/Fare';
import { REVISED } from './queries';
import type { SeatSelection, SeatWish } from './seat-selection';

/** The first seat is an adult's, and the next ones are the children's, as the hold gives them out. */
function fareOf(trip: Trip, pax: number, { children = 0 }: SeatWish): Amount {
  return partyTotal(trip, { pax, children: Math.min(children, pax - 1) });
}

export interface FooterSlot {
  /** Leads on, once the seats are held and priced. */
  onHeld: (booking: Booking, wish: SeatWish) => Promise<void>;
}

interface Props extends FooterSlot {
  trip: Trip;
  wish: SeatWish;
  selection: SeatSelection;
}

export function SeatMapFooter({ trip, wish, selection, onHeld }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const { chosen: seats, isProposal, hold, lapsed, refusal, checkoutBeingPaid, select, whenHeld } = selection;
  const link = useJourneyLink();
  const [isAsking, setAsking] = useState(false);
  const proceed = useMutation({
    async mutationFn() {
      setAsking(false);
      const bookingId = await whenHeld(seats);
      if (bookingId) await onHeld(await write(priceBooking, { body: { bookingId, ...link } }, REVISED), wish);
    },
  });

  if (checkoutBeingPaid) return <FollowPayment checkoutId={checkoutBeingPaid} />;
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
  const fare = seats.length > 0 && fareOf(trip, seats.length, wish);
  const unseated = wish.pax - seats.length;
  return (
    <>
      <ErrorBanner error={refusal ?? proceed.error} />
      {hasCode(refusal, 'too_many_unpaid', 'payment_in_progress') && (
        <Button
          variant="secondary"
          label={t('common.tabs.bookings')}
          onPress={() => router.dismissTo('/traveller/bookings')}
        />
      )}
      <Inline>
        <Stack gap="none" grow>
          <Text variant="strong" aria-live="polite">
            {seats.length > 0
              ? `${t('common.seats', { count: seats.length })} · ${format.seats(seats)}`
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
              {isProposal
                ? t('booking.orPickOthers')
                : isWhole(trip.fareMRU) && t('booking.perSeat', { fare: format.money(trip.fareMRU) })}
            </Text>
          )}
        </Stack>
        {fare && (
          <Stack gap="none">
            <Fare amount={fare} credit={wish.credit} />
            {wish.credit && (
              <Text variant="caption" color="muted" align="end">
                {t(differenceKey(fare, wish.credit))}
              </Text>
            )}
          </Stack>
        )}
      </Inline>
      <Button
        label={t(wish.returnDate ? 'search.chooseReturn' : 'common.continue')}
        busy={proceed.isPending}
        disabled={seats.length === 0 || !isOnline}
        onPress={() => (unseated > 0 ? setAsking(true) : proceed.mutate())}
      />
      <ConfirmSheet
        visible={isAsking && unseated > 0}
        title={t('booking.noSeat', { count: unseated })}
        message={t('booking.noSeatHint')}
        confirmLabel={t('booking.continueWith', { seats: format.seats(seats) })}
        cancelLabel={t('booking.pickTheRest')}
        onConfirm={proceed.mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
