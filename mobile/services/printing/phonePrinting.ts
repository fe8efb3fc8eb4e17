import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { hasErrorCode } from '../hasErrorCode';
import { prepareExportFile } from '../sharing/prepareExportFile';
import type { PrintDocument, Printing } from './printing';

/** The print queue shows this as the job's name. */
const PRINT_FILE_NAME = 'Boxturtle.pdf';

export const phonePrinting: Printing = {
  async printDocument(printDocument) {
    // Android ignores the page size when it prints HTML directly.
    const uri = await renderPdf(printDocument, PRINT_FILE_NAME);
    const isLandscape = printDocument.pageWidth > printDocument.pageHeight;
    try {
      await printAsync({ uri, orientation: isLandscape ? 'landscape' : 'portrait' });
    } catch (error) {
      // iOS rejects with this code when the user dismisses the dialog.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) {
        throw error;
      }
    }
  },
  async sharePdf(printDocument, fileName) {
    await shareAsync(await renderPdf(printDocument, fileName), { mimeType: 'application/pdf' });
  },
};

/** Returns the URI of the PDF. */
async function renderPdf(printDocument: PrintDocument, fileName: string): Promise<string> {
  const { uri } = await printToFileAsync({
    html: Platform.OS === 'ios' ? correctWebKitScale(printDocument) : printDocument.html,
    // Android takes integer sizes.
    width: Math.round(printDocument.pageWidth),
    height: Math.round(printDocument.pageHeight),
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    // Android's default follows the system font scale.
    textZoom: 100,
  });
  const exportFile = prepareExportFile(fileName);
  await new File(uri).move(exportFile);
  return exportFile.uri;
}

/**
 * WebKit lays out a page at 1.25 px per point, where CSS defines 4/3, so lengths print 6.7% too
 * large. It shrinks a wider document to fit, so one as wide as the page prints at its true size.
 */
function correctWebKitScale({ html, pageWidth }: PrintDocument): string {
  return html.replace(/<\/head>|$/, `<style>html { min-width: ${pageWidth}pt; }</style>$&`);
}
