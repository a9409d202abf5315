import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/feedback';
import { signState } from '@/domain/record/signing';
import { applyEdit, tryEdit } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import type { EditorActions } from './editorContext';

/** Every change that a screen makes goes through here, so a signature is never spoilt unasked. */
export function useRecordEdit(id: string): EditorActions['edit'] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { ask, attempt } = useFeedback();

  return async (change, prepare) => {
    let isApplied = false;
    await attempt(async () => {
      const { before, after } = dispatch(tryEdit(id, change));
      if (after === before) return;
      const spoilsSignature = signState(before) === 'signed' && signState(after) === 'changed';
      if (spoilsSignature) {
        const message = t('editor.signedMessage', { name: before.signature?.signerName ?? '' });
        if (!(await ask({ title: t('editor.signedTitle'), message }))) return;
      }
      if (prepare) await prepare();
      // A photo may have arrived during a wait.
      const hasWaited = spoilsSignature || prepare;
      dispatch(applyEdit(hasWaited ? dispatch(tryEdit(id, change)).after : after));
      isApplied = true;
    });
    return isApplied;
  };
}
