import type { Booking } from '@intercity/core/contract/transport/bookings';
import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { Inline } from '@/components/Layout';
import { Section } from '@/components/Section';
import type { CheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

export type TypedPassenger = Pick<Booking['passengers'][number], 'seat' | 'name' | 'kind' | 'infantName'> & {
  idNumber: string;
};

interface Props {
  form: CheckedForm<{ passengers: TypedPassenger[] }>;
  index: number;
  passenger: TypedPassenger;
  suggestions: { name: string; idNumber: string | null }[];
  /** Adult or child is part of the price, and so is settled by paying. */
  isPaid: boolean;
}

export function PassengerFields({ form, index, passenger, suggestions, isPaid }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const change = (fields: Partial<TypedPassenger>): void =>
    form.setValue(`passengers.${index}`, { ...passenger, ...fields }, { shouldDirty: true });
  const isChild = passenger.kind === 'child';
  const hasInfant = passenger.infantName !== null;
  return (
    <Section title={t('booking.passengers.seat', { code: format.code(passenger.seat) })}>
      {suggestions.length > 0 && (
        <Inline gap="xs" wrap>
          {suggestions.map(({ name, idNumber }) => (
            <Chip key={name} label={name} onPress={() => change({ name, idNumber: idNumber ?? '' })} />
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
      <Inline gap="xs" wrap>
        {!isPaid && (
          <Chip
            label={t('booking.passengers.child')}
            selected={isChild}
            onPress={() => change({ kind: isChild ? 'adult' : 'child', infantName: null })}
          />
        )}
        {!isChild && (
          <Chip
            label={t('booking.passengers.infant')}
            selected={hasInfant}
            onPress={() => change({ infantName: hasInfant ? null : '' })}
          />
        )}
      </Inline>
      {hasInfant && (
        <FormField
          control={form.control}
          name={`passengers.${index}.infantName`}
          label={t('booking.passengers.infantName')}
          autoCapitalize="words"
        />
      )}
    </Section>
  );
}
