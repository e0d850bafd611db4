import type { TripFields } from '@intercity/core/contract/trips';
import { roadBetween } from '@intercity/core/rules/roads';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

const OLD_OUGUIYA_PER_NEW = 10;

interface Props {
  fields: TripFields;
  onKeep: () => void;
  onCorrect: () => void;
}

export function UnusualFareSheet({ fields, onKeep, onCorrect }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const fare = format.money(fields.fareMRU);
  const tenth = format.money(Number(fields.fareMRU) / OLD_OUGUIYA_PER_NEW);
  const km = format.number(roadBetween(fields.originCity, fields.destCity).km);
  return (
    <ConfirmSheet
      visible
      danger
      title={t('carrier.form.unusualFare')}
      message={t('carrier.form.unusualFareMessage', { fare, tenth, km })}
      confirmLabel={t('carrier.form.keepFare', { fare })}
      cancelLabel={t('carrier.form.correctFare')}
      onConfirm={onKeep}
      onClose={onCorrect}
    />
  );
}
