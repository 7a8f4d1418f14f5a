/** Two motors, the radio between them and the app, and the mishaps that are waiting to happen. */
import { LinkError } from '../../../src/services/radio/port';
import { DIALECTS } from '../../../src/simulator/dialect';
import { channelOf, SimulatedMotor } from '../../../src/simulator/SimulatedMotor';
import { createRig, MOTOR_ID, textOf } from '../rig';
import { PortWatch } from './PortWatch';

export const OTHER_ID = 'C4:7C:3E:00:00:02';
export const NAMES = { [MOTOR_ID]: 'Roof vent', [OTHER_ID]: 'Other door' };

export const OPERATION_MISHAPS = {
  slow: { delayMs: 1500 },
  verySlow: { delayMs: 3500 },
  fails: new LinkError('failed'),
  hangs: 'hang',
};
// The protocol promises nothing of a reply more than 6 s late.
export const PACKET_MISHAPS = {
  lost: () => ({ packets: [] }),
  late: (packets) => ({ packets, delayMs: 1500 }),
  veryLate: (packets) => ({ packets, delayMs: 4000 }),
  torn: ([first]) => ({ packets: [first.subarray(0, Math.min(7, first.length - 1))] }),
};

export class World {
  violations = [];
  echoes = [];
  mishaps = { operations: [], replies: [], reports: [], refusals: [], droppedStops: [] };
  /** The watch on the latest connection. */
  port = null;
  isSuspended = false;
  /** Channels whose latest report vanished without a trace, which no app could notice. */
  unnoticeable = new Set();
  /** Channels that the motor has forgotten to notify, until the app subscribes to them again. */
  forgotten = new Set();
  /** When the app last began to subscribe to each of those again. */
  remindedAtMs = {};
  /** A late reply on Status holds up the reports behind it. This is when the last of them gets through. */
  statusHeldUntilMs = 0;

  violate = (rule, what) => this.violations.push(`rule ${rule} at ${Math.round(this.rig.clock.now())} ms: ${what}`);

  constructor({ dialect, mtu, roundTripMs, startMs, coastMs }) {
    this.dialect = DIALECTS[dialect];
    const options = (name) => ({
      dialect: this.dialect,
      statusHz: 2,
      positionPct: 50,
      settings: { name, travelTimeS: 60, maxRunS: 120 },
    });
    this.rig = createRig({
      air: { mtu, roundTripMs },
      motor: options(NAMES[MOTOR_ID]),
      others: (clock) => [new SimulatedMotor(clock, { id: OTHER_ID, ...options(NAMES[OTHER_ID]) })],
      portFor: (radio, clock) => ({
        permissions: radio.permissions,
        watchState: (listener) => radio.watchState(listener),
        device: (id, service, onDrop) => {
          [this.unnoticeable, this.forgotten].forEach((set) => set.clear());
          const { echoes, violate } = this;
          return (this.port = new PortWatch(radio.device(id, service, onDrop), onDrop, { clock, echoes, violate }))
            .port;
        },
      }),
    });
    this.rig.radio.devices.forEach(({ controller }) => Object.assign(controller.delays, { startMs, coastMs }));
    this.rig.interfere = (name) => this.interfere(name);
    this.rig.radio.air.tamper = (uuid, packets) => this.tamper(channelOf(uuid), packets);
  }

  get motor() {
    return this.rig.radio.devices.find(({ id }) => id === this.rig.state.deviceId);
  }

  /** Call before changing the motor: one that sends nothing on subscription tells nobody of what happens meanwhile. */
  aboutToChange(channel) {
    if (!this.dialect.reportsOnSubscription && !this.motor.subscribed.has(channel)) this.unnoticeable.add(channel);
  }

  calm() {
    Object.values(this.mishaps).forEach((list) => list.splice(0));
  }

  interfere(name) {
    const [kind, channel] = name.split(' ');
    const isFreshRead = kind === 'read' && !this.motor.unread.has(channel);
    if (isFreshRead) [this.unnoticeable, this.forgotten].forEach((set) => set.delete(channel));
    if (kind === 'subscribe' && this.forgotten.delete(channel)) {
      this.remindedAtMs[channel] = this.rig.clock.now();
      this.aboutToChange(channel);
    }
    return kind === 'read' || kind === 'write' ? this.mishaps.operations.shift() : undefined;
  }

  tamper(channel, packets) {
    const isReply = textOf(packets[0]).startsWith('{"ok"');
    const mishap = this.mishaps[isReply ? 'replies' : 'reports'].shift();
    if (!isReply) this.unnoticeable[mishap === PACKET_MISHAPS.lost ? 'add' : 'delete'](channel);
    const tampered = mishap?.(packets);
    if (channel === 'status' && tampered?.delayMs) {
      const arrivalMs = this.rig.clock.now() + this.rig.radio.air.roundTripMs + tampered.delayMs;
      this.statusHeldUntilMs = Math.max(this.statusHeldUntilMs, arrivalMs);
    }
    return tampered;
  }
}
