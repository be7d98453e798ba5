/** A page's size in PostScript points (1/72 inch). Android accepts only whole points. */
export interface PageSize {
  widthPoints: number;
  heightPoints: number;
}

export interface PrintDocument {
  /** Self-contained HTML, laid out for `pageSize` with no margins. */
  html: string;
  pageSize: PageSize;
  /** The PDF's name in the print queue and the share sheet. */
  fileName: string;
}

/** Only iOS reports `cancelled`; Android reports `submitted` as soon as its dialog opens. */
export type PrintResult = 'submitted' | 'cancelled';

/** Every method rejects on failure. */
export interface PrinterService {
  /** The cards' TrueType font in base64, for embedding in a document. */
  loadCardFont: () => Promise<string>;
  /** Renders `document` to a PDF and opens the system's print dialog. */
  printDocument: (document: PrintDocument) => Promise<PrintResult>;
  /** Renders `document` to a PDF and opens the share sheet. Resolves when the sheet closes. */
  shareDocument: (document: PrintDocument) => Promise<void>;
}
