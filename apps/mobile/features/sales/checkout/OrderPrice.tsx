import { getMe } from '@intercity/core/contract/identity/accounts';
import { getOrder, setOrderPoints, type Order } from '@intercity/core/contract/sales/orders';
import { useEffect, type ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { cacheAnswer } from '@/lib/api/cache';
import { useApiMutation } from '@/lib/api/hooks';
import { useUser } from '@/lib/session/user';
import { PointsToggle } from './PointsToggle';
import { PriceLines } from '../orders/PriceLines';

export function OrderPrice({ order }: { order: Order }): ReactNode {
  const { loyaltyPoints } = useUser();
  const { id, usePoints, pointsUsed } = order;
  const { mutate, isPending, variables, error } = useApiMutation(setOrderPoints, {
    invalidates: [getMe],
    onSuccess: (priced, { params }) => cacheAnswer(getOrder, { params }, priced),
  });
  // The discount is on by default, also for a hold that comes here without passing through Continue.
  useEffect(() => {
    if (usePoints === null) mutate({ params: { id }, body: { usePoints: true } });
  }, [id, mutate, usePoints]);

  return (
    <Card>
      <PointsToggle
        points={Math.max(loyaltyPoints, pointsUsed)}
        pointsUsed={pointsUsed}
        value={isPending ? variables.body.usePoints : usePoints === true}
        disabled={isPending}
        onChange={(value) => mutate({ params: { id }, body: { usePoints: value } })}
      />
      <ErrorBanner error={error} />
      <PriceLines lines={order.lines} totalMRU={order.totalMRU} />
    </Card>
  );
}
