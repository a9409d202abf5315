import { minutesInDay } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { ClockPicker } from '@/components/molecules/ClockPicker';
import { type Offer, Offers } from '@/components/molecules/PillRow';
import { useFormat } from '@/context/format';
import { useNow } from '@/context/useToday';
import { clockKind, isBareClock, mayBeALength } from '@/domain/input/clock';
import { hoursKind } from '@/domain/input/length';
import { clockOf } from '@/domain/moments';
import { markOf, unreadKey } from '@/domain/record/rows';
import { minutesInto, setClock, setLength, spanMinutes, type TimeEnd } from '@/domain/record/time';
import { LONGEST_SHIFT_MS } from '@/domain/record/timer';
import {
  flippedClock,
  meantClock,
  shownClock,
  withFlipped,
  withoutClock,
  withTypedClock,
} from '@/domain/record/typedClock';
import type { TimeEntry } from '@/domain/record/types';
import { useTranslation } from '@/i18n';

import { RowValue } from '../../components/RowFields';
import { useEditor, useRecord } from '../../hooks/editorContext';

const USUAL_TIMES = { start: 8 * 60, end: 16 * 60 };
/** A 24-hour phone takes a bare hour in here as typed, and that is beyond doubt. */
const MORNING = { from: 6 * 60, until: 13 * 60 };

export function ClockField({ entry, which }: { entry: TimeEntry; which: TimeEnd }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { hour12 } = format.region;
  const record = useRecord();
  const { edit, goTo } = useEditor();
  const isLeftOpen = useNow().at - (entry.start?.at ?? Infinity) > LONGEST_SHIFT_MS;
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

  // The number pad cannot type "pm".
  const wasGuessed =
    minutes !== null &&
    markOf(record, entry.id, which) === 'bare' &&
    (hour12 || minutes < MORNING.from || minutes >= MORNING.until);
  const flipped = format.clock(flippedClock(minutes ?? 0, which));
  const flip: Offer = {
    icon: 'swap-horizontal',
    // The whole time would read as a second one beside the right one.
    label: hour12 ? flipped.slice(-2) : flipped,
    name: flipped,
    take: () => edit((draft, { zone }) => withFlipped(draft, entry, which, hour12, zone)),
  };
  const unread = record.unread[unreadKey(entry.id, which)] ?? '';
  const length =
    which === 'end' && mayBeALength(unread) && hoursKind.read(unread, format.region).value;
  const offers = (): Offer[] => {
    if (length)
      return [
        {
          label: format.hours(length),
          take: () => edit((draft) => setLength(draft, entry.id, length)),
        },
      ];
    if (wasGuessed) return [flip];
    return [
      ...(hour12 && minutes !== null ? [flip] : []),
      ...(isLeftOpen ? [] : [{ label: t('work.now'), take: setToNow }]),
    ];
  };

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
            ? withoutClock(draft, original, which)
            : withTypedClock(
                draft,
                original,
                { which, clock, isBare: isBareClock(text) },
                hour12,
                zone,
              )
        }
        onFocusChange={(isFocused) => setAtFocus(isFocused ? entry : null)}
        showOffers={wasGuessed || !!length}
        offers={<Offers offers={offers()} />}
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
