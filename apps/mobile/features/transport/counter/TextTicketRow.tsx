import type { Booking } from '@intercity/core/contract/transport/bookings';
import { textTicket } from '@intercity/core/contract/transport/counter';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Checkbox } from '@/components/Checkbox';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Stack } from '@/components/Layout';
import { PhoneField } from '@/components/PhoneField';
import { Row } from '@/components/Row';
import { toast } from '@/components/Toast';
import { write } from '@/lib/api/write';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { SmsLanguage } from './SmsLanguage';

function TextTicketSheet({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { control, setValue, submit, busy, error } = useCheckedForm({
    schema: textTicket.body,
    // The first seat is usually the buyer's own.
    defaultValues: { seat: booking.seats[1] ?? booking.seats[0] ?? '', phone: '', language: useLanguage() },
    onSubmit: async (body) => {
      await write(textTicket, { params: { id: booking.id }, body });
      toast(t('counter.sms.sent', { phone: format.phone(body.phone) }));
      onClose();
    },
  });
  const [chosen, language] = useWatch({ control, name: ['seat', 'language'] });
  return (
    <ConfirmSheet
      visible
      title={t('counter.sms.action')}
      message={t('counter.sms.note')}
      confirmLabel={t('counter.sms.send')}
      busy={busy}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      {booking.passengers.length > 1 && (
        <Stack role="radiogroup" aria-label={t('boarding.manifest.title')} gap="none">
          {booking.passengers.map(({ seat, name }) => (
            <Checkbox
              key={seat}
              radio
              label={[format.code(seat), name].filter(Boolean).join(' · ')}
              value={seat === chosen}
              onChange={() => setValue('seat', seat)}
            />
          ))}
        </Stack>
      )}
      <PhoneField control={control} name="phone" label={t('counter.sms.phone')} autoComplete="off" />
      <SmsLanguage value={language} onChange={(picked) => setValue('language', picked)} />
    </ConfirmSheet>
  );
}

/** For a traveller's own, live ticket. */
export function TextTicketRow({ booking }: { booking: Booking }): ReactNode {
  const t = useT();
  const isOnline = useOnline();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        flat
        icon={MessageSquareText}
        title={t('counter.sms.action')}
        subtitle={t('counter.sms.hint')}
        disabled={!isOnline}
        onPress={() => setOpen(true)}
      />
      {isOpen && <TextTicketSheet booking={booking} onClose={() => setOpen(false)} />}
    </>
  );
}
