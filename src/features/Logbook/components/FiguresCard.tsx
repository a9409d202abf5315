import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { Txt } from '@/components/atoms/Txt';
import { useIsLargeText } from '@/components/atoms/useIsLargeText';
import { useFormat } from '@/context/format';
import { type Month, monthRange } from '@/domain/days';
import { FIGURE_NAMES, figureLabel, figureText } from '@/domain/display/figuresText';
import type { Figures } from '@/domain/logbook/figures';
import { joined } from '@/domain/text';
import { useTranslation } from '@/i18n';

interface FiguresCardProps {
  month: Month;
  ofMonth: Figures;
  /** Undefined while it loads. */
  ofYear: Figures | undefined;
}

/** The month's sums beside those of its year. */
export function FiguresCard({ month, ofMonth, ofYear }: FiguresCardProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const periods = [
    { key: 'month', title: format.day(monthRange(month).from, 'monthShort'), figures: ofMonth },
    { key: 'year', title: month.slice(0, 4), figures: ofYear },
  ].map((period) => ({
    ...period,
    figures:
      period.figures?.odometer || period.figures?.share !== null ? period.figures : undefined,
  }));
  if (periods.every(({ figures }) => !figures)) return null;
  const column = `text-right ${isLargeText ? 'w-1/2' : 'w-[29%]'}`;

  return (
    <Card className="gap-0.5 px-4 py-2">
      <View aria-hidden className="flex-row justify-end">
        {periods.map(({ key, title }) => (
          <Txt key={key} variant="section" className={column}>
            {title}
          </Txt>
        ))}
      </View>
      {FIGURE_NAMES.map((name) => {
        const label = figureLabel(name, t);
        const cells = periods.map(({ figures, ...period }) => ({
          ...period,
          text: figures ? figureText(name, figures, format) : '',
        }));
        const spoken = joined(...cells.map(({ title, text }) => text && `${title} ${text}`));
        return (
          !!spoken && (
            <View
              key={name}
              accessible
              role="group"
              aria-label={`${label}: ${spoken}`}
              className={`flex-row flex-wrap items-end ${name === 'business' || name === 'total' ? 'border-t border-divider pt-0.5' : ''}`}
            >
              <Txt
                variant={name === 'total' ? 'control' : 'detail'}
                className={isLargeText ? 'w-full' : 'flex-1'}
              >
                {label}
              </Txt>
              {cells.map(({ key, text }) => (
                <Txt
                  key={key}
                  testID={`${key}-${name === 'total' ? 'distance' : name}`}
                  variant={
                    name === 'total' || name === 'share' || name === 'recordedShare'
                      ? 'smallFigure'
                      : 'control'
                  }
                  className={column}
                >
                  {text || '–'}
                </Txt>
              ))}
            </View>
          )
        );
      })}
    </Card>
  );
}
