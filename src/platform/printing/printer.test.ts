import { File } from 'expo-file-system';

import { printer } from './printer';

it('gives a page its margin once', async () => {
  const paper = { width: 595, height: 842, margin: 40 };
  const { uri } = await printer.toPdf('<style>@page { margin: 40pt }</style>', paper, 'a.pdf');
  const { html, margins } = JSON.parse(await new File(uri).text());
  const fromHtml = Number([...html.matchAll(/@page \{ margin: (\d+)/g)].at(-1)![1]);
  const native = process.env.EXPO_OS === 'ios' ? margins.left : 0;
  expect(fromHtml + native).toBe(40);
});
