/** Going from motor to motor: what the Device list remembers, and whose messages are shown. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createSystemClock } from '../../src/services/clock';
import { SimulatedMotor } from '../../src/simulator/SimulatedMotor';
import { happen, launch, openTab, pass, reading, TABLET, tap, type } from '../support/phoneApp';

const row = ({ id }) => screen.getByTestId(`saved-${id}`);
const toast = () => screen.queryByTestId('toast');

/** Launches with this many saved vents, each a little open. */
async function launchWithVents(count, options) {
  let vents;
  const world = await launch({
    ...options,
    async before({ radio }) {
      const clock = createSystemClock();
      vents = Array.from({ length: count }, (_, at) => {
        const settings = { name: `Vent ${at + 1}`, travelTimeS: 20 };
        return new SimulatedMotor(clock, { id: `C4:7C:3E:00:01:${10 + at}`, positionPct: 20, settings });
      });
      radio.devices.push(...vents);
      const records = vents.map(({ id, name }) => ({ id, advertisedName: name, nickname: name }));
      await AsyncStorage.setItem('devices', JSON.stringify(records));
    },
  });
  return { ...world, vents };
}

test('closing a saved motor takes three taps, and after twelve the list shows which were not seen shut', async () => {
  const { vents } = await launchWithVents(12, { size: TABLET });
  const [hurried, jammed] = [vents[3], vents[8]];
  for (const vent of vents) {
    const { controller } = vent;
    if (vent !== hurried && vent !== jammed) controller.settings.travelTimeS = 5;
    await tap(row(vent), 1000);
    await tap('Close', vent === hurried || vent === jammed ? 500 : 2000);
    if (vent === jammed) await happen(() => controller.raiseFault(12), 500);
    await tap('Back', 100);
    expect(screen.queryByTestId('dialog')).toBeNull();
  }
  const seenShut = vents.filter((vent) => /, Closed, Auto off, 12:0\d$/.test(row(vent).props.accessibilityLabel));
  expect(vents.filter((vent) => !seenShut.includes(vent)).map(({ name }) => name)).toEqual(['Vent 4', 'Vent 9']);
  expect(row(hurried)).toHaveTextContent(/Closing when you left, Auto off12:00/);
  expect(row(jammed)).toHaveTextContent(/Fault 12, \d+ % open12:00/);
  expect(toast()).toBeNull();
});

describe('a Close tapped just before Back, with the next motor opened at once', () => {
  async function closeAndMoveOn(prepare) {
    const { radio, vents } = await launchWithVents(2);
    await tap(row(vents[0]), 1500);
    radio.air.roundTripMs = 300;
    prepare?.(vents[0], radio);
    await tap('Close', 0);
    await tap('Back', 50);
    await tap(row(vents[1]), 0);
    return { radio, vents };
  }

  test('reaches its own motor only, and nothing is said', async () => {
    const { radio, vents } = await closeAndMoveOn();
    await pass(3000);
    expect(toast()).toBeNull();
    await pass(5000);
    expect(vents.map(({ controller }) => controller.state)).toEqual(['closed', 'stopped']);
    expect(radio.connectedDevices).toEqual([vents[1]]);
  });

  test.each([
    ['is refused', (vent) => (vent.quirks.refuseWith = 'BUSY')],
    ['cannot be sent', (_, { air }) => (air.interfere = ({ kind }) => (kind === 'write' ? 'hang' : undefined))],
  ])('is reported by name, and in its row, if it %s', async (_, prepare) => {
    const { vents } = await closeAndMoveOn(prepare);
    await pass(4500);
    expect(toast()).toHaveTextContent(/^Vent 1: Close /);
    expect(reading('device-name')).toHaveTextContent('Vent 2');
    await tap('Back');
    expect(row(vents[0])).toHaveTextContent(/Close (refused|was not delivered|not confirmed)/);
  });
});

test("one motor's Saved is never taken for the next one's", async () => {
  const { radio, vents } = await launchWithVents(2);
  await tap(row(vents[0]), 1500);
  await openTab('Config');
  await type('Travel time', '25');
  radio.air.roundTripMs = 100;
  await tap('Save', 10);
  await tap('Back', 3000);
  await tap(row(vents[1]), 500);
  expect(toast()).toHaveTextContent(/^Vent 1: Saved/);
});

test('word of a lost Stop outlasts the visit and the next message, and its row keeps it', async () => {
  const { radio, vents } = await launchWithVents(2);
  await tap(row(vents[0]), 1500);
  await tap('Open', 1000);
  vents[0].quirks.silent = true;
  vents[1].quirks.refuseWith = 'BUSY';
  await tap('Stop', 0);
  await tap('Back', 100);
  await tap('Leave anyway', 4500);
  expect(radio.connectedDevices).toEqual([]);
  expect(row(vents[0])).toHaveTextContent(/Stop not confirmed/);
  await tap(row(vents[1]), 1500);
  await tap('Open', 1000);
  expect(toast()).toHaveTextContent(/^Open refused.*Vent 1: Stop not confirmed/s);
  await pass(12_000);
  expect(toast()).toBeNull();
});
