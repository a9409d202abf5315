import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useFormat } from '@/context/format';

import { PillButton } from '../atoms/PillButton';
import type { ClockPickerProps } from './clockPickerProps';
import { Sheet } from './Sheet';

/** The system's time picker: a dialog on Android, and wheels in a sheet on iOS. */
export function ClockPicker({ title, initial, onChoose, onClose }: ClockPickerProps): ReactElement {
  const { t } = useTranslation();
  const { hour12 } = useFormat().region;
  // Any date serves, as long as no clock changes on it.
  const [time, setTime] = useState(() => new Date(2001, 0, 10, 0, initial));
  const choose = (chosen: Date): void => {
    onClose();
    onChoose(chosen.getHours() * 60 + chosen.getMinutes());
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="time"
        value={time}
        is24Hour={!hour12}
        onValueChange={(_event, chosen) => choose(chosen)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <PillButton className="grow" label={t('common.done')} onPress={() => choose(time)} />
      }
    >
      <View className="items-center">
        <DateTimePicker
          mode="time"
          display="spinner"
          themeVariant="light"
          value={time}
          onValueChange={(_event, chosen) => setTime(chosen)}
        />
      </View>
    </Sheet>
  );
}
