import { listCompanions, namePassengers, type Booking } from '@intercity/core/contract/transport/bookings';
import { foldSpelling } from '@intercity/core/rules/text';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { Inline } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { api } from '@/lib/api/client';
import { useApiQuery } from '@/lib/api/hooks';
import { useCheckedForm } from '@/lib/form';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { useUser } from '@/lib/session/user';
import { cacheBooking } from './cache-booking';

/** The optional names and ID numbers, folded into one row. What was typed stays if the sheet is closed unsaved. */
export function PassengersRow({ booking, flat }: { booking: Booking; flat?: boolean }): ReactNode {
  const t = useT();
  const format = useFormat();
  const user = useUser();
  const isOnline = useOnline();
  const [isOpen, setOpen] = useState(false);
  const companions = useApiQuery(listCompanions, {}, { enabled: isOpen }).data?.items ?? [];
  const form = useCheckedForm({
    schema: namePassengers.body,
    defaultValues: {
      passengers: booking.passengers.map((passenger) => ({ ...passenger, idNumber: passenger.idNumber ?? '' })),
    },
    async onSubmit(body) {
      cacheBooking(await api(namePassengers, { params: { id: booking.id }, body }));
      setOpen(false);
    },
  });
  const typed = useWatch({ control: form.control, name: 'passengers' });
  const isAmong = (people: { name: string }[], name: string): boolean =>
    people.some((person) => foldSpelling(person.name) === foldSpelling(name));
  const suggestions = [
    ...(isAmong(companions, user.name) ? [] : [{ name: user.name, idNumber: null }]),
    ...companions,
  ].filter(({ name }) => !isAmong(typed, name));
  const firstUnnamed = typed.findIndex(({ name }) => name === '');
  const names = booking.passengers.map(({ name }) => name).filter(Boolean);

  const footer = (
    <>
      <ErrorBanner error={form.error} />
      <Button label={t('common.save')} busy={form.busy} disabled={!isOnline} onPress={form.submit} />
    </>
  );
  return (
    <>
      <Row
        flat={flat}
        icon={Users}
        title={t('booking.passengers.title')}
        subtitle={names.length > 0 ? format.list(names) : t('booking.passengers.optional')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('booking.passengers.title')} onClose={() => setOpen(false)} footer={footer}>
        <Text color="mutedOnTint">{t('booking.passengers.why')}</Text>
        {booking.seats.map((seat, index) => (
          <Section key={seat} title={t('booking.passengers.seat', { code: format.code(seat) })}>
            {index === firstUnnamed && (
              <Inline gap="xs" wrap>
                {suggestions.map(({ name, idNumber }) => (
                  <Chip
                    key={name}
                    label={name}
                    onPress={() => form.setValue(`passengers.${index}`, { seat, name, idNumber: idNumber ?? '' })}
                  />
                ))}
              </Inline>
            )}
            <FormField
              control={form.control}
              name={`passengers.${index}.name`}
              label={t('booking.passengers.name')}
              autoCapitalize="words"
            />
            <FormField
              control={form.control}
              name={`passengers.${index}.idNumber`}
              label={t('booking.passengers.idNumber')}
              ltr
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Section>
        ))}
      </Sheet>
    </>
  );
}
