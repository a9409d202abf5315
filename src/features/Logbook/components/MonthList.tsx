import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { Txt } from '@/components/atoms/Txt';
import { Callout } from '@/components/molecules/Callout';
import { EmptyState } from '@/components/molecules/EmptyState';
import { LongList } from '@/components/molecules/LongList';
import { useFormat } from '@/context/format';
import { type Month, monthRange } from '@/domain/days';
import { isStrictOn } from '@/domain/directory';
import { type Figures, figuresOf } from '@/domain/logbook/figures';
import { type Logbook, type LoggedGap, unexplainedGaps } from '@/domain/logbook/logbook';
import { dayOf, deviceZone, momentAt } from '@/domain/moments';
import { HistoryList } from '@/features/Records/components/HistoryList';
import { VehicleForm } from '@/features/Vehicles/components/VehicleForm';
import { useTranslation } from '@/i18n';

import { FiguresCard } from './FiguresCard';
import { GapLine } from './GapLine';
import { GapSheet } from './GapSheet';
import { LogbookRow } from './LogbookRow';
import { ReadingRow } from './ReadingRow';

interface MonthListProps {
  logbook: Logbook;
  month: Month;
  year: Figures | undefined;
}

function MonthSummary({ logbook, month, year }: MonthListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const {
    vehicle,
    locks: [lock],
  } = logbook;
  const count = unexplainedGaps(logbook).length;
  const lockedOn = lock && format.day(dayOf(momentAt(lock.lockedAt, deviceZone)), 'numeric');
  const makeStrict = { label: t('logbook.makeStrict'), run: () => setIsEditing(true) };

  return (
    <View className="gap-2 px-4 py-2.5">
      <View className="flex-row flex-wrap gap-1">
        <Badge
          tone={lock ? 'warning' : 'neutral'}
          label={lockedOn ? t('logbook.lockedOn', { day: lockedOn }) : t('logbook.open')}
        />
        {count > 0 && <Badge tone="danger" label={t('logbook.unexplained', { count })} />}
      </View>
      <FiguresCard month={month} ofMonth={figuresOf(logbook.lines)} ofYear={year} />
      {!isStrictOn(vehicle, monthRange(month).to) && (
        <Callout
          text={t('logbook.notStrict')}
          action={vehicle.mode === 'simple' ? makeStrict : undefined}
        />
      )}
      {isEditing && <VehicleForm vehicleId={vehicle.id} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

export function MonthList({ logbook, month, year }: MonthListProps): ReactElement {
  const { t } = useTranslation();
  const [resolving, setResolving] = useState<LoggedGap | null>(null);
  const { lines, withdrawals, locks } = logbook;
  const isLocked = locks.length > 0;

  return (
    <>
      <LongList
        data={lines}
        keyExtractor={({ segment }) => segment.id}
        renderItem={({ item }) => (
          <View className="gap-2 px-4 pb-2">
            {item.gap && <GapLine gap={item.gap} onResolve={() => setResolving(item.gap)} />}
            {item.recordId ? (
              <LogbookRow id={item.recordId} line={item} isLocked={isLocked} />
            ) : (
              <ReadingRow line={item} isLocked={isLocked} />
            )}
          </View>
        )}
        ListHeaderComponent={<MonthSummary year={year} logbook={logbook} month={month} />}
        ListEmptyComponent={
          <EmptyState
            icon="road-variant"
            title={t('logbook.emptyTitle')}
            help={t('logbook.emptyHelp')}
          />
        }
        ListFooterComponent={
          withdrawals.length === 0 ? undefined : (
            <Card className="mx-4 mb-3 gap-2.5 p-4">
              <Txt role="heading" variant="section">
                {t('logbook.withdrawn')}
              </Txt>
              <HistoryList corrections={withdrawals} />
            </Card>
          )
        }
      />
      {resolving && (
        <GapSheet
          gap={resolving}

          onClose={() => setResolving(null)}
        />
      )}
    </>
  );
}
