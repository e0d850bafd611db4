import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import type { Order } from '@intercity/core/contract/sales/orders';
import { excessOf, sumAmounts, type Amount } from '@intercity/core/rules/money';
import { chargesOf, discountedPrice } from '@intercity/core/rules/sales/pricing';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { KeyValue } from '@/components/KeyValue';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { PriceLines } from '../orders/PriceLines';
import { PointsToggle } from './PointsToggle';
import { useSetPoints } from './queries';

/** What the old tickets bring to a change, and what is left to pay or to give back. */
function Credit({ changes, dueMRU }: { changes: Order[]; dueMRU: Amount }): ReactNode {
  const t = useT();
  const format = useFormat();
  const creditMRU = sumAmounts(changes.map((change) => change.creditMRU));
  const refundMRU = sumAmounts(changes.map((change) => excessOf(change.creditMRU, change.totalMRU)));
  const carried = changes.reduce((sum, { pointsUsed }) => sum + pointsUsed, 0);
  const returned = changes.reduce((sum, { creditPoints }) => sum + creditPoints, 0) - carried;
  return (
    <Stack gap="sm">
      <KeyValue label={t('checkout.change.credit')} value={format.money(`-${creditMRU}`)} tone="success" />
      {carried > 0 && (
        <KeyValue label={t('checkout.change.pointsCarried')} value={t('common.points', { count: carried })} />
      )}
      {returned > 0 && <KeyValue label={t('checkout.points.back')} value={t('common.points', { count: returned })} />}
      {refundMRU !== '0' && (
        <KeyValue strong label={t('ticket.cancel.refund')} value={format.money(refundMRU)} tone="success" />
      )}
      {(refundMRU === '0' || dueMRU !== '0') && (
        <KeyValue strong label={t('checkout.change.due')} value={format.money(dueMRU)} />
      )}
      <Text variant="label" color="muted">
        {t('checkout.change.stands')}
      </Text>
    </Stack>
  );
}

/** The points and the total. Where there are several orders, each one's own lines stand with it. */
export function CheckoutPrice({ checkout }: { checkout: Checkout }): ReactNode {
  const { loyaltyPoints } = useUser();
  const { mutate, isPending, variables, error } = useSetPoints();
  const { id, orders, pointsUsed } = checkout;
  const changes = orders.filter(({ replacesId }) => replacesId !== null);
  const { lines } = discountedPrice(orders.length > 1 ? [] : orders.flatMap(chargesOf), checkout.discountMRU);
  return (
    <Card>
      {changes.length < orders.length && (
        <PointsToggle
          points={Math.max(loyaltyPoints, pointsUsed)}
          pointsUsed={pointsUsed}
          value={isPending ? variables.body.usePoints === true : checkout.usePoints}
          disabled={isPending}
          onChange={(usePoints) => mutate({ params: { id }, body: { usePoints } })}
        />
      )}
      <ErrorBanner error={error} />
      <PriceLines lines={lines} totalMRU={checkout.totalMRU} />
      {changes.length > 0 && <Credit changes={changes} dueMRU={checkout.dueMRU} />}
    </Card>
  );
}
