import type { ReactElement } from 'react';

import { Callout } from '@/components/molecules/Callout';
import { ErrorLogButton } from '@/components/molecules/ErrorLogOutlet';
import { failureText, useFeedback } from '@/context/feedback';
import type { Failure } from '@/domain/refusal';
import { useTranslation } from '@/i18n';
import { ensureSaved } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import { useEditor } from '../hooks/editorContext';

/** Says why the draft's latest changes are not stored. On a full disk the app retries by itself. */
export function UnsavedNote({ failure }: { failure: Failure }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { attempt } = useFeedback();
  const { recordId } = useEditor();
  const retry = {
    label: t('common.retry'),
    run: () => attempt(() => dispatch(ensureSaved(recordId))),
  };

  return failure.code === 'storageFull' ? (
    <Callout tone="danger" className="mx-4 mt-2" text={t('editor.unsaved')} />
  ) : (
    <Callout tone="danger" className="mx-4 mt-2" text={failureText(failure, t)} action={retry}>
      {failure.code === 'unexpected' && <ErrorLogButton />}
    </Callout>
  );
}
