import {
  acceptRental,
  cancelRental,
  declineRental,
  getRental,
  listAgencyRentals,
  pickUpRental,
  returnRental,
  type Rental,
} from '@intercity/core/contract/rental/rentals';
import { getFleetVehicle } from '@intercity/core/contract/rental/vehicles';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { toast } from '@/components/Toast';
import { CancelOrder } from '@/features/sales';
import { hasCode } from '@/lib/api/api-error';
import { cacheAnswer } from '@/lib/api/cache';
import { errorMessage } from '@/lib/api/error-message';
import { useApiMutation } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';

const CALLS = {
  accept: acceptRental,
  decline: declineRental,
  pickup: pickUpRental,
  return: returnRental,
  cancel: cancelRental,
};
type Step = keyof typeof CALLS;

const NEXT_STEPS: Partial<Record<Rental['status'], Step[]>> = {
  requested: ['accept', 'decline'],
  pending_payment: ['cancel'],
  confirmed: ['pickup', 'cancel'],
  active: ['return'],
};

/** No step can be undone, so each asks first. */
function StepButton({ step, rentalId }: { step: Step; rentalId: string }): ReactNode {
  const t = useT();
  const [isAsking, setAsking] = useState(false);
  const take = useApiMutation(CALLS[step], {
    invalidates: [getRental, listAgencyRentals, getFleetVehicle],
    onSuccess: (rental) => cacheAnswer(getRental, { params: { id: rentalId } }, rental),
    // A colleague or a deadline got there first: the reload takes this sheet away, so the reason goes in a toast.
    onError: (error) => hasCode(error, 'wrong_status', 'not_cancellable') && toast(errorMessage(error, t), 'danger'),
  });
  const isRefusal = step === 'decline' || step === 'cancel';
  const label = t(`fleet.step.${step}.action`);
  return (
    <>
      <Button label={label} variant={isRefusal ? 'dangerLink' : 'primary'} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={label}
        message={t(`fleet.step.${step}.message`)}
        confirmLabel={label}
        danger={isRefusal}
        busy={take.isPending}
        error={take.error}
        onConfirm={() => take.mutate({ params: { id: rentalId } })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function RentalSteps({ rental }: { rental: Rental }): ReactNode {
  const user = useUser();
  return NEXT_STEPS[rental.status]?.map((step) =>
    // Staff who rent from their own agency cancel on a traveller's terms, which may refund nothing.
    step === 'cancel' && rental.userId === user.id ? (
      <CancelOrder key={step} call={cancelRental} order={rental} />
    ) : (
      <StepButton key={step} step={step} rentalId={rental.id} />
    ),
  );
}
