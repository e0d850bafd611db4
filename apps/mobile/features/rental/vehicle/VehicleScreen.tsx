import { lengthPercent, MONTH_DAYS, WEEK_DAYS } from '@intercity/core/rules/rental/price';
import { rentalDays, titleWithYear } from '@intercity/core/rules/rental/rental';
import { router } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import Zap from 'lucide-react-native/icons/zap';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { QueryView } from '@/components/QueryView';
import { Rating } from '@/components/Rating';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { shortPeriod } from '../period/period';
import { DestinationField, OutingNote } from '../terms/Destination';
import { TermsCard } from '../terms/TermsCard';
import { AgencyCard } from './AgencyCard';
import { AvailabilityCalendar } from '../period/AvailabilityCalendar';
import { priceOf, useChoice, wishParams, type Choice } from './choice';
import { DriverChoice } from './DriverChoice';
import { Gallery } from './Gallery';
import { PeriodEnds } from '../period/PeriodEnds';
import { PeriodSheet } from '../period/PeriodSheet';
import { RentalPrice } from './RentalPrice';
import { ReserveBar } from './ReserveBar';
import { ShareLink } from './ShareLink';
import { SpecGrid } from './Specs';
import { VehicleReviews } from './VehicleReviews';

/** The discounts that a longer rental would get. */
function LongerOffers({ vehicle, period }: Choice): ReactNode {
  const t = useT();
  return [WEEK_DAYS, MONTH_DAYS]
    .filter((days) => days > rentalDays(period) && lengthPercent(vehicle, days) > lengthPercent(vehicle, days - 1))
    .map((count) => {
      const offer = { percent: lengthPercent(vehicle, count), days: t('common.days', { count }) };
      return <Pill key={count} tone="success" icon={Tag} label={t('rental.discount.from', offer)} />;
    });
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

function Conditions({ choice }: { choice: Choice }): ReactNode {
  const t = useT();
  const { vehicle, period } = choice;
  return (
    <>
      <Section title={t('rental.terms.title')}>
        <TermsCard {...choice} />
        <DestinationField
          city={vehicle.city}
          value={choice.destination}
          onChange={(destination) => router.setParams({ destination })}
        />
        <OutingNote {...vehicle} destination={choice.destination} days={rentalDays(period)} />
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

function Details({ choice }: { choice: Choice }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { vehicle, period } = choice;
  const title = format.code(titleWithYear(vehicle));
  // What lies below the fold is drawn just after what is in view.
  const isTopDrawn = useDeferredValue(true, false);
  return (
    <>
      <Gallery title={title} photos={vehicle.photos} />
      <Stack gap="xs">
        <Inline>
          <Text role="heading" variant="title" grow>
            {title}
          </Text>
          <ShareLink
            text={format.list([
              title,
              format.town(vehicle.city),
              shortPeriod(period, format),
              format.money(priceOf(choice).totalMRU),
            ])}
            path={`/traveller/vehicles/${vehicle.id}`}
            params={wishParams({ ...choice, from: undefined })}
          />
        </Inline>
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
          <DriverChoice
            vehicle={vehicle}
            value={choice.withDriver}
            onChange={(wanted) => router.setParams({ withDriver: String(wanted) })}
          />
        </RentalPrice>
        <LongerOffers {...choice} />
      </Section>
      {isTopDrawn && <Conditions choice={choice} />}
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
