import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { RecordScope } from '@/features/Editor/components/RecordScope';
import type { EditorTarget } from '@/features/Editor/hooks/editorContext';
import { useHeldRecord } from '@/features/Editor/hooks/useHeldRecord';

/** Holds a record, so that the editor's sheets can work on it from Home. */
export function StopScope({
  id,
  children,
}: PropsWithChildren<{ id: string }>): ReactElement | null {
  const open = useHeldRecord(id);
  const [target, goTo] = useState<EditorTarget>({ section: 'header' });
  return open ? (
    <RecordScope record={open.record} target={target} goTo={goTo}>
      {children}
    </RecordScope>
  ) : null;
}
