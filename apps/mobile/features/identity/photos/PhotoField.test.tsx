import { uploadVehiclePhoto } from '@intercity/core/contract/identity/photos';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { currentLanguage } from '@/lib/i18n/language';
import { translator } from '@/locales/translator';
import { PhotoField } from './PhotoField';

jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: () => Promise.resolve({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(() => new Promise(() => undefined)),
}));

test('with the camera denied, the picker says so and offers the gallery alone', async () => {
  const t = translator(currentLanguage());
  render(<PhotoField upload={uploadVehiclePhoto} value={[]} onChange={jest.fn()} max={3} />);
  fireEvent.press(screen.getByRole('button', { name: t('fleet.photos.take') }));

  expect(await screen.findByText(t('fleet.photos.cameraOff'))).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: t('fleet.photos.take') })).toBeNull();
  expect(launchCameraAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: t('fleet.photos.choose') }));
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 3 }));
});
