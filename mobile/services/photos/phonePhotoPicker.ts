import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { hasErrorCode } from '../hasErrorCode';
import type { PhotoPicker, PhotoPickResult } from './photoPicker';

export const phonePhotoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) {
      return { status: 'denied' };
    }
    try {
      return convertResult(await launchCameraAsync({ mediaTypes: 'images' }), 1);
    } catch (error) {
      // On Android 9 and earlier, the launch also requests the storage permission.
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) {
        return { status: 'denied' };
      }
      throw error;
    }
  },

  // The system photo picker runs outside the app and needs no permission on either platform.
  async pickPhotos(selectionLimit) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
      orderedSelection: true,
    });
    return convertResult(result, selectionLimit);
  },
};

function convertResult(result: ImagePickerResult, selectionLimit: number): PhotoPickResult {
  if (result.canceled) {
    return { status: 'cancelled' };
  }
  // Android's document picker, the fallback on older devices, ignores `selectionLimit`.
  return { status: 'picked', uris: result.assets.slice(0, selectionLimit).map(({ uri }) => uri) };
}
