import { palette } from '@/theme/tokens';

import { outbox } from '../sharing/outbox';
import type { Printer } from './contract';

const LOOK = `font: 8pt Helvetica, Arial, sans-serif; color: ${palette.muted}`;

function pageFeet(foot: string): string {
  const escaped = foot.replace(/[^\w ]/gu, (mark) => `\\${mark.codePointAt(0)?.toString(16)} `);
  return `<style>@page {
  @bottom-left { content: '${escaped}'; ${LOOK} }
  @bottom-right { content: counter(page) ' / ' counter(pages); ${LOOK} }
}</style>`;
}

export const printer: Printer = {
  toPdf: (html, _paper, name, foot) =>
    outbox.write({ name, mime: 'text/html' }, (add) => add(html + pageFeet(foot))),
};
