import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { radius, tones, type Tone } from '@/components/tokens';

const TONES: readonly Tone[] = ['info', 'warning', 'success', 'progress'];

/** A carrier's initials, on a colour that is always the same for its name. */
export function CarrierMark({ name, large }: { name: string; large?: boolean }): ReactNode {
  const letters = Array.from(name);
  const initials = name
    .split(' ')
    .filter((word) => word.length > 2)
    .map((word) => Array.from(word)[0])
    .slice(0, 2);
  const tone = TONES[letters.reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % TONES.length] ?? 'neutral';
  return (
    <View aria-hidden style={[styles.mark, large && styles.large, { backgroundColor: tones[tone].background }]}>
      <Text variant={large ? 'title' : 'label'} weight="bold" tone={tone} align="center" maxFontSizeMultiplier={1}>
        {(initials.join('') || letters[0])?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 32, height: 32, justifyContent: 'center', borderRadius: radius.small },
  large: { width: 56, height: 56, borderRadius: radius.card },
});
