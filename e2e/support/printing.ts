import { openMenuEntry, pressButton } from './interactions';

export const PIXELS_PER_POINT = 96 / 72;

export async function openLabels(page) {
  await openMenuEntry(page, /^Labels/);
}

export async function openExports(page) {
  await openMenuEntry(page, /^Exports/);
}

/** Prints `documentName` and returns a new page that shows the printed HTML. */
export async function openPrintedDocument(page, documentName) {
  await pressButton(page, `Print: ${documentName}`);
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const documentPage = await page.context().newPage();
  await documentPage.setViewportSize({ width: 816, height: 1123 });
  await documentPage.setContent(html);
  return documentPage;
}

export async function countPdfPages(documentPage) {
  const pdfBytes = await documentPage.pdf({ preferCSSPageSize: true });
  return pdfBytes.toString('latin1').match(/\/Type \/Page\b/g).length;
}
