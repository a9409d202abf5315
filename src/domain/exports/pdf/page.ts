import type { Moment } from '../../moments';
import type { Party } from '../../record/types';
import type { Settings } from '../../settings';
import { joined } from '../../text';
import type { Wording } from '../context';
import { type Content, markup } from './markup';
import type { Paper } from './paper';
import { flag } from './parts';
import { stylesFor } from './styles';

export interface Fact {
  label: string;
  value: string | false | undefined;
  detail?: string;
}

/** A document without its frame. */
export interface Sheet {
  title: string;
  /** Stands beside the title, as a report's number does. */
  number?: string;
  /** The day or the period. */
  dates: string;
  facts: Fact[];
  body: Content;
}

export interface Stationery {
  paper: Paper;
  sender: Pick<Settings, 'companyName' | 'companyAddress' | 'companyContact'>;
  /** It holds what no customer may see, and says so on each page. */
  isInternal: boolean;
  /** A data URI. */
  logo: string | null;
  /** What a viewer shows as the document's title. */
  name: string;
  /** Null where the document is the same whenever it is made. */
  madeAt: Moment | null;
}

/** Even a slip in the escaping could then load nothing and run nothing. */
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

export function partyFacts(party: Party, { t }: Wording): Fact[] {
  return [
    { label: t('field.clientId'), value: party.client, detail: addressLines(party.address) },
    {
      label: t('field.projectId'),
      value: joined(party.project, party.projectCode),
      detail: addressLines(party.site),
    },
  ];
}

/** An address is typed on one line, and printed as on an envelope. A house number keeps its street. */
function addressLines(address: string): string {
  return address.replace(/(?<!^\d+\w?), (?!\d+\w?(,|$))/g, '\n');
}

/** Facts without a value are left out. */
function factList(facts: Fact[]): Content {
  const stated = facts.map(
    ({ label, value, detail }) =>
      value &&
      markup`<div><dt>${label}</dt><dd><b>${value}</b><span class="prose">${detail}</span></dd></div>`,
  );
  return stated.some(Boolean) && markup`<dl class="facts">${stated}</dl>`;
}

function letterhead({ sender, logo }: Stationery): Content {
  const contact = sender.companyContact.split('\n').filter(Boolean).join('\n');
  const blocks = [addressLines(sender.companyAddress), contact].filter(Boolean);
  return (
    (logo || sender.companyName || blocks.length > 0) &&
    markup`<header>${logo && markup`<img src="${logo}" alt="">`}<p class="company">${sender.companyName}</p>${blocks.map((lines) => markup`<p class="sender prose">${lines}</p>`)}</header>`
  );
}

/** What each page says at its foot, so that a loose one can be placed. */
export function runningFoot(
  { title, number, dates }: Sheet,
  { isInternal }: Stationery,
  { t }: Wording,
): string {
  return joined(isInternal && t('exports.internal'), number ? `${title} ${number}` : title, dates);
}

export function printedPage(sheet: Sheet, stationery: Stationery, wording: Wording): string {
  const { t, format } = wording;
  const { paper, name, madeAt, isInternal } = stationery;
  return markup`<!doctype html>
<html lang="${t('exports.language')}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${name}</title>
<style>${{ html: stylesFor(paper) }}</style>
</head>
<body>
${letterhead(stationery)}
<div class="title"><h1>${sheet.title} <span>${sheet.number}</span></h1><p>${sheet.dates}</p></div>
${factList(sheet.facts)}
${madeAt && markup`<p class="note made">${t('exports.madeAt', { moment: format.moment(madeAt) })}</p>`}
${flag(isInternal && t('exports.internal'))}
<main>${sheet.body}</main>
</body>
</html>`.html;
}
