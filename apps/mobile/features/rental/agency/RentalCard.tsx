import type { Rental } from '@intercity/core/contract/rental/rentals';
import { titleWithYear } from '@intercity/core/rules/rental/rental';
import type { ReactNode } from 'react';
import { Inline, Stack } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { shortPeriod } from '../period/period';
import { RentalState } from './RentalState';

export function RentalCard({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { vehicle, destination, renter, keptMRU } = rental;
  const where =
    destination && destination !== rental.city ? format.route(rental.city, destination) : format.town(rental.city);
  return (
    <ListCard gap="sm" href={`/agency/rentals/${rental.id}`}>
      <Inline align="flex-start">
        <Text variant="strong" grow>
          {format.code(titleWithYear(vehicle))}
        </Text>
        <Text variant="strong">{format.money(rental.expiresAt === null ? keptMRU : rental.totalMRU)}</Text>
      </Inline>
      <Stack gap="none">
        <Text>{shortPeriod(rental, format)}</Text>
        <Text color="muted">{[where, ...(vehicle.plate ? [format.code(vehicle.plate)] : [])].join(' · ')}</Text>
        <Inline wrap style={{ rowGap: 0 }}>
          <Text color="muted" userText>
            {renter.name || t('fleet.rental.unnamed')}
          </Text>
          {renter.phone !== null && <Text color="muted">{format.phone(renter.phone)}</Text>}
        </Inline>
      </Stack>
      <RentalState rental={rental} />
    </ListCard>
  );
}
