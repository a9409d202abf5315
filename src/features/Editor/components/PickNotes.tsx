import type { ReactElement } from 'react';

import { Callout } from '@/components/molecules/Callout';
import { useTranslation } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { complaintsRead } from '@/store/imagePicks';

interface PickNotesProps {
  /** A record, or one of its expenses. */
  ownerId: string;
  className?: string;
}

/** How far the picked images have come, and which files were left out. */
export function PickNotes({ ownerId, className }: PickNotesProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const picks = useAppSelector((state) => state.imagePicks).filter(
    ({ recordId, expenseId }) => ownerId === recordId || ownerId === expenseId,
  );
  return (
    <>
      {picks.map(({ id, recordId, progress, complaints }) =>
        progress ? (
          <Callout key={id} className={className} text={progress} />
        ) : (
          <Callout
            key={id}
            className={className}
            tone="danger"
            text={complaints.join('\n')}
            action={{ label: t('media.gotIt'), run: () => dispatch(complaintsRead(recordId)) }}
          />
        ),
      )}
    </>
  );
}
