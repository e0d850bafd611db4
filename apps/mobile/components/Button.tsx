import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { colors, radius, sizes, space, type ColorName } from './tokens';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { fill: 'action', edge: 'action', text: 'surface' },
  secondary: { fill: 'surface', edge: 'border', text: 'ink' },
  danger: { fill: 'danger', edge: 'danger', text: 'surface' },
  onInk: { fill: 'accent', edge: 'accent', text: 'ink' },
  link: { fill: 'clear', edge: 'clear', text: 'action' },
  dangerLink: { fill: 'clear', edge: 'clear', text: 'danger' },
} satisfies Record<string, Record<'fill' | 'edge' | 'text', ColorName>>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  small?: boolean;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, busy, disabled, small, grow }: Props): ReactNode {
  const { fill, edge, text } = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
        small && styles.small,
        fill === 'clear' && styles.bare,
        grow && styles.grow,
        busy && styles.busy,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon of={icon} color={text} size={18} />
      )}
      <Text variant={small ? 'body' : 'control'} weight="semibold" color={text} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  small: { minHeight: sizes.touch, paddingHorizontal: space.md },
  bare: { minHeight: sizes.touch, paddingHorizontal: space.none },
  grow: { flex: 1 },
  busy: { opacity: 1 },
});
