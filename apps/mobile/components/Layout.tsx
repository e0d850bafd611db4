import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, space, type Space } from './tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room left by its siblings. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, style, ...props }: Props): ReactNode {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && styles.grow, style]} />;
}

export function Inline({ gap = 'sm', align = 'center', wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <Stack {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** A row that scrolls sideways, out to the screen's edges. */
export function Strip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.xl },
  stripContent: { gap: space.sm, paddingHorizontal: space.xl, alignItems: 'center' },
  divider: { height: 1, backgroundColor: colors.divider },
});
