import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/context/format';
import { sumSegments } from '@/domain/distance';
import { headlineOf } from '@/domain/record/lifecycle';
import { addRoutes } from '@/domain/record/routes';
import { hasSection } from '@/domain/record/sections';
import { addShifts } from '@/domain/record/time';
import { joined } from '@/domain/text';
import { newId } from '@/platform/ids';

import { OfferCard } from '../../components/OfferCard';
import { useEditor, useRecord } from '../../hooks/editorContext';
import { useClientHabits, useTripContext } from '../../hooks/useMemory';
import { useRowText } from '../../hooks/useRowText';

/** Offers the client's usual route and hours, for whichever of the two is still empty. */
export function UsualDay(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRowText();
  const record = useRecord();
  const { edit } = useEditor();
  const usual = useClientHabits();
  const context = useTripContext();
  if (!usual || !context) return null;

  const routes =
    hasSection(record.type, 'trip') && record.segments.length === 0 ? usual.routes : [];
  const shifts = hasSection(record.type, 'work') && record.times.length === 0 ? usual.shifts : [];
  if (routes.length + shifts.length === 0) return null;
  const preview = addRoutes({ ...record, workText: '' }, routes, context, () => '');
  const drive =
    routes.length > 0 &&
    joined(headlineOf(preview), format.distanceSum(sumSegments(preview.segments)));

  return (
    <OfferCard
      title={t('editor.usualDay')}
      detail={[drive, text.shifts(shifts)].filter(Boolean).join('\n')}
      onPress={() =>
        edit((draft, { zone }) =>
          addShifts(addRoutes(draft, routes, context, newId), shifts, zone, newId),
        )
      }
    />
  );
}
