import type { ReactElement } from 'react';

import { Txt } from '@/components/atoms/Txt';
import type { Problem } from '@/domain/record/problems';

import { useProblems, useRecord } from '../hooks/editorContext';
import { useProblemText } from '../hooks/useProblemText';

function ProblemLine({ problem }: { problem: Problem }): ReactElement {
  return (
    <Txt variant="detail" color="danger">
      {useProblemText(useRecord()).what(problem)}
    </Txt>
  );
}

/** A row's first problem. Without one it does not read the record, so typing does not redraw it. */
export function RowProblem({ rowId }: { rowId: string }): ReactElement | null {
  const problem = useProblems().find((found) => found.rowId === rowId);
  return problem ? <ProblemLine problem={problem} /> : null;
}
