import { minutesBetween, type Instant } from '@intercity/core/rules/time';
import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { useAge } from '../tracking/use-age';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

const STALE_MINUTES = 15;

export function ManifestAge({ generatedAt }: { generatedAt: Instant }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const age = useAge()(generatedAt, now);
  return (
    <Text
      variant="label"
      color="muted"
      tone={minutesBetween(generatedAt, now) >= STALE_MINUTES ? 'warning' : undefined}
    >
      {t('boarding.manifest.age', { time: format.time(generatedAt), age })}
    </Text>
  );
}
