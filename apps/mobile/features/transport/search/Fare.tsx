import { wholeOuguiya, type Amount } from '@intercity/core/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { useFormat, type Format } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

/** A price without its currency. */
export function fareFigure(amount: Amount, format: Format): string {
  return format.number(Number(wholeOuguiya(amount)));
}

/** A price whose figure stands out and whose currency does not. */
export function Fare({ amount, muted }: { amount: Amount; muted?: boolean }): ReactNode {
  const t = useT();
  const format = useFormat();
  const color = muted ? 'muted' : 'action';
  return (
    <Text variant="title" color={color} align="end" style={styles.fare}>
      {fareFigure(amount, format)}
      <Text variant="caption" weight="semibold" color={color}>
        {`\u00a0${t('common.currency')}`}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({ fare: { flexGrow: 1 } });
