import type { Passenger } from '@intercity/core/contract/transport/boarding';
import { findPassengers } from '@intercity/core/rules/transport/offline-boarding';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { Fragment, useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Field } from '@/components/Field';
import { Divider, Stack } from '@/components/Layout';
import { useT } from '@/lib/i18n/language';
import { VoidSaleSheet, type SaleToVoid } from '../counter/VoidSaleSheet';
import { PassengerRow } from './PassengerRow';

/** A counter sale is voided whole, from its first seat, while none of it has boarded. */
function voidableSale(passenger: Passenger, passengers: Passenger[]): SaleToVoid | null {
  const rows = passengers.filter(({ bookingId }) => bookingId === passenger.bookingId);
  if (passenger.cashMRU === null || rows[0] !== passenger || rows.some(({ boardedAt }) => boardedAt)) return null;
  return { id: passenger.bookingId, totalMRU: passenger.cashMRU, seats: rows.map(({ seat }) => seat) };
}

export function PassengerList({ passengers }: { passengers: Passenger[] }): ReactNode {
  const t = useT();
  const [query, setQuery] = useState('');
  const [toVoid, setToVoid] = useState<SaleToVoid | null>(null);
  const found = findPassengers(passengers, query);
  if (passengers.length === 0)
    return <Empty icon={Users} title={t('carrier.manifest.none')} message={t('carrier.manifest.noneHint')} />;
  return (
    <>
      <Field
        icon={Search}
        label={t('carrier.manifest.search')}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {found.length === 0 ? (
        <Empty icon={Search} title={t('carrier.manifest.noMatch')} message={t('carrier.manifest.noMatchHint')} />
      ) : (
        <Card>
          <Stack role="list">
            {found.map((passenger, index) => {
              const sale = voidableSale(passenger, passengers);
              return (
                <Fragment key={`${passenger.bookingId} ${passenger.seat}`}>
                  {index > 0 && <Divider />}
                  <PassengerRow passenger={passenger} onVoid={sale ? () => setToVoid(sale) : undefined} />
                </Fragment>
              );
            })}
          </Stack>
        </Card>
      )}
      {toVoid && <VoidSaleSheet sale={toVoid} onClose={() => setToVoid(null)} />}
    </>
  );
}
