import type { ReactNode } from 'react';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useT } from '@/lib/i18n/language';
import { SeatShape, type SeatLook } from './SeatShape';

export function SeatLegend({ looks = ['free', 'chosen', 'held', 'taken'] }: { looks?: SeatLook[] }): ReactNode {
  const t = useT();
  return (
    <Inline gap="md" justify="center" wrap>
      {looks.map((look) => (
        <Inline key={look} gap="xs">
          <SeatShape look={look} />
          <Text variant="caption" color="mutedOnTint">
            {t(`booking.seat.${look}`)}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}
