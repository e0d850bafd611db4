import { LARGE_PHOTO_EDGE } from '@intercity/core/contract/identity/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { LocalFile } from '@/lib/api/file-part';
import { askInTurn } from '@/lib/permissions';

export type PickedPhoto = Pick<ImagePickerAsset, 'uri' | 'width' | 'height'>;

export async function takePhoto(): Promise<PickedPhoto[] | 'denied'> {
  if (!(await askInTurn(requestCameraPermissionsAsync)).granted) return 'denied';
  return (await launchCameraAsync({ mediaTypes: 'images' })).assets ?? [];
}

/** The system's picker needs no permission. */
export async function choosePhotos(limit: number): Promise<PickedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return assets ?? [];
}

/** What Android's picker gave after the app that had opened it was ended. */
export async function recoverPhotos(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
}

/** The server cannot read HEIC, and a weak network should not carry pixels that the server would drop. */
export async function toJpeg({ uri, width, height }: PickedPhoto): Promise<LocalFile> {
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LARGE_PHOTO_EDGE)
    editing.resize(width > height ? { width: LARGE_PHOTO_EDGE } : { height: LARGE_PHOTO_EDGE });
  const image = await editing.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  editing.release();
  image.release();
  return { uri: saved.uri, name: 'photo.jpg', type: 'image/jpeg' };
}
