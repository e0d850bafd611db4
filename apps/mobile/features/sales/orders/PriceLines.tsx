import type { PriceLine } from '@intercity/core/contract/sales/orders';
import type { Amount } from '@intercity/core/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyValue } from '@/components/KeyValue';
import { Stack } from '@/components/Layout';
import { colors } from '@/components/tokens';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { lineLabel } from './wording';

/** Without a total, they are a part of a longer list. */
export function PriceLines({ lines, totalMRU }: { lines: readonly PriceLine[]; totalMRU?: Amount }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Stack gap="sm">
      {lines.map((line) => (
        <KeyValue
          key={line.kind}
          label={lineLabel(line, t, format)}
          value={line.amountMRU === '0' ? t('checkout.free') : format.money(line.amountMRU)}
          tone={line.amountMRU.startsWith('-') ? 'success' : undefined}
        />
      ))}
      {totalMRU !== undefined && (
        <>
          {lines.length > 0 && <View style={styles.rule} />}
          <KeyValue strong label={t('common.total')} value={format.money(totalMRU)} />
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ rule: { height: 1, backgroundColor: colors.track } });
