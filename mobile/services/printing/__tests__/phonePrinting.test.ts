import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { clearFileSystem, listFilePaths } from '../../__tests__/support/mockFileSystem';
import { phonePrinting } from '../phonePrinting';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const A4_DOCUMENT = { html: '<head></head>Box 7', pageWidth: 595.28, pageHeight: 841.89 };

beforeEach(() => {
  jest.clearAllMocks();
  clearFileSystem();
  const renderedFile = new File(Paths.cache, 'rendered.pdf');
  renderedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: renderedFile.uri });
});

it('renders at the page size without margins or font scaling', async () => {
  await phonePrinting.printDocument(A4_DOCUMENT);

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    width: 595,
    height: 842,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

it('widens the document to the page on iOS only', async () => {
  await phonePrinting.printDocument(A4_DOCUMENT);

  expect(printToFileAsync.mock.lastCall[0].html).toBe(
    Platform.select({
      ios: '<head><style>html { min-width: 595.28pt; }</style></head>Box 7',
      android: '<head></head>Box 7',
    }),
  );
});

it.each([
  [612, 792, 'portrait'],
  [792, 612, 'landscape'],
])('prints a %i × %i PDF in %s', async (pageWidth, pageHeight, orientation) => {
  await phonePrinting.printDocument({ html: 'Box 7', pageWidth, pageHeight });

  expect(printAsync).toHaveBeenCalledWith({
    uri: 'file:///mock/cache/export/Boxturtle.pdf',
    orientation,
  });
});

it('resolves when the user dismisses the print dialog', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(phonePrinting.printDocument(A4_DOCUMENT)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  printAsync.mockRejectedValueOnce(new Error('Printer offline'));

  await expect(phonePrinting.printDocument(A4_DOCUMENT)).rejects.toThrow('Printer offline');
});

it('shares the PDF renamed to fileName', async () => {
  await phonePrinting.sharePdf(A4_DOCUMENT, 'labels.pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/export/labels.pdf', {
    mimeType: 'application/pdf',
  });
  expect(listFilePaths(Paths.cache)).toEqual(['export/labels.pdf']);
});
