import { getMe, updateMe, type User } from '@intercity/core/contract/identity/accounts';
import { useUnstableGlobalHref, type Href } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { CarrierWork } from '@/features/transport';
import { NotificationRunner } from '@/features/identity';
import { DepartureReminders, OfflineOrdersRunner } from '@/features/journeys';
import { useApiMutation, useApiQuery } from '@/lib/api/hooks';
import { useLanguage } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { saveUser, useSession } from '@/lib/session/store';
import { UserContext } from '@/lib/session/user';
import { useAskedLink } from './asked-link';
import { PlainStack } from './PlainStack';
import { StartScreen } from './StartScreen';

/** Keeps the stored user as the server has it, and the server's idea of their language as the phone has it. */
function useAccountSync(user: User): void {
  const language = useLanguage();
  const isOnline = useOnline();
  const { data: me } = useApiQuery(getMe, {}, { follows: ['points', 'payments'] });
  const { mutate: update } = useApiMutation(updateMe, { invalidates: [getMe] });
  useEffect(() => {
    if (me) void saveUser(me);
  }, [me]);
  useEffect(() => {
    if (isOnline && user.language !== language) update({ body: { language } });
  }, [isOnline, language, update, user.language]);
}

function SignedIn({ user }: { user: User }): ReactNode {
  useAccountSync(user);
  useEffect(() => useAskedLink.setState({ href: null }), []);
  return (
    <UserContext value={user}>
      <PlainStack />
      <NotificationRunner />
      <DepartureReminders />
      <OfflineOrdersRunner />
      {user.roles.includes('carrier_staff') && <CarrierWork />}
    </UserContext>
  );
}

function SignInFirst(): ReactNode {
  const [href] = useState(useUnstableGlobalHref() as Href);
  useEffect(() => {
    if (useSession.getState().endedBy === null) useAskedLink.setState({ href });
  }, [href]);
  return <StartScreen />;
}

export function SignedInLayout(): ReactNode {
  const user = useSession((session) => session.user);
  return user?.name ? <SignedIn key={user.id} user={user} /> : <SignInFirst />;
}
