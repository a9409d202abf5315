import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Pill } from '@/components/atoms/Pill';
import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import { recordTotals } from '@/domain/record/totals';
import type { JobRecord } from '@/domain/record/types';
import { isBlank, joined } from '@/domain/text';
import { useRowText, type RowLine } from '@/features/Records/hooks/useRowText';

/** The padding under the last line, which may stay out of view. */
const END_PADDING = 8;
/** The rest of a page stays in view, since the cue covered it. */
const PAGE_SHARE = 0.7;

/** A scrolling pane that says so for as long as something lies below it. */
function CuedScroll({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const [top, setTop] = useState(0);
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <View className="flex-1 overflow-hidden bg-white">
      <ScrollView
        ref={scroller}
        tabIndex={0}
        persistentScrollbar
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setTop(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, measured) => setContentHeight(measured)}
      >
        <View className="gap-1 px-4" style={{ paddingVertical: END_PADDING }}>
          {children}
        </View>
      </ScrollView>
      {height > 0 && contentHeight - top - height > END_PADDING && (
        <View className="absolute inset-x-0 bottom-0 items-center" pointerEvents="box-none">
          <Pill
            selected
            icon="chevron-down"
            label={t('media.readMore')}
            onPress={() => scroller.current?.scrollTo({ y: top + height * PAGE_SHARE })}
          />
        </View>
      )}
    </View>
  );
}

function Line({ title, detail, amount }: RowLine): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Txt variant="detail" color="ink" className="flex-1">
        {title}
        {detail !== '' && <Txt variant="detail">{` · ${detail}`}</Txt>}
      </Txt>
      {amount !== '' && <Txt variant="smallFigure">{amount}</Txt>}
    </View>
  );
}

/** All that a signature covers, set tightly enough for a usual job to fit above the pad. */
export function SigningSummary({ record }: { record: JobRecord }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNames();
  const text = useRowText();
  const { currency, materials, times, workText } = record;
  const totals = recordTotals(record);
  const figures = joined(
    times.length > 0 && format.hours(totals.minutes),
    materials.length > 0 &&
      `${t('editor.section.materials')} ${format.money(totals.materials, currency)}`,
  );
  return (
    <CuedScroll>
      <View className="border-b border-divider pb-1">
        <Txt role="heading" variant="strong" className="leading-5">
          {nameOf(record.clientId) ?? t('common.noClient')}
        </Txt>
        <Txt variant="detail">
          {joined(nameOf(record.projectId), format.day(record.date), text.references(record))}
        </Txt>
        {figures !== '' && <Txt variant="figure">{figures}</Txt>}
      </View>
      <View>
        {text.times(record).map(({ id, ...line }) => (
          <Line key={id} {...line} />
        ))}
        {!isBlank(workText) && (
          <Txt variant="detail" color="ink">
            {workText.trim()}
          </Txt>
        )}
      </View>
      {materials.length > 0 && (
        <View className="border-t border-divider pt-1">
          {materials.map((material) => (
            <Line key={material.id} {...text.material(material, currency)} />
          ))}
        </View>
      )}
    </CuedScroll>
  );
}
