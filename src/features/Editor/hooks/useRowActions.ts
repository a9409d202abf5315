import { useFeedback } from '@/context/feedback';
import type { FieldName } from '@/domain/record/problems';
import { removeRow, restoreRow } from '@/domain/record/rows';
import type { JobRecord, RowList } from '@/domain/record/types';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/crypto/ids';
import type { Clock } from '@/services/workspace';
import type { RecordEdit } from '@/store/editing';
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

type Restore = (record: JobRecord, earlier: JobRecord) => JobRecord;

/** Removes something and offers Undo, which also works after the editor was left. */
export function useRemoval(): (remove: RecordEdit, restore: Restore) => Promise<boolean> {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const { attempt, notify } = useFeedback();
  const dispatch = useAppDispatch();

  return async (remove, restore) => {
    const states: JobRecord[] = [];
    const isRemoved = await edit((record, clock) => {
      states.push(record);
      return remove(record, clock);
    });
    const earlier = states.at(-1);
    if (!isRemoved || !earlier) return false;
    const undo = (): unknown =>
      dispatch(undoRemoval(earlier, (record) => restore(record, earlier)));
    notify({
      text: t('editor.removed'),
      action: { label: t('common.undo'), run: () => attempt(undo) },
    });
    return true;
  };
}

export function useRemoveRow(): (list: RowList, rowId: string) => Promise<boolean> {
  const remove = useRemoval();
  return (list, rowId) =>
    remove(
      (record) => removeRow(record, list, rowId),
      (record, earlier) => restoreRow(record, earlier, list, rowId),
    );
}
