import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { radius, space, tones, type Tone } from './tokens';

export function Pill({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: Glyph }): ReactNode {
  // The outer row keeps the pill from stretching in a column.
  return (
    <Inline>
      <Inline gap="xs" style={[styles.pill, { backgroundColor: tones[tone].background }]}>
        {icon && <Icon of={icon} tone={tone} size={13} />}
        <Text variant="caption" weight="semibold" tone={tone}>
          {label}
        </Text>
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.pill },
});
