import type { ReactNode } from 'react';
import { useOnInk } from './Hero';
import { Text } from './Text';
import { tones } from './tokens';

/** The line under a field: its error, or else its hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }): ReactNode {
  const isOnInk = useOnInk();
  if (error)
    return (
      <Text role="alert" variant="label" color="danger" style={isOnInk && { color: tones.danger.background }}>
        {error}
      </Text>
    );
  return hint ? (
    <Text variant="label" color={isOnInk ? 'mutedOnInk' : 'muted'}>
      {hint}
    </Text>
  ) : null;
}
