import type { JobRecord } from '../record/types';
import { type Column, dayCell } from './cells';
import type { ExportContext } from './context';

interface OfRecord {
  record: JobRecord;
}

type RecordColumns = Record<'date' | 'client' | 'status', Column<OfRecord>>;

/** The columns that the mileage summary takes from a segment's record. */
export function recordColumns({ t, client }: ExportContext): RecordColumns {
  // Looked up once, since a CSV may ask for them 100,000 times.
  const badges = t('common.badge', { returnObjects: true });
  return {
    date: { title: t('field.date'), cell: ({ record }) => dayCell(record.date) },
    client: {
      title: t('field.clientId'),
      cell: ({ record }) => client(record.clientId)?.name ?? '',
    },
    status: {
      title: t('exports.column.status'),
      cell: ({ record }) => (record.voidedAt === null ? badges[record.status] : badges.voided),
    },
  };
}
