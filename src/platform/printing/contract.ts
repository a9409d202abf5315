import type { Ref } from 'react';

import type { Paper } from '@/domain/exports/pdf/paper';

import type { OutgoingFile } from '../sharing/outboxContract';

export interface Printer {
  /**
   * Puts a PDF of the HTML into the outbox, with `foot` and the page's number under each page. A
   * browser keeps the HTML, to print it on request.
   */
  toPdf(html: string, paper: Paper, name: string, foot: string): Promise<OutgoingFile>;
}

export interface PdfPreviewHandle {
  /** Opens the share sheet, or a browser's print dialog, which can save the PDF. */
  send(): Promise<void>;
}

/** The preview fills its parent. */
export interface PdfPreviewProps {
  ref: Ref<PdfPreviewHandle>;
  /** From `Printer.toPdf`. */
  file: OutgoingFile;
  paper: Paper;
  accessibilityLabel: string;
  onError: () => void;
}
