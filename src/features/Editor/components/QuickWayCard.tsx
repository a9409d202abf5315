import type { ReactElement } from 'react';

import { OfferCard } from '@/components/molecules/OfferCard';
import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import { sumSegments } from '@/domain/distance';
import { deviceZone } from '@/domain/moments';
import { headlineOf } from '@/domain/record/lifecycle';
import { shiftsOf } from '@/domain/record/time';
import { withQuickWay } from '@/domain/suggestions/marking';
import { isMemoryFor } from '@/domain/suggestions/memory';
import { quickWayOffer } from '@/domain/suggestions/offers';
import { joined } from '@/domain/text';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { useTranslation } from '@/i18n';

import { useEditor, useRecord } from '../hooks/editorContext';
import { useMemory } from '../hooks/useMemory';

/** Offers the usual day or the last hours, and shows just what it would bring. */
export function QuickWayCard({ name }: { name: 'usual' | 'last' }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNames();
  const text = useRowText();
  const record = useRecord();
  const { edit } = useEditor();
  const memory = useMemory();
  const filled = isMemoryFor(record, memory) && quickWayOffer(record, name, memory, deviceZone);
  if (!filled) return null;
  const { segments } = filled;
  const bringsRoute = segments.length > record.segments.length;
  const lines = [
    bringsRoute && headlineOf({ ...filled, workText: '' }),
    bringsRoute && joined(format.distanceSum(sumSegments(segments)), segments[0]?.purpose),
    filled.times.length > record.times.length && text.shifts(shiftsOf(filled)),
    name === 'usual' &&
      joined(
        filled.projectId !== record.projectId && nameOf(filled.projectId),
        text.references(filled),
      ),
  ];

  return (
    <OfferCard
      title={t(name === 'usual' ? 'editor.usualDay' : 'work.sameAsLast')}
      detail={lines.filter(Boolean).join('\n')}
      onPress={() => edit((draft) => withQuickWay(draft, { name }))}
    />
  );
}
