import { useState, type ReactElement } from 'react';

import { useFormat } from '@/context/format';
import { useTranslation } from '@/i18n';

import { Txt } from '../atoms/Txt';
import type { ClockPickerProps } from './clockPickerProps';
import { FormScroll } from './FormScroll';
import { PillChoice } from './PillRow';
import { Sheet } from './Sheet';

const steps = (count: number, size: number): number[] =>
  Array.from({ length: count }, (_, step) => step * size);

/** The system picker draws nothing in a browser, so here it is the hour and then the minutes. */
export function ClockPicker({ title, initial, onChoose, onClose }: ClockPickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [hour, setHour] = useState(initial - (initial % 60));
  return (
    <Sheet title={title} onClose={onClose}>
      <FormScroll>
        <Txt variant="section">{t('common.hour')}</Txt>
        <PillChoice
          label={t('common.hour')}
          choices={steps(24, 60).map((value) => ({
            value,
            label: format.clock(value).replace(':00', ''),
          }))}
          pillClassName={format.region.hour12 ? '!min-w-[4.625rem]' : '!min-w-14'}
          chosen={hour}
          onChoose={setHour}
        />
        <Txt variant="section">{t('common.minutes')}</Txt>
        <PillChoice
          label={t('common.minutes')}
          choices={steps(12, 5).map((minutes) => ({
            value: hour + minutes,
            label: format.clock(hour + minutes),
          }))}
          pillClassName={format.region.hour12 ? '!min-w-[6.25rem]' : '!min-w-[4.625rem]'}
          chosen={initial}
          onChoose={(minutes) => {
            onClose();
            onChoose(minutes);
          }}
        />
      </FormScroll>
    </Sheet>
  );
}
