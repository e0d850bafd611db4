import { getMe, updateMe, type User } from '@intercity/core/contract/identity/accounts';
import { useEffect, type ReactNode } from 'react';
import { NotificationRunner } from '@/features/identity';
import { InterruptedPickRunner } from '@/features/identity/photos/interrupted-pick';
import { DepartureReminders, OfflineOrdersRunner } from '@/features/journeys';
import { CarrierWork } from '@/features/transport';
import { useApiMutation, useApiQuery } from '@/lib/api/hooks';
import { useLanguage } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { saveUser } from '@/lib/session/store';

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

/** What goes on behind every screen while someone is signed in. */
export function AccountWork({ user }: { user: User }): ReactNode {
  useAccountSync(user);
  return (
    <>
      <NotificationRunner />
      <InterruptedPickRunner />
      <DepartureReminders />
      <OfflineOrdersRunner />
      {user.roles.includes('carrier_staff') && <CarrierWork />}
    </>
  );
}
