import { outbox } from './outbox';
import type { Printer } from './printerContract';

export const printer: Printer = {
  toPdf: (html, _paper, name) => outbox.write({ name, mime: 'text/html' }, (add) => add(html)),
};
