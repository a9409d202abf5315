import { decodePDFRawStream, type PDFArray, PDFDocument, type PDFRawStream } from 'pdf-lib';
import { File } from 'expo-file-system';

import { printedOptions } from '../../../test/fakes/expo-print';
import { printer } from './printer';

it('gives a page its margin once', async () => {
  const paper = { width: 595, height: 842, margin: 40 };
  const { uri } = await printer.toPdf('<style>@page { margin: 40pt }</style>', paper, 'a.pdf', '');
  const { html, margins } = printedOptions(uri);
  const fromHtml = Number([...html.matchAll(/@page \{ margin: (\d+)/g)].at(-1)![1]);
  const native = process.env.EXPO_OS === 'ios' ? margins.left : 0;
  expect(fromHtml + native).toBe(40);
});

it('writes the foot and the number on every page, whatever marks a date holds', async () => {
  const paper = { width: 595, height: 842, margin: 40 };
  const { uri } = await printer.toPdf('', paper, 'a.pdf', 'Intern · 10.\u202FMärz');
  const pdf = await PDFDocument.load(await new File(uri).bytes());
  const texts = pdf.getPages().map(({ node }) =>
    (node.Contents() as PDFArray).asArray().flatMap((stream) => {
      const drawn = Buffer.from(
        decodePDFRawStream(pdf.context.lookup(stream) as PDFRawStream).decode(),
      );
      return Array.from(String(drawn).matchAll(/<(\w+)> Tj/g), ([, hex]) =>
        Buffer.from(hex, 'hex').toString('latin1'),
      );
    }),
  );
  expect(texts).toEqual([
    ['Intern · 10. März', '1 / 2'],
    ['Intern · 10. März', '2 / 2'],
  ]);
});
