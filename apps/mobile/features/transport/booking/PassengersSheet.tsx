import { namePassengers, type Booking } from '@intercity/core/contract/transport/bookings';
import { foldSpelling } from '@intercity/core/rules/text';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { Inline } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCheckedForm } from '@/lib/form';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { useCompanions, useNamePassengers } from './queries';

const isAmong = (people: { name: string }[], name: string): boolean =>
  people.some((person) => foldSpelling(person.name) === foldSpelling(name));

/** Closing it saves what was typed. If that fails it stays open, and only then offers to discard it. */
export function PassengersSheet({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const user = useUser();
  const companions = useCompanions().data?.items ?? [];
  const save = useNamePassengers();
  const form = useCheckedForm({
    schema: namePassengers.body,
    defaultValues: {
      passengers: booking.passengers.map(({ seat, name, idNumber }) => ({ seat, name, idNumber: idNumber ?? '' })),
    },
    async onSubmit(body) {
      await save.mutateAsync({ params: { id: booking.id }, body });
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
        <Section key={passenger.seat} title={t('booking.passengers.seat', { code: format.code(passenger.seat) })}>
          {index === suggestedAt && suggestions.length > 0 && (
            <Inline gap="xs" wrap>
              {suggestions.map(({ name, idNumber }) => (
                <Chip
                  key={name}
                  label={name}
                  onPress={() =>
                    form.setValue(
                      `passengers.${index}`,
                      { ...passenger, name, idNumber: idNumber ?? '' },
                      { shouldDirty: true },
                    )
                  }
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
  );
}
