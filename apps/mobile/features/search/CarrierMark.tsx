import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { radius, tones, type Tone } from '@/components/tokens';

const TONES: readonly Tone[] = ['info', 'warning', 'success', 'progress', 'neutral'];

/** A carrier's initial, on a colour that is always the same for its name. */
export function CarrierMark({ name, large }: { name: string; large?: boolean }): ReactNode {
  const letters = Array.from(name);
  const tone = TONES[letters.reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % TONES.length] ?? 'neutral';
  return (
    <View aria-hidden style={[styles.mark, large && styles.large, { backgroundColor: tones[tone].background }]}>
      <Text variant={large ? 'hero' : 'strong'} weight="bold" tone={tone} align="center" allowFontScaling={false}>
        {letters[0]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 32, height: 32, justifyContent: 'center', borderRadius: radius.small },
  large: { width: 56, height: 56, borderRadius: radius.card },
});
