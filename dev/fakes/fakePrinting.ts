import type { PrintDocument, Printing } from '../../mobile/services/printing/printing';

export interface FakePrinting extends Printing {
  printedDocuments: PrintDocument[];
  sharedPdfs: (PrintDocument & { fileName: string })[];
}

export function createFakePrinting(): FakePrinting {
  const printedDocuments: FakePrinting['printedDocuments'] = [];
  const sharedPdfs: FakePrinting['sharedPdfs'] = [];

  return {
    async printDocument(printDocument) {
      printedDocuments.push(printDocument);
    },
    async sharePdf(printDocument, fileName) {
      sharedPdfs.push({ ...printDocument, fileName });
    },
    printedDocuments,
    sharedPdfs,
  };
}
