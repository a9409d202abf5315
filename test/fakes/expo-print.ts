/** It draws nothing: its PDF has two blank pages, and carries the options that it was given. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { File, Paths } from './expo-file-system';

import { decodePDFRawStream, type PDFArray, PDFDocument, type PDFRawStream } from 'pdf-lib';

let isPrinting = false;

export async function printToFileAsync(options: object) {
  if (isPrinting) throw new Error('A second call would hang.');
  isPrinting = true;
  await new Promise((resolve) => setTimeout(resolve));
  isPrinting = false;
  const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
  file.create({ intermediates: true });
  const pdf = await PDFDocument.create();
  pdf.addPage();
  pdf.addPage();
  pdf.context.register(
    pdf.context.stream(Uint8Array.from(Buffer.from(`OPTIONS ${JSON.stringify(options)}\n`))),
  );
  file.write(await pdf.save({ useObjectStreams: false }));
  return { uri: file.uri, numberOfPages: 2 };
}

export function printedOptions(uri: string): {
  html: string;
  width: number;
  height: number;
  margins: { left: number };
} {
  return JSON.parse(/OPTIONS ([^\n]+)/.exec(readFileSync(fileURLToPath(uri), 'utf8'))![1]);
}

/** What was written onto each blank page afterwards. */
export async function printedFeet(uri: string) {
  const pdf = await PDFDocument.load(await new File(uri).bytes());
  const textsIn = (stream: PDFRawStream) => {
    const drawing = Buffer.from(decodePDFRawStream(stream).decode()).toString();
    return Array.from(drawing.matchAll(/<(\w+)> Tj/g), ([, hex]) =>
      Buffer.from(hex, 'hex').toString('latin1'),
    );
  };
  return pdf.getPages().map(({ node }) =>
    (node.Contents() as PDFArray)
      .asArray()
      .flatMap((part) => textsIn(pdf.context.lookup(part) as PDFRawStream))
      .join(' '),
  );
}
