import { editVehicle, getFleetVehicle, listFleet, type Vehicle } from '@intercity/core/contract/rental/vehicles';
import { vehicleTitle } from '@intercity/core/rules/rental/rental';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { KeyValue } from '@/components/KeyValue';
import { Photo } from '@/components/Photo';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { radius } from '@/components/tokens';
import { reloadScreen } from '@/lib/api/cache';
import { useApiMutation, useApiQuery } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { VehicleBlocks } from './VehicleBlocks';

function Terms({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Card gap="sm">
      <KeyValue label={t('fleet.field.dayRateMRU')} value={format.money(vehicle.dayRateMRU)} />
      <KeyValue label={t('fleet.field.driverOption')} value={t(`rental.driverOption.${vehicle.driverOption}`)} />
      {vehicle.driverOption !== 'self' && (
        <KeyValue label={t('fleet.field.driverDayRateMRU')} value={format.money(vehicle.driverDayRateMRU)} />
      )}
      <KeyValue label={t('fleet.field.depositMRU')} value={format.money(vehicle.depositMRU)} />
      <KeyValue label={t('rental.instant')} value={t(vehicle.instantBooking ? 'fleet.yes' : 'fleet.no')} />
    </Card>
  );
}

function Retirement({ vehicle: { id, retired } }: { vehicle: Vehicle }): ReactNode {
  const t = useT();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const edit = useApiMutation(editVehicle, { invalidates: [listFleet, getFleetVehicle], onSuccess: close });
  const step = retired ? 'restore' : 'retire';
  const label = t(`fleet.${step}.action`);
  return (
    <>
      <Button variant={retired ? 'link' : 'dangerLink'} label={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        danger={!retired}
        title={label}
        message={t(`fleet.${step}.message`)}
        confirmLabel={label}
        busy={edit.isPending}
        error={edit.error}
        onConfirm={() => edit.mutate({ params: { id }, body: { retired: !retired } })}
        onClose={close}
      />
    </>
  );
}

export function FleetVehicleScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getFleetVehicle, { params: { id } });
  const { data } = query;
  return (
    <Screen
      title={data && vehicleTitle(data)}
      subtitle={data && `${format.town(data.city)} · ${data.year} · ${t('common.seats', { count: data.seats })}`}
      onRefresh={reloadScreen}
      footer={
        data && (
          <Button
            icon={Pencil}
            label={t('fleet.edit')}
            onPress={() => router.push(`/agency/vehicles/form?vehicleId=${id}`)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(vehicle) => (
          <>
            {vehicle.retired && <Banner tone="warning" message={t('fleet.retired.notice')} />}
            <Photo id={vehicle.photos[0]} style={styles.cover} />
            <Terms vehicle={vehicle} />
            <VehicleBlocks vehicleId={id} blocks={vehicle.blocks} />
            <Retirement vehicle={vehicle} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 16 / 9, borderRadius: radius.card } });
