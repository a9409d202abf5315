import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/atoms/Pill';
import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import { useNow } from '@/context/useToday';
import type { JobRecord } from '@/domain/record/types';
import { stopLeftOpen, type TourFacts } from '@/domain/tour/state';
import { useTranslation } from '@/i18n';

import { UndoStepButton } from './StepLine';

interface LastTourLineProps {
  facts: TourFacts;
  onDriveHome: (from: JobRecord) => unknown;
}

/** Before the day's first drive: offers the drive home that the last tour lacks. */
export function LastTourLine({ facts, onDriveHome }: LastTourLineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stop = stopLeftOpen(facts, useNow());
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 pl-1">
      {stop && (
        <>
          <Txt variant="caption" numberOfLines={2} className="min-w-[30%] flex-1">
            {t('tour.endedAt', {
              day: format.day(stop.date, 'weekday'),
              place: stop.segments.at(-1)?.to ?? '',
            })}
          </Txt>
          <Pill label={t('tour.addDriveHome')} onPress={() => onDriveHome(stop)} />
        </>
      )}
      <UndoStepButton stop={facts.stop} />
    </View>
  );
}
