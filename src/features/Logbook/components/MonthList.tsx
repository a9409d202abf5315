import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { Txt } from '@/components/atoms/Txt';
import { Callout } from '@/components/molecules/Callout';
import { EmptyState } from '@/components/molecules/EmptyState';
import { LongList } from '@/components/molecules/LongList';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { monthRange, type Month } from '@/domain/days';
import { isStrictOn } from '@/domain/directory';
import {
  drivenDistance,
  unexplainedGaps,
  type Logbook,
  type LoggedGap,
} from '@/domain/logbook/logbook';
import { dayOf, deviceZone, momentAt } from '@/domain/moments';
import { HistoryList } from '@/features/Records/components/HistoryList';
import { useRecordLinks } from '@/features/Records/hooks/useRecordLinks';
import { VehicleForm } from '@/features/Vehicles/components/VehicleForm';
import { useAppDispatch } from '@/store/hooks';
import { beginMissingTrip } from '@/store/recordCommands';

import { GapSheet } from './GapSheet';
import { LogbookRow } from './LogbookRow';

interface MonthListProps {
  logbook: Logbook;
  month: Month;
}

function MonthSummary({ logbook, month }: MonthListProps): ReactElement {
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
      <View className="flex-row items-center gap-2 px-1">
        <View className="flex-1 flex-row flex-wrap gap-1">
          <Badge
            tone={lock ? 'warning' : 'neutral'}
            label={lockedOn ? t('logbook.lockedOn', { day: lockedOn }) : t('logbook.open')}
          />
          {count > 0 && <Badge tone="danger" label={t('logbook.unexplained', { count })} />}
        </View>
        <Txt testID="month-distance" variant="total">
          {format.distance(drivenDistance(logbook))}
        </Txt>
      </View>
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

export function MonthList({ logbook, month }: MonthListProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const links = useRecordLinks();
  const { attempt } = useFeedback();
  const [resolving, setResolving] = useState<LoggedGap | null>(null);
  const { lines, withdrawals, locks } = logbook;
  const isLocked = locks.length > 0;

  const addTrip = (gap: LoggedGap): Promise<boolean> =>
    attempt(() => {
      const { id, rowId } = dispatch(beginMissingTrip(gap));
      links.open({ id, target: { section: 'trip', rowId } });
    });

  return (
    <>
      <LongList
        data={lines}
        keyExtractor={({ segment }) => segment.id}
        renderItem={({ item }) => (
          <LogbookRow line={item} isLocked={isLocked} onResolve={setResolving} />
        )}
        ListHeaderComponent={<MonthSummary logbook={logbook} month={month} />}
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
          onAdd={isLocked ? undefined : () => addTrip(resolving)}
          onClose={() => setResolving(null)}
        />
      )}
    </>
  );
}
