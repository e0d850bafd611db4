import Bugsnag from '@bugsnag/expo';
import type { User } from '@intercity/core/contract/identity/accounts';
import { waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { reportCrash, startCrashReports } from './crash-reports';
import { useSession } from '../session/store';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { version: '1.0.0', extra: {} } } }));
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: () => undefined }));
jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: {}, digestStringAsync: () => Promise.resolve('digest') }));

const USER_ID = 'a0b1c2d3-aaaa-4bbb-8ccc-dddddddddddd';

test('a crash is reported only when a key is set, with the user’s id and no phone number or wallet detail', async () => {
  // Nothing leaves the test: this takes the place of the network.
  const sent: string[] = [];
  globalThis.fetch = (_, request) => {
    sent.push(request?.body as string);
    return Promise.resolve({ ok: true, text: () => Promise.resolve('') } as Response);
  };
  for (const level of ['debug', 'info', 'log'] as const) jest.spyOn(console, level).mockImplementation(() => undefined);
  useSession.setState({ user: { id: USER_ID, phone: '+22236778899', name: 'Zeinabou Fictive' } as User });

  startCrashReports();
  reportCrash(new Error('unheard'));
  expect(Bugsnag.isStarted()).toBe(false);

  Object.assign(Constants.expoConfig?.extra ?? {}, { bugsnag: { apiKey: 'f'.repeat(32) } });
  startCrashReports();
  await new Promise((resolve) => setTimeout(resolve));
  console.log('paying from 36778899');
  Bugsnag.addMetadata('request', { body: { payer: '36778899' } });
  reportCrash(new Error('Could not pay from +222 36 77 88 99', { cause: new Error('passcode=ZX4821 for ٣٦٧٧٨٨٩٩') }));

  await waitFor(() => expect(sent).toHaveLength(1));
  const [event] = (JSON.parse(String(sent[0])) as { events: Record<string, unknown>[] }).events;
  expect(event?.user).toEqual({ id: USER_ID });
  expect(event?.exceptions).toMatchObject([{ message: 'Could not pay from # # # # #' }, { message: '# for #' }]);
  expect(sent[0]).not.toMatch(/36\s?77\s?88\s?99|ZX4821|٣٦٧٧|Zeinabou/);
});
