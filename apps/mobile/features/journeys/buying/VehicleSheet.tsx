import { requestRental } from '@intercity/core/contract/rental/rentals';
import { searchVehicles, type VehicleOffer } from '@intercity/core/contract/rental/search';
import { VEHICLE_TYPES } from '@intercity/core/contract/rental/vehicles';
import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import type { Stay } from '@intercity/core/rules/journeys/basket';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { Inline, Stack } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { gatherCheckout, showCheckout } from '@/features/sales';
import { useApiPages } from '@/lib/api/hooks';
import { write } from '@/lib/api/write';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { StayLength } from '../plans/StayLength';
import { VehicleToAdd } from './VehicleToAdd';

const PER_PAGE = 4;

interface Props {
  checkout: Checkout;
  stay: Stay;
  onClose: () => void;
}

/** The vehicles that are free between two trips. One tap puts one in the checkout, or sends its request. */
export function VehicleSheet({ checkout, stay: { choices, afterOrderId }, onClose }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const [chosen, choose] = useState(choices[0]);
  const [type, setType] = useState<string>();
  const [withDriver, setWithDriver] = useState(false);
  const query = { ...chosen, type, limit: PER_PAGE, ...(withDriver && { withDriver }) };
  const lists = {
    now: useApiPages(searchVehicles, { query: { ...query, instantBooking: true } }),
    later: useApiPages(searchVehicles, { query: { ...query, instantBooking: false } }),
  };
  const groups = (['now', 'later'] as const).filter((group) => lists[group].data?.total !== 0);
  const add = useMutation({
    async mutationFn(offer: VehicleOffer) {
      const body = {
        vehicleId: offer.id,
        start: chosen.start,
        end: chosen.end,
        withDriver: offer.withDriver,
        usePoints: checkout.usePoints,
        fromOrderId: afterOrderId,
      };
      const rental = await write(
        requestRental,
        { body },
        { changes: ['orders', 'points'], invalidates: [searchVehicles] },
      );
      if (rental.status === 'pending_payment') showCheckout(await gatherCheckout([...checkout.orders, rental]));
    },
    onSuccess: onClose,
  });
  return (
    <Sheet
      visible
      tall
      title={t('journey.offers.vehicles', { town: format.town(chosen.city) })}
      onClose={onClose}
      footer={add.error && <ErrorBanner error={add.error} />}
    >
      <Stack gap="xs">
        <StayLength choices={choices} chosen={chosen} onChoose={choose} />
        <Inline wrap style={{ rowGap: 0 }}>
          <Chip label={t('rental.withDriver')} selected={withDriver} onPress={() => setWithDriver(!withDriver)} />
          {VEHICLE_TYPES.map((option) => (
            <Chip
              key={option}
              label={t(`rental.type.${option}`)}
              selected={option === type}
              onPress={() => setType(option === type ? undefined : option)}
            />
          ))}
        </Inline>
      </Stack>
      {groups.length === 0 && <Text color="muted">{t('journey.add.none')}</Text>}
      {groups.map((group) => (
        <Section key={group} title={t(`journey.add.${group}`)}>
          {group === 'later' && (
            <Text variant="label" color="mutedOnTint">
              {t('journey.add.laterHint')}
            </Text>
          )}
          <PagedList query={lists[group]} empty={null}>
            {(offer) => (
              <VehicleToAdd
                offer={offer}
                action={t(`journey.add.action.${group}`)}
                busy={add.isPending && add.variables.id === offer.id}
                disabled={add.isPending}
                onPress={() => add.mutate(offer)}
              />
            )}
          </PagedList>
        </Section>
      ))}
    </Sheet>
  );
}
