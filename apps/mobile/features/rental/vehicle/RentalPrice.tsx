import { compareAmounts, type Amount } from '@intercity/core/rules/money';
import type { Price } from '@intercity/core/rules/sales/pricing';
import { rentalDays, type Period } from '@intercity/core/rules/rental/rental';
import { MINUTES_PER_DAY, minutesBetween } from '@intercity/core/rules/time';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { PriceLines } from '@/features/sales';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

interface Props {
  price: Pick<Price, 'lines' | 'totalMRU'>;
  period: Period;
  depositMRU: Amount;
  /** A switch that changes the price, above its lines. */
  children?: ReactNode;
}

/** The breakdown, with the deposit standing apart. */
export function RentalPrice({ price, period, depositMRU, children }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const minutes = minutesBetween(period.start, period.end);
  const days = t('common.days', { count: rentalDays(period) });
  const deposit =
    compareAmounts(depositMRU, '0') > 0
      ? { title: t('rental.deposit.title', { amount: format.money(depositMRU) }), subtitle: t('rental.deposit.where') }
      : { title: t('rental.deposit.none') };
  return (
    <Stack gap="sm">
      <Card>
        {children}
        <PriceLines lines={price.lines} totalMRU={price.totalMRU} />
        {minutes > 0 && minutes % MINUTES_PER_DAY !== 0 && (
          <Text variant="label" color="muted">
            {t('rental.period.roundedUp', { duration: format.duration(minutes), days })}
          </Text>
        )}
      </Card>
      <Row icon={Banknote} {...deposit} />
    </Stack>
  );
}
