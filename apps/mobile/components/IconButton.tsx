import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { colors, radius, sizes, space } from './tokens';
import { Touchable } from './Touchable';

const LOOKS = {
  surface: { fill: 'surface', glyph: 'ink' },
  tint: { fill: 'divider', glyph: 'ink' },
  plain: { fill: 'clear', glyph: 'ink' },
  onInk: { fill: 'inkRaised', glyph: 'surface' },
} as const;

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  /** A count on its corner, hidden at 0. */
  badge?: number;
  mirror?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  badge = 0,
  mirror,
  disabled,
}: Props): ReactNode {
  const { fill, glyph } = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill] }]}
    >
      <Icon of={icon} color={glyph} mirror={mirror} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" weight="bold" color="surface" align="center" allowFontScaling={false}>
            {badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touch, height: sizes.touch, alignItems: 'center', borderRadius: radius.pill },
  badge: {
    position: 'absolute',
    top: 0,
    end: 0,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
});
