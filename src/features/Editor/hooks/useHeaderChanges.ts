import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/feedback';
import type { Day } from '@/domain/days';
import { leavesJob, withClient, withoutReferences } from '@/domain/record/lifecycle';
import { withFreshSuggestions } from '@/domain/record/readings';
import { moveToDate } from '@/domain/record/time';
import { timedEntry } from '@/domain/record/timer';
import type { JobRecord } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { currentRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import { useEditor } from './editorContext';
import { useTripContextLookUp } from './useMemory';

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
  const lookUp = useTripContextLookUp();

  // The references are out of sight on most tabs, and would end up on another customer's report.
  const reassign = async (change: (record: JobRecord) => JobRecord): Promise<boolean> => {
    const before = dispatch(currentRecord(recordId));
    const references = text.references(before);
    const isToClear =
      references !== '' &&
      leavesJob(before, change(before)) &&
      (await ask({
        title: t('editor.referencesTitle'),
        message: t('editor.referencesMessage', { references }),
        confirmLabel: t('common.remove'),
        cancelLabel: t('editor.keepReferences'),
      }));
    return edit((record) => change(isToClear ? withoutReferences(record) : record));
  };

  return {
    setClient: (clientId) => reassign((record) => withClient(record, clientId)),
    setProject: (projectId) => reassign((record) => ({ ...record, projectId })),
    setDate: async (day) => {
      const { date } = dispatch(currentRecord(recordId));
      const [knownBefore, known] = [await lookUp(date), await lookUp(day)];
      return edit((record, { zone }) => {
        if (timedEntry(record) && day !== record.date) throw new Refusal('timerRunning');
        const moved = moveToDate(record, day, zone);
        return knownBefore && known && record.status === 'draft' && moved !== record
          ? withFreshSuggestions([record, knownBefore], [moved, known])
          : moved;
      });
    },
  };
}
