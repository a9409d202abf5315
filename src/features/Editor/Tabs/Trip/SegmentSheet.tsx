import type { ReactElement } from 'react';

import type { RowPlace } from '../../components/RowFields';
import { RowSheet } from '../../components/RowSheet';
import { SegmentFields } from './SegmentFields';
import { useLengthCheck } from './useLengthCheck';

interface SegmentSheetProps {
  id: string;
  isLocked: boolean;
  isUntouched: boolean;
}

/** Its fields read the segment for themselves, so a keystroke does not redraw the sheet. */
export function SegmentSheet({ id, isLocked, isUntouched }: SegmentSheetProps): ReactElement {
  const place: RowPlace = { section: 'trip', rowId: id };
  const confirmLength = useLengthCheck(id);

  return (
    <RowSheet
      tall
      place={place}
      isLocked={isLocked}
      isUntouched={isUntouched}
      beforeClose={confirmLength}
    >
      <SegmentFields place={place} readOnly={isLocked} />
    </RowSheet>
  );
}
