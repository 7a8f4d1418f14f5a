/** The header, the layouts, toasts and what is spoken. */
import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  button,
  forgetSpoken,
  happen,
  launch,
  launchConnected,
  openTab,
  pass,
  PHONE_ON_ITS_SIDE,
  reading,
  resize,
  spoken,
  tap,
  type,
} from '../support/phoneApp';

const UPRIGHT = { width: 600, height: 960 };
const TURNED = { width: 960, height: 600 };

const mountedDiagnostics = () => screen.queryAllByTestId('diagnostics', { includeHiddenElements: true });

async function rotateTo(size) {
  resize(size);
  await pass(500);
}

beforeEach(() => forgetSpoken());

test('the header names the motor, and gives its firmware and id', async () => {
  const { motor } = await launchConnected();
  expect(reading('device-name')).toHaveTextContent('Roof vent');
  await tap('About this motor');
  expect(reading('dialog')).toHaveTextContent(new RegExp(`Firmware 1\\.4\\.2.*${motor.id}`));
});

describe('layouts', () => {
  test('a phone on its side has all three tabs at the side, and one pane', async () => {
    await launchConnected({ size: PHONE_ON_ITS_SIDE });
    expect(reading('side-navigation')).toHaveTextContent(/Dashboard.*Diagnostics.*Config/);
    expect(screen.queryAllByTestId('diagnostics').length).toBe(0);
  });

  test('rotating keeps one Diagnostics, and rotating back returns to its tab', async () => {
    await launchConnected({ size: UPRIGHT });
    await openTab('Diagnostics');
    await rotateTo(TURNED);
    expect(reading('dashboard')).toBeOnTheScreen();
    expect(mountedDiagnostics()).toHaveLength(1);
    await rotateTo(UPRIGHT);
    expect(screen.getByLabelText('Diagnostics')).toBeSelected();
    expect(mountedDiagnostics()).toHaveLength(1);
  });

  test('a question about going to Diagnostics, answered after rotating, leads to the two panes', async () => {
    await launchConnected({ size: UPRIGHT });
    await openTab('Config');
    await type('Travel time', '20');
    await openTab('Diagnostics');
    await rotateTo(TURNED);
    await tap('Discard changes', 500);
    expect(reading('dashboard')).toBeOnTheScreen();
    expect(reading('diagnostics')).toBeOnTheScreen();
  });
});

describe('toasts', () => {
  const layOut = (view, height) => fireEvent(view, 'layout', { nativeEvent: { layout: { width: 390, height } } });
  const setKeyboard = (state) => useKeyboardState.mockImplementation((select) => select(state));
  afterEach(() => setKeyboard({ isVisible: false, height: 0 }));

  test('stay above the keyboard', async () => {
    const { motor } = await launchConnected();
    await openTab('Config');
    setKeyboard({ isVisible: true, height: 310 });
    // The mocked hook cannot ask for a render by itself.
    await rotateTo({ width: 390, height: 843 });
    motor.quirks.refuseWith = 'BUSY';
    await tap('Stop', 1000);
    expect(reading('toast')).toBeOnTheScreen();
    expect(reading('toast-layer')).toHaveStyle({ bottom: 310 });
  });

  test('stay above the connection panel and the tabs', async () => {
    const { radio } = await launchConnected();
    await happen(() => radio.dropLinks());
    expect(reading('frame-clearance')).toContainElement(button('Reconnect'));
    layOut(reading('frame-clearance'), 240);
    expect(reading('toast-layer')).toHaveStyle({ bottom: 240 });
  });
});

describe('a screen reader is told of', () => {
  test('an obstacle to scanning', async () => {
    await launch({ before: ({ radio }) => radio.setState('off') });
    await tap('Add device');
    expect(spoken()).toContainEqual(expect.stringMatching(/^Bluetooth is off/));
  });

  test('a lost link, and its return', async () => {
    const { radio } = await launchConnected();
    forgetSpoken();
    await happen(() => radio.dropLinks());
    expect(spoken()).toContain('Not connected');
    await tap('Reconnect', 1500);
    expect(spoken()).toContain('Connected');
  });

  test('a Stop that is not confirmed', async () => {
    const { motor } = await launchConnected();
    await tap('Open', 1000);
    motor.quirks.silent = true;
    await tap('Stop', 4000);
    expect(spoken()).toContain('Stop not confirmed');
  });

  test("a field's error, and the result of a save", async () => {
    await launchConnected();
    await openTab('Config');
    await type('Travel time', '400');
    await pass(1500);
    expect(spoken()).toContainEqual(expect.stringContaining('Must be 5–300 s.'));
    await type('Travel time', '20');
    await tap('Save', 3000);
    expect(spoken()).toContainEqual(expect.stringMatching(/^Saved/));
  });
});
