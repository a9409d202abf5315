import { type ReactNode, useState } from 'react';

import type { Problem } from '@/domain/record/problems';
import { GapSheet } from '@/features/Logbook/components/GapSheet';

import { ProblemsSheet } from '../components/ProblemsSheet';
import { useEditor } from './editorContext';

interface ProblemGate {
  /** Shows what blocks the record. `retry` runs once a gap has been given a reason. */
  block(problems: Problem[], retry: () => unknown): void;
  sheet: ReactNode;
}

/** Lists what is missing or wrong, and takes up breaks in the odometer chain one at a time. */
export function useProblemGate(title: string): ProblemGate {
  const { goTo, showOmissions } = useEditor();

  const [blocked, setBlocked] = useState<{ problems: Problem[]; retry: () => unknown } | null>(
    null,
  );
  const { gap, rowId, field } = blocked?.problems[0] ?? {};
  const close = (): void => setBlocked(null);

  return {
    block: (problems, retry) => {
      showOmissions();
      setBlocked({ problems, retry });
    },
    sheet:
      blocked &&
      (gap ? (
        <GapSheet
          gap={gap}

          onChange={() => goTo({ section: 'trip', rowId, field })}
          onExplained={blocked.retry}
          onClose={close}
        />
      ) : (
        <ProblemsSheet title={title} problems={blocked.problems} onClose={close} />
      )),
  };
}
