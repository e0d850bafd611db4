import type { Manifest, Passenger } from '@intercity/core/contract/transport/boarding';
import { voidCounterSale } from '@intercity/core/contract/transport/counter';
import { findPassengers, passengersAt, type StopList } from '@intercity/core/rules/transport/passenger-lists';
import { isClosed } from '@intercity/core/rules/transport/timetable';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { Fragment, useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Empty } from '@/components/Empty';
import { Field } from '@/components/Field';
import { Divider, Inline, Stack } from '@/components/Layout';
import { useT } from '@/lib/i18n/language';
import { useMay } from '@/lib/session/may';
import { VoidSaleSheet } from '../counter/VoidSaleSheet';
import { PassengerRow } from './PassengerRow';
import { UndoBoardingSheet } from './UndoBoardingSheet';

const AT_A_STOP = ['boarding', 'leaving', 'aboard'] as const;

/** A counter sale is voided from its first seat, while none of it has boarded. */
function leadsUnboardedSale(passenger: Passenger, passengers: Passenger[]): boolean {
  const party = passengers.filter(({ bookingId }) => bookingId === passenger.bookingId);
  return passenger.cashMRU !== null && party[0] === passenger && party.every(({ boardedAt }) => !boardedAt);
}

interface Props {
  manifest: Manifest;
  passengers: Passenger[];
  /** The stop to list. Left out, the whole trip. */
  town?: string;
}

export function PassengerList({ manifest, passengers, town }: Props): ReactNode {
  const t = useT();
  const may = useMay();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<keyof StopList>('boarding');
  const [saleToVoid, setSaleToVoid] = useState<string | null>(null);
  const [toUndo, setToUndo] = useState<Passenger | null>(null);
  const { trip } = manifest;
  const atStop = town === undefined ? null : passengersAt(town, trip, passengers);
  const listed = atStop?.[group] ?? passengers;
  const found = findPassengers(listed, query);
  const isOpen = !isClosed(trip);

  const rows = found.map((passenger, index) => {
    const canVoid = isOpen && may(voidCounterSale) && leadsUnboardedSale(passenger, passengers);
    return (
      <Fragment key={`${passenger.bookingId} ${passenger.number}`}>
        {index > 0 && <Divider />}
        <PassengerRow
          passenger={passenger}
          trip={trip}
          onVoid={canVoid ? () => setSaleToVoid(passenger.bookingId) : undefined}
          onUndo={isOpen && passenger.boardedAt ? () => setToUndo(passenger) : undefined}
        />
      </Fragment>
    );
  });
  const nobody = atStop ? (
    <Empty icon={Users} title={t('boarding.manifest.noneHere')} />
  ) : (
    <Empty icon={Users} title={t('boarding.manifest.none')} message={t('boarding.manifest.noneHint')} />
  );
  return (
    <>
      {atStop && (
        <Inline gap="sm" wrap>
          {AT_A_STOP.map((each) => (
            <Chip
              key={each}
              label={t(`boarding.list.${each}`)}
              count={atStop[each].length}
              selected={each === group}
              onPress={() => setGroup(each)}
            />
          ))}
        </Inline>
      )}
      {listed.length === 0 ? (
        nobody
      ) : (
        <Field
          icon={Search}
          label={t('boarding.manifest.search')}
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {listed.length > 0 && found.length === 0 && (
        <Empty icon={Search} title={t('boarding.manifest.noMatch')} message={t('boarding.manifest.noMatchHint')} />
      )}
      {found.length > 0 && (
        <Card>
          <Stack role="list">{rows}</Stack>
        </Card>
      )}
      {saleToVoid && <VoidSaleSheet saleId={saleToVoid} onClose={() => setSaleToVoid(null)} />}
      {toUndo && <UndoBoardingSheet manifest={manifest} passenger={toUndo} onClose={() => setToUndo(null)} />}
    </>
  );
}
