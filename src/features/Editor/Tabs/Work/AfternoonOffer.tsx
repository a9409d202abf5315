import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/atoms/Pill';
import { useFormat } from '@/context/format';
import { entryZone, likelyAfternoonShift, setClock } from '@/domain/record/time';
import type { TimeEntry } from '@/domain/record/types';

import { useEditor, useRecord } from '../../hooks/editorContext';

/** A start typed without "pm" is read as morning, which a 12-hour phone's user may not mean. */
export function AfternoonOffer({ entry }: { entry: TimeEntry }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { edit } = useEditor();
  const meant = likelyAfternoonShift(useRecord(), entry);
  if (!format.region.hour12 || !meant) return null;
  return (
    <Pill
      selected
      label={t('work.meant', { time: format.clock(meant.start) })}
      onPress={() =>
        edit((draft, clock) => {
          const zone = entryZone(entry, clock.zone);
          const started = setClock(draft, entry.id, 'start', meant.start, zone);
          return setClock(started, entry.id, 'end', meant.end, zone);
        })
      }
    />
  );
}
