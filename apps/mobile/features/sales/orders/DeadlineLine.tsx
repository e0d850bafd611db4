import type { Instant } from '@intercity/core/rules/time';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Countdown } from '@/components/Countdown';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { useT } from '@/lib/i18n/language';

export function DeadlineLine({ until, to = 'pay' }: { until: Instant; to?: 'pay' | 'confirm' }): ReactNode {
  const t = useT();
  return (
    <Inline gap="xs" justify="center">
      <Icon of={Timer} tone="warning" size={16} />
      <Countdown
        variant="label"
        tone="warning"
        until={until}
        label={(time) => t(to === 'pay' ? 'checkout.timeLeft' : 'checkout.change.timeLeft', { time })}
      />
    </Inline>
  );
}
