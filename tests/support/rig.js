import { CHARACTERISTICS } from '../../src/motor/profile';
import { createServices } from '../../src/services';
import { isCurrent } from '../../src/services/live/state';
import { channelOf, SimulatedMotor } from '../../src/simulator/SimulatedMotor';
import { SimulatedRadio } from '../../src/simulator/SimulatedRadio';
import { appClock, VirtualClock } from './VirtualClock';

export const MOTOR_ID = 'C4:7C:3E:00:00:01';
export const uuidOf = (channel) => CHARACTERISTICS[channel].uuid;
export const bytes = (text) => new TextEncoder().encode(text);
export const textOf = (packet) => new TextDecoder().decode(packet);

export function memoryStorage(json = null) {
  const storage = {
    json,
    writes: 0,
    read: async () => storage.json,
    async write(next) {
      storage.writes++;
      storage.json = next;
    },
  };
  return storage;
}

/**
 * The app's services, with no screens, next to one simulated motor.
 * @param portFor puts another side of the port between the app and the simulated radio
 */
export function createRig({
  air,
  motor: options,
  others = () => [],
  storage = memoryStorage(),
  portFor,
  startWallMs,
} = {}) {
  const clock = new VirtualClock(startWallMs);
  const motor = new SimulatedMotor(clock, { id: MOTOR_ID, ...options });
  const radio = new SimulatedRadio(clock, [motor, ...others(clock)], air);
  const timers = appClock(clock);
  const services = createServices({ port: portFor?.(radio, clock) ?? radio, clock: timers, storage });

  const rig = {
    clock,
    timers,
    motor,
    radio,
    storage,
    services,
    live: services.motor,
    actions: services.motor.actions,
    /** The messages that reached the motor. */
    heard: [],
    /** Every operation handed to the radio, as "kind channel". */
    operations: [],
    notices: [],
    isAway: false,
    interfere: () => undefined,
    get state() {
      return services.motor.store.getState();
    },
    get commands() {
      return rig.heard.map((message) => message.cmd).filter(Boolean);
    },
    get scan() {
      return services.scanner.store.getState();
    },
    async connect() {
      void services.motor.open(MOTOR_ID);
      await clock.until(() => rig.state.phase === 'ready' && isCurrent(rig.state, 'counters'), 120_000);
      return rig;
    },
    /** The kind of each channel's freshness. */
    get freshness() {
      return Object.fromEntries(Object.entries(rig.state.freshness).map(([channel, { kind }]) => [channel, kind]));
    },
    count: (operation) => rig.operations.filter((name) => name === operation).length,
    /** Taps a button and waits for the app's verdict. */
    tap: (command) => clock.result(command === 'stop' ? rig.actions.stop() : rig.actions.move(command)),
    /** The app goes to the background, where its timers stand still as on Android, or comes back. */
    setAway(isAway) {
      rig.isAway = isAway;
      if (isAway) timers.suspend();
      services.setForeground(!isAway);
      if (!isAway) timers.resume();
    },
    /** Tampers with the next messages that the motor notifies on a channel. */
    tamper(channel, change, times = 1) {
      radio.air.tamper = (uuid, packets) => (uuid === uuidOf(channel) && times-- > 0 ? change(packets) : undefined);
    },
    /** Has the motor notify this text in place of its next message on a channel, and makes it send one. */
    async report(channel, text) {
      rig.tamper(channel, () => ({ packets: [bytes(text)] }));
      motor.setNotifying(uuidOf(channel), true);
      await clock.advance(100);
    },
  };
  motor.heard.on(({ message }) => rig.heard.push(message));
  services.notices.on(({ title, detail }) => rig.notices.push(`${title}: ${detail}`));
  radio.air.interfere = (operation) => {
    const name = [operation.kind, operation.uuid && channelOf(operation.uuid)].filter(Boolean).join(' ');
    rig.operations.push(name);
    return rig.interfere(name, operation);
  };
  return rig;
}

/** A rig whose motor has been opened and has loaded, with no operation counted yet. */
export async function loaded(options) {
  const rig = await createRig(options).connect();
  await rig.clock.advance(20 * rig.radio.air.roundTripMs);
  rig.operations.length = 0;
  return rig;
}

export const fates = ({ fields }) => fields.map(({ fate }) => fate);
export const unsubscriptions = (rig) => rig.operations.filter((name) => name.startsWith('unsubscribe'));

/** Interferes with the next operation of this name only. */
export function once(name, interference) {
  let spent = false;
  return (operation) => (operation === name && !spent && (spent = true) ? interference : undefined);
}

export function raiseFaults(motor, count) {
  const codes = Array.from({ length: count }, (_, index) => 100 + index);
  codes.forEach((code) => motor.controller.raiseFault(code));
  return codes;
}

export const LOSE = () => ({ packets: [] });
export const lateBy = (delayMs) => (packets) => ({ packets, delayMs });
