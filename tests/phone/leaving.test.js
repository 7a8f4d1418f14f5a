import { screen, within } from '@testing-library/react-native';

import { happen, launch, launchConnected, openTab, pass, reading, systemBack, tap, type } from '../support/phoneApp';

const dialog = () => screen.queryByTestId('dialog');
const hasLeft = () => screen.queryByTestId('connection-state') === null;
const turnAutoOn = () => tap(screen.getByRole('switch', { name: 'Auto' }), 1000);

async function launchWithEdit() {
  const world = await launchConnected();
  await openTab('Config');
  await type('Travel time', '20');
  return world;
}

test('a run, and Auto turned off by it, ask nothing', async () => {
  const { radio, controller } = await launchConnected();
  await turnAutoOn();
  await tap('Open', 1000);
  await tap('Back');
  expect(hasLeft()).toBe(true);
  expect(radio.connectedDevices).toEqual([]);
  expect(controller.state).toBe('opening');
});

describe('unsaved edits', () => {
  test("the system's back button or gesture asks about them", async () => {
    const { radio } = await launchWithEdit();
    await systemBack();
    await tap('Keep editing');
    expect(screen.getByLabelText('Travel time')).toHaveDisplayValue('20');
    await systemBack();
    await tap('Discard changes');
    expect(hasLeft()).toBe(true);
    expect(radio.connectedDevices).toEqual([]);
  });

  test('the question keeps its words when Stop is tapped in it and the link then drops', async () => {
    const { radio } = await launchWithEdit();
    await tap('Back');
    radio.air.roundTripMs = 1000;
    await tap(within(dialog()).getByRole('button', { name: 'Stop' }), 50);
    await happen(() => radio.dropLinks(), 1000);
    expect(dialog()).toHaveTextContent(/^Unsaved changes.*Discard changesKeep editing$/s);
  });

  test('a save under way is waited for, and its outcome told', async () => {
    const { radio, controller } = await launchWithEdit();
    radio.air.roundTripMs = 300;
    await tap('Save', 50);
    await tap('Back', 50);
    expect(dialog()).toHaveTextContent(/Still saving/);
    for (let waitedMs = 0; dialog() && waitedMs < 20_000; waitedMs += 250) await pass(250);
    expect(controller.settings.travelTimeS).toBe(20);
    expect(hasLeft()).toBe(true);
    expect(reading('toast')).toHaveTextContent(/Saved/);
  });

  test('a change of tab does not wait for a save', async () => {
    const { radio, controller } = await launchWithEdit();
    radio.air.roundTripMs = 300;
    await tap('Save', 50);
    await openTab('Dashboard');
    expect(screen.getByLabelText('Dashboard')).toBeSelected();
    await pass(3000);
    expect(controller.settings.travelTimeS).toBe(20);
  });

  test('a save that is refused meanwhile keeps the person and the edit', async () => {
    const { radio, motor } = await launchWithEdit();
    radio.air.roundTripMs = 300;
    motor.quirks.refuseWith = 'BUSY';
    await tap('Save', 50);
    await tap('Back', 15_000);
    expect(dialog()).toBeNull();
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Travel time')).toHaveDisplayValue('20');
  });
});

describe('an owed Stop', () => {
  test('on a slow link it goes first, and the screen then leaves by itself', async () => {
    const { radio, heard } = await launchConnected();
    radio.air.roundTripMs = 400;
    await tap('Stop', 0);
    await tap('Back', 50);
    expect(dialog()).toHaveTextContent(/Stop not confirmed/);
    await pass(5000);
    expect(heard).toEqual([{ cmd: 'stop' }]);
    expect(hasLeft()).toBe(true);
  });

  test("while pairing, the panel's Cancel does not drop it silently", async () => {
    const { radio } = await launch();
    radio.air.interfere = ({ kind }) => (kind === 'subscribe' ? 'hang' : undefined);
    await tap('Add device', 750);
    await tap(/^Roof vent/, 1500);
    await tap('Stop', 100);
    await tap('Cancel', 4000);
    expect(dialog()).toHaveTextContent(/Stop not confirmed/);
    await tap('Leave anyway');
    expect(hasLeft()).toBe(true);
  });

  test('after the link has dropped, the person is told', async () => {
    const { radio } = await launchConnected();
    await tap('Open', 1000);
    radio.air.roundTripMs = 1000;
    await tap('Stop', 50);
    await happen(() => radio.dropLinks());
    await systemBack();
    expect(dialog()).toHaveTextContent(/Stop not confirmed.*may still be moving/s);
  });

  test('the question keeps its words and answers when the link drops under it', async () => {
    const { radio } = await launchConnected();
    await tap('Open', 1000);
    radio.air.roundTripMs = 1000;
    await tap('Stop', 50);
    await tap('Back', 50);
    const words = /^Stop not confirmed.*The motor may still be moving.Leave anywayStay$/s;
    expect(dialog()).toHaveTextContent(words);
    await happen(() => radio.dropLinks(), 5000);
    expect(dialog()).toHaveTextContent(words);
  });

  test('staying while it is being confirmed stays', async () => {
    const { radio, controller } = await launchConnected();
    await tap('Open', 1000);
    radio.air.roundTripMs = 400;
    await tap('Stop', 0);
    await tap('Back', 50);
    await tap('Stay', 3000);
    expect(controller.state).toBe('stopped');
    expect(hasLeft()).toBe(false);
  });

  test('once confirmed, it takes no unsaved edits away with it', async () => {
    const { radio } = await launchWithEdit();
    radio.air.roundTripMs = 400;
    await tap('Stop', 0);
    await tap('Back', 4000);
    expect(dialog()).toBeNull();
    expect(screen.getByLabelText('Travel time')).toHaveDisplayValue('20');
  });
});
