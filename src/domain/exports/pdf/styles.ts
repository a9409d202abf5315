import { palette } from '@/theme/tokens';

import type { Paper } from './paper';

const FONT = `'Helvetica Neue', Roboto, Arial, sans-serif`;

/** Structure is drawn with rules and type alone, since iOS prints no backgrounds. */
export function stylesFor({ width, height, margin }: Paper): string {
  return `
@page {
  size: ${width}pt ${height}pt; margin: ${margin}pt;
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt ${FONT}; color: ${palette.muted}; }
}
@media screen { body { padding: ${margin}pt; } }
* { box-sizing: border-box; }
html { background: ${palette.white}; -webkit-text-size-adjust: none; }
body { margin: 0; font: 9.5pt/1.4 ${FONT}; color: ${palette.ink}; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
h1, h2, h3, p, dl, dd, figure { margin: 0; }
h1 { font-size: 20pt; line-height: 1.2; color: ${palette.navy}; }
h2 { margin: 18pt 0 4pt; font-size: 12pt; color: ${palette.navy}; break-after: avoid; break-inside: avoid; }
h2 small { font-size: 9.5pt; font-weight: 400; color: ${palette.heading}; }
header { display: flex; align-items: flex-end; justify-content: space-between; gap: 24pt; padding-bottom: 10pt; border-bottom: 2pt solid ${palette.sky}; }
header h1 { flex: none; }
.company { font-size: 11pt; font-weight: 700; text-align: right; color: ${palette.heading}; }
.company img { display: block; max-width: 150pt; max-height: 48pt; margin: 0 0 4pt auto; }
footer { margin-top: 18pt; font-size: 8pt; color: ${palette.muted}; break-before: avoid; }
.facts { display: flex; flex-wrap: wrap; gap: 8pt 24pt; margin-top: 12pt; }
.facts div { max-width: 45%; }
.facts dd { font-weight: 700; }
dt, th { font-size: 8pt; font-weight: 400; color: ${palette.muted}; }
.prose { white-space: pre-wrap; }
.note { display: block; font-size: 8pt; font-weight: 400; color: ${palette.muted}; }
.flag { margin-top: 10pt; padding: 4pt 8pt; border: 1pt solid; border-radius: 4pt; font-weight: 700; color: ${palette.warning}; }
.mark { display: block; font-size: 8pt; color: ${palette.warning}; }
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
.roomy .figure { min-width: 76pt; }
.status { width: 66pt; overflow-wrap: normal; }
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
.signature { width: 50%; }
.signature img { display: block; max-width: 100%; max-height: 64pt; margin: 6pt 0 4pt; }
.signature figcaption { padding-top: 3pt; border-top: 0.5pt solid ${palette.ink}; }
`;
}
