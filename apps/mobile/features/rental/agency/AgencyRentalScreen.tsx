import type { Rental } from '@intercity/core/contract/rental/rentals';
import { titleWithYear, vehicleTitle } from '@intercity/core/rules/rental/rental';
import { isOpen, waitingExtension } from '@intercity/core/rules/rental/steps';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CarFront from 'lucide-react-native/icons/car-front';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { KeyValue } from '@/components/KeyValue';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { CallRow, PriceLines, StaffHistory } from '@/features/sales';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { HandoverRecord } from '../handover/HandoverRecord';
import { ExtendAction, PaidExtensions } from '../rentals/Extensions';
import { RentalEnding } from '../rentals/RentalEnding';
import { OutingNote } from '../terms/Destination';
import { TermsCard } from '../terms/TermsCard';
import { DriverSheet } from './DriverSheet';
import { useAgencyRental } from './queries';
import { RentalState } from './RentalState';
import { RentalSteps } from './RentalSteps';

function Driver({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const [isNaming, setNaming] = useState(false);
  const { driverName } = rental;
  if (!isOpen(rental))
    return driverName !== null && <Row icon={UserRound} title={driverName} subtitle={t('fleet.field.driverOption')} />;
  return (
    <>
      <Row
        icon={UserRound}
        tone={driverName === null ? 'warning' : undefined}
        title={driverName ?? t('fleet.rental.assignDriver')}
        subtitle={driverName === null ? undefined : t('fleet.rental.changeDriver')}
        onPress={() => setNaming(true)}
      />
      {isNaming && <DriverSheet rental={rental} onClose={() => setNaming(false)} />}
    </>
  );
}

/** Leads from an extension to its rental, and from a rental to the extension that waits. */
function ExtensionLink({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const id = rental.partOf ?? waitingExtension(rental)?.id;
  if (id === undefined) return null;
  const message = t(rental.partOf ? 'fleet.rental.extends' : 'fleet.rental.extensionWaits');
  return <Banner icon={CalendarPlus} message={message} onPress={() => router.replace(`/agency/rentals/${id}`)} />;
}

function Details({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { renter, vehicle, withDriver, note } = rental;
  const name = renter.name || t('fleet.rental.unnamed');
  const isExtension = rental.partOf !== null;
  return (
    <>
      {(isOpen(rental) || !rental.ending) && <RentalState rental={rental} />}
      <RentalEnding side="agency" rental={rental} />
      <ExtensionLink rental={rental} />
      <Card gap="sm">
        <KeyValue
          label={t(isExtension ? 'fleet.rental.formerEnd' : 'fleet.rental.start')}
          value={format.dayTime(rental.start)}
        />
        <KeyValue
          label={t(isExtension ? 'fleet.rental.newEnd' : 'fleet.rental.end')}
          value={format.dayTime(rental.end)}
        />
        <KeyValue label={t('fleet.field.city')} value={format.town(rental.city)} />
        {!isExtension && <KeyValue label={t('fleet.field.depositMRU')} value={format.money(rental.depositMRU)} />}
        {rental.userId === null && <ExtendAction rental={rental} />}
      </Card>
      <OutingNote {...rental} destination={isExtension ? null : rental.destination} terms={vehicle.terms} />
      {note !== '' && (
        <Card gap="xs">
          <Text variant="label" color="muted">
            {t('fleet.rental.note')}
          </Text>
          <Text userText>{note}</Text>
        </Card>
      )}
      <Row
        icon={CarFront}
        title={format.code(titleWithYear(vehicle))}
        subtitle={vehicle.plate ? format.code(vehicle.plate) : undefined}
        onPress={() => router.push(`/agency/vehicles/${rental.vehicleId}`)}
      />
      {renter.phone === null ? <Row icon={UserRound} title={name} /> : <CallRow name={name} phone={renter.phone} />}
      {withDriver && !isExtension && <Driver rental={rental} />}
      <HandoverRecord rentalId={rental.id} handover={rental} />
      <Section title={t('rental.vehicle.price')}>
        <Card>
          <PriceLines lines={rental.lines} totalMRU={rental.totalMRU} />
        </Card>
        <PaidExtensions rental={rental} />
      </Section>
      {!isExtension && (
        <Section title={t('rental.terms.title')}>
          <TermsCard vehicle={vehicle} withDriver={withDriver} />
        </Section>
      )}
      <StaffHistory id={rental.id} />
    </>
  );
}

export function AgencyRentalScreen(): ReactNode {
  const query = useAgencyRental(useLocalSearchParams<{ id: string }>().id);
  const { data } = query;
  return (
    <Screen
      title={data && vehicleTitle(data.vehicle)}
      onRefresh={reloadScreen}
      footer={data && (isOpen(data) || data.cashBackMRU !== '0') && <RentalSteps rental={data} />}
    >
      <QueryView query={query}>{(rental) => <Details rental={rental} />}</QueryView>
    </Screen>
  );
}
