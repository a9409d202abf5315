import { useFormat } from '@/context/format';
import { byId } from '@/domain/directory';
import { LIMITS } from '@/domain/limits';
import { largestAmount } from '@/domain/money';
import type { Problem } from '@/domain/record/problems';
import type { JobRecord } from '@/domain/record/types';
import { useTranslation } from '@/i18n';

const ROWS = {
  trip: { list: 'segments', label: 'trip.segment' },
  work: { list: 'times', label: 'work.entry' },
  materials: { list: 'materials', label: 'money.material' },
  expenses: { list: 'expenses', label: 'money.expense' },
} as const;

export type RowSection = keyof typeof ROWS;

export function listOf<Name extends RowSection>(section: Name): (typeof ROWS)[Name]['list'] {
  return ROWS[section].list;
}

interface ProblemText {
  /** What is wrong, in plain words. */
  what(problem: Problem): string;
  /** The row or tab, such as "Segment 2". */
  where(place: Pick<Problem, 'section' | 'rowId'>): string;
}

export function useProblemText(record: JobRecord): ProblemText {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    what: ({ code, field, rowId }) =>
      t(`problem.${code}`, {
        field: field ? t(`field.${field}`) : '',
        distance: `${format.whole(LIMITS.segmentDistance)} ${byId(record.segments, rowId)?.unit ?? ''}`,
        amount: format.money(largestAmount(record.currency), record.currency),
      }),
    where: ({ section, rowId }) => {
      if (!rowId || !(section in ROWS)) return t(`editor.section.${section}`);
      const { list, label } = ROWS[section as RowSection];
      return t(label, { number: record[list].findIndex(({ id }) => id === rowId) + 1 });
    },
  };
}
