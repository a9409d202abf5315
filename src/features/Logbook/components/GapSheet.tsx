import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Txt } from '@/components/atoms/Txt';
import { Callout } from '@/components/molecules/Callout';
import { FormScroll } from '@/components/molecules/FormScroll';
import { ListRow } from '@/components/molecules/ListRow';
import { Sheet } from '@/components/molecules/Sheet';
import { useFormat } from '@/context/format';
import { gapText } from '@/domain/display/gapText';
import { isOverlap, type ChainBreak, type Drive } from '@/domain/logbook/chain';
import { joined } from '@/domain/text';
import { ReasonSheet } from '@/features/Records/components/ReasonSheet';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { useExplainGapMutation } from '@/store/api/logbook';

interface GapSheetProps {
  gap: ChainBreak;
  /** A way on is offered only when its handler is given. */
  onAdd?: () => unknown;
  onChange?: () => unknown;
  onExplained?: () => unknown;
  onClose: () => void;
}

/** Names a gap or overlap, and offers the ways to deal with it. */
export function GapSheet({
  gap,
  onAdd,
  onChange,
  onExplained,
  onClose,
}: GapSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rowText = useRowText();
  const [explainGap] = useExplainGapMutation();
  const [isExplaining, setIsExplaining] = useState(false);
  const { expected, found, before, after } = gap;
  const warning = <Callout tone="danger" text={gapText(gap, format, t)} />;

  const tripText = ({ date, segment }: Drive): string =>
    joined(format.day(date, 'short'), rowText.segment(segment).title);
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
          {onAdd && !isOverlap(gap) && (
            <ListRow
              icon="plus"
              title={t('logbook.gap.add')}
              hint={t('logbook.gap.addHint')}
              onPress={leaveFor(onAdd)}
            />
          )}
          <ListRow
            icon="comment-text-outline"
            title={t('logbook.gap.explain')}
            hint={t('logbook.gap.explainHint')}
            onPress={() => setIsExplaining(true)}
          />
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
      {isExplaining && (
        <ReasonSheet
          title={t('logbook.gap.explain')}
          saveLabel={t('common.save')}
          stock={t('logbook.gap.commonReasons')}
          onSave={explain}
          onClose={() => setIsExplaining(false)}
        >
          {warning}
        </ReasonSheet>
      )}
    </Sheet>
  );
}
