import type { UrgentNeed } from '@intercity/core/rules/journeys/urgent-needs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Countdown } from '@/components/Countdown';
import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { tones } from '@/components/tokens';
import { goToCheckout, PayButton, useSentPayment, withSentPayment } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { needContent } from './need-content';

/** Something that needs the traveller now, with the way to deal with it. */
export function NeedCard({ urgent, brief }: { urgent: UrgentNeed; brief?: boolean }): ReactNode {
  const sent = useSentPayment();
  const known = urgent.need === 'pay' ? { ...urgent, order: withSentPayment(urgent.order, sent) } : urgent;
  const { tone, icon, lead, title, detail, actions } = needContent(known, useNow(), useT(), useFormat());
  const countdown = urgent.need === 'pay' && <Countdown variant="strong" tone={tone} until={urgent.until} />;
  const open = (): void =>
    urgent.need === 'pay' ? goToCheckout(urgent.order) : actions[0] && router.push(actions[0].href);
  if (brief) return <Row icon={icon} tone={tone} title={lead} subtitle={title} trailing={countdown} onPress={open} />;
  return (
    <Card style={{ backgroundColor: tones[tone].background }}>
      <Stack gap="xs">
        <Inline>
          <Icon of={icon} tone={tone} size={16} />
          <Text role="heading" aria-level={2} variant="label" weight="bold" tone={tone} grow>
            {lead}
          </Text>
          {countdown}
        </Inline>
        <Stack gap="none">
          <Text variant="heading">{title}</Text>
          <Text variant="label" color="mutedOnTint">
            {detail}
          </Text>
        </Stack>
      </Stack>
      <Inline align="stretch">
        {urgent.need === 'pay' && <PayButton small grow order={urgent.order} />}
        {actions.map(({ label, href }, index) => (
          <Button
            key={label}
            small
            grow
            variant={index === 0 ? 'primary' : 'secondary'}
            label={label}
            onPress={() => router.push(href)}
          />
        ))}
      </Inline>
    </Card>
  );
}
