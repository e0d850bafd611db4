import { createVehicle, editUsualTerms } from '@intercity/core/contract/rental/vehicles';
import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { ListCard } from '@/components/ListCard';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { reloadScreen } from '@/lib/api/cache';
import { useT } from '@/lib/i18n/language';
import { useMay } from '@/lib/session/may';
import { useFleet } from './queries';
import { VehicleLine } from './VehicleLine';

const SHELVES = ['listed', 'retired'] as const;

export function FleetScreen(): ReactNode {
  const t = useT();
  const may = useMay();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('listed');
  const vehicles = useFleet(shelf === 'retired');
  return (
    <Screen
      title={t('fleet.title')}
      onRefresh={reloadScreen}
      footer={
        may(createVehicle) && (
          <Button icon={Plus} label={t('fleet.add')} onPress={() => router.push('/agency/vehicles/form')} />
        )
      }
    >
      {may(editUsualTerms) && (
        <Row icon={ScrollText} title={t('fleet.terms.title')} onPress={() => router.push('/agency/terms')} />
      )}
      <Segmented
        label={t('fleet.title')}
        options={SHELVES.map((value) => ({ value, label: t(`fleet.${value}.tab`) }))}
        value={shelf}
        onChange={setShelf}
      />
      <PagedList
        query={vehicles}
        empty={<Empty icon={CarFront} title={t(`fleet.${shelf}.none`)} message={t(`fleet.${shelf}.noneHint`)} />}
      >
        {(vehicle) => (
          <ListCard href={`/agency/vehicles/${vehicle.id}`}>
            <VehicleLine vehicle={vehicle} />
          </ListCard>
        )}
      </PagedList>
    </Screen>
  );
}
