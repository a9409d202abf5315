import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useFormat } from '@/context/format';
import { useTranslation } from '@/i18n';

import { PillButton } from '../atoms/PillButton';
import type { ClockPickerProps } from './clockPickerProps';
import { Sheet } from './Sheet';

/** The picker follows a phone into a new time zone, and `Date` does not, so neither uses it. */
const PICKER_ZONE = 'GMT';

interface SystemPickerProps extends Pick<ClockPickerProps, 'title' | 'onClose'> {
  initial: Date;
  onChoose: (time: Date) => void;
}

/** Opened once, by hand. The library's component would reset the dial whenever the form redraws. */
function ClockDialog({ initial, onChoose, onClose }: SystemPickerProps): null {
  const { hour12 } = useFormat().region;
  const choose = useEffectEvent(onChoose);
  const close = useEffectEvent(onClose);
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: initial,
      timeZoneName: PICKER_ZONE,
      is24Hour: !hour12,
      onValueChange: (_event, chosen) => choose(chosen),
      onDismiss: () => close(),
      onError: () => close(),
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('time').catch(() => undefined);
  }, []);
  return null;
}

function ClockWheels({ title, initial, onChoose, onClose }: SystemPickerProps): ReactElement {
  const { t } = useTranslation();
  const [time, setTime] = useState(initial);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <PillButton className="grow" label={t('common.done')} onPress={() => onChoose(time)} />
      }
    >
      <View className="items-center">
        <DateTimePicker
          testID="clock-wheels"
          mode="time"
          display="spinner"
          themeVariant="light"
          timeZoneName={PICKER_ZONE}
          value={time}
          onValueChange={(_event, chosen) => setTime(chosen)}
        />
      </View>
    </Sheet>
  );
}

/** The system's time picker: a dialog on Android, and wheels in a sheet on iOS. */
export function ClockPicker({ title, initial, onChoose, onClose }: ClockPickerProps): ReactElement {
  const SystemPicker = Platform.OS === 'android' ? ClockDialog : ClockWheels;
  return (
    <SystemPicker
      title={title}
      initial={new Date(Date.UTC(2001, 0, 10, 0, initial))}
      onChoose={(time) => {
        onClose();
        onChoose(time.getUTCHours() * 60 + time.getUTCMinutes());
      }}
      onClose={onClose}
    />
  );
}
