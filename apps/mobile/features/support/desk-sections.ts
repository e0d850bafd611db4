import HandCoins from 'lucide-react-native/icons/hand-coins';
import Inbox from 'lucide-react-native/icons/inbox';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import SearchCheck from 'lucide-react-native/icons/search-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { DeskSection } from '@/components/desk';
import { onDemand } from '@/components/on-demand';

const ORDERS = '/support/orders';

export const SUPPORT_SECTIONS: DeskSection[] = [
  { href: '/support', label: 'support.queue.title', icon: Inbox },
  {
    href: '/support/lookup',
    label: 'support.lookup.title',
    icon: Search,
    List: onDemand(async () => (await import('./desk/LookupScreen')).LookupScreen),
    opens: [ORDERS],
  },
  {
    href: '/support/threads',
    label: 'support.queue.threads',
    icon: MessageCircle,
    List: onDemand(async () => (await import('./desk/ThreadQueueScreen')).ThreadQueueScreen),
    opens: ['/support/threads', ORDERS],
  },
  { href: '/support/payments', label: 'support.queue.payments', icon: SearchCheck, opens: [ORDERS] },
  { href: '/support/refunds', label: 'support.queue.refunds', icon: HandCoins, opens: [ORDERS] },
  { href: '/support/deletions', label: 'support.queue.deletions', icon: UserRoundX, opens: [ORDERS] },
  { href: '/support/new-number', label: 'profile.move.title', icon: Smartphone },
  { href: '/support/promotion', label: 'support.promotion.title', icon: Megaphone },
];
