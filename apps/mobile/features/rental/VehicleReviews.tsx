import { listVehicleReviews } from '@intercity/core/contract/vehicle-search';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Stars } from '@/components/Rating';
import { Text } from '@/components/Text';
import { useApiPages } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

const PAGE_SIZE = 3;

export function VehicleReviews({ vehicleId }: { vehicleId: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const reviews = useApiPages(listVehicleReviews, { params: { id: vehicleId }, query: { limit: PAGE_SIZE } });
  return (
    <PagedList query={reviews} empty={<Text color="muted">{t('rental.vehicle.noComments')}</Text>}>
      {({ stars, text, createdAt }) => (
        <Card gap="sm">
          <Inline justify="space-between">
            <Stars value={stars} />
            <Text variant="caption" color="muted">
              {format.date(createdAt)}
            </Text>
          </Inline>
          <Text userText>{text}</Text>
        </Card>
      )}
    </PagedList>
  );
}
