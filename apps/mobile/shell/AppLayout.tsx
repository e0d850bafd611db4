import { useUnstableGlobalHref, type Href } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { onDemand } from '@/components/on-demand';
import { useSession } from '@/lib/session/store';
import { UserContext, useUserIfAny } from '@/lib/session/user';
import { useAskedLink } from './asked-link';
import { PlainStack } from '../components/PlainStack';
import { ToOnboarding } from './StartScreen';

const AccountWork = onDemand(async () => (await import('./AccountWork')).AccountWork);

/** By their names in their stack. Every other screen needs an account, and the tabs decide for themselves. */
const OPEN_TO_VISITORS = /^(traveller|\(tabs\)|trips\/(index|compare|\[id\]\/seats)|(carriers|vehicles)\/.+)$/;

function SignInFirst(): ReactNode {
  const [href] = useState(useUnstableGlobalHref() as Href);
  useEffect(() => useAskedLink.setState({ href }), [href]);
  return <ToOnboarding />;
}

function Guard({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return useUserIfAny() || OPEN_TO_VISITORS.test(name) ? children : <SignInFirst />;
}

export function GuardedStack(): ReactNode {
  return <PlainStack screenLayout={({ route, children }) => <Guard name={route.name}>{children}</Guard>} />;
}

/** Signing in leaves the open screens as they are. An account that leaves takes them all with it. */
export function AppLayout(): ReactNode {
  const user = useSession((session) => (session.user?.name ? session.user : null));
  const hasLeft = useSession(({ endedBy }) => endedBy !== null);
  if (hasLeft) return <ToOnboarding />;
  return (
    <UserContext value={user}>
      <GuardedStack />
      {user && <AccountWork key={user.id} user={user} />}
    </UserContext>
  );
}
