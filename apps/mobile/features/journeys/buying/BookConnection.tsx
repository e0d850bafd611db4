import type { Connection, TripLeg } from '@intercity/core/contract/transport/search';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { Leg, TripSearch } from '@/features/transport';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { useHoldLegs } from '../plans/queries';
import { ClashWarning } from './ClashWarning';
import { goOn } from './go-on';

const stretchOf = ({ id, originCity, destCity }: TripLeg): Leg => ({ tripId: id, origin: originCity, dest: destCity });

/** One tap holds the best seats on both legs, or on neither. The checkout offers to change them. */
export function BookConnection({
  connection: { first, second },
  search,
}: {
  connection: Connection;
  search: TripSearch;
}): ReactNode {
  const t = useT();
  const isOnline = useOnline();
  const hold = useHoldLegs(({ orders }) => goOn(orders, search));
  const { pax, children, infants, from: fromOrderId } = search;
  const legs = [
    { ...stretchOf(first), pax, children, infants, fromOrderId, thenTripId: second.id, thenDest: second.destCity },
    { ...stretchOf(second), pax, children, infants },
  ];
  return (
    <>
      <ClashWarning leg={first} search={search} />
      <ErrorBanner error={hold.error} />
      <Button
        small
        label={t('search.change.start')}
        busy={hold.isPending}
        disabled={!isOnline}
        onPress={() => hold.mutate({ body: { legs } })}
      />
    </>
  );
}
