import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useTextScale } from '@/platform/screen/textScale';

import { Glyph } from '../atoms/Glyph';
import { Pill } from '../atoms/Pill';
import { Txt } from '../atoms/Txt';

export interface PillTab<Key> {
  key: Key;
  label: string;
  count: number;
  /** Shows a tick, for a tab that holds one thing at most. */
  isDone?: boolean;
  /** Something to know that blocks nothing, in the words of a screen reader. */
  warning?: string;
  hasProblem: boolean;
}

interface PillTabsProps<Key> {
  tabs: readonly PillTab<Key>[];
  active: Key;
  onSelect: (key: Key) => void;
}

/** Room left of the active pill, so that its neighbours show that the row scrolls. */
const LEAD = 110;

export function PillTabs<Key extends string>({
  tabs,
  active,
  onSelect,
}: PillTabsProps<Key>): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const lefts = useRef(new Map<Key, number>());
  // Large text needs that room for the pill itself.
  const lead = LEAD / useTextScale() ** 2;

  useEffect(() => {
    const left = lefts.current.get(active);
    if (left !== undefined)
      scroller.current?.scrollTo({ x: Math.max(0, left - lead), animated: false });
  }, [active, lead]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      className="shrink-0 grow-0"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="tablist" className="flex-row gap-2 px-4 pt-1">
        {tabs.map(({ key, label, count, isDone, warning, hasProblem }) => (
          <Pill
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={key === active}
            accessibilityHint={hasProblem ? t('common.needsAttention') : warning}
            label={label}
            selected={key === active}
            onPress={() => onSelect(key)}
            onLayout={({ nativeEvent }) => lefts.current.set(key, nativeEvent.layout.x)}
            trailing={
              hasProblem ? (
                <View testID="problem-dot" className="h-2.5 w-2.5 rounded-full bg-danger" />
              ) : warning ? (
                <View testID="warning-sign">
                  <Glyph name="alert" size={18} color="warning" />
                </View>
              ) : isDone ? (
                <Glyph name="check" size={16} />
              ) : (
                count > 0 && <Txt variant="smallFigure">{count}</Txt>
              )
            }
          />
        ))}
      </View>
    </ScrollView>
  );
}
