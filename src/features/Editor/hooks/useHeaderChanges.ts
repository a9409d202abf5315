import { useFeedback } from '@/context/feedback';
import type { Day } from '@/domain/days';
import { leavesJob } from '@/domain/record/lifecycle';
import { moveToDate } from '@/domain/record/time';
import { timedEntry } from '@/domain/record/timer';
import { type JobRecord, REFERENCES } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';
import { isSuggested, patchHeader, withClient } from '@/domain/suggestions/marking';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { useTranslation } from '@/i18n';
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
  const text = useRowText();

  // Typed references are out of sight on most tabs, and would end up on another customer's report.
  const reassign = async (change: (record: JobRecord) => JobRecord): Promise<boolean> => {
    const before = dispatch(currentRecord(recordId));
    const typed = REFERENCES.filter((name) => before[name] && !isSuggested(before, recordId, name));
    if (typed.length === 0 || !leavesJob(before, change(before))) return edit(change);
    const isToClear = await ask({
      title: t('editor.referencesTitle'),
      message: t('editor.referencesMessage', { references: text.references(before) }),
      confirmLabel: t('common.remove'),
      alternative: { label: t('editor.keepReferences'), run: () => edit(change) },
    });
    const cleared = Object.fromEntries(typed.map((name) => [name, '']));
    return isToClear && edit((record) => change(patchHeader(record, cleared)));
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
