import { minutesInDay } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { ClockPicker } from '@/components/molecules/ClockPicker';
import { Offers, type Offer } from '@/components/molecules/PillRow';
import { useFormat } from '@/context/format';
import { clockKind } from '@/domain/input/kinds';
import { clockOf } from '@/domain/moments';
import { endsLater, entryZone, minutesInto, setClock, type TimeEnd } from '@/domain/record/time';
import type { TimeEntry } from '@/domain/record/types';

import { RowValue } from '../../components/RowFields';
import { useEditor, useRecord } from '../../hooks/editorContext';

const HALF_DAY = minutesInDay / 2;
const USUAL_TIMES = { start: 8 * 60, end: 16 * 60 };

export function ClockField({ entry, which }: { entry: TimeEntry; which: TimeEnd }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const record = useRecord();
  const { edit, goTo } = useEditor();
  const [isPicking, setIsPicking] = useState(false);
  // The entry as it was before the typing began. Emptying the field must not forget its day or zone.
  const [atFocus, setAtFocus] = useState<TimeEntry | null>(null);
  const original = atFocus ?? entry;
  const moment = entry[which];
  const minutes =
    moment && (minutesInto(record.date, moment) === minutesInDay ? minutesInDay : clockOf(moment));
  const next = which === 'start' ? 'end' : 'breakMin';

  const set = (clock: number): Promise<boolean> =>
    edit((draft, { zone }) => {
      const staysOvernight =
        which === 'end' &&
        endsLater(draft, original) &&
        !!entry.start &&
        clock <= clockOf(entry.start);
      return setClock(
        draft,
        entry.id,
        which,
        staysOvernight ? clock + minutesInDay : clock,
        entryZone(original, zone),
      );
    });
  const setToNow = async (): Promise<void> => {
    const isSet = await edit((draft, clock) => {
      const now = minutesInto(draft.date, clock.now());
      // Only an end after midnight lies on another day than the record.
      const isOvernight =
        which === 'end' &&
        !!entry.start &&
        now >= minutesInDay &&
        now < clockOf(entry.start) + minutesInDay;
      return setClock(
        draft,
        entry.id,
        which,
        isOvernight ? now : clockOf(clock.now()),
        entryZone(original, clock.zone),
      );
    });
    if (isSet) goTo({ section: 'work', rowId: entry.id, field: next });
  };
  // Neither the picker nor the AM chip has a 24:00.
  const choose = (clock: number): Promise<boolean> =>
    set(which === 'end' && clock === 0 ? minutesInDay : clock);

  const offers: Offer[] = [{ label: t('work.now'), take: setToNow }];
  // The number pad cannot type "pm".
  if (format.region.hour12 && minutes !== null) {
    const flipped = (minutes + HALF_DAY) % minutesInDay;
    offers.push({ label: format.clock(flipped).slice(-2), take: () => choose(flipped) });
  }

  return (
    <>
      <RowValue
        place={{ section: 'work', rowId: entry.id }}
        field={which}
        next={next}
        kind={clockKind(which)}
        value={minutes}
        rejection={{ code: 'skippedTime' }}
        onValue={set}
        onFocusChange={(isFocused) => setAtFocus(isFocused ? entry : null)}
        offers={<Offers offers={offers} />}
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
          initial={moment ? clockOf(moment) : USUAL_TIMES[which]}
          onChoose={choose}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
