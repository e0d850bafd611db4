import type { Booking } from '@intercity/core/contract/transport/bookings';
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
import { OrderStatusPill } from '@/features/sales';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

const QR_SIZE = 208;
const NOTCH = 24;

function Stop({ town, at, align }: { town: string; at: string; align: 'start' | 'end' }): ReactNode {
  const format = useFormat();
  return (
    <Stack gap="none" grow>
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

export function BoardingPass({ booking }: { booking: Booking }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { trip, qrToken, code, passengers } = booking;
  return (
    <View style={styles.pass}>
      <Stack style={styles.head}>
        <Inline>
          <Text variant="strong" color="mutedOnInk" userText grow>
            {trip.carrier.name}
          </Text>
          <OrderStatusPill status={booking.status} />
        </Inline>
        <Inline>
          <Stop town={trip.originCity} at={trip.departAt} align="start" />
          <Stack gap="none" align="center">
            <Icon of={ArrowRight} color="accent" mirror />
            <Text variant="caption" color="mutedOnInk" maxFontSizeMultiplier={1.1}>
              {format.duration(trip.durationMin)}
            </Text>
          </Stack>
          <Stop town={trip.destCity} at={trip.arriveAt} align="end" />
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
        {passengers.map(({ seat, name, idNumber }, index) => (
          <Inline key={seat} gap="md">
            <Stack gap="none" grow>
              <Text variant="strong" userText={name !== ''}>
                {name || t('ticket.passenger', { number: index + 1 })}
              </Text>
              {idNumber && (
                <Text variant="label" color="muted">
                  {format.code(idNumber)}
                </Text>
              )}
            </Stack>
            <Text variant="label" color="muted">
              {t('ticket.seat')}
            </Text>
            <Text variant="heading">{format.code(seat)}</Text>
          </Inline>
        ))}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  pass: { overflow: 'hidden', borderRadius: radius.hero, backgroundColor: colors.surface },
  head: { padding: space.xl, paddingVertical: space.lg, backgroundColor: colors.ink },
  stub: { paddingTop: space.xl, paddingHorizontal: space.xl },
  tear: { marginHorizontal: -NOTCH / 2, marginBottom: -space.md, marginTop: space.xs },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radius.pill, backgroundColor: colors.canvas },
  perforation: { flex: 1, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.track },
  seats: { padding: space.xl, paddingVertical: space.lg },
});
