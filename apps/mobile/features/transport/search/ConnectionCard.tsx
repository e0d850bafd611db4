import type { Connection, TripLeg } from '@intercity/core/contract/transport/search';
import { dayOf } from '@intercity/core/rules/time';
import type { TripBadge } from '@intercity/core/rules/transport/trip-ranking';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Tickets from 'lucide-react-native/icons/tickets';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { Fare } from './Fare';
import { VEHICLE_GLYPHS } from './glyphs';
import { openSeats, type Party } from './links';
import { TripBadges } from './TripBadges';
import { TripTimes } from './TripTimes';

function Leg({ leg }: { leg: TripLeg }): ReactNode {
  const format = useFormat();
  return (
    <Inline gap="md" align="flex-start">
      <IconTile of={VEHICLE_GLYPHS[leg.vehicleKind]} size={36} />
      <Stack gap="none" grow>
        <Text variant="strong">{format.route(leg.originCity, leg.destCity)}</Text>
        <Text variant="label" color="mutedOnTint">
          {format.day(leg.departAt)} · {format.timeRange(leg.departAt, leg.arriveAt)}
        </Text>
        <Inline justify="space-between">
          <Text variant="label" color="muted">
            {leg.carrier.name}
          </Text>
          <Text variant="label" weight="semibold" align="end">
            {format.money(leg.totalMRU)}
          </Text>
        </Inline>
      </Stack>
    </Inline>
  );
}

interface Props {
  connection: Connection;
  party: Party;
  badges: TripBadge[];
}

export function ConnectionCard({ connection, party, badges }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const { first, second, gapMin, totalMRU } = connection;
  const isOvernight = dayOf(first.arriveAt) !== dayOf(second.departAt);
  const wait = { duration: format.duration(gapMin), town: format.town(first.destCity) };
  return (
    <Card>
      <Stack gap="xs">
        <TripBadges badges={badges} />
        <Inline wrap justify="space-between">
          <TripTimes departAt={first.departAt} arriveAt={second.arriveAt} />
          <Fare amount={totalMRU} />
        </Inline>
        <Inline wrap justify="space-between">
          <Pill tone="info" icon={Tickets} label={t('search.change.twoTickets')} />
          <Text variant="label" color="muted" align="end">
            {t('search.change.totalFor', { passengers: t('common.passengers', { count: party.pax }) })}
          </Text>
        </Inline>
      </Stack>
      <Divider />
      <Leg leg={first} />
      <Pill
        tone={isOvernight ? 'warning' : 'neutral'}
        icon={isOvernight ? Moon : Clock}
        label={t(isOvernight ? 'search.change.night' : 'search.change.wait', wait)}
      />
      <Leg leg={second} />
      <Button
        small
        label={t('search.change.start')}
        disabled={!isOnline}
        onPress={() => openSeats(first.id, party, second.id)}
      />
    </Card>
  );
}
