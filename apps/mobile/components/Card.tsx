import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, type Space } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  gap?: Space;
  onPress?: () => void;
  /** What a screen reader says of a card that can be tapped, in place of its text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, gap = 'md', onPress, label, style }: Props): ReactNode {
  const look = [styles.card, { gap: space[gap] }, style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, padding: space.lg },
});
