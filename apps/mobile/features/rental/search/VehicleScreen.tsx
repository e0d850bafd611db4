import { titleWithYear } from '@intercity/core/rules/rental/rental';
import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { QueryView } from '@/components/QueryView';
import { Rating } from '@/components/Rating';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { AgencyCard } from './AgencyCard';
import { AvailabilityCalendar } from './AvailabilityCalendar';
import { priceOf, useChoice, type Choice } from './choice';
import { Gallery } from './Gallery';
import { PeriodEnds } from './PeriodEnds';
import { PeriodSheet } from './PeriodSheet';
import { RentalPrice } from './RentalPrice';
import { ReserveBar } from './ReserveBar';
import { SpecGrid } from './Specs';
import { VehicleReviews } from './VehicleReviews';

function DriverChoice({ vehicle, withDriver }: Choice): ReactNode {
  const t = useT();
  const format = useFormat();
  if (vehicle.driverOption !== 'both')
    return <Row flat icon={UserRound} title={t(`rental.driverOption.${vehicle.driverOption}`)} />;
  return (
    <Toggle
      label={t('rental.withDriver')}
      hint={t('rental.vehicle.driverHint', { amount: format.money(vehicle.driverDayRateMRU) })}
      value={withDriver}
      onChange={(wanted) => router.setParams({ withDriver: String(wanted) })}
    />
  );
}

function Dates({ vehicle, period }: Choice): ReactNode {
  const t = useT();
  const [isChanging, setChanging] = useState(false);
  const change = ({ start, end }: Choice['period']): void => router.setParams({ start, end });
  return (
    <Section
      title={t('rental.vehicle.dates')}
      action={<Button small variant="link" label={t('rental.period.change')} onPress={() => setChanging(true)} />}
    >
      <Card>
        <PeriodEnds period={period} />
      </Card>
      <AvailabilityCalendar period={period} unavailable={vehicle.unavailable} onChange={change} />
      {isChanging && <PeriodSheet initial={period} onApply={change} onClose={() => setChanging(false)} />}
    </Section>
  );
}

function Details({ choice }: { choice: Choice }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { vehicle, period } = choice;
  const title = format.code(titleWithYear(vehicle));
  return (
    <>
      <Gallery title={title} photos={vehicle.photos} />
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Inline wrap>
          <Rating average={vehicle.ratingAvg} count={vehicle.ratingCount} />
          <Text variant="label" color="muted">
            {format.town(vehicle.city)}
          </Text>
          {vehicle.instantBooking && <Pill tone="success" icon={Zap} label={t('rental.instant')} />}
        </Inline>
      </Stack>
      <SpecGrid vehicle={vehicle} />
      <Section title={t('rental.vehicle.price')}>
        <RentalPrice price={priceOf(choice)} period={period} depositMRU={vehicle.depositMRU}>
          <DriverChoice {...choice} />
        </RentalPrice>
      </Section>
      <Dates {...choice} />
      {vehicle.description !== '' && (
        <Section title={t('rental.vehicle.about')}>
          <Card>
            <Text userText>{vehicle.description}</Text>
          </Card>
        </Section>
      )}
      <Section title={t('rental.vehicle.agency')}>
        <AgencyCard agency={vehicle.agency} city={vehicle.city} />
      </Section>
      <Section title={t('rental.vehicle.reviews')}>
        <VehicleReviews vehicleId={vehicle.id} />
      </Section>
    </>
  );
}

export function VehicleScreen(): ReactNode {
  const { query, choice } = useChoice();
  return (
    <Screen footer={choice && <ReserveBar choice={choice} />} onRefresh={reloadScreen}>
      <QueryView query={query}>{() => choice && <Details choice={choice} />}</QueryView>
    </Screen>
  );
}
