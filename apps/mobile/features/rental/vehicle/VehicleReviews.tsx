import type { ReactNode } from 'react';
import { PagedList } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { CommentCard } from '@/features/sales';
import { useT } from '@/lib/i18n/language';
import { useVehicleReviews } from './queries';

export function VehicleReviews({ vehicleId }: { vehicleId: string }): ReactNode {
  const t = useT();
  const reviews = useVehicleReviews(vehicleId);
  return (
    <PagedList query={reviews} empty={<Text color="muted">{t('rental.vehicle.noComments')}</Text>}>
      {(comment) => <CommentCard comment={comment} />}
    </PagedList>
  );
}
