import type { Period } from '@intercity/core/rules/rental/rental';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

/** Pick-up and return, side by side. */
export function PeriodEnds({ period }: { period: Period }): ReactNode {
  const t = useT();
  const format = useFormat();
  const end = (name: 'pickup' | 'return', instant: string, align: 'start' | 'end'): ReactNode => (
    <Stack gap="none" grow>
      <Text variant="caption" color="muted" align={align}>
        {t(`rental.period.${name}`)}
      </Text>
      <Text variant="control" weight="bold" align={align}>
        {format.day(instant)}
      </Text>
      <Text color="mutedOnTint" align={align}>
        {format.time(instant)}
      </Text>
    </Stack>
  );
  return (
    <Inline>
      {end('pickup', period.start, 'start')}
      <Icon of={ArrowRight} color="muted" mirror />
      {end('return', period.end, 'end')}
    </Inline>
  );
}
