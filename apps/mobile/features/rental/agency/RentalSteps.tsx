import { cancelRental, type Rental } from '@intercity/core/contract/rental/rentals';
import { agencySteps, pickupOpensAt, stepObstacle, type AgencyStep } from '@intercity/core/rules/rental/steps';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { CancelOrder } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { DriverSheet } from './DriverSheet';
import { useRentalStep } from './queries';
import { needsDriver } from './RentalState';

type Handover = 'pickup' | 'return';

function AskingStep({ step, rental }: { step: Exclude<AgencyStep, Handover>; rental: Rental }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [isAsking, setAsking] = useState(false);
  const take = useRentalStep(step, () => setAsking(false));
  const isRefusal = step === 'decline' || step === 'cancel' || step === 'no_show';
  const isMain = step === 'accept' || step === 'cash_back';
  const label = t(`fleet.step.${step}.action`);
  const isCashBack = step === 'cancel' && rental.userId === null;
  return (
    <>
      <Button
        small={!isMain}
        label={label}
        variant={isMain ? 'primary' : 'dangerLink'}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title={label}
        message={t(isCashBack ? 'fleet.step.cancel.cash' : `fleet.step.${step}.message`, {
          amount: format.money(step === 'cash_back' ? rental.cashBackMRU : rental.keptMRU),
        })}
        confirmLabel={label}
        danger={isRefusal}
        busy={take.isPending}
        error={take.error}
        onConfirm={() => take.mutate({ params: { id: rental.id } })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

/** A vehicle that is rented with a driver leaves only once the driver is named. */
function HandoverStep({ step, rental }: { step: Handover; rental: Rental }): ReactNode {
  const t = useT();
  const [isNaming, setNaming] = useState(false);
  const open = (): void => router.push({ pathname: '/agency/rentals/handover', params: { id: rental.id, step } });
  return (
    <>
      <Button label={t(`fleet.step.${step}.action`)} onPress={needsDriver(rental) ? () => setNaming(true) : open} />
      {isNaming && <DriverSheet rental={rental} onNamed={open} onClose={() => setNaming(false)} />}
    </>
  );
}

export function RentalSteps({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const format = useFormat();
  const user = useUser();
  const now = useNow();
  const steps = agencySteps(rental, now);
  const usual = steps.find((step) => step === 'accept' || step === 'pickup' || step === 'return');
  const button = (step: AgencyStep): ReactNode => {
    if (step === 'pickup' || step === 'return') return <HandoverStep key={step} step={step} rental={rental} />;
    // Staff who rent from their own agency cancel on a traveller's terms, which may refund nothing.
    if (step === 'cancel' && rental.userId === user.id)
      return <CancelOrder key={step} call={cancelRental} order={rental} />;
    return <AskingStep key={step} step={step} rental={rental} />;
  };
  return (
    <>
      {usual && button(usual)}
      {stepObstacle('pickup', rental, now) === 'pickup_too_early' && (
        <Text color="mutedOnTint" align="center">
          {t('fleet.step.pickup.opens', { when: format.dayTime(pickupOpensAt(rental)) })}
        </Text>
      )}
      <Inline wrap gap="lg" justify="center" style={{ rowGap: 0 }}>
        {steps.filter((step) => step !== usual).map(button)}
      </Inline>
    </>
  );
}
