import { SimulatedMotor } from '../../../src/simulator/SimulatedMotor';
import { NoblePort } from '../../../tools/bluetooth/NoblePort';

import { BlenoMotor } from '../../../tools/motor/BlenoMotor';
import { VirtualClock } from '../../support/VirtualClock';
import { Firmware } from '../firmware/Firmware';
import { onBleHost } from '../firmware/onBleHost';
import { runCheck, surroundingsOf } from './runCheck';
import { VirtualController } from './VirtualController';

jest.mock(
  '@stoprocent/bluetooth-hci-socket',
  () => require('./hciDriver').hciDriver(({ controller }, deliver) => controller.plugIn(deliver)),
  { virtual: true },
);

// With this set, the libraries use their own host stack on macOS and Windows too.
process.env.BLUETOOTH_HCI_SOCKET_UART_PORT = 'virtual';
const libraries = { bleno: require('@stoprocent/bleno'), noble: require('@stoprocent/noble') };

const stacks = [];
const stopStacks = () => stacks.splice(0).forEach((stack) => stack.stop());

// The libraries poll their adapter for ever. Nothing else here uses the real clock, so load cannot change a result.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => {
  stopStacks();
  jest.useRealTimers();
});

/** A virtual controller on a virtual clock, with a port on noble. It ends any earlier one. */
async function createAir(mtu) {
  stopStacks();
  const clock = new VirtualClock();
  const controller = new VirtualController(clock);
  async function powerOn(library) {
    const stack = libraries[library].withBindings('hci', { bindParams: { controller } });
    stacks.push(stack);
    stack.on('stateChange', () => {});
    await clock.until(() => stack.state === 'poweredOn', 1_000);
    return stack;
  }
  const noble = await powerOn('noble');
  const port = new NoblePort(noble, clock, mtu);
  const tools = surroundingsOf(port, clock);
  return {
    ...{ clock, controller, noble, port, powerOn, ...tools },
    settled: (promise) => clock.result(promise, 600_000),
    check: (may, options) => runCheck(tools, may, options),
  };
}

/**
 * A simulated motor behind bleno.
 * @param prepare may change the motor before it goes on the air
 */
export async function createBluetoothRig({ motor: options, mtu, prepare, ownsLink = true } = {}) {
  const air = await createAir(mtu);
  const motor = new SimulatedMotor(air.clock, { id: 'unused', ...options });
  prepare?.(motor);
  const radio = new BlenoMotor(await air.powerOn('bleno'), motor, air.clock, ownsLink);
  await radio.start();
  return { ...air, motor, radio };
}

/** The tests' own firmware behind ble-host. */
export async function createBleHostRig({ mtu, security, ...variant } = {}) {
  const air = await createAir(mtu);
  async function addMotor({ change, ...options }) {
    const firmware = new Firmware(air.clock, options);
    change?.(firmware);
    await onBleHost(firmware, air.controller, security);
    return firmware;
  }
  return { ...air, addMotor, firmware: await addMotor(variant) };
}
