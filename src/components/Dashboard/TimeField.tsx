import moment from 'moment';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { DASH } from '../../motor/wording/format';
import { scheduleTime } from '../../motor/wording/timeOfDay';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { TIME_FIELD_STYLE, type TimeFieldProps } from './timeFieldShared';
import { TimePicker } from './TimePicker';

/** The picker takes only whole dates. In UTC the day is of no account, and no zone's rules can shift the time. */
const ANY_DAY = '2001-01-15';

/** A time that opens the system's picker. The picker closes as soon as the field is disabled. */
export function TimeField({ label, value, disabled, onChange }: TimeFieldProps) {
  const [picking, setPicking] = useState(false);
  if (picking && disabled) setPicking(false);
  const date = useMemo(() => new Date(`${ANY_DAY}T${value ?? '12:00'}:00Z`), [value]);
  const text = value === null ? DASH : scheduleTime(value);

  const confirm = (picked: Date) => {
    setPicking(false);
    onChange(moment.utc(picked).format('HH:mm'));
  };
  return (
    <>
      <Touchable label={`${label}, ${text}`} disabled={disabled} onPress={() => setPicking(true)} style={styles.field}>
        <AppText variant="number" color={disabled ? colors.outdated : colors.blue}>
          {text}
        </AppText>
      </Touchable>
      {picking && <TimePicker date={date} onPick={confirm} onCancel={() => setPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ field: { ...TIME_FIELD_STYLE, justifyContent: 'center' } });
