import { namePassengers, type Booking } from '@intercity/core/contract/transport/bookings';
import { foldSpelling } from '@intercity/core/rules/text';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCheckedForm } from '@/lib/forms/form';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { PassengerFields, type TypedPassenger } from './PassengerFields';
import { useCompanions, useNamePassengers } from './queries';
import { copyPassengers } from './same-passengers';

const isAmong = (people: { name: string }[], name: string): boolean =>
  people.some((person) => foldSpelling(person.name) === foldSpelling(name));

/** The seat and what was edited, so that nothing changed on another phone is undone. */
function editsOf(passenger: TypedPassenger, before: Record<string, unknown> = {}): object {
  return Object.fromEntries(
    Object.entries(passenger).filter(([name, value]) => name === 'seat' || value !== before[name]),
  );
}

interface Props {
  booking: Booking;
  /** The other legs of its checkout. Those with the same passengers get the same edits. */
  laterIds: string[];
  onClose: () => void;
}

/** Closing it saves what was typed. If that fails it stays open, and only then offers to discard it. */
export function PassengersSheet({ booking, laterIds, onClose }: Props): ReactNode {
  const t = useT();
  const user = useUser();
  const companions = useCompanions().data?.items ?? [];
  const save = useNamePassengers();
  const [before] = useState(booking);
  const [opened] = useState(() =>
    booking.passengers.map(({ seat, name, idNumber, kind, infantName }) => ({
      seat,
      name,
      idNumber: idNumber ?? '',
      kind,
      infantName,
    })),
  );
  const form = useCheckedForm({
    schema: namePassengers.body,
    defaultValues: { passengers: opened },
    toInput: ({ passengers }) => ({
      passengers: passengers.map((passenger, index) => editsOf(passenger, opened[index])),
    }),
    async onSubmit(body) {
      const saved = await save.mutateAsync({ params: { id: booking.id }, body });
      for (const id of laterIds) await copyPassengers(id, before, saved);
      onClose();
    },
  });
  const typed = useWatch({ control: form.control, name: 'passengers' });
  const buyer = isAmong(companions, user.name) ? [] : [{ name: user.name, idNumber: null }];
  const suggestions = [...buyer, ...companions].filter(({ name }) => !isAmong(typed, name));
  const suggestedAt = Math.max(
    typed.findIndex(({ name }) => name === ''),
    0,
  );
  const close = form.formState.isDirty ? form.submit : onClose;

  const footer = (
    <>
      <ErrorBanner error={form.error} />
      <Button label={t('common.save')} busy={form.busy} onPress={close} />
      {form.formState.isSubmitted && !form.busy && (
        <Button variant="dangerLink" label={t('common.leave.confirm')} onPress={onClose} />
      )}
    </>
  );
  return (
    <Sheet visible title={t('booking.passengers.title')} onClose={close} footer={footer}>
      <Text color="mutedOnTint">{t('booking.passengers.why')}</Text>
      {typed.map((passenger, index) => (
        <PassengerFields
          key={passenger.seat}
          form={form}
          index={index}
          passenger={passenger}
          suggestions={index === suggestedAt ? suggestions : []}
          isPaid={booking.moneyState === 'paid'}
        />
      ))}
    </Sheet>
  );
}
