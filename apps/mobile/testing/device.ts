// Stands in for the native modules of a phone. The app's own code and the server are real.
import axios from 'axios';

axios.defaults.adapter = 'http';
axios.defaults.proxy = false;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
}));
jest.mock('expo-secure-store', () => {
  const secrets = new Map<string, string>();
  return {
    getItemAsync: (key: string) => Promise.resolve(secrets.get(key) ?? null),
    setItemAsync: (key: string, secret: string) => Promise.resolve(secrets.set(key, secret)),
    deleteItemAsync: (key: string) => Promise.resolve(secrets.delete(key)),
  };
});
