import { compareAmounts, subtractAmount, wholeOuguiya, type Amount } from '@intercity/core/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { useFormat, type Format } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

/** A price without its currency. Against a credit it is the difference, with its sign. */
export function fareFigure(amount: Amount, format: Format, credit?: Amount): string {
  const figure = Number(wholeOuguiya(subtractAmount(amount, credit ?? '0')));
  return credit && figure > 0 ? format.code(`+${format.number(figure)}`) : format.number(figure);
}

/** What the difference from a credit means for the traveller. */
export function differenceKey(amount: Amount, credit: Amount): `search.difference.${'back' | 'none' | 'due'}` {
  const sign = compareAmounts(amount, credit);
  return `search.difference.${sign === 0 ? 'none' : sign > 0 ? 'due' : 'back'}`;
}

/** A price whose figure stands out and whose currency does not. */
export function Fare({ amount, credit, muted }: { amount: Amount; credit?: Amount; muted?: boolean }): ReactNode {
  const t = useT();
  const format = useFormat();
  const color = muted ? 'muted' : 'action';
  return (
    <Text variant="title" color={color} align="end" style={styles.fare}>
      {fareFigure(amount, format, credit)}
      <Text variant="caption" weight="semibold" color={color}>
        {`\u00a0${t('common.currency')}`}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({ fare: { flexGrow: 1 } });
