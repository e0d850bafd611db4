import type { BookedPassenger, Booking } from '@intercity/core/contract/transport/bookings';
import { plusMinutes } from '@intercity/core/rules/time';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Direction } from '@/components/Direction';
import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { OrderPill } from '@/features/sales';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

const QR_SIZE = 208;
const NOTCH = 24;

interface StopProps {
  town: string;
  published: string;
  delayMin: number;
  align: 'start' | 'end';
}

function Stop({ town, published, delayMin, align }: StopProps): ReactNode {
  const format = useFormat();
  const at = plusMinutes(published, delayMin);
  return (
    <Stack gap="none" grow>
      {delayMin > 0 && (
        <Text aria-hidden variant="strong" color="mutedOnInk" align={align} style={styles.struck}>
          {format.time(published)}
        </Text>
      )}
      <Text variant="hero" color="surface" align={align} maxFontSizeMultiplier={1.1}>
        {format.time(at)}
      </Text>
      <Text variant="strong" color="surface" align={align} maxFontSizeMultiplier={1.1}>
        {format.town(town)}
      </Text>
      <Text variant="label" color="mutedOnInk" align={align} maxFontSizeMultiplier={1.1}>
        {format.day(at)}
      </Text>
    </Stack>
  );
}

function Scannable({ token, code }: { token: string; code: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Stack gap="xs" align="center">
      <View accessible role="img" aria-label={t('ticket.qr')}>
        <Direction value="ltr">
          <QRCode value={token} size={QR_SIZE} ecl="L" color={colors.ink} backgroundColor={colors.surface} />
        </Direction>
      </View>
      <Text variant="title" selectable>
        {format.code(groupTicketCode(code))}
      </Text>
      <Text variant="label" color="muted" align="center">
        {t('ticket.show')}
      </Text>
    </Stack>
  );
}

function Passenger({ passenger, number }: { passenger: BookedPassenger; number: number }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { seat, name, idNumber, kind, infantName } = passenger;
  const details = [
    kind === 'child' && t('booking.passengers.child'),
    idNumber && format.code(idNumber),
    infantName !== null && [t('booking.passengers.infant'), infantName].filter(Boolean).join(' · '),
  ].flatMap((detail) => detail || []);
  return (
    <Inline gap="md">
      <Stack gap="none" grow>
        <Text variant="strong" userText={name !== ''}>
          {name || t('ticket.passenger', { number })}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="label" color="muted">
            {detail}
          </Text>
        ))}
      </Stack>
      <Text variant="label" color="muted">
        {t('ticket.seat')}
      </Text>
      <Text variant="heading">{format.code(seat)}</Text>
    </Inline>
  );
}

export function BoardingPass({ booking }: { booking: Booking }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { trip, qrToken, code, passengers } = booking;
  const cancelled = booking.cancelledPassengers.map(({ seat, name }) => `${format.code(seat)} ${name}`.trim());
  return (
    <View style={styles.pass}>
      <Stack style={styles.head}>
        <Inline>
          <Text variant="strong" color="mutedOnInk" userText grow>
            {format.company(trip.carrier)}
          </Text>
          <OrderPill order={booking} />
        </Inline>
        <Inline>
          <Stop town={trip.originCity} published={trip.departAt} delayMin={trip.delayMin} align="start" />
          <Stack gap="none" align="center">
            <Icon of={ArrowRight} color="accent" mirror />
            <Text variant="caption" color="mutedOnInk" maxFontSizeMultiplier={1.1}>
              {format.duration(trip.durationMin)}
            </Text>
          </Stack>
          <Stop town={trip.destCity} published={trip.arriveAt} delayMin={trip.delayMin} align="end" />
        </Inline>
      </Stack>
      {qrToken && code && booking.endedBy === null && (
        <>
          <View style={styles.stub}>
            <Scannable token={qrToken} code={code} />
          </View>
          <Inline gap="xs" style={styles.tear}>
            <View style={styles.notch} />
            <View style={styles.perforation} />
            <View style={styles.notch} />
          </Inline>
        </>
      )}
      <Stack gap="sm" style={styles.seats}>
        {passengers.map((passenger, index) => (
          <Passenger key={passenger.seat} passenger={passenger} number={index + 1} />
        ))}
        {cancelled.length > 0 && (
          <Text variant="label" color="muted">
            {t('ticket.change.cancelled', { seats: format.list(cancelled) })}
          </Text>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  pass: { overflow: 'hidden', borderRadius: radius.hero, backgroundColor: colors.surface },
  head: { padding: space.xl, paddingVertical: space.lg, backgroundColor: colors.ink },
  struck: { textDecorationLine: 'line-through' },
  stub: { paddingTop: space.xl, paddingHorizontal: space.xl },
  tear: { marginHorizontal: -NOTCH / 2, marginBottom: -space.md, marginTop: space.xs },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radius.pill, backgroundColor: colors.canvas },
  perforation: { flex: 1, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.track },
  seats: { padding: space.xl, paddingVertical: space.lg },
});
