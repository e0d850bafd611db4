import AsyncStorage from '@react-native-async-storage/async-storage';
// It registers test hooks, so it cannot wait to be loaded with the app.
import 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import type * as apiError from '@/lib/api/api-error';
import type * as cache from '@/lib/api/cache';
import type * as transport from '@/lib/api/transport';
import type * as app from '../app';

/** All that an earlier release left on a phone. */
interface OldStorage {
  phoneTime: string;
  secureStore: Record<string, string>;
  asyncStorage: Record<string, string>;
}

interface OldPhone {
  /** Starts the app at an address. */
  open(url: string): void;
  /** From now on the app takes itself to be online, though every request still fails. */
  reconnect(): void;
  /** The bodies that the app has tried to send to a path. */
  triedToSend(path: string): unknown[];
}

/** What the old release kept of a call's answers, to compare with what the screens show. */
export function keptAnswers<Answer>({ asyncStorage }: OldStorage, path: string): Answer[] {
  return Object.entries(asyncStorage)
    .filter(([key]) => key.includes(`["${path}",`))
    .map(([, record]) => (JSON.parse(record) as { data: Answer }).data);
}

/**
 * Call it at the top of a test file: today's app on an old phone's storage, at that phone's time, with no network.
 * The app reads its storage as its modules load, so the file must import none that stores anything.
 */
export function upgradedPhone(storage: OldStorage): OldPhone {
  let send: jest.SpiedFunction<typeof transport.send>;
  function failWith(code: apiError.FailureCode): void {
    const { ApiError } = jest.requireActual<typeof apiError>('@/lib/api/api-error');
    send.mockRejectedValue(new ApiError(code));
  }
  beforeAll(async () => {
    const realNow = Date.now;
    const shiftMs = Date.parse(storage.phoneTime) - realNow();
    Date.now = () => realNow() + shiftMs;
    await AsyncStorage.multiSet(Object.entries(storage.asyncStorage));
    for (const [key, secret] of Object.entries(storage.secureStore)) await SecureStore.setItemAsync(key, secret);
    send = jest.spyOn(jest.requireActual<typeof transport>('@/lib/api/transport'), 'send');
    failWith('network');
  });
  afterAll(() => jest.requireActual<typeof cache>('@/lib/api/cache').queryClient.clear());
  return {
    open: (url) => jest.requireActual<typeof app>('../app').launchApp(url),
    reconnect: () => failWith('unavailable'),
    triedToSend: (path) => send.mock.calls.filter(([call]) => call.path === path).map(([, { body }]) => body),
  };
}
