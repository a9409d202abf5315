import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { ActionBar } from '@/components/molecules/ActionBar';
import { Callout } from '@/components/molecules/Callout';
import { FormScroll } from '@/components/molecules/FormScroll';
import { ListRow } from '@/components/molecules/ListRow';
import { Sheet } from '@/components/molecules/Sheet';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { useToday } from '@/context/useToday';
import { type Month, monthRange } from '@/domain/days';
import { monthsText } from '@/domain/display/monthsText';
import {
  type Logbook,
  type LogbookLine,
  openDrafts,
  unexplainedGaps,
} from '@/domain/logbook/logbook';
import { Paywall } from '@/features/Pro/components/Paywall';
import { useRecordLinks } from '@/features/Records/hooks/useRecordLinks';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { useTranslation } from '@/i18n';
import { useLazyLockPlanQuery, useLockMonthMutation } from '@/store/api/logbook';
import { useSettings } from '@/store/api/settings';

function DraftsSheet({
  drafts,
  onClose,
}: {
  drafts: LogbookLine[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rowText = useRowText();
  const links = useRecordLinks();
  return (
    <Sheet title={t('logbook.lock.draftsTitle')} onClose={onClose}>
      <FormScroll>
        <Callout tone="warning" text={t('refusal.openDrafts', { count: drafts.length })} />
        <View className="-mx-4">
          {drafts.map(({ recordId, date, segment }) => (
            <ListRow
              key={recordId}
              icon="pencil-outline"
              title={rowText.segment(segment).title}
              hint={format.day(date, 'weekday')}
              onPress={() => {
                onClose();
                if (recordId) links.open({ id: recordId, target: { section: 'trip' } });
              }}
            />
          ))}
        </View>
      </FormScroll>
    </Sheet>
  );
}

interface LockButtonProps extends PropsWithChildren {
  /** Null without a vehicle, and undefined while the month loads. */
  logbook: Logbook | null | undefined;
  month: Month;
}

/** It is there for everyone, and leads to the paywall before any other check. */
export function LockButton({ logbook, month, children }: LockButtonProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { proActive } = useSettings();
  const { ask, attempt, notify } = useFeedback();
  const [lockMonth] = useLockMonthMutation();
  const [loadPlan] = useLazyLockPlanQuery();
  const [sheet, setSheet] = useState<'paywall' | LogbookLine[] | null>(null);
  const close = (): void => setSheet(null);

  const lock = async (): Promise<void> => {
    if (!proActive) return setSheet('paywall');
    if (!logbook) return notify({ text: t('logbook.lock.needsVehicle') });
    const asked = { vehicleId: logbook.vehicle.id, month };
    const plan = await loadPlan(asked).unwrap();
    const drafts = openDrafts(plan);
    if (drafts.length > 0) return setSheet(drafts);

    const { from, to } = monthRange(month);
    const names = { month: format.day(from, 'month'), vehicle: logbook.vehicle.name };
    const count = unexplainedGaps(plan).length;
    const earlier = monthsText(plan.months.slice(0, -1), format);
    const message = [
      t('logbook.lock.message', names),
      earlier && t('logbook.lock.earlier', { months: earlier }),
      count > 0 && t('logbook.lock.gaps', { count }),
      today <= to && t('logbook.lock.notOver', names),
    ];
    const question = {
      title: t('logbook.lock.title', names),
      message: message.filter(Boolean).join('\n\n'),
      tone: 'warning',
    } as const;
    if (!(await ask(question))) return;
    await lockMonth(asked).unwrap();
    notify({ text: t('logbook.lock.done', names), tone: 'success' });
  };

  return (
    <ActionBar>
      {children}
      <PillButton
        className="grow"

        label={t('logbook.lock.action')}
        disabled={logbook === undefined || !!logbook?.locks.length}
        onPress={() => attempt(lock)}
      />
      {sheet === 'paywall' && <Paywall onClose={close} />}
      {Array.isArray(sheet) && <DraftsSheet drafts={sheet} onClose={close} />}
    </ActionBar>
  );
}
