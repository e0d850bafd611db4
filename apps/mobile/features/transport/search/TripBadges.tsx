import type { TripBadge } from '@intercity/core/rules/transport/trip-ranking';
import Tag from 'lucide-react-native/icons/tag';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { Inline } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { useT } from '@/lib/i18n/language';

const LOOKS = {
  cheapest: { tone: 'success', icon: Tag },
  fastest: { tone: 'info', icon: Zap },
  bestRated: { tone: 'warning', icon: Trophy },
} as const;

export function TripBadges({ badges = [] }: { badges?: readonly TripBadge[] }): ReactNode {
  const t = useT();
  if (badges.length === 0) return null;
  return (
    <Inline gap="xs" wrap>
      {badges.map((badge) => (
        <Pill key={badge} label={t(`search.badges.${badge}`)} {...LOOKS[badge]} />
      ))}
    </Inline>
  );
}
