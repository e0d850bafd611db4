import { assignDriver, getRental, listAgencyRentals, type Rental } from '@intercity/core/contract/rental/rentals';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormField } from '@/components/FormField';
import { useApiMutation } from '@/lib/api/hooks';
import { useCheckedForm } from '@/lib/form';
import { useT } from '@/lib/i18n/language';

export function DriverSheet({ rental, onClose }: { rental: Rental; onClose: () => void }): ReactNode {
  const t = useT();
  const assign = useApiMutation(assignDriver, { invalidates: [getRental, listAgencyRentals], onSuccess: onClose });
  const { control, submit, busy, error } = useCheckedForm({
    schema: assignDriver.body,
    defaultValues: { driverName: rental.driverName ?? '' },
    onSubmit: (body) => assign.mutateAsync({ params: { id: rental.id }, body }),
  });
  return (
    <ConfirmSheet
      visible
      title={t('fleet.rental.assignDriver')}
      confirmLabel={t('common.save')}
      busy={busy}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormField
        autoFocus
        autoCapitalize="words"
        control={control}
        name="driverName"
        label={t('fleet.rental.driverName')}
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}
