import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Callout } from '@/components/molecules/Callout';
import { useToday } from '@/context/useToday';
import { type Month, monthOf, monthRange, yearRange } from '@/domain/days';
import type { Vehicle } from '@/domain/directory';
import { monthsSpanning } from '@/domain/logbook/months';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import { useDrivenMonthsQuery, useFiguresQuery, useLogbookQuery } from '@/store/api/logbook';
import { palette } from '@/theme/tokens';

import { LockButton } from './LockButton';
import { MonthBar } from './MonthBar';
import { MonthList } from './MonthList';
import { NoteReadingButton } from './NoteReadingButton';

/** One vehicle's logbook, a month at a time. It opens on the latest month with trips. */
export function VehicleLogbook({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const thisMonth = monthOf(useToday());
  const locks = useDirectory().locks.filter(({ vehicleId }) => vehicleId === vehicle.id);
  const lockedMonths = locks.map((lock) => lock.month);
  const driven = useDrivenMonthsQuery(vehicle.id);
  const [chosen, choose] = useState<Month | null>(null);
  // Fixed at once, so that the month stays when its last draft is deleted or moved.
  if (!chosen && driven.data) choose(driven.data.find((month) => month <= thisMonth) ?? thisMonth);

  const month = chosen ?? thisMonth;
  const shown = useLogbookQuery(
    chosen ? { vehicleId: vehicle.id, ...monthRange(chosen) } : skipToken,
  );
  const year = useFiguresQuery(
    chosen ? { vehicleId: vehicle.id, ...yearRange(chosen) } : skipToken,
  );
  const logbook = shown.currentData;
  const failed = [driven, shown, year].find(({ isError }) => isError);
  const begun = vehicle.strictFrom ? [monthOf(vehicle.strictFrom)] : [];

  return (
    <>
      <MonthBar
        months={monthsSpanning([
          month,
          thisMonth,
          ...begun,
          ...lockedMonths,
          ...(driven.data ?? []),
        ])}
        lockedMonths={lockedMonths}
        chosen={month}
        onChoose={choose}
      />
      <View className="flex-1">
        {failed && (
          <Callout
            tone="danger"
            className="m-4"
            text={t('common.loadFailed')}
            action={{ label: t('common.retry'), run: failed.refetch }}
          />
        )}
        {logbook && (
          <MonthList year={year.currentData} key={month} logbook={logbook} month={month} />
        )}
        {!logbook && !failed && (
          <ActivityIndicator aria-hidden color={palette.action} className="p-4" />
        )}
      </View>
      <LockButton logbook={logbook} month={month}>
        <NoteReadingButton vehicle={vehicle} onNoted={choose} />
      </LockButton>
    </>
  );
}
