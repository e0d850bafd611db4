import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/lib/i18n/language';
import { useOnInk } from './Hero';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { colors, radius, space } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Given, the chip is a checkbox; left out, a button. */
  selected?: boolean;
  count?: number;
  icon?: Glyph;
  /** An active filter, which a tap removes. */
  removable?: boolean;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected, count, icon, removable, disabled }: Props): ReactNode {
  const t = useT();
  const isOnInk = useOnInk();
  const isChosen = selected ?? removable;
  const isDark = isOnInk ? !isChosen : isChosen;
  const color = isDark ? 'surface' : 'ink';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={removable ? t('common.remove', { name: label }) : undefined}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isDark && (isOnInk ? styles.raised : styles.chosen)]}>
        {icon && <Icon of={icon} color={color} size={16} />}
        <Text weight="semibold" color={color}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="label" color={isDark ? 'mutedOnInk' : 'muted'}>
            {count}
          </Text>
        )}
        {removable && <Icon of={X} color={color} size={14} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.ink, borderColor: colors.ink },
  raised: { backgroundColor: colors.inkRaised, borderColor: colors.inkRaised },
});
