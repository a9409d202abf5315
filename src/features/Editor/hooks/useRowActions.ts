import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/feedback';
import type { FieldName } from '@/domain/record/problems';
import { removeRow, restoreRow } from '@/domain/record/rows';
import type { JobRecord, RowList } from '@/domain/record/types';
import { newId } from '@/platform/ids';
import type { Clock } from '@/services/workspace';
import { useAppDispatch } from '@/store/hooks';
import { undoRemoval } from '@/store/recordCommands';

import { useEditor } from './editorContext';
import type { RowSection } from './useProblemText';

type AddRow = (record: JobRecord, rowId: string, clock: Clock) => JobRecord;

/** Adds a row and leads to one of its fields. */
export function useAddRow(section: RowSection): (add: AddRow, field?: FieldName) => Promise<void> {
  const { edit, goTo } = useEditor();
  return async (add, field) => {
    const rowId = newId();
    if (await edit((record, clock) => add(record, rowId, clock))) goTo({ section, rowId, field });
  };
}

/** Removes a row and offers Undo. */
export function useRemoveRow(): (list: RowList, rowId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const { attempt, notify } = useFeedback();
  const dispatch = useAppDispatch();

  return async (list, rowId) => {
    const states: JobRecord[] = [];
    const isRemoved = await edit((record) => {
      states.push(record);
      return removeRow(record, list, rowId);
    });
    const earlier = states.at(-1);
    if (!isRemoved || !earlier) return false;
    const undo = (): unknown =>
      dispatch(undoRemoval(earlier, (record) => restoreRow(record, earlier, list, rowId)));
    notify({
      text: t('editor.removed'),
      action: { label: t('common.undo'), run: () => attempt(undo) },
    });
    return true;
  };
}
