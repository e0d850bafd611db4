import { getCheckout } from '@intercity/core/contract/sales/checkouts';
import { getOrder, type Order } from '@intercity/core/contract/sales/orders';
import { hasRunOut } from '@intercity/core/rules/sales/deadlines';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Countdown } from '@/components/Countdown';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { changePlan, goToCheckout, orderPeriod } from '@/features/sales';
import { retakeSeats, type Travellers } from '@/features/transport';
import { api } from '@/lib/api/client';
import { useApiQuery } from '@/lib/api/hooks';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUserIfAny } from '@/lib/session/user';

function LapsedOutbound({ order }: { order: Order }): ReactNode {
  const t = useT();
  const retake = useMutation({
    async mutationFn() {
      const { orders } = await api(getCheckout, { params: { id: order.checkoutId } });
      return retakeSeats(orders.filter(({ kind, startsAt }) => kind === 'booking' && startsAt <= order.startsAt));
    },
    onSuccess: ({ orders }) => router.setParams({ from: orders.at(-1)?.id }),
  });
  return (
    <>
      <Banner tone="warning" message={t('journey.roundTrip.lapsed')}>
        <Button
          small
          variant="secondary"
          label={t('booking.retakeAll')}
          busy={retake.isPending}
          onPress={retake.mutate}
        />
      </Banner>
      <ErrorBanner error={retake.error} />
    </>
  );
}

function HeldOutbound({ order, until }: { order: Order; until: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const skipReturn = (): void => {
    changePlan({ isRoundTrip: false });
    goToCheckout(order);
  };
  return (
    <Card gap="none" style={{ paddingBottom: 0 }}>
      <Text variant="strong">{t('journey.roundTrip.back')}</Text>
      <Text variant="label" color="mutedOnTint">
        {t('journey.roundTrip.outbound', { when: orderPeriod(order, format) })}
      </Text>
      <Inline wrap justify="space-between" style={{ rowGap: 0 }}>
        <Countdown variant="label" tone="warning" until={until} label={(time) => t('booking.heldFor', { time })} />
        <Button small variant="link" label={t('search.form.oneWay')} onPress={skipReturn} />
      </Inline>
    </Card>
  );
}

interface Props {
  search: Travellers;
  /** On a seat map, which has a countdown of its own. */
  onlyIfLapsed?: boolean;
}

function Outbound({ id, search, onlyIfLapsed }: Props & { id: string }): ReactNode {
  const now = useNow(1000);
  const order = useApiQuery(getOrder, { params: { id } }, { follows: ['orders'] }).data;
  if (order?.subject.kind !== 'booking' || order.subject.destCity !== search.origin) return null;
  if (hasRunOut(order, now)) return <LapsedOutbound order={order} />;
  return order.expiresAt && !onlyIfLapsed && <HeldOutbound order={order} until={order.expiresAt} />;
}

/** Where the traveller is in a round trip: choosing the way out, or the way back while the way out is held. */
export function RoundTripStep(props: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const user = useUserIfAny();
  const { from, returnDate, date = '' } = props.search;
  if (from) return user && <Outbound id={from} {...props} />;
  if (!returnDate || props.onlyIfLapsed) return null;
  return (
    <Banner
      icon={Repeat}
      message={t('journey.roundTrip.out', { day: format.day(returnDate > date ? returnDate : date) })}
    />
  );
}
