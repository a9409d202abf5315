import { sumSegments } from '../../distance';
import { joined } from '../../text';
import type { ExportContext } from '../context';
import { tripLines } from '../jobLines';
import { jobColumns } from '../jobTable';
import type { OwnCopy } from '../ownCopy';
import { expensesTable, itemTable } from './itemTables';
import { markup } from './markup';
import type { Sheet } from './page';
import { changes, figure, heading, whole } from './parts';
import { type Printing, receiptGallery } from './pictures';
import { reportSheet } from './report';

/** The customer's report, followed by all that it leaves out. */
export function ownReportSheet(
  copy: OwnCopy,
  printing: Printing,
  { vehicle }: ExportContext,
): Sheet {
  const { t, format } = printing;
  const { segments, ownCosts, history } = copy;
  const sheet = reportSheet(copy, printing);
  const details = segments.map(({ vehicleId, odoStart, odoEnd }) =>
    joined(
      vehicle(vehicleId)?.name,
      odoStart !== null && odoEnd !== null && `${format.whole(odoStart)}–${format.whole(odoEnd)}`,
    ),
  );
  const trips = {
    title: t('exports.trips'),
    lines: tripLines(copy, printing).map((line, index) => ({
      ...line,
      text: joined(line.text, details[index]),
    })),
    figures: [figure(jobColumns(printing).distance)],
    totals: [format.distanceSum(sumSegments(segments))],
  };
  const [first, ...rest] = [
    ...itemTable(trips, copy, printing),
    ...expensesTable(t('exports.ownCosts'), ownCosts, copy, printing),
    ...receiptGallery(ownCosts, copy.currency, printing),
    ...changes(history, printing).map((group, index) =>
      index === 0 ? whole([heading(t('exports.corrections')), group]) : group,
    ),
  ];
  const divider = markup`<h2 class="beyond">${t('exports.ownCopyOnly')}</h2>`;
  return { ...sheet, body: [sheet.body, first && whole([divider, first]), rest] };
}
