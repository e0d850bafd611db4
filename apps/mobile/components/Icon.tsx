import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDirection } from '@/lib/i18n/language';
import { colors, paint, radius, tones, type ColorName, type Tone } from './tokens';

export type Glyph = LucideIcon;

interface Props {
  of: Glyph;
  size?: number;
  color?: ColorName;
  tone?: Tone;
  filled?: boolean;
  /** For chevrons and arrows, which point the other way in Arabic. */
  mirror?: boolean;
}

export const Icon = memo(function Icon({
  of: Shape,
  size = 20,
  color = 'ink',
  tone,
  filled,
  mirror,
}: Props): ReactNode {
  const isRtl = useDirection() === 'rtl';
  const stroke = paint(color, tone);
  return (
    <View aria-hidden style={mirror && isRtl && styles.mirrored}>
      <Shape size={size} color={stroke} fill={filled ? stroke : 'none'} />
    </View>
  );
});

/** An icon on a tinted square. */
export function IconTile({ of, tone, size = 40 }: { of: Glyph; tone?: Tone; size?: number }): ReactNode {
  const backgroundColor = tone ? tones[tone].background : colors.divider;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon of={of} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: { borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
});
