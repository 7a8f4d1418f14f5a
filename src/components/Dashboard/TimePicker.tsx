import DateTimePicker, { type IOSNativeProps } from '@react-native-community/datetimepicker';
import type { ModalProps } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { TimePickerProps } from './timeFieldShared';

/** A modal on an iPhone allows portrait only, unless told otherwise. */
const ANY_ORIENTATION: ModalProps = { supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'] };

/** The modal listens through onChange, which the picker has deprecated for onValueChange. */
function Wheel({ onChange, ...props }: IOSNativeProps) {
  return <DateTimePicker {...props} onValueChange={(event, date) => onChange?.({ ...event, type: 'set' }, date)} />;
}

/** The time wheel of iOS, in a sheet. It shows and gives its date in UTC. */
export function TimePicker({ date, onPick, onCancel }: TimePickerProps) {
  return (
    <DateTimePickerModal
      isVisible
      mode="time"
      date={date}
      timeZoneName="UTC"
      modalPropsIOS={ANY_ORIENTATION}
      customPickerIOS={Wheel}
      onConfirm={onPick}
      onCancel={onCancel}
    />
  );
}
