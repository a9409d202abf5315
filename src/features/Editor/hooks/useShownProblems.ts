import { useState } from 'react';

import { useSettled } from '@/components/molecules/useSettled';
import { sameData } from '@/domain/equality';
import { findProblems, isOmission, type Problem } from '@/domain/record/problems';
import type { JobRecord } from '@/domain/record/types';
import { useDirectory } from '@/store/api/directory';

/**
 * A problem shows once the typing pauses, since "1" on the way to "1230" is no mistake. It goes the
 * moment it is mended. The list keeps its identity while it says the same.
 */
export function useShownProblems(record: JobRecord, wasChecked: boolean): readonly Problem[] {
  const { vehicles } = useDirectory();
  const settled = findProblems(useSettled(record), vehicles);
  const problems = findProblems(record, vehicles).filter((problem) =>
    isOmission(problem) ? wasChecked : settled.some((earlier) => sameData(earlier, problem)),
  );
  const [shown, setShown] = useState(problems);
  if (sameData(shown, problems)) return shown;
  setShown(problems);
  return problems;
}
