import { RESPONSE_MINUTES } from '@intercity/core/rules/rental/rental';
import { FREE_CANCELLATION_MINUTES } from '@intercity/core/rules/sales/cancellation';
import { DISCOUNT_CAP, OUGUIYA_PER_POINT_EARNED, pointsWorth } from '@intercity/core/rules/sales/loyalty';
import { MINUTES_PER_HOUR } from '@intercity/core/rules/time';
import { TOLERATED_MINUTES } from '@intercity/core/rules/transport/delays';
import { READY_MINUTES_BEFORE_DEPARTURE } from '@intercity/core/rules/transport/home-pickup';
import { HOLD_MINUTES, MAX_SEATS_PER_BOOKING } from '@intercity/core/rules/transport/seats';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { space } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { useFormat, type Format } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

const TOPICS = [
  'pay',
  'debited',
  'relative',
  'cancel',
  'refund',
  'delay',
  'offline',
  'pickup',
  'points',
  'rental',
] as const;
const SOME_POINTS = 100;

function figures(format: Format): Record<string, string | number> {
  return {
    hold: format.duration(HOLD_MINUTES),
    seats: MAX_SEATS_PER_BOOKING,
    hours: FREE_CANCELLATION_MINUTES / MINUTES_PER_HOUR,
    delay: format.duration(TOLERATED_MINUTES),
    ready: format.duration(READY_MINUTES_BEFORE_DEPARTURE),
    spent: format.money(OUGUIYA_PER_POINT_EARNED),
    points: SOME_POINTS,
    worth: format.money(pointsWorth(SOME_POINTS)),
    percent: Math.round(Number(DISCOUNT_CAP) * 100),
    answer: format.duration(RESPONSE_MINUTES),
  };
}

/** Part of the app, so it needs neither a network nor an account. */
export function Questions(): ReactNode {
  const t = useT();
  const format = useFormat();
  const [opened, setOpened] = useState<string>();
  return (
    <Section title={t('support.questions.title')}>
      <Card gap="xs">
        {TOPICS.map((topic) => (
          <Stack key={topic} gap="none">
            <Touchable
              aria-expanded={topic === opened}
              onPress={() => setOpened(topic === opened ? undefined : topic)}
              style={styles.question}
            >
              <Stack grow>
                <Text weight="semibold">{t(`support.questions.${topic}.ask`)}</Text>
              </Stack>
              <Icon of={topic === opened ? ChevronUp : ChevronDown} color="muted" size={18} />
            </Touchable>
            {topic === opened && (
              <Text color="mutedOnTint">{t(`support.questions.${topic}.answer`, figures(format))}</Text>
            )}
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ question: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });
