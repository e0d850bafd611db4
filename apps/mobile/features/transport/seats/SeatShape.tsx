import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Ticket from 'lucide-react-native/icons/ticket';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, tones, type ColorName, type Tone } from '@/components/tokens';

/** `owned` is a seat that the viewer has already paid for. */
export type SeatLook = 'free' | 'chosen' | 'held' | 'taken' | 'owned';

const LOOKS: Record<SeatLook, { fill: string; edge: string; ink: { color?: ColorName; tone?: Tone }; glyph?: Glyph }> =
  {
    free: { fill: colors.surface, edge: colors.muted, ink: { color: 'ink' } },
    chosen: { fill: colors.action, edge: tones.success.text, ink: { color: 'surface' }, glyph: Check },
    held: { fill: tones.warning.background, edge: tones.warning.background, ink: { tone: 'warning' }, glyph: Clock },
    taken: { fill: colors.track, edge: colors.track, ink: { color: 'muted' }, glyph: User },
    owned: { fill: tones.info.background, edge: tones.info.text, ink: { tone: 'info' }, glyph: Ticket },
  };

/** A seat from above, its backrest towards the rear. Without a code it is the legend's small one. */
export function SeatShape({ look, code }: { look: SeatLook; code?: string }): ReactNode {
  const { fill, edge, ink, glyph } = LOOKS[look];
  const showsCode = code !== undefined && look !== 'taken' && look !== 'held';
  return (
    <View style={[code ? styles.seat : styles.sample, styles.centred, { backgroundColor: fill, borderColor: edge }]}>
      {glyph && <Icon of={glyph} {...ink} size={code && !showsCode ? 18 : 12} />}
      {showsCode && (
        <Text variant="label" weight="semibold" {...ink} maxFontSizeMultiplier={1} style={styles.code}>
          {code}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  seat: { width: 44, height: 44, borderRadius: 11, borderWidth: 1.5, borderBottomWidth: 5 },
  sample: { width: 20, height: 20, borderRadius: 6, borderWidth: 1, borderBottomWidth: 3 },
  code: { lineHeight: 16 },
});
