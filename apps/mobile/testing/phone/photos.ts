import { LARGE_PHOTO_EDGE } from '@intercity/core/contract/identity/photos';
import { getThread, listThreads } from '@intercity/core/contract/support/threads';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as imagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { launchApp } from '../app';
import { system } from '../system';
import { AGENCY, closeApp, expectText, newTraveller, press, signInHere, t } from './scene';

const picker = jest.mocked(imagePicker);
const PICKED = {
  canceled: false as const,
  assets: [{ uri: 'assets/notification-icon.png', width: 4000, height: 3000 }],
};

test('with the camera denied, the form says so, and a photo from the gallery is shrunk and reaches the server', async () => {
  system.answers.camera = false;
  const traveller = await newTraveller();
  launchApp('/traveller/threads/new');
  await press(t('support.thread.photo'));
  await press(t('fleet.photos.take'));
  await expectText(t('fleet.photos.cameraOff'));
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();

  picker.launchImageLibraryAsync.mockResolvedValueOnce(PICKED);
  await press(t('fleet.photos.choose'));
  await screen.findByLabelText(t('common.remove', { name: t('support.thread.photo') }));
  await press(t('support.thread.send'));
  await waitFor(async () => {
    const [{ id = '' } = {}] = (await traveller.call(listThreads, { query: {} })).items;
    expect((await traveller.call(getThread, { params: { id } })).messages[0]?.photoId).toHaveLength(36);
  });
  const editing = jest.mocked(ImageManipulator).manipulate.mock.results[0]?.value as { resize: jest.Mock };
  expect(editing.resize).toHaveBeenCalledWith({ width: LARGE_PHOTO_EDGE });
});

test('a vehicle’s form has its text and its new photo after the camera, even if Android ended the app meanwhile', async () => {
  const isEnded = Platform.OS === 'android';
  await signInHere(AGENCY);
  launchApp('/agency/vehicles/form');
  fireEvent.changeText(await screen.findByLabelText(t('fleet.field.description')), 'Deux roues de secours');
  picker.launchCameraAsync.mockReturnValueOnce(isEnded ? new Promise(jest.fn()) : Promise.resolve(PICKED));
  await press(t('fleet.photos.take'));
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
  if (isEnded) {
    await closeApp();
    picker.getPendingResultAsync.mockResolvedValueOnce(PICKED);
    launchApp('/');
  }
  await screen.findByLabelText(t('common.remove', { name: t('fleet.photos.numbered', { number: 1 }) }));
  expect(screen.getByLabelText(t('fleet.field.description'))).toHaveDisplayValue('Deux roues de secours');
});
