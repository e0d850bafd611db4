import { listFleet } from '@intercity/core/contract/rental/vehicles';
import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { reloadScreen } from '@/lib/api/cache';
import { useApiPages } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';
import { FleetVehicleCard } from './FleetVehicleCard';

const SHELVES = ['listed', 'retired'] as const;

export function FleetScreen(): ReactNode {
  const t = useT();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('listed');
  const vehicles = useApiPages(listFleet, { query: { retired: shelf === 'retired' } });
  return (
    <Screen
      title={t('fleet.title')}
      onRefresh={reloadScreen}
      footer={<Button icon={Plus} label={t('fleet.add')} onPress={() => router.push('/agency/vehicles/form')} />}
    >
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
          <FleetVehicleCard vehicle={vehicle} onPress={() => router.push(`/agency/vehicles/${vehicle.id}`)} />
        )}
      </PagedList>
    </Screen>
  );
}
