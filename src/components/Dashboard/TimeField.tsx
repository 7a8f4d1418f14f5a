import moment from 'moment';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { colors } from '../../constants/theme';
import { scheduleTime } from '../../hooks/timeOfDay';
import { uses24HourClock } from '../../hooks/uses24HourClock';
import { DASH } from '../../motor/format';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { TIME_FIELD_STYLE, type TimeFieldProps } from './timeFieldShared';

/** A day on which no zone changes its clocks, so that every time of day exists. */
const PLAIN_DAY = '2001-01-15';

/** A time that opens the system's picker. The picker closes as soon as the field is disabled. */
export function TimeField({ label, value, disabled, onChange }: TimeFieldProps) {
  const [picking, setPicking] = useState(false);
  if (picking && disabled) setPicking(false);
  const date = useMemo(() => moment(`${PLAIN_DAY}T${value ?? '12:00'}`).toDate(), [value]);
  const text = value === null ? DASH : scheduleTime(value);

  const confirm = (picked: Date) => {
    setPicking(false);
    onChange(moment(picked).format('HH:mm'));
  };
  return (
    <>
      <Touchable label={`${label}, ${text}`} disabled={disabled} onPress={() => setPicking(true)} style={styles.field}>
        <AppText variant="number" color={disabled ? colors.outdated : colors.blue}>
          {text}
        </AppText>
      </Touchable>
      {picking && (
        <DateTimePickerModal
          isVisible
          mode="time"
          date={date}
          is24Hour={uses24HourClock()}
          onConfirm={confirm}
          onCancel={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { ...TIME_FIELD_STYLE, justifyContent: 'center' } });
