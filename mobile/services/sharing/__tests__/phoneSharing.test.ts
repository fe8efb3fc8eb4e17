import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { clearFileSystem, listFilePaths } from '../../__tests__/support/mockFileSystem';
import { phoneSharing } from '../phoneSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { text: 'Café,7', fileName: 'boxes.csv', mimeType: 'text/csv' };

afterEach(() => {
  jest.clearAllMocks();
  clearFileSystem();
});

it('shares text as a file named fileName', async () => {
  await phoneSharing.shareTextFile(CSV_FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/export/boxes.csv', {
    mimeType: 'text/csv',
  });
  expect(await new File('file:///mock/cache/export/boxes.csv').text()).toBe('Café,7');
});

it.each(['file:///mock/cache/capture.png', '/mock/cache/capture.png'])(
  'shares a copy of %s named fileName',
  async (uri) => {
    new File(Paths.cache, 'capture.png').write('pixels');

    await phoneSharing.shareFile({ uri, fileName: 'card.png', mimeType: 'image/png' });

    expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/export/card.png', {
      mimeType: 'image/png',
    });
    expect(await new File('file:///mock/cache/export/card.png').text()).toBe('pixels');
  },
);

it('replaces reserved characters in fileName', async () => {
  await phoneSharing.shareTextFile({ ...CSV_FILE, fileName: 'Café #4 [6/1].csv' });

  expect(listFilePaths(Paths.cache)).toEqual(['export/Café -4 -6-1-.csv']);
});

it('deletes the previous export', async () => {
  await phoneSharing.shareTextFile(CSV_FILE);

  await phoneSharing.shareTextFile({ ...CSV_FILE, fileName: 'costs.csv' });

  expect(listFilePaths(Paths.cache)).toEqual(['export/costs.csv']);
});
