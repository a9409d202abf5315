import { useState, type ReactNode } from 'react';

import { addMissingSegment } from '@/domain/logbook/finalizing';
import type { Problem } from '@/domain/record/problems';
import { GapSheet } from '@/features/Logbook/components/GapSheet';

import { useEditor } from './editorContext';
import { useAddRow } from './useRowActions';

interface GapGate {
  /** Shows what blocks the record. `retry` runs once a gap has been given a reason. */
  block(problems: Problem[], retry: () => unknown): void;
  sheet: ReactNode;
}

/** Takes up breaks in the odometer chain, one at a time, and hands other problems on. */
export function useGapGate(onProblems: (problems: Problem[]) => void): GapGate {
  const { goTo } = useEditor();
  const addSegment = useAddRow('trip');
  const [blocked, setBlocked] = useState<(Problem & { retry: () => unknown }) | null>(null);
  const gap = blocked?.gap;

  return {
    block: (problems, retry) => {
      const [first] = problems;
      if (first?.gap) setBlocked({ ...first, retry });
      else onProblems(problems);
    },
    sheet: gap && (
      <GapSheet
        gap={gap}
        onAdd={() => addSegment((record, id) => addMissingSegment(record, id, gap))}
        onChange={() => goTo({ section: 'trip', rowId: blocked.rowId, field: blocked.field })}
        onExplained={blocked.retry}
        onClose={() => setBlocked(null)}
      />
    ),
  };
}
