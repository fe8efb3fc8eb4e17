import { expect, test } from '@playwright/test';
import { openApp } from '../dev/automation/openApp';
import { choosePhotos, createPhotoJpeg, readStoredPhoto } from '../dev/automation/photos';
import { buildSampleMove } from '../dev/samples/sampleMove';
import { enterText, openTab, pressButton, pressByRole } from './support/interactions';

/** A JPEG APP1 segment whose only tag is Orientation = 6 (rotate 90 degrees clockwise). */
const EXIF_SEGMENT = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
  'hex',
);

test.beforeEach(async ({ page }) => {
  await openApp(page, { records: buildSampleMove() });
  await openTab(page, 'Boxes');
  await pressButton(page, 'Add box');
  await pressByRole(page, 'radio', 'Kitchen');
});

test('a new box is listed and found by an item', async ({ page }) => {
  await page.getByLabel('Add an item').pressSequentially('Crêpe pan\nwhisk');

  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Box 15, Kitchen, 2 items' })).toBeInViewport();
  await enterText(page, 'Search boxes', 'CREPE');

  await expect(page.getByText('Crêpe pan – Box 15 – Kitchen')).toBeInViewport();
});

test('a photo is stored upright, resized and without EXIF data', async ({ page }) => {
  const source = await createPhotoJpeg(page, { width: 1600, height: 1200 });
  await choosePhotos(page, [
    Buffer.concat([source.subarray(0, 2), EXIF_SEGMENT, source.subarray(2)]),
  ]);
  await page.getByRole('button', { name: 'View photo 1' }).waitFor();

  await pressButton(page, 'Save');
  await page.getByText(/^Box 15 saved/).waitFor();
  await page.goto('/');
  await openTab(page, 'Boxes');
  await enterText(page, 'Search boxes', '#15');
  await pressButton(page, 'Box 15 – Kitchen');

  const { width, height, jpeg } = await readStoredPhoto(page);
  expect({ width, height }).toEqual({ width: 960, height: 1280 });
  expect(jpeg.includes('Exif')).toBe(false);
});
