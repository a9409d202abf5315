import { useFeedback } from '@/context/feedback';
import type { Day } from '@/domain/days';
import { moveToDate } from '@/domain/record/time';
import { timedEntry } from '@/domain/record/timer';
import type { JobRecord } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';
import { typedForJob, withoutTypedForJob } from '@/domain/suggestions/leavingJob';
import { patchHeader, withClient } from '@/domain/suggestions/marking';
import { joined } from '@/domain/text';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import { currentRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import { useEditor } from './editorContext';

interface HeaderChanges {
  setClient(clientId: string): Promise<boolean>;
  setProject(projectId: string | null): Promise<boolean>;
  setDate(day: Day): Promise<boolean>;
}

/** The changes of a record's header that other values must follow. */
export function useHeaderChanges(): HeaderChanges {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { ask } = useFeedback();
  const { recordId, edit } = useEditor();
  const directory = useDirectory();
  const text = useRowText();

  // These are out of sight on most tabs, and would end up on another customer's report.
  const reassign = async (change: (record: JobRecord) => JobRecord): Promise<boolean> => {
    const before = dispatch(currentRecord(recordId));
    const typed = typedForJob(before, change(before), directory);
    if (!typed) return edit(change);
    const lines = [
      ...typed.references.map((name) => `${t(`field.${name}`)} ${before[name]}`),
      ...typed.legs.map(text.segment).map(({ title, amount }) => joined(title, amount)),
    ];
    const isToClear = await ask({
      title: t('editor.leftOverTitle'),
      message: [t('editor.leftOverMessage'), ...lines].join('\n'),
      confirmLabel: t('common.remove'),
      alternative: { label: t('editor.keepLeftOver'), run: () => edit(change) },
    });
    return isToClear && edit((record) => change(withoutTypedForJob(record, typed)));
  };

  return {
    setClient: (clientId) => reassign((record) => withClient(record, clientId)),
    setProject: (projectId) => reassign((record) => patchHeader(record, { projectId })),
    setDate: (day) =>
      edit((record, { zone }) => {
        if (timedEntry(record) && day !== record.date) throw new Refusal('timerRunning');
        return moveToDate(record, day, zone);
      }),
  };
}
