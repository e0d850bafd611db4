import { counterBuyer, type CounterSale } from '@intercity/core/contract/transport/counter';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { sumAmounts } from '@intercity/core/rules/money';
import { bookingCharges, faresOf } from '@intercity/core/rules/transport/fares';
import { MAX_SEATS_PER_BOOKING } from '@intercity/core/rules/transport/seats';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useIsDesk } from '@/components/desk';
import { FormField } from '@/components/FormField';
import { KeyValue } from '@/components/KeyValue';
import { Inline } from '@/components/Layout';
import { PhoneField } from '@/components/PhoneField';
import { Section } from '@/components/Section';
import { toast } from '@/components/Toast';
import { hasCode } from '@/lib/api/api-error';
import { errorMessage } from '@/lib/api/error-message';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { useSelling } from './queries';
import { SmsLanguage } from './SmsLanguage';

const NO_ONE = { name: '', idNumber: '', infantName: '', extra: null as 'child' | 'infant' | null };

interface Props {
  visible: boolean;
  /** The trip between the buyer's stops. */
  leg: Trip;
  seats: string[];
  onSold: (sale: CounterSale) => void;
  onSeatsLost: (seats: string[]) => void;
  onClose: () => void;
}

/** What was typed stays while the sheet is closed to change the seats. The first passenger is the buyer. */
export function BuyerSheet({ visible, leg, seats, onSold, onSeatsLost, onClose }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const isDesk = useIsDesk();
  const selling = useSelling();
  const totalFor = (party: (typeof NO_ONE)[]): string => {
    const children = party.slice(0, seats.length).filter(({ extra }) => extra === 'child').length;
    const charges = bookingCharges(faresOf(leg), { adults: seats.length - children, children }, null);
    return sumAmounts(charges.map(({ amountMRU }) => amountMRU));
  };
  const giveUpTakenSeats = (failure: unknown): void => {
    if (!hasCode(failure, 'seat_taken', 'unknown_seat')) throw failure;
    toast(errorMessage(failure, t), 'danger');
    onSeatsLost(failure.details.seats as string[]);
  };

  const { control, setValue, submit, busy, error } = useCheckedForm({
    schema: counterBuyer,
    defaultValues: {
      ...{ name: '', phone: '', language: useLanguage() },
      passengers: Array.from({ length: MAX_SEATS_PER_BOOKING }, () => NO_ONE),
    },
    toInput: (values) => ({
      ...values,
      passengers: seats.map((seat, index) => {
        const { name, idNumber, infantName, extra } = values.passengers[index] ?? NO_ONE;
        return {
          ...{
            seat,
            idNumber,
            kind: extra === 'child' ? 'child' : 'adult',
            infantName: extra === 'infant' ? infantName : null,
          },
          ...(index > 0 && { name }),
        };
      }),
    }),
    onSubmit: (buyer, { passengers }) => {
      const body = {
        ...buyer,
        seats,
        origin: leg.originCity,
        dest: leg.destCity,
        expectedTotalMRU: totalFor(passengers),
      };
      return selling.mutateAsync({ params: { id: leg.id }, body }).then(onSold, giveUpTakenSeats);
    },
  });
  const [party, phone, language] = useWatch({ control, name: ['passengers', 'phone', 'language'] });
  const total = format.money(totalFor(party));
  const typed = { control, autoComplete: 'off', onSubmitEditing: isDesk ? submit : undefined } as const;

  return (
    <ConfirmSheet
      visible={visible}
      title={t('counter.title')}
      confirmLabel={t('counter.record', { amount: total })}
      busy={busy}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      <KeyValue strong label={format.route(leg.originCity, leg.destCity)} value={total} />
      {seats.map((seat, index) => (
        <Section key={index} title={t('counter.seat', { seat: format.code(seat) })}>
          <FormField
            {...typed}
            name={index === 0 ? 'name' : `passengers.${index}.name`}
            label={t('counter.name')}
            autoCapitalize="words"
            autoFocus={isDesk && index === 0}
          />
          <FormField
            {...typed}
            ltr
            name={`passengers.${index}.idNumber`}
            label={t('counter.idNumber')}
            autoCapitalize="characters"
          />
          <Inline gap="sm" wrap>
            {(['child', 'infant'] as const).map((extra) => (
              <Chip
                key={extra}
                label={t(`counter.${extra}`)}
                selected={party[index]?.extra === extra}
                onPress={() => setValue(`passengers.${index}.extra`, party[index]?.extra === extra ? null : extra)}
              />
            ))}
          </Inline>
          {party[index]?.extra === 'infant' && (
            <FormField
              {...typed}
              name={`passengers.${index}.infantName`}
              label={t('counter.infantName')}
              autoCapitalize="words"
            />
          )}
        </Section>
      ))}
      <PhoneField {...typed} name="phone" label={t('counter.phone')} hint={t('counter.phoneHint')} />
      {phone.trim() !== '' && <SmsLanguage value={language} onChange={(chosen) => setValue('language', chosen)} />}
    </ConfirmSheet>
  );
}
