import { headlineOf } from '../record/lifecycle';
import { signState } from '../record/signing';
import { REFERENCES, type JobRecord } from '../record/types';
import { joined } from '../text';
import { dayCell, type Column } from './cells';
import type { ExportContext } from './context';

interface OfRecord {
  record: JobRecord;
}

type RecordColumns = Record<'date' | 'client' | 'project' | 'status', Column<OfRecord>> & {
  references: Column<OfRecord>[];
};

/** The columns that every table takes from a line's record. */
export function recordColumns({ t, client, project }: ExportContext): RecordColumns {
  // Looked up once, since a CSV may ask for them 100,000 times.
  const badges = t('common.badge', { returnObjects: true });
  return {
    date: { title: t('field.date'), cell: ({ record }) => dayCell(record.date) },
    client: {
      title: t('field.clientId'),
      cell: ({ record }) => client(record.clientId)?.name ?? '',
    },
    project: {
      title: t('field.projectId'),
      cell: ({ record }) => project(record.projectId)?.name ?? '',
    },
    references: REFERENCES.map((name) => ({
      title: t(`field.${name}`),
      cell: ({ record }) => record[name],
    })),
    status: {
      title: t('exports.column.status'),
      cell: ({ record }) =>
        record.voidedAt === null
          ? joined(badges[record.status], signState(record) === 'changed' && badges.changed)
          : badges.voided,
    },
  };
}

/** The start of the work text, marked where more follows. Without one, the route. */
export function shortDescription(record: JobRecord): string {
  const headline = headlineOf(record);
  return headline.length < record.workText.length ? `${headline.trimEnd()} …` : headline;
}
