import type { Manifest, Passenger } from '@intercity/core/contract/transport/boarding';
import { tripOf } from '@intercity/core/rules/transport/passenger-lists';
import { isYetToBoard } from '@intercity/core/rules/transport/stops';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { recordsOn, undoBoarding } from './scan-queue';

interface Props {
  manifest: Manifest;
  passenger: Passenger;
  onClose: () => void;
}

export function UndoBoardingSheet({ manifest, passenger, onClose }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { bookingId, code, seat, number } = passenger;
  const undo = (): void => {
    // A ticket sold since the download has no code on this phone, only the QR that it scanned.
    const presented = recordsOn(manifest).find((record) => record.bookingId === bookingId)?.presented ?? { code };
    void undoBoarding(manifest, { bookingId, presented, seats: [seat], tickets: [number] });
    onClose();
  };
  return (
    <ConfirmSheet
      visible
      title={t('boarding.undo.action')}
      message={t('boarding.undo.message', { seat: format.code(seat) })}
      confirmLabel={t('boarding.undo.action')}
      onConfirm={undo}
      onClose={onClose}
    >
      {!isYetToBoard(tripOf(passenger, manifest.trip) ?? manifest.trip) && (
        <Banner message={t('boarding.undo.noRefund')} />
      )}
    </ConfirmSheet>
  );
}
