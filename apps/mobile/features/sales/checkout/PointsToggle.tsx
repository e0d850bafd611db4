import { pointsWorth } from '@intercity/core/rules/sales/loyalty';
import type { ReactNode } from 'react';
import { Toggle } from '@/components/Toggle';
import { useT } from '@/lib/i18n/language';

interface Props {
  /** The balance, counting the points that this order already holds. */
  points: number;
  pointsUsed: number;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** Hidden for a balance that buys nothing. */
export function PointsToggle({ points, pointsUsed, ...toggle }: Props): ReactNode {
  const t = useT();
  if (pointsWorth(points) === '0') return null;
  const hint =
    pointsUsed > 0
      ? t('checkout.points.used', { points: t('common.points', { count: pointsUsed }) })
      : t('checkout.points.kept');
  return <Toggle {...toggle} label={t('checkout.points.use')} hint={hint} />;
}
