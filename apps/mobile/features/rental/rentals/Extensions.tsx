import { cancelRental, type Rental } from '@intercity/core/contract/rental/rentals';
import { isExtendable, waitingExtension } from '@intercity/core/rules/rental/steps';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { CancelOrder, MoneyNotice, PriceLines, ReceiptRow } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { ExtendSheet } from './ExtendSheet';

export function ExtendAction({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const isOnline = useOnline();
  const now = useNow();
  const [isOpen, setOpen] = useState(false);
  if (!isExtendable(rental, now) || waitingExtension(rental)) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label={t('rental.extend.title')}
        disabled={!isOnline}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ExtendSheet rental={rental} onClose={() => setOpen(false)} />}
    </>
  );
}

/** The renter's latest extension, while it waits or if it fell through. */
export function LatestExtension({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const latest = rental.extensions.at(-1);
  if (!latest || !isExtendable(rental, now)) return null;
  return (
    <>
      {latest.ending && (
        <Banner tone="warning" message={t('rental.extend.failed', { when: format.dayTime(latest.endsAt) })} />
      )}
      {waitingExtension(rental) && (
        <Card gap="none">
          <Row
            flat
            icon={CalendarPlus}
            tone="warning"
            title={t('rental.extend.until', { when: format.dayTime(latest.endsAt) })}
            subtitle={t(
              latest.status === 'requested' ? 'rental.reservation.requested' : 'rental.reservation.pending_payment',
            )}
          />
          <CancelOrder small call={cancelRental} order={latest} />
        </Card>
      )}
      <MoneyNotice order={latest} />
    </>
  );
}

/** What each paid extension cost. */
export function PaidExtensions({ rental, withReceipts }: { rental: Rental; withReceipts?: boolean }): ReactNode {
  const t = useT();
  const format = useFormat();
  return rental.extensions
    .filter(({ endsAt }) => endsAt <= rental.end)
    .map((extension) => (
      <Card key={extension.id}>
        <Text variant="strong">{t('rental.extend.until', { when: format.dayTime(extension.endsAt) })}</Text>
        <PriceLines lines={extension.lines.filter(({ quantity }) => quantity > 0)} totalMRU={extension.totalMRU} />
        {withReceipts && <ReceiptRow order={extension} />}
      </Card>
    ));
}
