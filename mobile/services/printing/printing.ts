export interface PrintDocument {
  html: string;
  /** Page size in points (1/72 in). */
  pageWidth: number;
  pageHeight: number;
}

/** A dialog that the user dismisses resolves normally. */
export interface Printing {
  printDocument(printDocument: PrintDocument): Promise<void>;
  sharePdf(printDocument: PrintDocument, fileName: string): Promise<void>;
}
