import type { Moment } from '../../moments';
import type { ExportContext } from '../context';
import { markup, type Content } from './markup';
import type { Paper } from './paper';
import { stylesFor } from './styles';

export interface Fact {
  label: string;
  value: string | false | undefined;
  detail?: string;
}

/** A document without its frame. */
export interface Sheet {
  title: string;
  facts: Fact[];
  body: Content;
}

export interface Stationery {
  paper: Paper;
  companyName: string;
  /** A data URI. */
  logo: string | null;
  /** What a viewer shows as the document's title. */
  name: string;
  madeAt: Moment;
}

/** Even a slip in the escaping could then load nothing and run nothing. */
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

export function partyFacts(
  { clientId, projectId }: { clientId?: string | null; projectId?: string | null },
  context: ExportContext,
): Fact[] {
  const [client, project] = [context.client(clientId), context.project(projectId)];
  return [
    { label: context.t('field.clientId'), value: client?.name, detail: client?.address },
    { label: context.t('field.projectId'), value: project?.name, detail: project?.code },
  ];
}

/** Facts without a value are left out. */
export function factList(facts: Fact[]): Content {
  const stated = facts.map(
    ({ label, value, detail }) =>
      value &&
      markup`<div><dt>${label}</dt><dd>${value}<span class="note prose">${detail}</span></dd></div>`,
  );
  return stated.some(Boolean) && markup`<dl class="facts">${stated}</dl>`;
}

export function printedPage(
  { title, facts, body }: Sheet,
  { paper, companyName, logo, name, madeAt }: Stationery,
  { t, format }: ExportContext,
): string {
  return markup`<!doctype html>
<html lang="${t('exports.language')}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${name}</title>
<style>${{ html: stylesFor(paper) }}</style>
</head>
<body>
<header><h1>${title}</h1><div class="company">${logo && markup`<img src="${logo}" alt="">`}${companyName}</div></header>
${factList(facts)}
<main>${body}</main>
<footer>${t('exports.madeAt', { moment: format.moment(madeAt) })}</footer>
</body>
</html>`.html;
}
