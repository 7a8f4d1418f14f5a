import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { uses24HourClock } from '../../motor/phoneClock';
import type { TimePickerProps } from './timeFieldShared';

/**
 * Android's time dialog, for as long as this is mounted. It shows and gives its date in UTC. The modal picker would open
 * the same dialog through a deprecated callback.
 */
export function TimePicker({ date, onPick, onCancel }: TimePickerProps) {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      timeZoneName: 'UTC',
      is24Hour: uses24HourClock(),
      onValueChange: (_event, picked) => pick(picked),
      onDismiss: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [date]);
  return null;
}
