import { minutesInDay } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { ClockPicker } from '@/components/molecules/ClockPicker';
import { type Offer, Offers } from '@/components/molecules/PillRow';
import { useFormat } from '@/context/format';
import { clockKind, isBareClock } from '@/domain/input/clock';
import { clockOf } from '@/domain/moments';
import { markOf, patchRow } from '@/domain/record/rows';
import { minutesInto, setClock, spanMinutes, type TimeEnd } from '@/domain/record/time';
import {
  flippedClock,
  meantClock,
  shownClock,
  withFlipped,
  withTypedClock,
} from '@/domain/record/typedClock';
import type { TimeEntry } from '@/domain/record/types';
import { useTranslation } from '@/i18n';

import { RowValue } from '../../components/RowFields';
import { useEditor, useRecord } from '../../hooks/editorContext';

const USUAL_TIMES = { start: 8 * 60, end: 16 * 60 };
const FIRST_AFTERNOON_HOUR = 13 * 60;

export function ClockField({ entry, which }: { entry: TimeEntry; which: TimeEnd }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { hour12 } = format.region;
  const record = useRecord();
  const { edit, goTo } = useEditor();
  const [isPicking, setIsPicking] = useState(false);
  // The entry as it was before the typing began. Emptying the field must not forget its day or zone.
  const [atFocus, setAtFocus] = useState<TimeEntry | null>(null);
  const original = atFocus ?? entry;
  const minutes = shownClock(record, entry, which);
  const next = which === 'start' ? 'end' : (entry.start ?? entry.end) ? 'breakMin' : 'length';

  const choose = (picked: number): Promise<boolean> => {
    // Neither the picker nor "Now" has a 24:00.
    const clock = which === 'end' && picked === 0 ? minutesInDay : picked;
    return edit((draft, { zone }) =>
      withTypedClock(draft, entry, { which, clock, isBare: false }, hour12, zone),
    );
  };
  const setToNow = async (): Promise<void> => {
    const isSet = await edit((draft, { now, zone }) => {
      const elapsed = which === 'end' ? spanMinutes({ start: entry.start, end: now() }) : null;
      // An end that is really now needs no question about the next day.
      return elapsed !== null && elapsed >= 0 && elapsed < minutesInDay
        ? setClock(draft, entry.id, which, minutesInto(draft.date, now()), zone)
        : withTypedClock(
            draft,
            entry,
            { which, clock: clockOf(now()), isBare: false },
            hour12,
            zone,
          );
    });
    if (isSet) goTo({ section: 'work', rowId: entry.id, field: next });
  };

  // The number pad cannot type "pm". A 24-hour phone needs this only for an hour that was moved.
  const wasGuessed =
    markOf(record, entry.id, which) === 'bare' &&
    (hour12 || (minutes ?? 0) >= FIRST_AFTERNOON_HOUR);
  const flip: Offer[] =
    minutes !== null && (hour12 || wasGuessed)
      ? [
          {
            icon: 'swap-horizontal',
            label: format.clock(flippedClock(minutes, which)),
            take: () => edit((draft, { zone }) => withFlipped(draft, entry, which, hour12, zone)),
          },
        ]
      : [];

  return (
    <>
      <RowValue
        place={{ section: 'work', rowId: entry.id }}
        field={which}
        next={next}
        kind={clockKind(which, (typed) => meantClock(record, entry, which, typed, hour12))}
        value={minutes}
        rejection={{ code: 'skippedTime' }}
        write={(draft, clock, text, { zone }) =>
          clock === null
            ? patchRow(draft, 'times', entry.id, { [which]: null })
            : withTypedClock(
                draft,
                original,
                { which, clock, isBare: isBareClock(text) },
                hour12,
                zone,
              )
        }
        onFocusChange={(isFocused) => setAtFocus(isFocused ? entry : null)}
        showOffers={wasGuessed}
        offers={
          <Offers
            offers={wasGuessed ? flip : [...flip, { label: t('work.now'), take: setToNow }]}
          />
        }
        trailing={
          <GlyphButton
            icon="clock-outline"
            color="muted"
            label={t('work.pick')}
            tabIndex={-1}
            onPress={() => setIsPicking(true)}
          />
        }
      />
      {isPicking && (
        <ClockPicker
          title={t(`field.${which}`)}
          initial={(minutes ?? USUAL_TIMES[which]) % minutesInDay}
          onChoose={choose}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
