import { useRef } from 'react';

import { useFeedback } from '@/context/feedback';
import { signState } from '@/domain/record/signing';
import { useTranslation } from '@/i18n';
import { applyEdit, currentRecord, tryEdit } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import type { EditorActions } from './editorContext';

/**
 * Every change that a screen makes goes through here, so a signature is never spoilt unasked. One
 * yes holds for that signature, since retyping a value may pass through the signed one.
 */
export function useRecordEdit(id: string): Pick<EditorActions, 'edit' | 'askIfSigned'> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { ask, attempt } = useFeedback();
  const waivedSignatureId = useRef<string>(null);
  const openQuestion = useRef<Promise<boolean>>(null);

  const askIfSigned: EditorActions['askIfSigned'] = () => {
    const record = dispatch(currentRecord(id));
    const { signature } = record;
    if (!signature || signature.id === waivedSignatureId.current || signState(record) !== 'signed')
      return null;
    if (!openQuestion.current) {
      const message = t('editor.signedMessage', { name: signature.signerName });
      openQuestion.current = ask({ title: t('editor.signedTitle'), message }).then((isAgreed) => {
        openQuestion.current = null;
        if (isAgreed) waivedSignatureId.current = signature.id;
        return isAgreed;
      });
    }
    return openQuestion.current;
  };

  const edit: EditorActions['edit'] = async (change, prepare) => {
    let isApplied = false;
    await attempt(async () => {
      const { before, after } = dispatch(tryEdit(id, change));
      if (after === before) return;
      const answer = signState(after) === 'changed' && askIfSigned();
      if (answer && !(await answer)) return;
      if (prepare) await prepare();
      // A photo may have arrived during a wait.
      const hasWaited = !!answer || !!prepare;
      dispatch(applyEdit(hasWaited ? dispatch(tryEdit(id, change)).after : after));
      isApplied = true;
    });
    return isApplied;
  };
  return { edit, askIfSigned };
}
