import type { VehicleResults } from '@intercity/core/contract/rental/search';
import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Empty } from '@/components/Empty';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { space } from '@/components/tokens';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { kilometres } from '../terms/term-words';
import { activeLabel } from './option-label';
import { activeFilters, clearFilters, setFilters, type Chosen } from './route-search';

interface Props {
  results: VehicleResults;
  chosen: Chosen;
  onChangeSearch: () => void;
}

function NearbyTown({ city, km, count, passFilters }: VehicleResults['nearbyTowns'][number]): ReactNode {
  const t = useT();
  const format = useFormat();
  const facts = [
    kilometres(km, t, format),
    t('rental.vehicles', { count }),
    ...(passFilters ? [] : [t('rental.empty.unfiltered')]),
  ];
  const open = (): void => {
    if (!passFilters) clearFilters();
    router.setParams({ city });
  };
  return <Row icon={MapPin} title={format.town(city)} subtitle={facts.join(' · ')} onPress={open} />;
}

/** Names the one change that brings the most back, and makes it in one tap. */
export function NoVehicles({ results: { relaxation, facets, nearbyTowns }, chosen, onChangeSearch }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const look = { icon: SearchX, title: t('rental.empty.title') };
  const vehicles = t('rental.vehicles', { count: relaxation?.count ?? 0 });
  if (relaxation?.kind === 'filter') {
    const name = relaxation.filter;
    const filter = format.list(chosen[name].map((value) => activeLabel({ name, value }, facets, t, format)));
    return (
      <Empty
        {...look}
        message={t('rental.empty.drop', { filter, vehicles })}
        action={{
          label: t('rental.empty.dropAction', { vehicles }),
          onPress: () => setFilters({ [name]: [] }),
        }}
      />
    );
  }
  if (relaxation?.kind === 'dates') {
    const { start, end } = relaxation;
    return (
      <Empty
        {...look}
        icon={CalendarRange}
        message={t('rental.empty.shift', { start: format.day(start), end: format.day(end), vehicles })}
        action={{ label: t('rental.empty.shiftAction', { vehicles }), onPress: () => router.setParams({ start, end }) }}
      />
    );
  }
  // A town with vehicles has makes to offer, whatever the filters.
  const wayOut =
    activeFilters(chosen).length > 0 && facets.make.length > 0
      ? { message: t('rental.empty.filtered'), action: { label: t('rental.filters.clear'), onPress: clearFilters } }
      : {
          message: t(facets.make.length > 0 ? 'rental.empty.town' : 'rental.empty.noAgency'),
          action: { label: t('rental.search.change'), onPress: onChangeSearch },
        };
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: space.xxl }}>
      <Empty {...look} {...wayOut} />
      {nearbyTowns.length > 0 && (
        <Section title={t('rental.empty.nearby')}>
          {nearbyTowns.map((town) => (
            <NearbyTown key={town.city} {...town} />
          ))}
        </Section>
      )}
    </ScrollView>
  );
}
