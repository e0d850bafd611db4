import type { Connection } from '@intercity/core/contract/transport/search';
import { connectionBadges } from '@intercity/core/rules/transport/connections';
import type { Day } from '@intercity/core/rules/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Route from 'lucide-react-native/icons/route';
import type { ComponentType, ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Empty } from '@/components/Empty';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useToday } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { ConnectionCard } from './ConnectionCard';
import { useDayName } from './day-name';
import { useAlternatives } from './queries';
import type { TripSearch } from './trip-search';

export interface ConnectionSlot {
  /** Under a trip with a change: the way to book both of its legs. */
  BookConnection: ComponentType<{ connection: Connection; search: TripSearch }>;
}

interface Props extends ConnectionSlot {
  search: TripSearch;
  /** The day has trips, but none with room for the party. */
  isFull: boolean;
  onChooseDay: (day: Day) => void;
  onEdit: () => void;
}

/** What to do when a day has nothing that the party can book. */
export function Alternatives({ search, isFull, onChooseDay, onEdit, BookConnection }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const dayName = useDayName();
  const alternatives = useAlternatives(search);
  const full = t('search.none.full', { passengers: t('common.passengers', { count: search.pax }) });
  const emptyDay = t(search.date === useToday() ? 'search.none.today' : 'search.none.day');
  const empty = (
    <Empty
      icon={Route}
      title={isFull ? full : t('search.none.route')}
      message={t('search.none.routeHint')}
      action={{ label: t('search.edit'), onPress: onEdit }}
    />
  );
  // A booking is changed for one trip, never for two.
  const data = search.replaces && alternatives.data ? { ...alternatives.data, connections: [] } : alternatives.data;
  return (
    <QueryView
      query={{ data, error: alternatives.error, refetch: alternatives.refetch }}
      empty={empty}
      isEmpty={({ days, connections }) => days.length + connections.length === 0}
    >
      {({ days, connections }) => (
        <>
          <Banner
            tone="neutral"
            icon={days.length > 0 ? CalendarX : Route}
            title={isFull ? full : days.length > 0 ? emptyDay : t('search.none.direct')}
          />
          {days.length > 0 && (
            <Section title={t('search.none.nearestDays')}>
              {days.map(({ date, lowestFareMRU }) => (
                <Row
                  key={date}
                  icon={CalendarDays}
                  tone="success"
                  title={dayName(date)}
                  subtitle={lowestFareMRU ? t('search.fromFare', { fare: format.money(lowestFareMRU) }) : undefined}
                  onPress={() => onChooseDay(date)}
                />
              ))}
            </Section>
          )}
          {connections.length > 0 && (
            <Section title={t('search.change.title')}>
              <Text variant="label" color="muted">
                {t('search.change.terms')}
              </Text>
              {connections.map((connection) => (
                <ConnectionCard
                  key={connection.first.id + connection.second.id}
                  connection={connection}
                  search={search}
                  badges={connectionBadges(connection, connections)}
                >
                  <BookConnection connection={connection} search={search} />
                </ConnectionCard>
              ))}
            </Section>
          )}
        </>
      )}
    </QueryView>
  );
}
