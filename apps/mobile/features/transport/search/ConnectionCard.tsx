import type { Connection, TripLeg } from '@intercity/core/contract/transport/search';
import { dayOf } from '@intercity/core/rules/time';
import { expectedTimes } from '@intercity/core/rules/transport/offers';
import type { TripBadge } from '@intercity/core/rules/transport/trip-ranking';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { Fare } from './Fare';
import { VEHICLE_GLYPHS } from './glyphs';
import { usePartyName } from './party-name';
import type { TripSearch } from './trip-search';
import { TripBadges } from './TripBadges';
import { Delay, DeparturePoint } from './TripFacts';

function Leg({ leg }: { leg: TripLeg }): ReactNode {
  const format = useFormat();
  const [departAt, arriveAt] = expectedTimes(leg);
  return (
    <Inline gap="md" align="flex-start">
      <IconTile of={VEHICLE_GLYPHS[leg.vehicleKind]} size={36} />
      <Stack gap="none" grow>
        <Text variant="strong">{format.route(leg.originCity, leg.destCity)}</Text>
        <Text variant="label" color="mutedOnTint">
          {format.day(departAt)} · {format.timeRange(departAt, arriveAt)}
        </Text>
        <Delay trip={leg} />
        <DeparturePoint trip={leg} />
        <Inline justify="space-between">
          <Text variant="label" color="muted">
            {format.company(leg.carrier)}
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
  search: TripSearch;
  badges: TripBadge[];
  /** The way to book it. */
  children: ReactNode;
}

export function ConnectionCard({ connection, search, badges, children }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const passengers = usePartyName(search);
  const { first, second, gapMin, durationMin, totalMRU } = connection;
  const [[start, waitStart], [waitEnd, end]] = [expectedTimes(first), expectedTimes(second)];
  const isOvernight = dayOf(waitStart) !== dayOf(waitEnd);
  const wait = { duration: format.duration(gapMin), town: format.town(first.destCity) };
  return (
    <Card>
      <Stack gap="xs">
        <TripBadges badges={badges} />
        <Inline wrap justify="space-between">
          <Text variant="title">{format.timeRange(start, end)}</Text>
          <Fare amount={totalMRU} />
        </Inline>
        <Inline wrap justify="space-between">
          <Text variant="label" color="mutedOnTint">
            {format.duration(durationMin)} · {t('search.change.twoTickets')}
          </Text>
          <Text variant="label" color="muted" align="end">
            {t('search.change.totalFor', { passengers })}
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
      {children}
    </Card>
  );
}
