import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '@/lib/i18n/language';
import { useOnInk } from './Hero';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  /** Makes the hint a link. */
  onHint?: () => void;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, hint, onHint, value, min, max, onChange }: Props): ReactNode {
  const t = useT();
  const isOnInk = useOnInk();
  const variant = isOnInk ? 'onInk' : 'tint';
  const color = isOnInk ? 'surface' : 'ink';
  const name = (
    <Stack gap="none">
      <Text variant="strong" color={color}>
        {label}
      </Text>
      {Boolean(hint) && (
        <Text variant="caption" color={isOnInk ? 'mutedOnInk' : 'muted'} style={onHint && styles.link}>
          {hint}
        </Text>
      )}
    </Stack>
  );
  return (
    <Inline gap="xs">
      <Stack grow>{onHint ? <Touchable onPress={onHint}>{name}</Touchable> : name}</Stack>
      <IconButton
        icon={Minus}
        variant={variant}
        label={t('common.fewer', { name: label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="heading" color={color} align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        variant={variant}
        label={t('common.more', { name: label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 32 }, link: { textDecorationLine: 'underline' } });
