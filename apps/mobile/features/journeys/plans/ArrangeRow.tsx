import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { onDemand } from '@/components/on-demand';
import { Row } from '@/components/Row';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { useAgenda } from './agenda';

const ArrangeSheet = onDemand(async () => (await import('./ArrangeSheet')).ArrangeSheet);

/** Shows once there is another upcoming order to join this one with, or to separate it from. */
export function ArrangeRow({ orderId }: { orderId: string }): ReactNode {
  const t = useT();
  const isOnline = useOnline();
  const [isOpen, setOpen] = useState(false);
  const upcoming = useAgenda().data?.upcoming ?? [];
  const order = upcoming.find(({ id }) => id === orderId);
  const others = upcoming.filter((other) => other !== order && !(other.replacesId && other.expiresAt));
  if (!order || others.length === 0) return null;
  return (
    <>
      <Row icon={Link} title={t('journey.arrange.title')} disabled={!isOnline} onPress={() => setOpen(true)} />
      {isOpen && <ArrangeSheet order={order} others={others} onClose={() => setOpen(false)} />}
    </>
  );
}
