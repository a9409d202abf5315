import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { PillButton } from '@/components/atoms/PillButton';
import { FormScroll } from '@/components/molecules/FormScroll';
import { Sheet } from '@/components/molecules/Sheet';
import { removeRow, rowsOf, withoutEmptyRows } from '@/domain/record/rows';
import { useTranslation } from '@/i18n';

import { useEditor, useRecord } from '../hooks/editorContext';
import { listOf, useProblemText } from '../hooks/useProblemText';
import { useRemoveRow } from '../hooks/useRowActions';
import type { RowPlace } from './RowFields';

interface RowSheetProps extends PropsWithChildren {
  place: RowPlace;
  /** The row's running result, shown beside Done. */
  result?: ReactNode;
  /** Whether the row holds only what the app filled in, and so goes when the sheet closes. */
  isUntouched?: boolean;
  isLocked?: boolean;
  /** Keeps the fields in place while suggestions come and go. */
  tall?: boolean;
  /** Resolves to false to keep the sheet open. */
  beforeClose?: () => Promise<boolean>;
}

/** Edits one row. Every keystroke is part of the record already, so there is nothing to save. */
export function RowSheet({
  place,
  result,
  isUntouched,
  isLocked,
  tall,
  beforeClose,
  children,
}: RowSheetProps): ReactElement {
  const { t } = useTranslation();
  const { edit, goTo } = useEditor();
  const remove = useRemoveRow();
  const title = useProblemText(useRecord()).where(place);
  const { section, rowId } = place;
  const list = listOf(section);

  const close = async (): Promise<void> => {
    if (beforeClose && !(await beforeClose())) return;
    goTo({ section });
    await edit((record) => {
      const isEmpty = !rowsOf(withoutEmptyRows(record), list).some(({ id }) => id === rowId);
      return isEmpty || isUntouched ? removeRow(record, list, rowId) : record;
    });
  };

  return (
    <Sheet
      title={title}
      tall={tall}
      onClose={close}
      actions={
        <>
          {!isLocked && (
            <GlyphButton
              icon="trash-can-outline"
              color="danger"
              className="-ml-2"
              label={t('common.remove')}
              onPress={async () => (await remove(list, rowId)) && goTo({ section })}
            />
          )}
          {result}
          <PillButton className="grow" label={t('common.done')} onPress={close} />
        </>
      }
    >
      <FormScroll>{children}</FormScroll>
    </Sheet>
  );
}
