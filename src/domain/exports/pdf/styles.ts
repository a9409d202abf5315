import { palette } from '@/theme/tokens';

import type { Paper } from './paper';

const FONT = `'Helvetica Neue', Roboto, Arial, sans-serif`;

/** Structure is drawn with rules and type alone, since iOS prints no backgrounds. */
export function stylesFor({ width, height, margin }: Paper): string {
  return `
@page {
  size: ${width}pt ${height}pt; margin: ${margin}pt;
}
@media screen { body { padding: ${margin}pt; } }
* { box-sizing: border-box; }
html { background: ${palette.white}; -webkit-text-size-adjust: none; }
body { margin: 0; font: 9.5pt/1.4 ${FONT}; color: ${palette.ink}; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
h1, h2, h3, p, dl, dd, figure { margin: 0; }
h1 { font-size: 19pt; line-height: 1.2; color: ${palette.navy}; }
h1 span { font-weight: 400; color: ${palette.action}; }
h2 { margin: 13pt 0 3pt; font-size: 11pt; color: ${palette.navy}; break-after: avoid; break-inside: avoid; }
h2 small { font-size: 9.5pt; font-weight: 400; color: ${palette.heading}; }
header { display: flex; align-items: center; gap: 12pt; margin-bottom: 14pt; padding-bottom: 9pt; border-bottom: 2pt solid ${palette.sky}; }
header img { flex: none; max-width: 120pt; max-height: 42pt; }
.company { flex: 1; font-size: 14pt; line-height: 1.2; font-weight: 700; color: ${palette.navy}; }
.sender { max-width: 27%; font-size: 8pt; color: ${palette.heading}; }
.sender + .sender { padding-left: 12pt; border-left: 0.5pt solid ${palette.divider}; }
.title { display: flex; align-items: baseline; justify-content: space-between; gap: 16pt; }
.title p { flex: none; font-size: 11pt; font-weight: 700; color: ${palette.navy}; }
.made { margin-top: 2pt; text-align: right; }
.facts { display: flex; flex-wrap: wrap; gap: 6pt 20pt; margin-top: 9pt; padding: 8pt 12pt; border: 0.75pt solid ${palette.divider}; border-radius: 9pt; }
.facts div { max-width: 45%; }
.facts span { display: block; font-size: 9pt; color: ${palette.heading}; }
dt, th { font-size: 8pt; font-weight: 400; color: ${palette.muted}; }
dt, .beyond { font-size: 7.5pt; letter-spacing: 0.04em; text-transform: uppercase; }
.prose { white-space: pre-wrap; }
.note { display: block; font-size: 8pt; font-weight: 400; color: ${palette.muted}; }
.flag { margin-top: 10pt; padding: 4pt 8pt; border: 1pt solid; border-radius: 4pt; font-weight: 700; color: ${palette.warning}; }
.mark { display: block; font-size: 8pt; color: ${palette.warning}; }
.remarks { text-align: right; }
.caution { margin-top: 2pt; break-before: avoid; }
.alarm { font-weight: 700; color: ${palette.danger}; }
s { color: ${palette.muted}; }
table { width: 100%; border-collapse: collapse; font-size: 9pt; }
main > table:first-child { margin-top: 16pt; }
tr { break-inside: avoid; }
th, td { padding: 3.5pt 0 3.5pt 9pt; text-align: left; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; }
th { border-bottom: 1pt solid ${palette.navy}; vertical-align: bottom; overflow-wrap: normal; }
td { border-top: 0.5pt solid ${palette.divider}; }
.tight, .figure { width: 1%; }
td.tight, td.figure { white-space: nowrap; }
.figure { min-width: 42pt; text-align: right; }
.figure .note { min-width: 48pt; white-space: normal; }

.status { width: 66pt; max-width: 90pt; overflow-wrap: break-word; }
.route { width: 26%; }
.aside td { padding-top: 1.5pt; border-top: 0; }
.total, .attached { break-before: avoid; }
.total td { border-top: 1pt solid ${palette.navy}; font-weight: 700; }
.total + .total td { border-top: 0; }
.voided td { color: ${palette.muted}; text-decoration: line-through; }
.voided .mark b { display: inline-block; }
.sums { width: auto; min-width: 55%; margin: 6pt 0 0 auto; break-inside: avoid; break-before: avoid; }
.sums td { padding-top: 2pt; padding-bottom: 2pt; border: 0; }
.sums tr:first-child td { padding-top: 5pt; border-top: 1pt solid ${palette.navy}; }
.sums .main td { font-weight: 700; }
.sums .part td { font-size: 8pt; color: ${palette.muted}; }
.changes { margin-bottom: 5pt; padding-left: 7pt; border-left: 1.5pt solid ${palette.amber}; font-size: 8.5pt; }
.apart { margin-top: 8pt; }
.gap { break-after: avoid; }
.aside .changes { margin-bottom: 2pt; }
.pair { display: flex; gap: 12pt; margin-bottom: 10pt; break-inside: avoid; }
.pair figure { flex: 0 0 calc(50% - 6pt); }
.pair img { display: block; max-width: 100%; max-height: 210pt; margin-bottom: 3pt; }
.receipts img { max-height: 320pt; }
figcaption { font-size: 8.5pt; color: ${palette.heading}; }
.whole { break-inside: avoid; }
.items { table-layout: fixed; }
.items .tight, .items .figure { width: 80pt; }
.items td.tight, .items td.figure { white-space: normal; }
.items .length { width: 52pt; text-align: right; color: ${palette.muted}; }
.items td { padding-top: 2.5pt; padding-bottom: 2.5pt; }
.items th { padding-top: 11pt; padding-bottom: 2pt; vertical-align: baseline; }
.items .kinds td { padding-top: 0; border: 0; text-align: right; color: ${palette.heading}; }
.items th h2 { margin: 0; }
.lead { break-inside: avoid; }
.lead::after { content: ''; display: block; height: 48pt; margin-bottom: -48pt; }
.beyond { margin: 12pt 0 0; padding-top: 6pt; border-top: 1pt dashed ${palette.muted}; color: ${palette.muted}; }
.line { display: flex; align-items: baseline; justify-content: space-between; }
.line h2 { margin: 8pt 0 0; }
.signature { width: 55%; margin-top: 8pt; }
.signature img { display: block; max-width: 100%; max-height: 48pt; margin-bottom: 2pt; }
.signature figcaption { padding-top: 3pt; border-top: 0.5pt solid ${palette.ink}; }

.days { table-layout: fixed; }
.days .day { width: 104pt; }
tr.long { break-inside: auto; }
.days .items th, .days .items td { padding-top: 0; padding-bottom: 1pt; border: 0; }
.days > tbody > tr > td { padding-top: 6pt; padding-bottom: 6pt; }
.days p { margin: 2pt 0; color: ${palette.heading}; }
`;
}
