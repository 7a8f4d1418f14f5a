import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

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

test('nothing is asked when nothing changed', async () => {
  const { radio } = await launchConnected();
  await tap('Back');
  expect(hasLeft()).toBe(true);
  expect(radio.connectedDevices).toEqual([]);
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

  test('with a moving motor there is one question, and staying keeps the edit', async () => {
    const { controller } = await launchConnected();
    await tap('Open');
    await openTab('Config');
    await type('Travel time', '20');
    await tap('Back');
    expect(dialog()).toHaveTextContent(/The motor is moving.*changes to the settings/s);
    await tap('Stay');
    expect(screen.getByLabelText('Travel time')).toHaveDisplayValue('20');
    await tap('Back');
    await tap('Stop and leave', 1000);
    expect(hasLeft()).toBe(true);
    expect(controller.state).toBe('stopped');
  });

  test('a save under way is waited for, and its outcome told', async () => {
    const { radio, controller } = await launchWithEdit();
    radio.air.roundTripMs = 300;
    await tap('Save', 50);
    await tap(screen.getByLabelText('Dashboard'), 50);
    expect(dialog()).toHaveTextContent(/Still saving/);
    for (let waitedMs = 0; dialog() && waitedMs < 20_000; waitedMs += 250) await pass(250);
    expect(controller.settings.travelTimeS).toBe(20);
    expect(screen.getByLabelText('Dashboard')).toBeSelected();
    expect(reading('toast')).toHaveTextContent(/^Saved/);
  });

  test('a save that is refused meanwhile keeps the person and the edit', async () => {
    const { radio, motor } = await launchWithEdit();
    radio.air.roundTripMs = 300;
    motor.quirks.refuseWith = 'BUSY';
    await tap('Save', 50);
    await tap('Back', 15_000);
    expect(dialog()).toHaveTextContent(/^Not saved/);
    await tap('Keep editing');
    expect(screen.getByLabelText('Travel time')).toHaveDisplayValue('20');
  });
});

describe('an owed Stop', () => {
  test('on a slow link it goes first, and the screen then leaves by itself', async () => {
    const { radio, heard } = await launchConnected();
    radio.air.roundTripMs = 400;
    await tap('Stop', 0);
    await tap('Back', 50);
    expect(dialog()).toHaveTextContent(/Sending Stop/);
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
    expect(dialog()).toHaveTextContent(/Stop not yet delivered/);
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
    expect(dialog()).toHaveTextContent(/Stop (not confirmed|was not delivered).*may still be moving/s);
  });

  test('staying while "Stop and leave" is being confirmed stays', async () => {
    const { radio, controller } = await launchConnected();
    await tap('Open', 1000);
    await tap('Back');
    radio.air.roundTripMs = 400;
    await tap('Stop and leave', 50);
    await tap('Stay', 3000);
    expect(controller.state).toBe('stopped');
    expect(hasLeft()).toBe(false);
  });
});

describe('Auto', () => {
  test('having turned it off is said, and it can be resumed on the way out', async () => {
    const { controller } = await launchConnected();
    await turnAutoOn();
    await tap('Stop', 1000);
    await happen(() => controller.changeWorld({ ambientC: 40 }), 6000);
    await tap('Back');
    expect(dialog()).toHaveTextContent(/Auto is off.*Auto would open it now/s);
    await tap('Resume Auto and leave', 3000);
    expect(hasLeft()).toBe(true);
    expect(controller.state).toBe('opening');
  });

  test('a refusal to resume keeps the question open, and says so', async () => {
    const { motor } = await launchConnected();
    await turnAutoOn();
    await tap('Stop', 1000);
    await tap('Back');
    motor.quirks.refuseWith = 'BUSY';
    await tap('Resume Auto and leave', 4000);
    expect(dialog()).toHaveTextContent(/Auto did not come back on/);
  });

  test('"Stop and leave" says beforehand that it turns Auto off, and asks nothing more', async () => {
    const { controller } = await launchConnected();
    await happen(() => controller.changeWorld({ ambientC: 40 }));
    await turnAutoOn();
    await pass(2000);
    await tap('Back');
    expect(dialog()).toHaveTextContent(/Stop also turns Auto off/);
    await tap('Stop and leave', 1000);
    expect(hasLeft()).toBe(true);
  });
});

test('a motor that arrives while the question is open does not take the screen away', async () => {
  await launchConnected();
  await tap('Open', 10_000);
  await tap('Back', 5000);
  await tap('Leave');
  expect(hasLeft()).toBe(true);
});

test('an unshared finding is offered, and only a report that was handed over leaves', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.dismissedAction });
  await launch();
  await tap('Add device', 750);
  await tap(/^Coop door/, 1500);
  await tap('Open', 16_000);
  await tap('Close', 23_000);
  await tap('Back');
  await tap('Share report', 1000);
  expect(hasLeft()).toBe(false);
  share.mockResolvedValueOnce({ action: Share.sharedAction });
  await tap('Share report', 1000);
  expect(hasLeft()).toBe(true);
});
