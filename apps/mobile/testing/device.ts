// Stands in for the native modules of a phone. The app's own code and the server are real.
import { readFileSync } from 'node:fs';
import axios, { type InternalAxiosRequestConfig } from 'axios';
import { askUser as mockAskUser, system as mockSystem } from './system';

/** As React Native's FormData, it takes a file by its address. */
class PhoneForm {
  readonly [Symbol.toStringTag] = 'FormData';
  readonly chunks: (string | Buffer)[] = [];

  append(name: string, value: string | { uri: string; name: string }): void {
    const [file, content] =
      typeof value === 'string' ? ['', value] : [`; filename="${value.name}"`, readFileSync(value.uri)];
    this.chunks.push(`--part\r\nContent-Disposition: form-data; name="${name}"${file}\r\n\r\n`, content, '\r\n');
  }
}
Object.assign(globalThis, { FormData: PhoneForm });

const overNode = axios.getAdapter('http');
axios.defaults.proxy = false;
axios.defaults.adapter = (config: InternalAxiosRequestConfig) => {
  if (!mockSystem.hasNetwork) return Promise.reject(new Error('Network Error'));
  if (!(config.data instanceof PhoneForm)) return overNode(config);
  config.headers.setContentType('multipart/form-data; boundary=part');
  const data = Buffer.concat([...config.data.chunks, '--part--'].map((chunk) => Buffer.from(chunk)));
  return overNode({ ...config, data });
};

const mockPermission = (granted: boolean) => ({
  granted,
  status: granted ? 'granted' : 'denied',
  canAskAgain: granted,
});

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
jest.mock('@notifee/react-native', () => {
  const library = jest.requireActual<{ default: object }>('@notifee/react-native/jest-mock');
  const { scheduled } = mockSystem;
  const settings = (isAllowed: boolean) => ({
    authorizationStatus: Number(isAllowed),
    android: { alarm: Number(mockSystem.allowsExactAlarms) },
  });
  Object.assign(library.default, {
    requestPermission: async () => settings(await mockAskUser('notifications')),
    getNotificationSettings: () => Promise.resolve(settings(mockSystem.answers.notifications === true)),
    openAlarmPermissionSettings: jest.fn(),
    createTriggerNotification: ({ id, title }: { id: string; title: string }, trigger: never) =>
      scheduled.set(id, Object.assign({ title }, trigger)),
    getTriggerNotificationIds: () => [...scheduled.keys()],
    cancelTriggerNotifications: (ids: string[]) => ids.map((id) => scheduled.delete(id)),
    cancelAllNotifications: jest.fn(() => scheduled.clear()),
  });
  return library;
});
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(() => Promise.resolve()) }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: (key: string) => Promise.resolve(mockSystem.secrets.get(key) ?? null),
  setItemAsync: (key: string, secret: string) => Promise.resolve(mockSystem.secrets.set(key, secret)),
  deleteItemAsync: (key: string) => Promise.resolve(mockSystem.secrets.delete(key)),
}));
jest.mock('expo-task-manager', () => ({ defineTask: mockSystem.tasks.set.bind(mockSystem.tasks) }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual<object>('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: (name: string) => mockSystem.periodicTasks.add(name),
  unregisterTaskAsync: (name: string) => mockSystem.periodicTasks.delete(name),
}));
jest.mock('expo-location', () => {
  const permission = (granted: boolean) => ({
    ...mockPermission(granted),
    ...(process.env.EXPO_OS === 'ios'
      ? { ios: { accuracy: mockSystem.isLocationPrecise ? 'full' : 'reduced' } }
      : { android: { accuracy: mockSystem.isLocationPrecise ? 'fine' : 'coarse' } }),
  });
  return {
    ...jest.requireActual<object>('expo-location'),
    requestForegroundPermissionsAsync: async () => permission(await mockAskUser('location')),
    getForegroundPermissionsAsync: () => permission(mockSystem.answers.location === true),
    hasServicesEnabledAsync: () => true,
    getCurrentPositionAsync: () => Promise.resolve({ coords: { latitude: 18.1, longitude: -15.975, accuracy: 20 } }),
    hasStartedLocationUpdatesAsync: () => mockSystem.isSendingLocations,
    startLocationUpdatesAsync: () => (mockSystem.isSendingLocations = true),
    stopLocationUpdatesAsync: () => (mockSystem.isSendingLocations = false),
  };
});
jest.mock('expo-camera', () => {
  const react = jest.requireActual<typeof import('react')>('react');
  const expo = jest.requireActual<Record<'createPermissionHook' | 'PermissionStatus', jest.Mock<unknown>>>('expo');
  return {
    PermissionStatus: expo.PermissionStatus,
    useCameraPermissions: expo.createPermissionHook({
      getMethod: () => mockPermission(mockSystem.answers.camera === true),
      requestMethod: async () => mockPermission(await mockAskUser('camera')),
    }),
    CameraView(props: object) {
      react.useEffect(() => void mockSystem.cameraStarts++, []);
      return react.createElement('CameraView', { ...props, testID: 'camera' });
    },
  };
});
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => mockPermission(await mockAskUser('camera')),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const manipulate = (uri: string) => {
    const image = { resize: jest.fn(), release: jest.fn(), saveAsync: () => ({ uri }), renderAsync: () => image };
    return image;
  };
  return { SaveFormat: {}, ImageManipulator: { manipulate: jest.fn(manipulate) } };
});
