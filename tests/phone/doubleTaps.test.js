import { fireEvent, screen, within } from '@testing-library/react-native';

import { button, happen, launch, launchConnected, pass, tap, tapInSamePlace } from '../support/phoneApp';

async function tapWithoutCoordinates(name, thenMs = 250) {
  fireEvent.press(button(name));
  await pass(thenMs);
}

const dialog = () => screen.queryByTestId('dialog');

async function launchWithSavedMotor() {
  const world = await launchConnected();
  await tap('Back', 1000);
  return world;
}

describe.each([
  ['by a finger', tap, tapInSamePlace],
  ['without coordinates', tapWithoutCoordinates, tapWithoutCoordinates],
])('a double tap %s', (_, first, second) => {
  test("on a motor's row sends no Open, and half a second later Open works", async () => {
    const { heard } = await launchWithSavedMotor();
    await first(/^Roof vent/, 450);
    expect(button('Open')).toBeEnabled();
    await second('Open', 50);
    await pass(50);
    expect(heard).toEqual([]);
    await second('Open');
    expect(heard).toEqual([{ cmd: 'open' }]);
  });

  test("on a moving motor's row sends no Stop, and half a second later Stop works", async () => {
    const { heard, controller } = await launchConnected();
    await tap('Open', 1000);
    await tap('Back', 1000);
    await first(/^Roof vent/, 450);
    expect(button('Stop')).toBeEnabled();
    await second('Stop', 100);
    expect(heard).toEqual([{ cmd: 'open' }]);
    await second('Stop', 1000);
    expect(controller.state).toBe('stopped');
  });

  test('on a row of Scan sends no Stop', async () => {
    const { heard } = await launch();
    await tap('Add device', 750);
    await first(/^Roof vent/, 450);
    expect(button('Stop')).toBeEnabled();
    await second('Stop', 1000);
    expect(heard).toEqual([]);
  });

  test('is never suspected of a Stop that follows Open at once', async () => {
    const { heard } = await launchConnected();
    await first('Open', 100);
    await second('Stop');
    expect(heard).toEqual([{ cmd: 'open' }, { cmd: 'stop' }]);
  });

  test('on Forget still asks, and one on Cancel does not reach the row beneath', async () => {
    const { radio } = await launchWithSavedMotor();
    await first(/^Options for Roof vent/, 600);
    await first('Forget', 150);
    await second('Forget', 600);
    expect(screen.getByText('Forget Roof vent?')).toBeOnTheScreen();
    await first('Cancel', 150);
    await second(/^Roof vent/, 1000);
    expect(radio.connectedDevices).toEqual([]);
    expect(screen.getByText('Saved motors: 1')).toBeOnTheScreen();
  });

  test('on Reconnect does not cancel', async () => {
    const { radio } = await launchConnected();
    await happen(() => radio.dropLinks(), 1000);
    await first('Reconnect', 20);
    await second('Cancel', 2000);
    expect(button('Open')).toBeEnabled();
  });

  test('on Back neither answers nor dismisses the question, but its Stop works at once', async () => {
    const { controller } = await launchConnected();
    await first('Open', 1000);
    await first('Increase setpoint', 1000);
    await first('Back', 50);
    await second('Discard changes', 50);
    fireEvent.press(screen.getByLabelText('Close modal'));
    fireEvent.press(within(dialog()).getByRole('button', { name: 'Stop' }));
    await pass(250);
    expect(dialog()).toBeOnTheScreen();
    expect(controller.state).toBe('stopped');
  });

  test('is not suspected when quick taps go to buttons that were there all along', async () => {
    const { heard } = await launchConnected();
    await first('Open', 200);
    await first('Close', 200);
    expect(heard).toEqual([{ cmd: 'open' }, { cmd: 'close' }]);
  });
});

test('a Stop elsewhere on the screen goes at once after a tap on a row', async () => {
  const { heard } = await launchWithSavedMotor();
  await tap(/^Roof vent/, 450);
  await tap('Stop');
  expect(heard).toEqual([{ cmd: 'stop' }]);
});
