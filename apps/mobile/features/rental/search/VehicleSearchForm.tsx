import { periodProblem } from '@intercity/core/rules/rental/rental';
import { MAX_PARTY_SIZE } from '@intercity/core/rules/party';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { Stepper } from '@/components/Stepper';
import { TownField } from '@/components/TownField';
import { changePlan, usePlan } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { openVehicles } from './open-vehicles';
import { planPeriod, usePlannedPeriod } from '../period/period';
import { PeriodFields } from '../period/PeriodFields';
import { usePlannedTown } from './town';

export function VehicleSearchForm(): ReactNode {
  const t = useT();
  const now = useNow();
  const isOnline = useOnline();
  const { origin, partySize } = usePlan();
  const city = usePlannedTown();
  const period = usePlannedPeriod();
  const search = (): void => openVehicles({ city, ...period, ...(partySize > 1 && { minSeats: partySize }) });

  return (
    <Hero lead={t('rental.search.lead')} title={t('rental.search.title')}>
      <TownField
        label={t('rental.search.town')}
        value={city}
        onChange={(town) => changePlan({ destination: town === origin ? null : town })}
      />
      <PeriodFields value={period} onChange={(chosen) => planPeriod(period, chosen)} />
      <Stepper
        label={t('rental.search.party')}
        value={partySize}
        min={1}
        max={MAX_PARTY_SIZE}
        onChange={(size) => changePlan({ partySize: size })}
      />
      <Button
        variant="onInk"
        icon={Search}
        label={t('rental.search.submit')}
        disabled={!isOnline || periodProblem(period, now) !== null}
        onPress={search}
      />
    </Hero>
  );
}
