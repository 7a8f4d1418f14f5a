import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import moment from 'moment';
import { Modal, NativeModules } from 'react-native';

import { TimeField } from '../../src/components/Dashboard/TimeField';
import { isAndroid } from '../support/phone';
import { happen, tap } from '../support/phoneApp';

/** Istanbul's offset on the picker's date, by the system's rules, which Hermes does not share. */
const LOCAL_OFFSET_MIN = 120;

/** Both native pickers show the date in the zone that they are given, and otherwise in the phone's. */
const onDial = (epochMs, timeZoneName) => moment(epochMs).utcOffset(timeZoneName === 'UTC' ? 0 : LOCAL_OFFSET_MIN);
const turnedTo = (dial, time) => dial.clone().startOf('day').add(moment.duration(time)).valueOf();

/** Opens the system's picker, turns it to a time and confirms. Gives the time that it opened on. */
async function pick(time) {
  let dial;
  NativeModules.RNCTimePicker.open.mockImplementationOnce(async ({ value, timeZoneName }) => {
    dial = onDial(value, timeZoneName);
    return { action: 'timeSetAction', timestamp: turnedTo(dial, time), utcOffset: dial.utcOffset() };
  });
  await tap(/^Opening time/, 500);
  if (!isAndroid) {
    const picker = screen.UNSAFE_getByType(DateTimePicker).findByProps({ displayIOS: 'spinner' });
    dial = onDial(picker.props.date, picker.props.timeZoneName);
    await happen(() => fireEvent(picker, 'change', { nativeEvent: { timestamp: turnedTo(dial, time) } }));
    await tap('Confirm');
  }
  return dial.format('HH:mm');
}

function renderField(value) {
  jest.useFakeTimers();
  const onChange = jest.fn();
  render(<TimeField label="Opening time" value={value} disabled={false} onChange={onChange} />);
  return onChange;
}

test.each([
  ['09:00', '09:00'],
  ['00:00', '23:59'],
  ['23:30', '00:15'],
])("the picker opens on %s and gives back %s, whatever the phone's zone", async (value, picked) => {
  const onChange = renderField(value);
  expect(await pick(picked)).toBe(value);
  expect(onChange.mock.calls).toEqual([[picked]]);
});

if (!isAndroid) {
  test('the picker lets a phone stay on its side', async () => {
    renderField('09:00');
    await tap(/^Opening time/, 500);
    expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
  });
}
