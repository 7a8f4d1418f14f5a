import { SimulatedMotor } from '../../../src/simulator/SimulatedMotor';
import { NoblePort } from '../../../tools/bluetooth/NoblePort';
import { checkMotor } from '../../../tools/check/checkMotor';
import { BlenoMotor } from '../../../tools/motor/BlenoMotor';
import { VirtualClock } from '../../support/VirtualClock';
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

/**
 * A simulated motor behind bleno and a port on noble, joined by a virtual controller on a virtual clock.
 * It ends any earlier rig.
 * @param prepare may change the motor before it goes on the air
 */
export async function createBluetoothRig({ motor: options, mtu, prepare, ownsLink = true } = {}) {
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
  async function addMotor(motorOptions, prepareMotor) {
    const motor = new SimulatedMotor(clock, { id: 'unused', ...motorOptions });
    prepareMotor?.(motor, clock);
    const bleno = await powerOn('bleno');
    const radio = new BlenoMotor(bleno, motor, clock, ownsLink);
    await radio.start();
    return { motor, radio, bleno };
  }

  const first = await addMotor(options, prepare);
  const port = new NoblePort(await powerOn('noble'), clock, mtu);
  const heard = [];
  first.motor.heard.on(({ message }) => heard.push(message));

  const settled = (promise) => clock.result(promise, 600_000);

  async function check(may, checkOptions) {
    const lines = [];
    const { signal } = new AbortController();
    const print = (text) => lines.push(text);
    const { findings, exitCode } = await settled(checkMotor({ port, clock, signal, print, may, ...checkOptions }));
    return { findings, exitCode, broken: findings.named('broken'), output: lines.join('\n') };
  }

  return { ...first, clock, controller, port, heard, addMotor, settled, check };
}
