/** The table behind the mileage summary: a line for each segment. */
import { drivenIn } from '../distance';
import { inChainOrder, type Drive } from '../logbook/chain';
import type { Logbook } from '../logbook/logbook';
import type { Correction, HistoryValue } from '../record/history';
import { tidied } from '../record/lifecycle';
import type { JobRecord, Segment } from '../record/types';
import { distanceCell, wholeCell, type Column } from './cells';
import type { ExportContext } from './context';
import { recordColumns } from './recordColumns';

export interface MileageSources {
  records: JobRecord[];
  /** The history of those records. */
  history: Correction[];
  /** Those of the strict vehicles. */
  logbooks: Logbook[];
}

export interface MileageLine extends Drive {
  record: JobRecord;
}

function discreet(segment: Segment): Segment {
  return segment.tripClass === 'private' ? { ...segment, from: '', to: '', purpose: '' } : segment;
}

/** One vehicle's segments in the order of its logbook. Null stands for no vehicle. */
export function mileageLines(
  records: readonly JobRecord[],
  vehicleId: string | null,
): MileageLine[] {
  return inChainOrder(
    records
      .filter(({ segments }) => segments.some((segment) => segment.vehicleId === vehicleId))
      .flatMap((record) =>
        tidied(record)
          .segments.filter((segment) => segment.vehicleId === vehicleId)
          .map((segment) => ({ record, date: record.date, segment: discreet(segment) })),
      ),
  );
}

/** A private segment's corrections give away no more than its line does. */
export function discreetHistory(history: readonly Correction[], segment?: Segment): Correction[] {
  const withoutWords = (value: HistoryValue): HistoryValue =>
    value.filter(({ kind }) => kind !== 'text');
  return history.flatMap((change) => {
    const { entity, field, oldValue, newValue } = change;
    const isPrivate = segment
      ? segment.tripClass === 'private'
      : oldValue.some((part) => part.kind === 'tripClass' && part.tripClass === 'private');
    if (!isPrivate || entity !== 'segment') return change;
    if (field === 'from' || field === 'to' || field === 'purpose') return [];
    if (field !== 'row') return { ...change, subject: '' };
    const values = { oldValue: withoutWords(oldValue), newValue: withoutWords(newValue) };
    return { ...change, subject: '', ...values };
  });
}

type MileageColumnName =
  'from' | 'to' | 'purpose' | 'client' | 'odoStart' | 'odoEnd' | 'distance' | 'unit' | 'tripClass';

export function mileageColumns(
  context: ExportContext,
): Record<MileageColumnName, Column<MileageLine>> {
  const { t } = context;
  const { client } = recordColumns(context);
  const classes = t('common.tripClass', { returnObjects: true });
  return {
    from: { title: t('field.from'), cell: ({ segment }) => segment.from },
    to: { title: t('field.to'), cell: ({ segment }) => segment.to },
    purpose: { title: t('field.purpose'), cell: ({ segment }) => segment.purpose },
    client: {
      title: client.title,
      cell: (line) => (line.segment.tripClass === 'private' ? '' : client.cell(line)),
    },
    odoStart: { title: t('field.odoStart'), cell: ({ segment }) => wholeCell(segment.odoStart) },
    odoEnd: { title: t('field.odoEnd'), cell: ({ segment }) => wholeCell(segment.odoEnd) },
    distance: {
      title: t('field.distance'),
      cell: ({ segment }) => distanceCell(drivenIn(segment)),
    },
    unit: { title: t('field.unit'), cell: ({ segment }) => segment.unit },
    tripClass: { title: t('field.tripClass'), cell: ({ segment }) => classes[segment.tripClass] },
  };
}

/** Left off a private segment, which shows only its date, readings and distance. */
export function reportNumberOf({ record, segment }: MileageLine): string {
  return segment.tripClass === 'private' ? '' : (record.reportNumber ?? '');
}

export function mileageCsvColumns(context: ExportContext): Column<MileageLine>[] {
  const { t, vehicle } = context;
  const { date, status } = recordColumns(context);
  const columns = mileageColumns(context);
  const ofVehicle = (title: string, field: 'name' | 'plate'): Column<MileageLine> => ({
    title,
    cell: ({ segment }) => vehicle(segment.vehicleId)?.[field] ?? '',
  });
  // A CSV cannot strike a line out, so a voided one gives a spreadsheet nothing to add up.
  const distance: Column<MileageLine> = {
    title: columns.distance.title,
    cell: (line) => (line.record.voidedAt === null ? columns.distance.cell(line) : ''),
  };
  return [
    ofVehicle(t('field.vehicleId'), 'name'),
    ofVehicle(t('field.plate'), 'plate'),
    date,
    ...Object.values({ ...columns, distance }),
    status,
  ];
}
