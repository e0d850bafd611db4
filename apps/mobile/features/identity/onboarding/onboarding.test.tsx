import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '@/lib/api/cache';
import { vault } from '@/lib/session/vault';
import { translator } from '@/locales/translator';
import { launchApp, phoneNumber } from '@/testing/app';

const t = translator('ar');

afterAll(() => queryClient.clear());

test('acceptance 1: onboarding in Arabic turns the layout at once, and keeps the tokens in secure storage only', async () => {
  launchApp();
  const arabic = await screen.findByRole('button', { name: 'العربية' });
  expect(JSON.stringify(screen.toJSON())).not.toContain('"direction":"rtl"');
  fireEvent.press(arabic);

  fireEvent.changeText(await screen.findByLabelText(t('onboarding.phone.label')), phoneNumber(100));
  expect(JSON.stringify(screen.toJSON())).toContain('"direction":"rtl"');
  fireEvent.press(screen.getByRole('button', { name: t('onboarding.phone.submit') }));
  fireEvent.changeText(await screen.findByLabelText(t('onboarding.code.label')), '١٢٣٤٥٦');
  fireEvent.changeText(await screen.findByLabelText(t('onboarding.name.label')), 'مسافر تجريبي');
  fireEvent.press(screen.getByRole('button', { name: t('common.continue') }));

  expect(await screen.findByText(t('common.points', { count: 0 }), { exact: false })).toBeOnTheScreen();
  const { refreshToken } = JSON.parse(String(await vault.read())) as { refreshToken: string };
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(refreshToken);
});
