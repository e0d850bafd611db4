import type { Booking } from '@intercity/core/contract/transport/bookings';
import { bookedParty } from '@intercity/core/rules/transport/changes';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Row } from '@/components/Row';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { usePartyName } from '../search/party-name';
import { PassengersSheet } from './PassengersSheet';

/** The optional names and ID numbers, folded into one row. */
export function PassengersRow({ booking, laterIds = [] }: { booking: Booking; laterIds?: string[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const names = booking.passengers.map(({ name }) => name).filter(Boolean);
  const party = bookedParty(booking);
  const partyName = usePartyName(party);
  const who = names.length > 0 ? format.list(names) : t('booking.passengers.optional');
  return (
    <>
      <Row
        flat
        icon={Users}
        title={t('booking.passengers.title')}
        subtitle={party.pax + party.infants > 1 ? `${partyName} · ${who}` : who}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PassengersSheet booking={booking} laterIds={laterIds} onClose={() => setOpen(false)} />}
    </>
  );
}
