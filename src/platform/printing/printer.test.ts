import { printedFeet, printedOptions } from '../../../test/fakes/expo-print';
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
  expect(await printedFeet(uri)).toEqual(['Intern · 10. März 1 / 2', 'Intern · 10. März 2 / 2']);
});
