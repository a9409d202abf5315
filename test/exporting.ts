/** Runs exports as the screen does, and reads the files back. */
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { parse } from 'papaparse';

import { createFormatter } from '@/domain/display/formatter';
import type { ExportRequest } from '@/domain/exports/request';
import type { Region } from '@/domain/region';
import type { Language } from '@/domain/settings';
import { startTranslations, translationIn } from '@/i18n';
import { makeExport } from '@/services/exports/makeExport';
import type { Workspace } from '@/services/workspace';

import { printedFeet, printedOptions } from './fakes/expo-print';

startTranslations('en');

function wording(language: Language, region: Omit<Region, 'weekStartsOn' | 'hour12'>) {
  const format = createFormatter({ ...region, hour12: false, weekStartsOn: 1 }, language, 'km');
  return {
    get t() {
      return translationIn(language).t;
    },
    format,
  };
}

const POINT = { decimalMark: '.', groupMark: ',' };
export const BRITISH = wording('en', { locale: 'en-GB', country: 'GB', ...POINT });
export const AMERICAN = wording('en', { locale: 'en-US', country: 'US', ...POINT });
export const GERMAN = wording('de', {
  locale: 'de-DE',
  country: 'DE',
  decimalMark: ',',
  groupMark: '.',
});

type Scope = Pick<ExportRequest, 'kind'> & Partial<ExportRequest>;

export async function exportCsv(workspace: Workspace, scope: Scope, words = BRITISH) {
  const file = await makeExport(workspace, { filter: {}, ...scope, fileFormat: 'csv' }, words);
  const text = readFileSync(fileURLToPath(file.uri), 'utf8');
  const { data, errors, meta } = parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
    delimiter: (scope.decimalMark ?? words.format.region.decimalMark) === ',' ? ';' : ',',
    newline: '\r\n',
  });
  if (errors.length > 0) throw new Error(JSON.stringify(errors));
  return { name: file.name, text, rows: data, titles: meta.fields };
}

/** What the phone's printer was given. `text` is what a reader would see, on one line. */
export async function exportPdf(workspace: Workspace, scope: Scope, words = BRITISH) {
  const file = await makeExport(workspace, { filter: {}, ...scope, fileFormat: 'pdf' }, words);
  const printed = printedOptions(file.uri);
  const text = printed.html
    .slice(printed.html.indexOf('<body>'))
    .replace(/<s>([^<]+)<\/s>/g, '~$1~')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ');
  return { name: file.name, text, feet: await printedFeet(file.uri), ...printed };
}
