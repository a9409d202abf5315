import { outbox } from '../sharing/outbox';
import type { Printer } from './contract';

export const printer: Printer = {
  toPdf: (html, _paper, name) => outbox.write({ name, mime: 'text/html' }, (add) => add(html)),
};
