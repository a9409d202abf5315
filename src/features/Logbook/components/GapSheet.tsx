import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/atoms/Txt';
import { Callout } from '@/components/molecules/Callout';
import { DateSheet } from '@/components/molecules/DateSheet';
import { FormScroll } from '@/components/molecules/FormScroll';
import { ListRow } from '@/components/molecules/ListRow';
import { Sheet } from '@/components/molecules/Sheet';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import type { Day } from '@/domain/days';
import { gapText } from '@/domain/display/gapText';
import { isOverlap, type Joint, type LoggedDrive } from '@/domain/logbook/chain';
import { openDaysOf, unfinishedIn } from '@/domain/logbook/finalizing';
import { joined } from '@/domain/text';
import { ReasonSheet } from '@/features/Records/components/ReasonSheet';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import { useExplainGapMutation } from '@/store/api/logbook';
import { useAppDispatch } from '@/store/hooks';
import { beginMissingTrip } from '@/store/recordCommands';

interface GapSheetProps {
  gap: Joint;
  /** Changing the reading is offered only when this is given. */
  onChange?: () => unknown;
  onExplained?: () => unknown;
  onClose: () => void;
}

/** Names a gap or overlap, and offers the ways to deal with it. */
export function GapSheet({ gap, onChange, onExplained, onClose }: GapSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rowText = useRowText();
  const [explainGap] = useExplainGapMutation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { attempt } = useFeedback();
  const { locks } = useDirectory();
  const [asking, setAsking] = useState<'reason' | 'date' | null>(null);
  const { expected, found, before, after } = gap;
  const warning = <Callout tone="danger" text={gapText(gap, format, t)} />;

  const unfinished = unfinishedIn(gap);
  const days = openDaysOf(gap, locks);

  const tripText = ({ date, readOn, segment }: LoggedDrive): string =>
    joined(
      format.day(readOn ?? date, 'short'),
      readOn ? t('logbook.reading.noted') : rowText.segment(segment).title,
    );
  // Pushed, since this sheet also opens from an editor, which must stay beneath.
  const openLeg = (id: string | null, rowId: string, field?: 'odoEnd'): void => {
    onClose();
    navigation.dispatch(
      StackActions.push('Editor', { id, target: { section: 'trip', rowId, field } }),
    );
  };
  const addOn = (date: Day): Promise<boolean> =>
    attempt(() => {
      const { id, rowId } = dispatch(beginMissingTrip(gap, date));
      openLeg(id, rowId);
    });
  const leaveFor = (next: () => unknown) => (): unknown => {
    onClose();
    return next();
  };
  const explain = async (reason: string): Promise<void> => {
    const vehicleId = after.segment.vehicleId ?? '';
    await explainGap({ vehicleId, gap: { expected, found }, reason }).unwrap();
    onClose();
    await onExplained?.();
  };

  return (
    <Sheet
      title={t(isOverlap(gap) ? 'logbook.gap.overlapTitle' : 'logbook.gap.title')}
      onClose={onClose}
    >
      <FormScroll>
        {warning}
        <View>
          <Txt variant="detail">
            {t('logbook.gap.before', {
              trip: before ? tripText(before) : t('logbook.gap.beginning'),
            })}
          </Txt>
          <Txt variant="detail">{t('logbook.gap.after', { trip: tripText(after) })}</Txt>
        </View>
        <View className="-mx-4">
          {unfinished && (
            <ListRow
              icon="pencil-outline"
              title={t('logbook.gap.finish')}
              hint={t('logbook.gap.finishHint', { trip: tripText(unfinished) })}
              onPress={() => openLeg(unfinished.recordId, unfinished.segment.id, 'odoEnd')}
            />
          )}
          {days && !unfinished && !isOverlap(gap) && (
            <ListRow
              icon="plus"
              title={t('logbook.gap.add')}
              hint={t('logbook.gap.addHint')}
              onPress={() => (days.from === days.to ? addOn(days.to) : setAsking('date'))}
            />
          )}
          {gap.isStrict && !unfinished && (
            <ListRow
              icon="comment-text-outline"
              title={t('logbook.gap.explain')}
              hint={t('logbook.gap.explainHint')}
              onPress={() => setAsking('reason')}
            />
          )}
          {onChange && (
            <ListRow
              icon="pencil-outline"
              title={t('logbook.gap.change')}
              hint={t('logbook.gap.changeHint')}
              onPress={leaveFor(onChange)}
            />
          )}
        </View>
      </FormScroll>
      {asking === 'date' && days && (
        <DateSheet
          title={t('logbook.gap.when')}
          chosen={undefined}
          within={days}
          onChoose={addOn}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'reason' && (
        <ReasonSheet
          title={t('logbook.gap.explain')}
          saveLabel={t('common.save')}
          stock={t('logbook.gap.commonReasons')}
          onSave={explain}
          onClose={() => setAsking(null)}
        >
          {warning}
        </ReasonSheet>
      )}
    </Sheet>
  );
}
