import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/atoms/Pill';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { useIsLargeText } from '@/components/atoms/useIsLargeText';
import { ClockPicker } from '@/components/molecules/ClockPicker';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import { useNow, useToday } from '@/context/useToday';
import { byId } from '@/domain/directory';
import { clockOf } from '@/domain/moments';
import { type DriveEnd, withDriveClock } from '@/domain/record/driveTimes';
import { timedEntry } from '@/domain/record/timer';
import { recordTotals } from '@/domain/record/totals';
import type { JobRecord, Segment } from '@/domain/record/types';
import { hasWork } from '@/domain/record/work';
import { Refusal } from '@/domain/refusal';
import { joined } from '@/domain/text';
import { isCall } from '@/domain/tour/state';
import { canUndo } from '@/domain/tour/undo';
import { figuresText } from '@/features/Records/components/recordLook';
import { useRecordLinks } from '@/features/Records/hooks/useRecordLinks';
import { useTranslation } from '@/i18n';
import type { RecordEdit } from '@/store/editing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { amend } from '@/store/recordCommands';
import { undoTourStep } from '@/store/tour';
import { largeTextGrowth } from '@/theme/tokens';

import { DockTool } from './DockTool';

/** Shown for as long as the last step can be taken back. */
export function UndoStepButton({ stop }: { stop: JobRecord | null }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { attempt } = useFeedback();
  const now = useNow();
  const receipt = useAppSelector(({ tourUndo }) => tourUndo.at(-1));
  const held = useAppSelector(({ openRecords }) => openRecords[stop?.id ?? '']?.record);
  if (!receipt || !canUndo(receipt, held ?? stop, now.at)) return null;
  return (
    <DockTool
      icon="undo"
      label={t('common.undo')}
      onPress={() => attempt(() => dispatch(undoTourStep()))}
    />
  );
}

function StepTime({
  record,
  leg,
  which,
}: {
  record: JobRecord;
  leg: Segment;
  which: DriveEnd;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { attempt } = useFeedback();
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  const moment = leg[which];
  const label = moment ? format.time(moment) : '';

  const moveTo =
    (clock: number): RecordEdit =>
    (draft, { now, zone }) => {
      const moved = withDriveClock(draft, leg.id, which, clock, zone);
      const times = byId(moved.segments, leg.id) ?? leg;
      if ((times[which]?.at ?? 0) > now().at) throw new Refusal('timeNotPast');
      if (times.arrival && times.arrival.at < (times.departure?.at ?? 0))
        throw new Refusal('arrivalTooEarly');
      return moved;
    };
  return (
    <>
      <Pill
        icon={moment ? undefined : 'clock-edit-outline'}
        label={label}
        aria-label={`${t(`field.${which}`)} ${label}`}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ClockPicker
          title={t(`field.${which}`)}
          initial={clockOf(moment ?? leg.departure ?? now)}
          onChoose={(clock) =>
            attempt(() => dispatch(amend(record, moveTo(clock), t('tour.timeChanged'))))
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** Says where the day stands. It opens the record, and its time can be changed right here. */
export function StepLine({
  record,
  leg: open,
  children,
}: PropsWithChildren<{
  record: JobRecord;
  leg?: Segment;
}>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNames();
  const links = useRecordLinks();
  const lines = useIsLargeText() ? 2 : 1;
  const leg = open ?? record.segments.at(-1);
  const isJob = hasWork(record) && !open;
  const name =
    (hasWork(record) || isCall(record) ? nameOf(record.clientId) : leg?.to) ?? t('common.noClient');
  const title = open ? t(open.to ? 'tour.drivingTo' : 'tour.driving', { place: open.to }) : name;
  const timer = timedEntry(record)?.timer;
  const detail = joined(
    timer && t(timer.pausedAt ? 'home.underWay.paused' : 'home.underWay.running'),
    record.date !== useToday() && format.day(record.date, 'weekday'),
    open
      ? open.from && t('tour.from', { place: open.from })
      : figuresText(recordTotals(record), format),
    open ? nameOf(open.vehicleId) : t(`common.badge.${record.status}`),
  );

  return (
    <View testID="tour-step" className="flex-row flex-wrap items-center gap-x-1 pl-1">
      <Tappable
        className="min-h-target min-w-[55%] flex-1 justify-center"
        onPress={() => links.open({ id: record.id })}
      >
        <Txt
          variant="strong"
          color="navy"
          numberOfLines={open ? lines : 1}
          maxFontSizeMultiplier={largeTextGrowth}
        >
          {title}
        </Txt>
        <Txt variant="caption" numberOfLines={lines}>
          {detail}
        </Txt>
      </Tappable>
      <View className="flex-row items-center gap-1">
        {leg && !isJob && (
          <StepTime record={record} leg={leg} which={open ? 'departure' : 'arrival'} />
        )}
        {children}
        <UndoStepButton stop={record} />
      </View>
    </View>
  );
}
