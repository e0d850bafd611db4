import type { ReactNode } from 'react';
import { Inline } from './Layout';
import { Text } from './Text';
import type { Tone } from './tokens';

interface Props {
  label: string;
  value: string;
  /** The total under a list of amounts. */
  strong?: boolean;
  tone?: Tone;
}

export function KeyValue({ label, value, strong, tone }: Props): ReactNode {
  return (
    <Inline gap="lg" justify="space-between" align="baseline" wrap={strong}>
      <Text variant={strong ? 'control' : 'body'} color={strong ? 'ink' : 'muted'}>
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'body'} weight={strong ? 'bold' : 'semibold'} tone={tone} align="end">
        {value}
      </Text>
    </Inline>
  );
}
