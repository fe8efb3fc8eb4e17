import type { PrintDocument, Printing } from '../../mobile/services/printing/printing';

const PRINT_FRAME_ID = 'print-frame';

/** Both methods open the browser's print dialog, which can also save a PDF. */
export const browserPrinting: Printing = {
  printDocument: openPrintDialog,
  sharePdf: openPrintDialog,
};

/** The frame stays in the page until the next call, because some browsers print asynchronously. */
async function openPrintDialog({ html, pageWidth, pageHeight }: PrintDocument): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.hidden = true;
  frame.srcdoc = `${html}<style>@page { size: ${pageWidth}pt ${pageHeight}pt; }</style>`;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
