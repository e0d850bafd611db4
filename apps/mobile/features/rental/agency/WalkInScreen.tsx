import { rentAtCounter } from '@intercity/core/contract/rental/agency';
import { rentalCharges } from '@intercity/core/rules/rental/price';
import { lengthProblem, overlaps, takesDriver, type Period } from '@intercity/core/rules/rental/rental';
import { priceOrder } from '@intercity/core/rules/sales/pricing';
import { dayOf, instantAt, plusDays, timeOf } from '@intercity/core/rules/time';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { FormField } from '@/components/FormField';
import { PhoneField } from '@/components/PhoneField';
import { useNow } from '@/lib/clock';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { blockPeriod } from '../fleet/block-words';
import { FormScreen } from '../fleet/FormScreen';
import { useFleetVehicle } from '../fleet/queries';
import { VehicleField } from '../fleet/VehicleField';
import { withStart } from '../period/period';
import { InstantFields } from '../period/PeriodFields';
import { DriverChoice } from '../vehicle/DriverChoice';
import { RentalPrice } from '../vehicle/RentalPrice';
import { useRentAtCounter } from './queries';

export function WalkInScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const today = dayOf(now);
  const [period, setPeriod] = useState<Period>({
    start: instantAt(today, timeOf(now)),
    end: instantAt(plusDays(today, 1), timeOf(now)),
  });
  const [vehicleId, setVehicleId] = useState('');
  const [wantsDriver, setWantsDriver] = useState(false);
  const vehicle = useFleetVehicle(vehicleId).data;
  const withDriver = vehicle ? takesDriver(vehicle, wantsDriver) : wantsDriver;
  const price = vehicle && priceOrder(rentalCharges(vehicle, period, withDriver), 0);
  const problem = lengthProblem(period);
  const rent = useRentAtCounter();
  const conflict = !rent.isSuccess && vehicle?.blocks.find((block) => overlaps(block, period));
  const form = useCheckedForm({
    schema: rentAtCounter.body,
    defaultValues: { vehicleId: '', name: '', phone: '' },
    toInput: ({ name, phone }) => ({
      ...{ ...period, withDriver, name },
      vehicleId: vehicleId || undefined,
      phone: phone.trim() || undefined,
      expectedTotalMRU: price?.totalMRU ?? 0,
    }),
    onSubmit: (body) => rent.mutateAsync({ body }),
  });
  const { control } = form;
  return (
    <FormScreen
      title={t('fleet.walkIn.title')}
      subtitle={t('fleet.walkIn.subtitle')}
      form={form}
      submitLabel={price ? t('fleet.walkIn.take', { amount: format.money(price.totalMRU) }) : t('common.continue')}
      next={rent.data && `/agency/rentals/${rent.data.id}`}
    >
      <Controller
        control={control}
        name="vehicleId"
        rules={{ onChange: () => setVehicleId(form.getValues('vehicleId')) }}
        render={({ field, fieldState }) => (
          <VehicleField vehicle={vehicle} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      <InstantFields
        name="pickup"
        min={today}
        value={period.start}
        onChange={(start) => setPeriod(withStart(period, start))}
      />
      <InstantFields
        name="return"
        min={dayOf(period.start)}
        value={period.end}
        onChange={(end) => setPeriod({ ...period, end })}
      />
      {problem && <Banner tone="danger" message={t(`errors.${problem}`)} />}
      {conflict && <Banner tone="danger" title={t('fleet.walkIn.taken')} message={blockPeriod(conflict, t, format)} />}
      <FormField autoCapitalize="words" control={control} name="name" label={t('fleet.walkIn.name')} />
      <PhoneField control={control} name="phone" autoComplete="off" label={t('fleet.walkIn.phone')} />
      {vehicle && price && (
        <RentalPrice price={price} period={period} depositMRU={vehicle.depositMRU}>
          <DriverChoice vehicle={vehicle} value={withDriver} onChange={setWantsDriver} />
        </RentalPrice>
      )}
    </FormScreen>
  );
}
