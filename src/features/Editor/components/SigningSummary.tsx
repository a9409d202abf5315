import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Pill } from '@/components/atoms/Pill';
import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import { endText } from '@/domain/display/endText';
import { referencesText } from '@/domain/display/referencesText';
import { entryTimesText, kindText } from '@/domain/display/timeText';
import { hoursBothWays } from '@/domain/exports/cells';
import {
  type CopiedMaterial,
  type CopiedTime,
  type CustomerCopy,
  hasPrices,
} from '@/domain/exports/customerCopy';
import { namesKinds, sumAmounts, sumKinds, sumMinutes } from '@/domain/exports/sums';
import { joined } from '@/domain/text';
import { KindSums } from '@/features/Records/components/HoursFigure';
import type { RowLine } from '@/features/Records/hooks/useRowText';
import { useTranslation } from '@/i18n';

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
export function SigningSummary({ copy }: { copy: CustomerCopy }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { party, currency, materials, times, workText } = copy;
  const minutes = sumMinutes(times);
  const money = (minor: number): string => format.money(minor, currency);
  const figures = joined(
    times.length > 0 &&
      (minutes % 60 === 0 ? format.hours(minutes) : hoursBothWays(minutes, format)),
    hasPrices(copy) && `${t('editor.section.materials')} ${money(sumAmounts(materials))}`,
  );

  const timeLine = ({ kind, start, end, breakMin, minutes: net }: CopiedTime): RowLine => ({
    title: joined(
      (namesKinds(times) || !end) && kindText(kind, t),
      entryTimesText({ start, end }, format),
    ),
    detail: joined(
      !!breakMin && t('work.breakOf', { minutes: breakMin }),
      end && endText(copy.date, { start, end }, format, t),
    ),
    amount: times.length > 1 || !end ? format.hours(net ?? 0) : '',
  });
  const materialLine = ({ name, quantity, unit, unitPrice, amount }: CopiedMaterial): RowLine => ({
    title: name,
    detail: [
      quantity !== null && format.quantity(quantity),
      unit,
      unitPrice !== null && `× ${money(unitPrice)}`,
    ]
      .filter(Boolean)
      .join(' '),
    amount: amount === null ? '' : money(amount),
  });

  return (
    <CuedScroll>
      <View className="border-b border-divider pb-1">
        <Txt role="heading" variant="strong" className="leading-5">
          {party.client || t('common.noClient')}
        </Txt>
        <Txt variant="detail">
          {joined(
            format.day(copy.date),
            party.address,
            party.project,
            party.projectCode,
            party.site,
            referencesText(copy, t),
          )}
        </Txt>
        {figures !== '' && <Txt variant="figure">{figures}</Txt>}
        <KindSums sums={sumKinds(times)} />
      </View>
      <View>
        {times.map((time, index) => (
          <Line key={index} {...timeLine(time)} />
        ))}
        {workText !== '' && (
          <Txt variant="detail" color="ink">
            {workText}
          </Txt>
        )}
      </View>
      {materials.length > 0 && (
        <View className="border-t border-divider pt-1">
          {materials.map((material, index) => (
            <Line key={index} {...materialLine(material)} />
          ))}
        </View>
      )}
    </CuedScroll>
  );
}
