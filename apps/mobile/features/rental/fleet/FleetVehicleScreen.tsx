import { editVehicle, type FleetVehicle } from '@intercity/core/contract/rental/vehicles';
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
import { Section } from '@/components/Section';
import { radius } from '@/components/tokens';
import { StaffHistory } from '@/features/sales';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useMay } from '@/lib/session/may';
import { unitPrice } from '../terms/term-words';
import { TermsCard } from '../terms/TermsCard';
import { useEditVehicle, useFleetVehicle } from './queries';
import { VehicleBlocks } from './VehicleBlocks';

function Prices({ vehicle }: { vehicle: FleetVehicle }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Card gap="sm">
      {vehicle.plate !== null && <KeyValue label={t('rental.reservation.plate')} value={format.code(vehicle.plate)} />}
      <KeyValue label={t('fleet.field.dayRateMRU')} value={unitPrice(vehicle.dayRateMRU, t, format)} />
      <KeyValue label={t('fleet.field.driverOption')} value={t(`rental.driverOption.${vehicle.driverOption}`)} />
      {vehicle.driverOption !== 'self' && (
        <KeyValue label={t('fleet.field.driverDayRateMRU')} value={unitPrice(vehicle.driverDayRateMRU, t, format)} />
      )}
      {(['weekPercent', 'monthPercent'] as const).map(
        (name) =>
          vehicle[name] > 0 && (
            <KeyValue key={name} label={t(`fleet.field.${name}`)} value={format.code(`${vehicle[name]}\u00a0%`)} />
          ),
      )}
      <KeyValue label={t('fleet.field.depositMRU')} value={format.money(vehicle.depositMRU)} />
      <KeyValue label={t('rental.instant')} value={t(vehicle.instantBooking ? 'fleet.yes' : 'fleet.no')} />
    </Card>
  );
}

function Retirement({ vehicle: { id, retired } }: { vehicle: FleetVehicle }): ReactNode {
  const t = useT();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const edit = useEditVehicle();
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
        onConfirm={() => edit.mutate({ params: { id }, body: { retired: !retired } }, { onSuccess: close })}
        onClose={close}
      />
    </>
  );
}

export function FleetVehicleScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFleetVehicle(id);
  const mayEdit = useMay()(editVehicle);
  const { data } = query;
  return (
    <Screen
      title={data && vehicleTitle(data)}
      subtitle={data && `${format.town(data.city)} · ${data.year} · ${t('common.seats', { count: data.seats })}`}
      onRefresh={reloadScreen}
      footer={
        data &&
        mayEdit && (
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
            <Prices vehicle={vehicle} />
            <VehicleBlocks vehicleId={id} blocks={vehicle.blocks} />
            <Section title={t('rental.terms.title')}>
              <TermsCard vehicle={vehicle} withDriver={vehicle.driverOption === 'driver'} />
            </Section>
            <StaffHistory id={id} />
            {mayEdit && <Retirement vehicle={vehicle} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 16 / 9, borderRadius: radius.card } });
