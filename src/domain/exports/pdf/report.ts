import { endText } from '../../display/endText';
import type { Correction } from '../../record/history';
import { signState } from '../../record/signing';
import { recordTotals } from '../../record/totals';
import { REFERENCES, type JobRecord } from '../../record/types';
import { joined } from '../../text';
import type { ExportContext } from '../context';
import { jobColumns, reportLines, type JobItem, type JobLine } from '../jobTable';
import { markup, type Content, type Markup } from './markup';
import { quantityColumn } from './quantityColumn';
import { factList, partyFacts, type Sheet } from './page';
import {
  changes,
  figure,
  flag,
  heading,
  note,
  row,
  table,
  totalRow,
  type PrintedColumn,
} from './parts';

/** Data URIs by attachment id. An image that could not be read is missing. */
export type Images = ReadonlyMap<string, string>;

function itemTables(record: JobRecord, lines: JobLine[], context: ExportContext): Content {
  const { t, format } = context;
  const column = jobColumns(context);
  const totals = recordTotals(record);
  const money = (minor: number): string => format.money(minor, record.currency);
  const section = (
    item: JobItem,
    title: string,
    columns: PrintedColumn<JobLine>[],
    total: string[],
  ): Content => {
    const rows = lines.filter((line) => line.item === item).map((l) => row(columns, l, context));
    const sum = totalRow(columns.length, t('common.total'), total);
    return rows.length > 0 && [heading(title), table(columns, [rows, sum])];
  };
  const endNote = ({ start, end }: JobLine): Content =>
    end && note(endText(record.date, { start, end }, format, t));
  const clock = [column.start, { ...column.end, below: endNote }];

  return [
    section(
      'time',
      t('exports.item.time'),
      [...clock, column.breakMin, figure(column.hours)],
      [format.hours(totals.minutes)],
    ),
    section(
      'material',
      t('editor.section.materials'),
      [column.text, quantityColumn(context), figure(column.unitPrice), figure(column.amount)],
      [money(totals.materials)],
    ),
    section(
      'expense',
      t('editor.section.expenses'),
      [column.text, figure(column.vatRate), figure(column.vat), figure(column.amount)],
      [money(totals.vat), money(totals.expenses)],
    ),
    section(
      'trip',
      t('exports.trips'),
      [column.text, figure(column.distance)],
      [format.distanceSum(totals.distance)],
    ),
  ];
}

function picture({ imageId }: JobLine, images: Images, { t }: ExportContext): Markup {
  const uri = images.get(imageId ?? '');
  return uri
    ? markup`<img src="${uri}" alt="">`
    : markup`<p class="alarm">${t('media.damaged')}</p>`;
}

/** Two to a row. A row is never split, and the first one keeps the heading with it. */
function gallery(title: string, figures: Markup[]): Content {
  return figures.map(
    (first, index) =>
      index % 2 === 0 &&
      markup`<div class="whole">${index === 0 && heading(title)}<div class="pair">${first}${figures[index + 1]}</div></div>`,
  );
}

/** `record` and `history` are the customer's copies. */
export function reportSheet(
  record: JobRecord,
  history: readonly Correction[],
  images: Images,
  context: ExportContext,
): Sheet {
  const { t, format } = context;
  const lines = reportLines(record, [], context);
  const pictured = (item: JobItem, caption: (line: JobLine, index: number) => Content): Markup[] =>
    lines
      .filter((line) => line.item === item && line.imageId)
      .map(
        (line, index) =>
          markup`<figure>${picture(line, images, context)}<figcaption>${caption(line, index)}</figcaption></figure>`,
      );
  const photos = pictured('photo', ({ text }, at) => text || t('media.photo', { number: at + 1 }));
  const receipts = pictured('expense', ({ text, amount }) =>
    joined(text, typeof amount === 'number' && format.money(amount, record.currency)),
  );
  const signatures = pictured(
    'signature',
    ({ text, start }) => markup`<b>${text}</b>${start && note(format.moment(start))}`,
  );
  const changedFlag = flag(signState(record) === 'changed' && t('common.badge.changed'));

  return {
    title: t(`exports.reportTitle.${record.type}`),
    facts: [
      ...partyFacts(record, context),
      { label: t('field.date'), value: format.day(record.date) },
    ],
    body: [
      factList(REFERENCES.map((name) => ({ label: t(`field.${name}`), value: record[name] }))),
      flag(record.status === 'draft' && t('exports.draftFlag')),
      changedFlag,
      record.workText && [
        heading(t('field.workText')),
        markup`<p class="prose">${record.workText}</p>`,
      ],
      markup`<div class="roomy">${itemTables(record, lines, context)}</div>`,
      signatures.length > 0 &&
        markup`<div class="whole signature">${heading(t('editor.section.signature'))}${signatures}${changedFlag}</div>`,
      history.length > 0 && [heading(t('exports.corrections')), changes(history, context)],
      gallery(t('editor.section.photos'), photos),
      markup`<div class="receipts">${gallery(t('exports.receipts'), receipts)}</div>`,
    ],
  };
}
