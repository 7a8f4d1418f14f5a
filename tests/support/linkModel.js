/**
 * Plays a sequence of taps and mishaps against the app's services, and checks the five rules of docs/architecture.md
 * from outside: from the taps, the calls to the port, what the motor did, and what the state and notices show.
 */
import * as fc from 'fast-check';

import { MotorLink } from '../../src/services/link/MotorLink';
import { LinkError } from '../../src/services/radio/port';
import { channelOf, SimulatedMotor } from '../../src/simulator/SimulatedMotor';
import { bytes, createRig, MOTOR_ID, textOf } from './rig';

const OTHER_ID = 'C4:7C:3E:00:00:02';
const NAMES = { [MOTOR_ID]: 'Roof vent', [OTHER_ID]: 'Other door' };
const MOVES = ['open', 'close', 'autoOn', 'autoOff'];

const step = (weight, kind, value = fc.constant(null)) => ({ weight, arbitrary: fc.tuple(fc.constant(kind), value) });
const oneOf = fc.constantFrom;

export const scenarios = fc.record({
  mtu: oneOf(23, 185),
  roundTripMs: oneOf(30, 150, 400),
  steps: fc.array(
    fc.oneof(
      step(10, 'move', oneOf(...MOVES)),
      step(8, 'stop'),
      step(4, 'save', oneOf('setpointC', 'overcurrentMa')),
      step(3, 'refresh'),
      step(16, 'wait', oneOf(0, 10, 60, 200, 500, 1200, 2950, 3100, 5200)),
      step(4, 'nextOperation', oneOf('slow', 'verySlow', 'fails', 'hangs')),
      step(5, 'nextReply', oneOf('lost', 'late', 'veryLate', 'torn')),
      step(2, 'nextReport', oneOf('lost', 'torn')),
      step(3, 'refuseNext', oneOf('BUSY', 'UNSUPPORTED')),
      step(1, 'drop'),
      step(3, 'reconnect'),
      step(1, 'switchMotor'),
      step(1, 'background', oneOf(500, 3500, 8000)),
      step(2, 'echoes'),
    ),
    { minLength: 10, maxLength: 50, size: 'max' },
  ),
});

const OPERATION_MISHAPS = {
  slow: { delayMs: 1500 },
  verySlow: { delayMs: 3500 },
  fails: new LinkError('failed'),
  hangs: 'hang',
};
// The protocol promises nothing of a reply more than 6 s late.
const PACKET_MISHAPS = {
  lost: () => ({ packets: [] }),
  late: (packets) => ({ packets, delayMs: 1500 }),
  veryLate: (packets) => ({ packets, delayMs: 4000 }),
  torn: ([first]) => ({ packets: [first.subarray(0, 7)] }),
};

/** Watches one connection's calls to the port. Once it is closed, what it still owed comes back later as echoes. */
function watchGatt(gatt, onDrop, { clock, echoes, onStart, violate }) {
  const watch = {
    gatt,
    inFlight: null,
    commandBegun: false,
    taps: [],
    stopsOwed: 0,
    stopUnacknowledged: null,
    savesSent: new Set(),
    line: {},
  };
  const operation =
    (kind, echo) =>
    (...args) => {
      if (watch.inFlight) violate(1, `${kind} began while another operation was in flight`);
      const acknowledged = onStart(watch, kind, ...args);
      watch.inFlight = { atMs: clock.now() };
      return gatt[kind](...args).then(
        (value) => {
          watch.inFlight = null;
          acknowledged?.();
          return value;
        },
        (error) => {
          watch.inFlight = null;
          if (!watch.closed) watch.commandBegun &&= channelOf(args[0] ?? '') !== 'command';
          return watch.closed ? new Promise((resolve) => echoes.push(() => resolve(echo))) : Promise.reject(error);
        },
      );
    };
  watch.port = {
    connect: (ms) => gatt.connect(ms),
    discover: () => gatt.discover(),
    negotiateMtu: operation('negotiateMtu', 99),
    read: operation('read', bytes('{"name":"Ghost","faults":[{"code":66}],"totalCycles":6}')),
    write: operation('write'),
    monitor(uuid, onPacket, onError) {
      onStart(watch, 'monitor', uuid);
      watch.lastWords ??= [];
      watch.lastWords.push(() => onPacket(bytes('{"st":"opening","pos":66,"ok":true,"batteryPct":6}')));
      watch.lastWords.push(() => onError(new LinkError('dropped')));
      return gatt.monitor(uuid, onPacket, onError);
    },
    close() {
      watch.closed = true;
      echoes.push(...(watch.lastWords ?? []), onDrop);
      return gatt.close();
    },
  };
  return watch;
}

