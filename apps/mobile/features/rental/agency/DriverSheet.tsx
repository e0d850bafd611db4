import { assignDriver, type Rental } from '@intercity/core/contract/rental/rentals';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormField } from '@/components/FormField';
import { PhoneField } from '@/components/PhoneField';
import { useCheckedForm } from '@/lib/forms/form';
import { useT } from '@/lib/i18n/language';
import { useRentalStep } from './queries';

interface Props {
  rental: Rental;
  onNamed?: () => void;
  onClose: () => void;
}

export function DriverSheet({ rental, onNamed, onClose }: Props): ReactNode {
  const t = useT();
  const assign = useRentalStep('driver', () => {
    onClose();
    onNamed?.();
  });
  const { control, submit, busy, error } = useCheckedForm({
    schema: assignDriver.body,
    defaultValues: { driverName: rental.driverName ?? '', driverPhone: rental.driverPhone ?? '' },
    toInput: (typed) => ({ ...typed, driverPhone: typed.driverPhone.trim() || undefined }),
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
      />
      <PhoneField
        control={control}
        name="driverPhone"
        autoComplete="off"
        label={t('fleet.rental.driverPhone')}
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}
