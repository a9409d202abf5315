import { useDeferredValue, type PropsWithChildren, type ReactElement } from 'react';

import { RecordContext, useRecord, useTarget } from '../hooks/editorContext';

/**
 * While a row's sheet is open, its children see a change to the record only once the key that made
 * it is painted. It is for what merely follows the typing, and must hold no text field.
 */
export function AfterPaint({ children }: PropsWithChildren): ReactElement {
  const record = useRecord();
  const isRowOpen = useTarget().rowId !== undefined;
  const deferred = useDeferredValue(isRowOpen ? record : null);
  return <RecordContext value={(isRowOpen && deferred) || record}>{children}</RecordContext>;
}
