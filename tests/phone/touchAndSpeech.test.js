/** What a finger, a keyboard and a screen reader meet on a phone, and not in a browser. */
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../../src/components/common/AppText';
import { characteristicsOf, DIALECTS } from '../../src/simulator/dialect';
import { isAndroid } from '../support/phone';
import {
  button,
  happen,
  launchConnected,
  openTab,
  pass,
  reading,
  systemBack,
  tap,
  tapInSamePlace,
} from '../support/phoneApp';

const FINGER = { nativeEvent: { pageX: 90, pageY: 300 } };
const touchStop = () => happen(() => fireEvent(button('Stop'), 'touchStart', FINGER));
const stopsIn = (heard) => heard.filter(({ cmd }) => cmd === 'stop').length;

test('a moving motor stops as the finger lands, so a slip or a scroll cannot lose the Stop', async () => {
  const { controller, heard } = await launchConnected();
  await tap('Open', 1000);
  await touchStop();
  expect(controller.state).toBe('stopped');
  await happen(() => fireEvent.press(button('Stop'), FINGER));
  expect(stopsIn(heard)).toBe(1);

  await tap('Open', 1000);
  await touchStop();
  await happen(() => fireEvent.press(button('Stop')));
  expect(stopsIn(heard)).toBe(3);
});

test('a motor that has not reported may be moving, so it too is stopped as the finger lands', async () => {
  const dialect = DIALECTS.minimal;
  const before = ({ motor }) => Object.assign(motor, { dialect, characteristics: characteristicsOf(dialect) });
  const { heard } = await launchConnected({ before });
  await touchStop();
  expect(stopsIn(heard)).toBe(1);
});

test("a scroll that begins on a still motor's Stop leaves Auto on, and a whole tap is obeyed", async () => {
  const { controller, heard } = await launchConnected();
  await tap(screen.getByLabelText('Auto'), 1000);
  await touchStop();
  expect(controller.autoMode).toBe(true);
  await happen(() => fireEvent.press(button('Stop'), FINGER));
  expect(stopsIn(heard)).toBe(1);
});

test('a double tap that opens a dialog lands on its Stop only if the motor may be moving', async () => {
  const { heard } = await launchConnected();
  await tap('About this motor', 100);
  await tapInSamePlace('Stop', 600);
  expect(stopsIn(heard)).toBe(0);
  await tap('Done');
  await tap('Open', 1000);
  await tap('About this motor', 100);
  await tapInSamePlace('Stop');
  expect(stopsIn(heard)).toBe(1);
});

test('a switch that the motor flips under the finger does not flip back at release', async () => {
  const { controller } = await launchConnected();
  const auto = () => screen.getByLabelText('Auto');
  await tap(auto(), 1000);
  fireEvent(auto(), 'touchStart', FINGER);
  await happen(() => controller.command('stop'), 1000);
  await happen(() => fireEvent.press(auto(), FINGER), 1000);
  expect(controller.autoMode).toBe(false);
});

test('a swipe back starts only at the edge, and the tabs are announced as controls', async () => {
  await launchConnected();
  const pages = screen.UNSAFE_root.findAll(({ type, props }) => type === 'RNSScreen' && props.stackPresentation);
  expect(new Set(pages.map(({ props }) => props.fullScreenSwipeEnabled))).toEqual(new Set(['false']));
  expect(screen.getByRole(isAndroid ? 'tab' : 'button', { name: 'Dashboard' })).toBeSelected();
});

test('a screen reader reaches nothing behind a dialog, whose Stop keeps its place when the link drops', async () => {
  const { radio } = await launchConnected();
  await tap('About this motor');
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  expect(button('Stop')).toBeEnabled();
  await happen(() => radio.dropLinks(), 600);
  expect(button('Stop')).toBeDisabled();
  await (isAndroid ? systemBack() : tap('Done'));
  expect(button('Open')).toBeOnTheScreen();
});

test("Config's page ends at the top of the keyboard, so Save is above it", async () => {
  const keyboard = useKeyboardState.getMockImplementation();
  await launchConnected();
  fireEvent(reading('frame-clearance'), 'layout', { nativeEvent: { layout: { height: 90 } } });
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  await openTab('Config');
  await pass(100);
  expect(reading('config')).toHaveStyle({ paddingBottom: 210 });
  useKeyboardState.mockImplementation(keyboard);
});

test.each([
  ['Opens at 25.0 °C, or 7:00 AM', 'Opens at 25.0_°C, or 7:00_AM'],
  ['1830 mA for 1 h 5 min at 40 %', '1830_mA for 1_h 5_min at 40_%'],
  ['Run 2 stopped after 3 moves', 'Run 2 stopped after 3 moves'],
  [['Limit ', 60, ' ', '%'], 'Limit 60_%'],
])('a number never breaks from its unit in %j', (words, expected) => {
  render(<AppText>{words}</AppText>);
  expect(screen.toJSON().children.join('').replaceAll('\u00a0', '_')).toBe(expected);
});
