import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { pushGateway } from '@/features/identity/notifications/push-gateway';
import { scheduleReminders } from '@/features/journeys/agenda/DepartureReminders';
import { keepAgenda, keepHistory } from '@/features/journeys/agenda/OfflineOrdersRunner';
import { restoreSession } from '@/lib/account/lifecycle';
import { reportCrash } from '@/lib/account/crash-reports';
import { useLanguageChoice } from '@/lib/i18n/language';
import { oneAtATime } from '@/lib/one-at-a-time';
import { useSession } from '@/lib/session/store';
import { whenRestored } from '@/lib/stored';

const REFRESH_TASK = 'refresh-account';
/** The least that Android allows. Both systems may wait much longer. */
const EVERY_MINUTES = 15;

// The system may start the bundle for this task alone, with no screen, so the app's entry file imports this one.
defineTask(REFRESH_TASK, async () => {
  await Promise.all([restoreSession(), whenRestored(useLanguageChoice)]);
  const { user } = useSession.getState();
  const results = await Promise.allSettled(user ? [pushGateway.fetchNow(user.id), keepAgenda(), keepHistory()] : []);
  // The server may just have said that the account is gone from this phone.
  await (useSession.getState().user ? scheduleReminders() : pushGateway.unregister());
  return results.some(({ status }) => status === 'rejected')
    ? BackgroundTaskResult.Failed
    : BackgroundTaskResult.Success;
});

const inTurn = oneAtATime();

useSession.subscribe(({ user }, before) => {
  if (user?.id === before.user?.id) return;
  inTurn(() =>
    user ? registerTaskAsync(REFRESH_TASK, { minimumInterval: EVERY_MINUTES }) : unregisterTaskAsync(REFRESH_TASK),
  ).catch(reportCrash);
});
