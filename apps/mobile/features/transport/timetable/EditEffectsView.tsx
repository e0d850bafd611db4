import type { EditEffects, TouchedPassenger, TripEdit } from '@intercity/core/contract/transport/timetable';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Checkbox } from '@/components/Checkbox';
import { KeyValue } from '@/components/KeyValue';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { tripLine } from '../staff/trip-line';

type Seated = TripEdit['refund'][number];

interface Props {
  effects: EditEffects;
  refund: Seated[];
  onChangeRefund: (refund: Seated[]) => void;
}

const keyOf = ({ bookingId, seat }: Seated): string => `${bookingId} ${seat}`;

/** Whom an edit touches, and how. */
export function EditEffectsView({ effects, refund, onChangeRefund }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { moves, pickupsOwed, refundable, missingSeats } = effects;
  const nameOf = ({ name }: TouchedPassenger): string => name || t('carrier.edit.unnamed');
  const whereOf = (passenger: TouchedPassenger): string =>
    effects.tripCount > 1 ? tripLine(passenger, format) : format.route(passenger.originCity, passenger.destCity);
  const choose = ({ bookingId, seat }: Seated, isRefunded: boolean): void => {
    const others = refund.filter((other) => keyOf(other) !== keyOf({ bookingId, seat }));
    onChangeRefund(isRefunded ? [...others, { bookingId, seat }] : others);
  };
  return (
    <>
      <KeyValue label={t('carrier.scope.trips')} value={format.number(effects.tripCount)} />
      <KeyValue label={t('carrier.scope.passengers')} value={format.number(effects.passengerCount)} />
      {(['toldCount', 'freedCount', 'unboardedCount'] as const).map(
        (count) =>
          effects[count] > 0 && (
            <KeyValue key={count} label={t(`carrier.edit.${count}`)} value={format.number(effects[count])} />
          ),
      )}
      {refundable.length > 0 && (
        <Section title={t('carrier.edit.refund')}>
          <Banner
            tone={missingSeats > 0 ? 'warning' : 'success'}
            message={missingSeats > 0 ? t('carrier.edit.tooSmall', { missing: missingSeats }) : t('carrier.edit.fits')}
          />
          {refundable.map((passenger) => (
            <Checkbox
              key={keyOf(passenger)}
              label={nameOf(passenger)}
              hint={`${format.code(passenger.seat)} · ${whereOf(passenger)} · ${format.money(passenger.refundMRU)}`}
              value={refund.some((chosen) => keyOf(chosen) === keyOf(passenger))}
              onChange={(isRefunded) => choose(passenger, isRefunded)}
            />
          ))}
        </Section>
      )}
      {moves.length > 0 && (
        <Section title={t('carrier.edit.moves')}>
          {moves.map((move) => (
            <Row
              flat
              key={keyOf(move)}
              title={nameOf(move)}
              subtitle={whereOf(move)}
              trailing={
                <Text weight="semibold">
                  {t('carrier.edit.move', { from: format.code(move.seat), to: format.code(move.to) })}
                </Text>
              }
            />
          ))}
        </Section>
      )}
      {pickupsOwed.length > 0 && (
        <Section title={t('carrier.edit.pickupsOwed')}>
          <Banner tone="warning" message={t('carrier.edit.pickupsOwedHint')} />
          {pickupsOwed.map((passenger) => (
            <Row
              flat
              key={keyOf(passenger)}
              title={nameOf(passenger)}
              subtitle={`${format.code(passenger.seat)} · ${whereOf(passenger)}`}
            />
          ))}
        </Section>
      )}
    </>
  );
}
