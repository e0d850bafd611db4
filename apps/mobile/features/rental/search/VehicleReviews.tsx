import { listVehicleReviews } from '@intercity/core/contract/rental/search';
import type { ReactNode } from 'react';
import { PagedList } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { CommentCard } from '@/features/sales';
import { useApiPages } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';

const PAGE_SIZE = 3;

export function VehicleReviews({ vehicleId }: { vehicleId: string }): ReactNode {
  const t = useT();
  const reviews = useApiPages(listVehicleReviews, { params: { id: vehicleId }, query: { limit: PAGE_SIZE } });
  return (
    <PagedList query={reviews} empty={<Text color="muted">{t('rental.vehicle.noComments')}</Text>}>
      {(comment) => <CommentCard comment={comment} />}
    </PagedList>
  );
}
