import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildCustomTask } from '../../../../dev/samples/recordBuilders';
import { openTab, pressButton, pressByRole } from '../../../__tests__/support/interactions';
import { createTestServices } from '../../../__tests__/support/renderApp';
import { openNewKitchenBox } from './support/openBoxes';

it('saves a box with a photo and completes a task while offline', async () => {
  const services = createTestServices();
  services.network.setOnline(false);
  const records = { task: [buildCustomTask({ title: 'Return the ladder' })] };
  const { readRecords } = await openNewKitchenBox([], { services, records });

  await pressButton('Take photo');
  await pressButton('Save');
  await openTab('Checklist');
  await pressByRole('checkbox', 'Return the ladder');

  const [box] = await readRecords('box');
  const [photoId] = services.photoFileSystem.listPhotoIds();
  expect(await readRecords('boxPhoto')).toMatchObject([{ id: photoId, boxId: box.id }]);
  expect(await readRecords('task')).toMatchObject([{ done: true }]);
});

it('offers the system settings and still saves the box when the camera is denied', async () => {
  const { services, readRecords } = await openNewKitchenBox();
  services.photoPicker.setResult({ status: 'denied' });
  await pressButton('Take photo');
  await screen.findByText('Camera access is off');

  await pressButton('Open Settings');
  await pressButton('Save');

  expect(services.device.getOpenSettingsCount()).toBe(1);
  expect(await readRecords('box')).toHaveLength(1);
});

it.each([
  ['unreadableImage', 'That photo couldn’t be opened'],
  ['diskFull', /out of space/],
])('explains the failure %s and still saves the box', async (failure, expectedText) => {
  const { services, readRecords } = await openNewKitchenBox();
  services.photoFileSystem.setFailure(failure);
  await pressButton('Choose photos');
  await screen.findByText(expectedText);

  await pressButton('Save');

  expect(await readRecords('box')).toHaveLength(1);
  expect(await readRecords('boxPhoto')).toEqual([]);
});

it('limits the library selection to the remaining photo count', async () => {
  const { services } = await openNewKitchenBox();
  await pressButton('Take photo');

  await pressButton('Choose photos');

  expect(services.photoPicker.selectionLimits).toEqual([4]);
});

it('deletes the photo files of a discarded form', async () => {
  const { services } = await openNewKitchenBox();
  await pressButton('Take photo');
  await pressButton('Close');

  await pressButton('Discard changes');

  await waitFor(() => expect(services.photoFileSystem.listPhotoIds()).toEqual([]));
});

it('loads only the thumbnail in the list', async () => {
  await openNewKitchenBox();
  await pressButton('Take photo');

  await pressButton('Save');

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toContain('/thumbnail/');
});
