import type * as PdfLib from 'pdf-lib';

import { palette } from '@/theme/tokens';

const TEXT_SIZE = 8;

const channel = (index: number): number =>
  parseInt(palette.muted.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;

/** Writes a line and the page's number into each bottom margin, which a phone's web view may not reach. */
export async function withPageFeet(
  pdf: Uint8Array,
  foot: string,
  margin: number,
): Promise<Uint8Array> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a launch should not wait for it
  const { PDFDocument, StandardFonts, rgb } = require('pdf-lib') as typeof PdfLib;
  const document = await PDFDocument.load(pdf, { updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  // A region's dates may hold marks and narrow spaces that the font lacks.
  const known = new Set<number | undefined>(font.getCharacterSet());
  const line = [...foot]
    .map((letter) => (known.has(letter.codePointAt(0)) ? letter : ' '))
    .join('');
  const look = {
    font,
    size: TEXT_SIZE,
    y: margin / 2,
    color: rgb(channel(0), channel(1), channel(2)),
  };

  document.getPages().forEach((page, index, { length }) => {
    const number = `${index + 1} / ${length}`;
    page.drawText(line, { ...look, x: margin });
    page.drawText(number, {
      ...look,
      x: page.getWidth() - margin - font.widthOfTextAtSize(number, TEXT_SIZE),
    });
  });
  return document.save({ useObjectStreams: false });
}
