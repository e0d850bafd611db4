import type { TripFields } from '@intercity/core/contract/transport/trips';
import type { Amount } from '@intercity/core/rules/money';
import { roadBetween } from '@intercity/core/rules/roads';
import { inNewOuguiya } from '@intercity/core/rules/transport/timetable';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

interface Props {
  fields: TripFields;
  onChoose: (fareMRU: Amount) => void;
  onClose: () => void;
}

export function UnusualFareSheet({ fields: { fareMRU, originCity, destCity }, onChoose, onClose }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const converted = inNewOuguiya(fareMRU);
  const words = {
    fare: format.money(fareMRU),
    tenth: format.money(converted),
    km: format.number(roadBetween(originCity, destCity).km),
  };
  const footer = (
    <>
      <Button label={t('carrier.form.correctFare', words)} onPress={() => onChoose(converted)} />
      <Button variant="secondary" label={t('carrier.form.keepFare', words)} onPress={() => onChoose(fareMRU)} />
    </>
  );
  return (
    <Sheet visible title={t('carrier.form.unusualFare')} footer={footer} onClose={onClose}>
      <Text color="mutedOnTint">{t('carrier.form.unusualFareMessage', words)}</Text>
    </Sheet>
  );
}
