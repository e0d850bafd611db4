import Bugsnag from '@bugsnag/expo';
import Constants from 'expo-constants';
import { useSession } from '../session/store';

/** Phone numbers, passcodes and references come in any spacing and script, so every word with a digit goes. */
function withoutNumbers(text: string): string {
  return text.replace(/\S+/g, (word) => (/\p{Nd}/u.test(word) ? '#' : word));
}

/** Does nothing unless the app was built with a key. */
export function startCrashReports(): void {
  const apiKey = (Constants.expoConfig?.extra?.bugsnag as { apiKey?: unknown } | undefined)?.apiKey;
  if (typeof apiKey !== 'string' || apiKey === '' || Bugsnag.isStarted()) return;
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Requests, log lines and earlier errors could each quote a number.
    enabledBreadcrumbTypes: [],
    redactedKeys: [/./],
    onError(event) {
      event.setUser(useSession.getState().user?.id);
      for (const error of event.errors) error.errorMessage = withoutNumbers(error.errorMessage);
    },
  });
}

export function reportCrash(error: unknown): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : new Error(String(error)));
}
