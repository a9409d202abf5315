import { Fragment, type ReactElement, useState } from 'react';

import { Card } from '@/components/atoms/Card';
import { Glyph } from '@/components/atoms/Glyph';
import { Tappable } from '@/components/atoms/Tappable';
import { AmountRow } from '@/components/molecules/AmountRow';
import { useFormat } from '@/context/format';
import { driveTimesText } from '@/domain/display/timeText';
import { clashingIds } from '@/domain/record/hoursKinds';
import { shiftsOf } from '@/domain/record/time';
import { recordTotals } from '@/domain/record/totals';
import { joined } from '@/domain/text';
import { RowProblem } from '@/features/Editor/components/RowProblem';
import { useEditor, useRecord, useTarget } from '@/features/Editor/hooks/editorContext';
import { TravelHoursSwitch } from '@/features/Editor/Tabs/Trip/DriveTimeFields';
import { TimeEntries } from '@/features/Editor/Tabs/Work/WorkPane';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { useTranslation } from '@/i18n';

/** The job's drives and hours, a line each. The hours unfold into their fields when asked. */
export function JobTimes(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRowText();
  const record = useRecord();
  const { section, rowId } = useTarget();
  const { goTo } = useEditor();
  const entries = text.times(record);
  const [isUnfolded, setIsUnfolded] = useState(
    entries.length === 0 ||
      shiftsOf(record).length < record.times.length ||
      clashingIds(record.times).size > 0,
  );
  if (section === 'work' && rowId && !isUnfolded) setIsUnfolded(true);
  const [firstLeg] = record.segments;
  const row = 'min-h-target justify-center py-1';

  return (
    <>
      {(firstLeg || !isUnfolded) && (
        <Card className="px-4">
          {record.segments.map((leg) => (
            <Fragment key={leg.id}>
              <Tappable className={row} onPress={() => goTo({ section: 'trip', rowId: leg.id })}>
                <AmountRow
                  {...text.segment(leg)}
                  detail={joined(
                    driveTimesText(leg, format),
                    leg.tripClass !== 'business' && t(`common.tripClass.${leg.tripClass}`),
                  )}
                  leading={<Glyph name="van-utility" />}
                >
                  <RowProblem rowId={leg.id} />
                </AmountRow>
              </Tappable>
              {leg === firstLeg && <TravelHoursSwitch leg={leg} />}
            </Fragment>
          ))}
          {!isUnfolded &&
            entries.map(({ id, amount, ...line }) => (
              <Tappable
                key={id}
                className={row}
                accessibilityHint={t('common.edit')}
                onPress={() => setIsUnfolded(true)}
              >
                <AmountRow
                  {...line}
                  amount={amount || format.hours(recordTotals(record).minutes)}
                  leading={<Glyph name="clock-edit-outline" />}
                />
              </Tappable>
            ))}
        </Card>
      )}
      {isUnfolded && <TimeEntries />}
    </>
  );
}
