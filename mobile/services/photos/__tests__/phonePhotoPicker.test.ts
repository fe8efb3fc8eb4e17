import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { phonePhotoPicker } from '../phonePhotoPicker';

jest.mock('expo-image-picker');

beforeEach(() => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

it('returns the photo from the camera', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///1.jpg' }] });

  expect(await phonePhotoPicker.takePhoto()).toEqual({ status: 'picked', uris: ['file:///1.jpg'] });
});

it('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await phonePhotoPicker.takePhoto()).toEqual({ status: 'denied' });
});

it('reports a storage permission denied during the camera launch', async () => {
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await phonePhotoPicker.takePhoto()).toEqual({ status: 'denied' });
});

it('rethrows any other camera error', async () => {
  launchCameraAsync.mockRejectedValue(new Error('Camera unavailable'));

  await expect(phonePhotoPicker.takePhoto()).rejects.toThrow('Camera unavailable');
});

it('reports a dismissed library picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phonePhotoPicker.pickPhotos(5)).toEqual({ status: 'cancelled' });
});

it('returns at most selectionLimit photos', async () => {
  const assets = [{ uri: 'file:///1.jpg' }, { uri: 'file:///2.jpg' }, { uri: 'file:///3.jpg' }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  const result = await phonePhotoPicker.pickPhotos(2);

  expect(result).toEqual({ status: 'picked', uris: ['file:///1.jpg', 'file:///2.jpg'] });
});