/** @returns each violation found, as "rule N: what happened" */
export async function play({ mtu, roundTripMs, steps }) {
  const violations = [];
  const violate = (rule, what) => violations.push(`rule ${rule}: ${what}`);
  const echoes = [];
  const mishaps = { operations: [], command: [], status: [], refusals: [] };
  let current = null;
  let suspended = false;
  let lastHeard = null;
  let saves = 0;

  function onStart(watch, kind, uuid, packet) {
    const channel = uuid && channelOf(uuid);
    const text = packet ? textOf(packet) : '';
    const continues = channel === 'command' && kind === 'write' && watch.commandBegun;
    if (channel === 'command' && kind === 'write') watch.commandBegun = !text.endsWith('\n');
    if (watch.closed) violate(5, `${kind} on a closed connection`);

    const cmd = /^\n?\{"cmd":"(\w+)"\}\n$/.exec(text)?.[1];
    if (cmd && continues) violate(1, `${cmd} cut into another message`);
    if (cmd === 'stop') {
      if (watch.stopsOwed-- <= 0) violate(3, 'a Stop was sent twice, or carried over');
      const stop = watch.stopUnacknowledged;
      return () => watch.stopsOwed === 0 && watch.stopUnacknowledged === stop && (watch.stopUnacknowledged = null);
    }
    if (watch.stopsOwed > 0 && !continues) violate(1, `${kind} ${channel} went ahead of a waiting Stop`);
    if (!MOVES.includes(cmd)) return;

    const tap = watch.taps.findLast((each) => each.cmd === cmd);
    if (!tap || tap.sent) violate(3, `${cmd} was sent twice, or carried over`);
    else if (tap.stopped && cmd !== 'autoOff') violate(2, `${cmd} was sent after a Stop`);
    else if (rig.clock.now() - tap.atMs >= 3000) violate(3, `${cmd} was sent after its 3 s`);
    if (tap) tap.sent = true;
  }

  const rig = createRig({
    air: { mtu, roundTripMs },
    motor: { statusHz: 2, positionPct: 50, settings: { travelTimeS: 60, maxRunS: 120 } },
    others: (clock) => [new SimulatedMotor(clock, { id: OTHER_ID, statusHz: 2, settings: { name: NAMES[OTHER_ID] } })],
    portFor: (radio, clock) => ({
      permissions: radio.permissions,
      watchState: (listener) => radio.watchState(listener),
      device: (id, service, onDrop) =>
        (current = watchGatt(radio.device(id, service, onDrop), onDrop, { clock, echoes, onStart, violate })).port,
    }),
  });
  const { clock, radio, live } = rig;
  const motorNow = () => radio.devices.find(({ id }) => id === rig.state.deviceId);
  rig.interfere = (name) => (/^(read|write)/.test(name) ? mishaps.operations.shift() : undefined);
  radio.air.tamper = (uuid, packets) =>
    mishaps[channelOf(uuid) === 'command' ? 'command' : 'status'].shift()?.(packets);

  const everHeld = new Set();
  for (const motor of radio.devices) {
    motor.heard.on(({ message }) => {
      motor.quirks.refuseWith = mishaps.refusals.shift() ?? null;
      lastHeard = {
        json: JSON.stringify(message),
        err: motor.quirks.refuseWith ?? (/open|close/.test(message.cmd) ? motor.controller.refusal : null),
        atMs: clock.now(),
      };
      if (message.cmd && message.cmd !== 'write') return;
      if (!current.savesSent.delete(lastHeard.json)) violate(3, `${lastHeard.json} was sent twice, or carried over`);
      if (!lastHeard.err) Object.entries(message).forEach(([key, value]) => everHeld.add(`${motor.id}${key}${value}`));
    });
  }

  const { write } = MotorLink.prototype;
  MotorLink.prototype.write = async function (channel, message) {
    const [json, atMs] = [JSON.stringify(message), clock.now()];
    if (message.cmd === 'stop') {
      current.stopsOwed++;
      current.stopUnacknowledged = {};
    }
    const outcome = await write.call(this, channel, message);
    const isOwnReply = lastHeard?.json === json && lastHeard.atMs >= atMs && lastHeard.err === (outcome.err ?? null);
    if (/^(ok|rejected)$/.test(outcome.result) && !isOwnReply) violate(4, `${json} took another's reply`);
    lastOutcome = outcome;
    return outcome;
  };
  let lastOutcome = null;
  let lastTap = null;
  let readyAtMs = Infinity;

  live.store.subscribe((state, before) => {
    if (state.config && state.config.name !== NAMES[state.deviceId]) violate(5, `${state.config.name} is on show`);
    if (state.phase !== before.phase) readyAtMs = state.phase === 'ready' ? clock.now() : Infinity;
    const stillDown =
      state.deviceId === before.deviceId && ![state, before].some(({ phase }) => /up|ready/.test(phase));
    const changed = Object.keys(state).filter((key) => state[key] !== before[key]);
    if (stillDown && changed.some((key) => !/^(phase|problem|failures)$/.test(key)))
      violate(5, `${changed} changed with no link`);
    const lost = state.phase === 'down' && /up|ready/.test(before.phase);
    if (lost && current.stopUnacknowledged && state.stopDoubt !== 'undelivered')
      violate(1, 'an undelivered Stop went unsaid');
  });

  function checkAtRest() {
    if (!rig.controls) return;
    const { inFlight, stopsOwed } = current;
    if (stopsOwed > 0 && !inFlight) violate(1, 'Stop is waiting while the radio is idle');
    if (suspended) return;
    if (inFlight?.atMs > readyAtMs && clock.now() - inFlight.atMs > 5000) violate(1, 'a stuck operation was let be');
    const moving = /opening|closing/.test(rig.state.status?.state);
    if (lastTap?.due && lastTap.on === current && moving && !rig.state.stopDoubt)
      violate(1, 'an unconfirmed Stop went unsaid');
    if (lastTap) lastTap.due = false;
  }
  const wait = (ms) => clock.advance(ms, checkAtRest);

  const actions = {
    wait,
    move(cmd) {
      const { phase, pending, unsupported } = rig.state;
      const button = cmd.startsWith('auto') ? 'auto' : cmd;
      if (unsupported.includes(button)) return;
      if (phase === 'ready' && !pending[button]) current.taps.push((lastTap = { cmd, atMs: clock.now() }));
      void rig.controls?.motion.move(cmd);
    },
    stop() {
      if (!rig.controls) return;
      const mayBeIgnored = rig.state.pending.stop && lastTap?.cmd === 'stop';
      const before = current.stopUnacknowledged;
      current.taps.forEach((tap) => (tap.stopped = true));
      void rig.controls.motion.stop();
      if (current.stopUnacknowledged !== before) {
        const tap = (lastTap = { cmd: 'stop', on: current });
        clock.after(3001, () => (tap.due = !suspended));
      } else if (!mayBeIgnored) violate(2, 'a Stop was swallowed');
    },
    save(key) {
      if (rig.state.phase !== 'ready') return;
      const id = rig.state.deviceId;
      const isThermostat = key === 'setpointC';
      // Each save has its own value, and none makes Auto move the motor or trips it.
      const changes = { [key]: isThermostat ? 23.5 + ++saves / 1000 : 9000 + ++saves };
      current.savesSent.add(JSON.stringify(isThermostat ? { cmd: 'write', ...changes } : changes));
      void rig.controls.settings[isThermostat ? 'saveThermostat' : 'saveConfig'](changes).then(
        ({ fields: [{ fate }] }) => {
          if (fate === 'saved' && !everHeld.has(`${id}${key}${changes[key]}`)) violate(4, `${key} looks saved`);
        },
      );
    },
    refresh: () => void rig.controls?.reports.refresh(),
    nextOperation: (how) => mishaps.operations.push(OPERATION_MISHAPS[how]),
    nextReply: (how) => mishaps.command.push(PACKET_MISHAPS[how]),
    nextReport: (how) => mishaps.status.push(PACKET_MISHAPS[how]),
    refuseNext: (err) => mishaps.refusals.push(err),
    drop: () => radio.dropLinks(),
    reconnect() {
      void live.reconnect();
      return wait(8 * roundTripMs);
    },
    switchMotor: () => void live.open(rig.state.deviceId === MOTOR_ID ? OTHER_ID : MOTOR_ID),
    async background(ms) {
      rig.services.setForeground(false);
      rig.timers.suspend();
      suspended = true;
      await wait(ms);
      rig.timers.resume();
      rig.services.setForeground(true);
      await wait(1);
      suspended = false;
    },
    async echoes() {
      await wait(0);
      const shown = () => [rig.state, live.history.store.getState(), rig.notices.length];
      const before = shown();
      echoes.splice(0).forEach((echo) => echo());
      await wait(0);
      if (shown().some((each, index) => each !== before[index])) violate(5, 'an earlier connection changed the screen');
    },
  };

  try {
    await rig.connect();
    for (const [kind, value] of steps) await actions[kind](value);

    // Left in peace, the link gets back in step.
    Object.values(mishaps).forEach((list) => list.splice(0));
    await wait(20_000);
    await clock.until(() => rig.state.phase !== 'up', 60_000);
    await actions.reconnect();
    await wait(15_000);
    await actions.echoes();
    actions.stop();
    await wait(3000);
    if (lastOutcome?.result !== 'ok') violate(4, `the last Stop ended as ${lastOutcome?.result}`);
    if (rig.state.status?.state !== motorNow().controller.state) violate(4, 'the screen disagrees with the motor');
    live.close();
    await wait(100);
    if (rig.timers.pendingTimers > 0) violate(5, 'a timer was left behind');
  } finally {
    MotorLink.prototype.write = write;
  }
  return violations;
}
