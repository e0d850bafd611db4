import { verifyCode, type Tokens, type User } from '@intercity/core/contract/identity/accounts';
import { configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { api } from '@/lib/api/client';

configure({ asyncUtilTimeout: 30_000 });

/** Both platforms share one server, so each has numbers of its own. `serial` has three digits. */
export function phoneNumber(serial: number): string {
  return `48${Platform.OS === 'ios' ? 1 : 2}0${serial}1`;
}

export function signInOverHttp(phone: string): Promise<Tokens & { user: User }> {
  return api(verifyCode, { body: { phone, code: '123456' } });
}

/** The whole app, from its route files. */
export function launchApp(initialUrl = '/'): void {
  renderRouter('./app', { initialUrl });
  // The router's helper turns on fake timers, under which no answer of the server would arrive.
  jest.useRealTimers();
  // A real server answers when it likes, outside any `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
}
