import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { byId } from '@/domain/directory';
import { needsLongConfirmation, segmentDistance } from '@/domain/distance';
import { withLinkedLegs } from '@/domain/record/linkedLegs';
import type { TripContext } from '@/domain/record/routes';
import { patchRow } from '@/domain/record/rows';
import { joined } from '@/domain/text';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { currentRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import type { RowPlace } from '../../components/RowFields';
import { RowSheet } from '../../components/RowSheet';
import { useEditor } from '../../hooks/editorContext';
import { SegmentFields } from './SegmentFields';
import type { TripActions } from './useTripActions';

interface SegmentSheetProps {
  id: string;
  isLocked: boolean;
  isUntouched: boolean;
  context: TripContext;
  actions: TripActions;
}

/** Its fields read the segment for themselves, so a keystroke does not redraw the sheet. */
export function SegmentSheet({
  id,
  isLocked,
  isUntouched,
  context,
  actions,
}: SegmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { ask } = useFeedback();
  const { recordId, edit } = useEditor();
  const text = useRowText();
  const [opened] = useState(() => dispatch(currentRecord(recordId)));
  const place: RowPlace = { section: 'trip', rowId: id };

  const confirmLength = async (): Promise<boolean> => {
    const segment = byId(dispatch(currentRecord(recordId)).segments, id);
    if (!segment || !needsLongConfirmation(segment)) return true;
    const { unit, odoStart, odoEnd } = segment;
    const milli = segmentDistance(segment);
    const isConfirmed = await ask({
      title: t('trip.longTitle', { distance: format.distance({ milli: milli ?? 0, unit }) }),
      message: t('trip.longMessage', {
        start: format.whole(odoStart ?? 0),
        end: format.whole(odoEnd ?? 0),
      }),
    });
    return (
      isConfirmed && edit((draft) => patchRow(draft, 'segments', id, { confirmedDistance: milli }))
    );
  };

  const offerLinkedLegs = async (): Promise<void> => {
    const record = dispatch(currentRecord(recordId));
    const lines = withLinkedLegs(opened, record, id, context)
      .segments.filter((segment) => !record.segments.includes(segment))
      .map(text.segment)
      .map(({ title, amount, detail }) => `${joined(title, amount)}\n${detail}`);
    const question = {
      title: t('trip.linkedTitle'),
      message: lines.join('\n\n'),
      cancelLabel: t('trip.linkedKeep'),
      tone: 'info',
    } as const;
    if (lines.length > 0 && (await ask(question)))
      await edit((draft) => withLinkedLegs(opened, draft, id, context));
  };
  const beforeClose = async (): Promise<boolean> => {
    if (!(await confirmLength())) return false;
    await offerLinkedLegs();
    return true;
  };

  return (
    <RowSheet
      tall
      place={place}
      isLocked={isLocked}
      isUntouched={isUntouched}
      beforeClose={beforeClose}
    >
      <SegmentFields place={place} readOnly={isLocked} context={context} actions={actions} />
    </RowSheet>
  );
}
