import type { PriceLine } from '@intercity/core/contract/sales/orders';
import type { Amount } from '@intercity/core/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyValue } from '@/components/KeyValue';
import { Stack } from '@/components/Layout';
import { colors } from '@/components/tokens';
import { useFormat, type Format } from '@/lib/format';
import { useT, type Translate } from '@/lib/i18n/language';

export function lineLabel({ kind, quantity: count, unitMRU }: PriceLine, t: Translate, format: Format): string {
  if (kind === 'pickup' || kind === 'discount') return t(`checkout.line.${kind}`);
  const times = `${t(kind === 'seats' ? 'common.seats' : 'common.days', { count })} × ${format.money(unitMRU)}`;
  return kind === 'driver' ? t('checkout.line.driver', { times }) : times;
}

export function PriceLines({ lines, totalMRU }: { lines: readonly PriceLine[]; totalMRU: Amount }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Stack gap="sm">
      {lines.map((line) => (
        <KeyValue
          key={line.kind}
          label={lineLabel(line, t, format)}
          value={format.money(line.amountMRU)}
          tone={line.kind === 'discount' ? 'success' : undefined}
        />
      ))}
      <View style={styles.rule} />
      <KeyValue strong label={t('common.total')} value={format.money(totalMRU)} />
    </Stack>
  );
}

const styles = StyleSheet.create({ rule: { height: 1, backgroundColor: colors.track } });
