import { getSeatMap } from '@intercity/core/contract/transport/bookings';
import { counterBuyer, sellAtCounter, type CounterSale } from '@intercity/core/contract/transport/counter';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { lineAmount } from '@intercity/core/rules/money';
import { compareSeats, MAX_SEATS_PER_BOOKING } from '@intercity/core/rules/transport/seats';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormField } from '@/components/FormField';
import { KeyValue } from '@/components/KeyValue';
import { PhoneField } from '@/components/PhoneField';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/Toast';
import { SeatGrid } from '../seats/SeatGrid';
import { SeatLegend } from '../seats/SeatLegend';
import type { SeatLook } from '../seats/SeatShape';
import { hasCode } from '@/lib/api/api-error';
import { errorMessage } from '@/lib/api/error-message';
import { useApiMutation, useApiQuery } from '@/lib/api/hooks';
import { useCheckedForm } from '@/lib/form';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { toggled } from '../staff/toggled';
import { TRIP_VIEWS } from '../staff/trip-views';
import { tripLine } from '../staff/trip-line';
import { WithManifest } from '../staff/WithManifest';
import { SoldTicket } from './SoldTicket';

const POLL_MS = 5000;

function SaleForm({ trip, onSold }: { trip: Trip; onSold: (sale: CounterSale) => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const params = { id: trip.id };
  const seatMap = useApiQuery(getSeatMap, { params }, { poll: POLL_MS });
  // A chosen seat stays chosen when it shows as taken: a sale whose answer was lost must be repeated as it was.
  const [seats, setSeats] = useState<string[]>([]);
  const [isPaying, setPaying] = useState(false);
  const totalMRU = lineAmount(trip.fareMRU, seats.length);

  const selling = useApiMutation(sellAtCounter, {
    invalidates: TRIP_VIEWS,
    onSuccess: onSold,
    onError: (error) => {
      if (!hasCode(error, 'seat_taken', 'unknown_seat')) return;
      setSeats(seats.filter((seat) => !(error.details.seats as string[]).includes(seat)));
      setPaying(false);
      toast(errorMessage(error, t), 'danger');
    },
  });
  const { control, submit, busy, error } = useCheckedForm({
    schema: counterBuyer,
    defaultValues: { name: '', phone: '' },
    onSubmit: (buyer) => selling.mutateAsync({ params, body: { ...buyer, seats, expectedTotalMRU: totalMRU } }),
  });

  const choose = (code: string): void => {
    const chosen = toggled(seats, code).sort(compareSeats);
    if (chosen.length <= MAX_SEATS_PER_BOOKING) setSeats(chosen);
    else toast(t('carrier.counter.tooMany', { most: MAX_SEATS_PER_BOOKING }), 'danger');
  };
  const lookOf = (code: string): SeatLook =>
    seats.includes(code) ? 'chosen' : (seatMap.data?.seats.find((seat) => seat.code === code)?.state ?? 'free');
  const summary = seats.length > 0 && <KeyValue strong label={format.seats(seats)} value={format.money(totalMRU)} />;
  const footer = (
    <>
      {summary}
      <Button
        label={t(seats.length > 0 ? 'common.continue' : 'carrier.counter.pickSeats')}
        disabled={seats.length === 0 || !isOnline}
        onPress={() => setPaying(true)}
      />
    </>
  );
  return (
    <Screen title={t('carrier.counter.title')} subtitle={tripLine(trip, format)} footer={footer}>
      <SeatLegend />
      <QueryView query={seatMap}>
        {({ layout }) => <SeatGrid layout={layout} lookOf={lookOf} onPress={choose} />}
      </QueryView>
      <ConfirmSheet
        visible={isPaying}
        title={t('carrier.counter.title')}
        confirmLabel={t('carrier.counter.record', { amount: format.money(totalMRU) })}
        busy={busy}
        error={hasCode(error, 'seat_taken', 'unknown_seat') ? null : error}
        onConfirm={submit}
        onClose={() => setPaying(false)}
      >
        {summary}
        <FormField
          control={control}
          name="name"
          label={t('carrier.counter.name')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <PhoneField
          control={control}
          name="phone"
          label={t('carrier.counter.phone')}
          hint={t('carrier.counter.phoneHint')}
          autoComplete="off"
        />
      </ConfirmSheet>
    </Screen>
  );
}

export function CounterSaleScreen(): ReactNode {
  const [sale, setSale] = useState<CounterSale | null>(null);
  if (sale) return <SoldTicket sale={sale} onNext={() => setSale(null)} />;
  return <WithManifest>{({ trip }) => <SaleForm trip={trip} onSold={setSale} />}</WithManifest>;
}
