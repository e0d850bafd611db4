import type { Extra } from '@intercity/core/contract/rental/handover';
import { FULL_TANK } from '@intercity/core/rules/rental/terms';
import { extrasTotal } from '@intercity/core/rules/rental/extras';
import { MINUTES_PER_HOUR } from '@intercity/core/rules/time';
import type { ReactNode } from 'react';
import { KeyValue } from '@/components/KeyValue';
import { Divider, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat, type Format } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { kilometres, unitPrice } from '../terms/term-words';

export const eighths = (count: number, format: Format): string => format.code(`${count}/${FULL_TANK}`);

function ExtraLine({ kind, quantity, unitMRU, amountMRU }: Extra): ReactNode {
  const t = useT();
  const format = useFormat();
  const measure = {
    km: kilometres(quantity, t, format),
    fuel: eighths(quantity, format),
    late: format.duration(quantity * MINUTES_PER_HOUR),
  }[kind];
  return (
    <Stack gap="none">
      <KeyValue
        label={t(`rental.handover.extra.${kind}`, { measure })}
        value={amountMRU === null ? t('rental.handover.unpriced') : format.money(amountMRU)}
      />
      {unitMRU !== null && (
        <Text variant="caption" color="muted">
          {t(`rental.handover.unit.${kind}`, { amount: unitPrice(unitMRU, t, format) })}
        </Text>
      )}
    </Stack>
  );
}

export function Extras({ extras }: { extras: Extra[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  if (extras.length === 0)
    return (
      <Text weight="semibold" tone="success">
        {t('rental.handover.noExtras')}
      </Text>
    );
  return (
    <Stack gap="sm">
      {extras.map((extra) => (
        <ExtraLine key={extra.kind} {...extra} />
      ))}
      <Divider />
      <KeyValue strong label={t('rental.handover.extras')} value={format.money(extrasTotal(extras))} />
      <Text variant="label" color="muted">
        {t('rental.handover.settled')}
      </Text>
    </Stack>
  );
}
