// The whole app on a phone. Loading it takes longer than most of these tests, so they all share one file of Jest's.
import { cleanupAsync } from '@testing-library/react-native';
import '@/index';
import { signOut } from '@/lib/account/lifecycle';
import { queryClient } from '@/lib/api/cache';
import { setLanguage } from '@/lib/i18n/language';
import { markOnline } from '@/lib/api/online';
import { resetSystem } from '../system';
import './account';
import './alerts';
import './day-and-time';
import './driving';
import './photos';
import './scanning';
import './travelling';

// Each test starts the screens itself.
jest.mock('expo-router/entry', () => ({}));

beforeEach(() => setLanguage('fr'));

afterEach(async () => {
  resetSystem();
  markOnline();
  await cleanupAsync();
  await signOut();
  queryClient.clear();
  jest.clearAllMocks();
});
