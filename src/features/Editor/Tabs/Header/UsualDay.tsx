import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferCard } from '@/components/molecules/OfferCard';
import { useFormat } from '@/context/format';
import { byId } from '@/domain/directory';
import { sumSegments } from '@/domain/distance';
import { headlineOf } from '@/domain/record/lifecycle';
import { addRoutes, samePlace } from '@/domain/record/routes';
import { hasSection } from '@/domain/record/sections';
import { addShifts } from '@/domain/record/time';
import { joined } from '@/domain/text';
import { withStanding } from '@/domain/usualDay';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { newId } from '@/platform/crypto/ids';
import { useDirectory } from '@/store/api/directory';

import { useEditor, useRecord } from '../../hooks/editorContext';
import { useClientHabits, useTripContext } from '../../hooks/useMemory';

/** Offers the client's usual route and hours, for whichever of the two is still empty. */
export function UsualDay(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRowText();
  const record = useRecord();
  const { edit } = useEditor();
  const { projects } = useDirectory();
  const usual = useClientHabits();
  const context = useTripContext();
  if (!usual || !context) return null;

  const fromHere = usual.visits.find(({ routes }) =>
    samePlace(routes[0]?.from ?? '', context.startPlace),
  );
  const visit = hasSection(record.type, 'trip') ? (fromHere ?? usual.visits[0]) : undefined;
  const routes = visit && record.segments.length === 0 ? visit.routes : [];
  const hours = visit?.shifts.length ? visit.shifts : usual.hours;
  const shifts = hasSection(record.type, 'work') && record.times.length === 0 ? hours : [];
  if (routes.length + shifts.length === 0) return null;

  const project = byId(projects, usual.standing.projectId);
  const standing = project?.archived ? {} : usual.standing;
  const preview = addRoutes(
    withStanding({ ...record, workText: '' }, standing),
    routes,
    context,
    () => '',
  );
  const lines = [
    routes.length > 0 && headlineOf(preview),
    routes.length > 0 &&
      joined(format.distanceSum(sumSegments(preview.segments)), routes[0]?.purpose),
    text.shifts(shifts),
    joined(preview.projectId !== record.projectId && project?.name, text.references(preview)),
  ];

  return (
    <OfferCard
      title={t('editor.usualDay')}
      detail={lines.filter(Boolean).join('\n')}
      onPress={() =>
        edit((draft, { zone }) => {
          const driven = addRoutes(withStanding(draft, standing), routes, context, newId);
          return addShifts(driven, shifts, zone, newId);
        })
      }
    />
  );
}
