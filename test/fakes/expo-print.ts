/** It draws nothing: its "PDF" holds the options that it was given, as JSON. */
import { randomUUID } from 'node:crypto';

import { File, Paths } from './expo-file-system';

let isPrinting = false;

export async function printToFileAsync(options: object) {
  if (isPrinting) throw new Error('A second call would hang.');
  isPrinting = true;
  await new Promise((resolve) => setTimeout(resolve));
  isPrinting = false;
  const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
  file.create({ intermediates: true });
  file.write(JSON.stringify(options));
  return { uri: file.uri, numberOfPages: 1 };
}
