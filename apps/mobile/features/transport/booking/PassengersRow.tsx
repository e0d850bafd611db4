import type { Booking } from '@intercity/core/contract/transport/bookings';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Row } from '@/components/Row';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { PassengersSheet } from './PassengersSheet';

/** The optional names and ID numbers, folded into one row. */
export function PassengersRow({ booking }: { booking: Booking }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const names = booking.passengers.map(({ name }) => name).filter(Boolean);
  return (
    <>
      <Row
        flat
        icon={Users}
        title={t('booking.passengers.title')}
        subtitle={names.length > 0 ? format.list(names) : t('booking.passengers.optional')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PassengersSheet booking={booking} onClose={() => setOpen(false)} />}
    </>
  );
}
