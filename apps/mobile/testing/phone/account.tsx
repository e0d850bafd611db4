import { completeDeletion, requestDeletion } from '@intercity/core/contract/support/deletion';
import { advanceDemoClock } from '@intercity/core/contract/system';
import { cancelBooking } from '@intercity/core/contract/transport/bookings';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Text } from '@/components/Text';
import { setLanguage, useLanguageChoice } from '@/lib/i18n/language';
import { translator } from '@/locales/translator';
import { publishTrip } from '../../../api/testing/purchases';
import { launchApp, phoneNumber } from '../app';
import { system } from '../system';
import { AGENT, CARRIER, closeApp, elsewhere, newTraveller, paidTicket, press, runPeriodicTasks, t } from './scene';

const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('acceptance 1: onboarding in Arabic turns the layout at once, and keeps the tokens in secure storage only', async () => {
  const t = translator('ar');
  useLanguageChoice.setState({ chosen: null });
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
  const { refreshToken } = JSON.parse([...system.secrets.values()].join()) as { refreshToken: string };
  expect(await stored()).not.toContain(refreshToken);
});

test('an Arabic line that starts with a Latin name runs right to left', async () => {
  await setLanguage('ar');
  render(<Text>Toyota من نواكشوط</Text>);
  expect(screen.root).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.root.props.children).toBe(`${Platform.OS === 'android' ? '\u200f' : ''}Toyota من نواكشوط`);
});

async function phoneWithTicket() {
  const traveller = await newTraveller();
  const { id, code } = await paidTicket(traveller, (await publishTrip(await elsewhere(CARRIER))).id);
  await runPeriodicTasks();
  expect(await stored()).toContain(code);
  expect([system.secrets.size, system.scheduled.size, system.periodicTasks.size]).toEqual([1, 1, 1]);
  return { traveller, id };
}

function expectNothingPersonal() {
  return waitFor(async () => {
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => !/^intercity\.(language|clock|server|scans)$/.test(key))).toEqual([]);
    expect([system.secrets.size, system.scheduled.size, system.periodicTasks.size]).toEqual([0, 0, 0]);
  });
}

test('signing out leaves no token, ticket, reminder or background task on the phone', async () => {
  await phoneWithTicket();
  launchApp('/traveller/profile');
  await press(t('profile.signOut.action'));
  await press(t('profile.signOut.action'));
  await screen.findByLabelText(t('onboarding.phone.label'));
  await expectNothingPersonal();
});

test('an account that is deleted while the app is closed leaves nothing either', async () => {
  const { traveller, id } = await phoneWithTicket();
  await closeApp();
  await traveller.call(cancelBooking, { params: { id }, body: {} });
  await traveller.call(advanceDemoClock, { body: { advanceMinutes: 0.2 } });
  const params = await traveller.call(requestDeletion);
  await (await elsewhere(AGENT)).call(completeDeletion, { params });
  await runPeriodicTasks();
  await expectNothingPersonal();
});
