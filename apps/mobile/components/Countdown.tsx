import { isolate } from '@intercity/core/rules/text';
import type { Instant } from '@intercity/core/rules/time';
import type { ReactNode } from 'react';
import { useSecondsLeft } from '@/lib/clock';
import { Text, type StyledTextProps } from './Text';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "9:41", or "1:59:41", on the server's clock. `label` puts it in a sentence. */
export function Countdown({
  until,
  label,
  ...text
}: StyledTextProps & { until: Instant; label?: (time: string) => string }): ReactNode {
  const seconds = useSecondsLeft(until);
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const time = isolate(`${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`);
  return (
    <Text role="timer" weight="semibold" {...text} style={[{ fontVariant: ['tabular-nums'] }, text.style]}>
      {label ? label(time) : time}
    </Text>
  );
}
